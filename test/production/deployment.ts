import { certificate } from '@family/dev';
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { request } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { setTimeout as wait } from 'node:timers/promises';
import { startFakeGrid } from '../partners/grid/fake-grid';
import { startFakeLithic } from '../partners/lithic/fake-lithic';
import { startFakeExpo } from '../support/fake-expo';
import { startMailServer } from '../support/mail-server';
import { throwawayDatabase } from '../support/test-world';

/** All that a deployment needs around it, on loopback, and the settings that lead there. */
export async function openDeployment({ migrated = false } = {}) {
  const tls = await certificate();
  const database = await throwawayDatabase({ empty: !migrated });
  const [grid, lithic] = [await startFakeGrid(), await startFakeLithic()];
  const folder = await mkdtemp(join(tmpdir(), 'family-'));
  const file = (name, content) =>
    writeFile(join(folder, name), content).then(() => join(folder, name));

  const smtp = await startMailServer(tls);
  const expo = await startFakeExpo();

  const settings = {
    DATABASE_URL: database.url,
    APP_URL: 'https://app.example.com',
    SECRET: randomUUID(),
    ENCRYPTION_KEY: randomUUID(),
    HOST: '127.0.0.1',
    PORT: '0',
    METRICS_PORT: '0',
    TLS_CERT_FILE: await file('cert.pem', tls.cert),
    TLS_KEY_FILE: await file('key.pem', tls.key),
    SMTP_URL: smtp.url,
    MAIL_FROM: 'no-reply@example.com',
    EXPO_BASE_URL: expo.url,
    PROVIDER_NAME: 'Test Provider',
    PARTNER_BANK: 'Test Bank',
    SUPPORT_EMAIL: 'support@example.com',
    SUPPORT_PHONE: '800-555-0100',
    SUPPORT_PHONE_ABROAD: '+14155550100',
    FUNDS_HOLDER: 'Test Payments',
    REGULATOR: 'Test Regulator',
    LITHIC_URL: lithic.settings.baseUrl,
    LITHIC_API_KEY: lithic.settings.apiKey,
    LITHIC_WEBHOOK_SECRET: lithic.settings.webhookSecret,
    LITHIC_AUTHORIZATION_SECRET: lithic.settings.authorizationSecret,
    LITHIC_EMBED_FILE: await file('lithic-embed.js', lithic.settings.embedModule),
    LITHIC_PLASTIC_PRODUCT_ID: lithic.settings.plasticProductId,
    GRID_URL: grid.settings.baseUrl,
    GRID_CLIENT_ID: grid.settings.clientId,
    GRID_CLIENT_SECRET: grid.settings.clientSecret,
    GRID_WEBHOOK_KEY_FILE: await file('grid.pem', grid.settings.webhookPublicKey),
    GRID_PLATFORM_ACCOUNT: grid.settings.platformAccountId,
    TERMS_URL: 'https://example.com/terms',
    PRIVACY_URL: 'https://example.com/privacy',
    CARDHOLDER_AGREEMENT_URL: 'https://example.com/cardholder-agreement',
    APPLE_APP_ID: 'TEAM123.com.example.family',
    ANDROID_PACKAGE: 'com.example.family',
    ANDROID_CERT_SHA256: 'AB:CD',
    NODE_EXTRA_CA_CERTS: join(folder, 'cert.pem'),
  };

  const children = [];
  async function close() {
    for (const child of children) child.kill('SIGKILL');
    await Promise.all([grid.close(), lithic.close(), smtp.close(), expo.close()]);
    await Promise.all([database.drop(), rm(folder, { recursive: true })]);
  }

  /** Runs `main` or `ops` as its npm script does. */
  function run(entry, args, env) {
    const inherited = Object.entries(process.env).filter(([name]) => /^(PG|PATH$)/.test(name));
    const child = spawn(
      process.execPath,
      ['--enable-source-maps', `server/dist/${entry}.js`, ...args],
      {
        env: { ...Object.fromEntries(inherited), ...env },
      },
    );
    children.push(child);
    const lines = [];
    for (const input of [child.stdout, child.stderr])
      createInterface({ input }).on('line', (line) => lines.push(line));
    const ended = once(child, 'close').then(([code]) => ({ code, output: lines.join('\n') }));
    return { child, lines, ended };
  }

  async function start(changes = {}) {
    const server = run('main', [], { ...settings, ...changes });
    const ready = () => server.lines.find((line) => line.includes('"Ready"'));
    while (!ready() && server.child.exitCode === null) await wait(50);
    if (!ready()) throw new Error((await server.ended).output);
    const { url, monitorUrl } = JSON.parse(ready());

    async function send(method, path, { headers, body } = {}) {
      const [response] = await once(
        request(url + path, { method, headers, ca: tls.cert }).end(body),
        'response',
      );
      return { status: response.statusCode, headers: response.headers, text: await text(response) };
    }
    return { ...server, url, monitorUrl, send, stop: () => server.child.kill() && server.ended };
  }

  return { settings, ca: tls.cert, grid, lithic, expo, mail: smtp.received, run, start, close };
}
