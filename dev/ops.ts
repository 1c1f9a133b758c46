import { createServices, runOperatorTool } from '@family/server';
import { userInfo } from 'node:os';
import { pino } from 'pino';
import { sandboxDatabaseUrl } from './databases';
import { openStandIns } from './stand-ins/all-stand-ins';
import { sampleSettings } from './world';

// The operator's tool, on the sandbox's database and stand-ins: `npm run dev:ops`.

const databaseUrl = sandboxDatabaseUrl();
const log = pino({ level: 'error' });
const { outside, standIns } = await openStandIns(databaseUrl, log, Date.now).catch(
  (error: unknown) => {
    console.error(`Could not open the sandbox (${String(error)}). Run \`npm run dev\` first.`);
    process.exit(1);
  },
);
const services = await createServices({
  databaseUrl,
  log,
  ports: standIns,
  settings: sampleSettings,
});

process.exitCode = await runOperatorTool({
  operator: process.env.OPERATOR || userInfo().username,
  connect: () => services,
  print: (text) => console.log(text),
  printError: (text) => console.error(text),
}).finally(() => Promise.all([services.db.destroy(), outside.store.destroy()]));
