import { smtpMail, type Mail } from '@family/server';
import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { pino } from 'pino';
import pretty from 'pino-pretty';
import { renderUnicodeCompact } from 'uqr';
import { ensureDatabase, sandboxDatabaseUrl } from './databases';
import { serveDevRoutes } from './dev-routes';
import { expo } from './expo';
import { NotSetUp } from './long-run';
import { seedSampleFamily } from './sample-family';
import { serveSandbox } from './serve-sandbox';
import { createWorld } from './world';

const { values: flags } = parseArgs({
  options: { lan: { type: 'boolean' }, 'server-only': { type: 'boolean' } },
});
const { PORT, SMTP_URL } = process.env;

const databaseUrl = sandboxDatabaseUrl();
const port = Number(PORT || 4000);
const host = flags.lan ? lanAddress() : 'localhost';
const apiUrl = `http://${host}:${port}`;
const appUrl = `http://${host}:${port + 1}`;

await ensureDatabase(databaseUrl).catch((error: unknown) =>
  quit(error instanceof NotSetUp ? error.message : error),
);
if (!flags['server-only']) startBundler();
// Until the server is up, nothing needs closing but the bundler.
const signals = ['SIGINT', 'SIGTERM'];
const exit = () => process.exit();
for (const signal of signals) process.once(signal, exit);
await seedSampleFamily(databaseUrl);

const log = pino(pretty({ ignore: 'pid,hostname', sync: true }));
const world = await createWorld({
  databaseUrl,
  // Without a line per request, which would bury the sign-in codes.
  log: log.child({}, { level: 'warn' }),
  settings: { appUrl, serverUrl: apiUrl },
  ports: ({ mail }) => ({
    mail: SMTP_URL
      ? smtpMail({ url: SMTP_URL, from: 'no-reply@sample-provider.example' })
      : logged(mail),
  }),
});
serveDevRoutes(world);
if (!flags['server-only']) await serveSandbox(world.http, appUrl);
await world.http
  .listen({ port, host: flags.lan ? '0.0.0.0' : '127.0.0.1' })
  .catch((error: unknown) =>
    quit(`Could not listen on port ${port} (${String(error)}): set PORT to another.`),
  );

for (const signal of signals)
  process.once(signal, () => void world.close().finally(exit)).off(signal, exit);

console.log(`\n  ${flags['server-only'] ? 'The API is at' : 'Open the sandbox at'} ${apiUrl}\n`);
if (flags.lan && !flags['server-only']) {
  console.log(`${renderUnicodeCompact(appUrl)}\n  Scan this to open the app in a phone's browser.`);
  console.log(`  Expo Go or a development build opens exp://${host}:${port + 1}\n`);
}

function logged(mail: Mail): Mail {
  return {
    async send(message) {
      await mail.send(message);
      log.info(`Mail to ${message.to}: ${message.subject}`);
    },
  };
}

function startBundler() {
  const bundler = expo(
    'dev/app',
    ['start', '--port', String(port + 1), flags.lan ? '--lan' : '--localhost'],
    {
      env: { EXPO_PUBLIC_API_URL: apiUrl },
    },
  );
  process.once('exit', () => bundler.kill());
  void buildAhead(`http://localhost:${port + 1}`);
  bundler.once('exit', (code) => {
    if (code) quit(`The app's bundler stopped. If port ${port + 1} is taken, set PORT to another.`);
  });
}

/** Asks for the app's script as a browser would, so that it is built while the sample family is made. */
async function buildAhead(origin: string): Promise<void> {
  const read = (path: string) =>
    fetch(new URL(path, origin), { headers: { accept: 'text/html' } })
      .then((reply) => reply.text())
      .catch(() => '');
  let page = '';
  while (!page) page = await sleep(300).then(() => read('/'));
  const [, script] = /<script src="(.+?)"/.exec(page) ?? [];
  if (script) await read(script);
}

function lanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const found = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  return found?.address ?? quit('This computer is on no network that a phone could join.');
}

function quit(why: unknown): never {
  console.error(why);
  process.exit(1);
}
