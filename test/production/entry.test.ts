import { sampleIdentity } from '@family/dev';
import { readEnvironment } from '@family/server';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { Agent, request } from 'node:https';
import { expect, test } from 'vitest';
import { gcash } from '../support/callers';
import { patiently } from '../support/live-socket';
import { startDeployment } from './start-deployment';

const { settings, ca, grid, lithic, mail, run, start } = await startDeployment();

// Two at once, on a database that neither has migrated.
const [server, proxied] = await Promise.all([
  start(),
  start({ TLS_CERT_FILE: '', TLS_KEY_FILE: '', TRUSTED_PROXIES: '127.0.0.1' }),
]);

let token = '';

async function call(method, path, body?) {
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  for (const webhook of grid.webhooks.take())
    await server.send('POST', '/webhooks/verification', webhook);
  const reply = await server.send(method, path, { headers, body: JSON.stringify(body) });
  expect(reply).toMatchObject({ status: 200 });
  return JSON.parse(reply.text);
}

const soon = (path) => expect.poll(() => call('GET', path), { ...patiently, interval: 200 });

test('a person signs in, is paid, sends pesos and pays by card, and the log keeps none of it', async () => {
  const email = 'maria@example.com';
  const confirmation = { pin: sampleIdentity.pin };
  lithic.webhooks.sendTo(server.url, ca);

  await call('POST', '/v1/sign-in/codes', { email });
  expect(mail).toMatchObject([{ secure: true }]);
  const [, code] = /code is (\d{6})/.exec(mail[0].raw);
  ({ token } = await call('POST', '/v1/sessions', { email, code }));

  await call('POST', '/v1/consents', await call('GET', '/v1/agreements'));
  const {
    id: userId,
    accounts: [{ id: accountId }],
  } = await call('POST', '/v1/identity', sampleIdentity);
  const account = `/v1/accounts/${accountId}`;
  await grid.approveIdentity(userId);
  await soon('/v1/me').toMatchObject({ kycState: 'approved' });
  await grid.payIn(userId, { rail: 'ach', amountMinor: 500_00 });
  await soon(account).toMatchObject({ balanceCents: 500_00 });

  const { id: recipientId } = await call('POST', '/v1/recipients', gcash);
  const { id: quoteId } = await call('POST', '/v1/quotes', {
    accountId,
    recipientId,
    targetMinor: 10_000_00,
  });
  const { id } = await call('POST', '/v1/transfers', { id: randomUUID(), quoteId, confirmation });

  await call('POST', `${account}/cards`, { confirmation });
  await soon(account).toMatchObject({ spending: { card: { state: 'active' } } });
  const purchase = await lithic.swipe({ card: lithic.cards.at(-1).token, amountCents: 20_00 });
  expect(purchase.approved).toBe(true);
  await lithic.clear(purchase.purchaseId);
  await soon(`${account}/transactions?type=card&search=20`).toMatchObject({
    items: expect.arrayContaining([expect.objectContaining({ state: 'posted' })]),
  });

  await soon(`/v1/transfers/${id}`).toMatchObject({ state: 'processing' });
  await grid.completePayout(id);
  await soon(`/v1/transfers/${id}`).toMatchObject({ state: 'completed' });
  await soon(account).toMatchObject({ balanceCents: 300_71 });

  expect([...grid.violations, ...lithic.violations]).toEqual([]);
  expect(await run('ops', ['audit'], settings).ended).toEqual({
    code: 0,
    output: 'The books are clean.',
  });
  expect(server.lines.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({
      route: 'GET /v1/transfers/{id}',
      status: 200,
      reqId: expect.stringMatching(/^[\da-f-]{36}$/),
    }),
  );
  expect(
    server.lines.filter((line) => /maria|Santos|search=/i.test(line) || line.includes(token)),
  ).toEqual([]);
}, 120_000);

test.each(['people', 'deposits', 'purchases', 'clock', 'mail', 'state'])(
  '/dev/%s is not found',
  async (name) => {
    for (const method of ['GET', 'POST'])
      expect(await server.send(method, `/dev/${name}`)).toMatchObject({ status: 404 });
  },
);

test('plain HTTP is refused, unless the declared proxy says that it came by TLS', async () => {
  const statusBy = async (protocol) =>
    (
      await fetch(`${proxied.url}/v1/terms`, {
        headers: protocol && { 'x-forwarded-proto': protocol },
      })
    ).status;
  expect(await Promise.all([undefined, 'http', 'https'].map(statusBy))).toEqual([403, 403, 200]);
  expect((await fetch(`${proxied.url}/webhooks/payments`, { method: 'POST' })).status).toBe(403);
  await expect(fetch(`${server.url.replace('https', 'http')}/health`)).rejects.toThrow(
    'fetch failed',
  );
});

test('the web app is served under a strict policy, with the files that open the installed app', async () => {
  const page = await server.send('GET', `/invitations/${randomUUID()}`);
  const [, script] = /src="(.+?)"/.exec(page.text);
  expect(page.headers['content-security-policy']).toMatch(
    /^default-src 'none';script-src 'self';(?!.*unsafe)/,
  );
  expect(page.headers['strict-transport-security']).toContain('max-age');
  expect(
    (await server.send('GET', script, { headers: { 'accept-encoding': 'gzip' } })).headers,
  ).toMatchObject({
    'content-encoding': 'gzip',
    'cache-control': 'public, max-age=31536000, immutable',
  });
  expect(
    (await server.send('GET', script, { headers: { 'accept-encoding': 'gzip, br' } })).headers,
  ).toMatchObject({ 'content-encoding': 'br' });
  expect((await server.send('GET', `${script}.map`)).status).toBe(404);

  expect(await call('GET', '/.well-known/apple-app-site-association')).toMatchObject({
    applinks: { details: [{ appIDs: ['TEAM123.com.example.family'] }] },
  });
  expect(await call('GET', '/.well-known/assetlinks.json')).toMatchObject([
    { target: { sha256_cert_fingerprints: ['AB:CD'] } },
  ]);
});

test('metrics and readiness are on a port of their own', async () => {
  expect((await server.send('GET', '/metrics')).status).toBe(404);
  expect((await fetch(`${server.monitorUrl}/ready`)).status).toBe(200);
  const metrics = await (await fetch(`${server.monitorUrl}/metrics`)).text();
  expect(metrics).toContain('operator_queue_length{queue="open_cases"} 0');
  expect(metrics).toContain('http_request_duration_seconds_count{route="GET /*",status="404"}');
});

test('a server that is told to stop answers the request in hand first', async () => {
  const body = JSON.stringify({ email: 'late@example.com' });
  const headers = {
    'content-type': 'application/json',
    'content-length': body.length,
    expect: '100-continue',
  };
  // As a proxy's does, its connection stays open for as long as the server lets it.
  const agent = new Agent({ keepAlive: true, ca });
  const slow = request(`${server.url}/v1/sign-in/codes`, { method: 'POST', headers, agent });
  await once(slow, 'continue');

  const stopped = server.stop();
  await expect
    .poll(async () => (await fetch(`${server.monitorUrl}/ready`)).status, patiently)
    .toBe(503);
  const [response] = await once(slow.end(body), 'response');
  expect(response.resume().statusCode).toBe(200);
  expect(await stopped).toMatchObject({ code: 0 });
});

test('with no settings, the server names them all and stops, and the tool still gives its help', async () => {
  const [refused, help] = await Promise.all([
    run('main', [], {}).ended,
    run('ops', ['--help'], {}).ended,
  ]);
  expect(refused.code).toBe(1);
  expect(refused.output.match(/ is missing/g)).toHaveLength(29);
  expect(help).toEqual({ code: 0, output: expect.stringContaining('restore-access') });
});

test('each wrong setting is named with its fault', () => {
  const wrong = {
    APP_URL: 'http://app.example.com',
    GRID_URL: 'http://grid.example.com',
    PORT: 'eighty',
    SECRET: 'short',
    TLS_KEY_FILE: 'nowhere.pem',
    TRUSTED_PROXIES: 'true',
  };
  expect(() => readEnvironment({ ...settings, ...wrong })).toThrow(
    /APP_URL must.*GRID_URL must.*PORT must.*SECRET must.*TLS_KEY_FILE names no file.*TRUSTED_PROXIES must/s,
  );
});
