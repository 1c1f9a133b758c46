import { userInfo } from 'node:os';
import { createServices } from './create-server';
import { createLog } from './platform/log';
import { readEnvironment } from './production/environment';
import { runOperatorTool } from './production/operator-program';
import { serverOptionsFrom } from './production/server-options';
import type { Services } from './services';

// The operator's tool: `npm run ops`.

let services: Services | undefined;

process.exitCode = await runOperatorTool({
  operator: userInfo().username,
  // Connect only when a command runs, so that --help needs no settings.
  connect: async () =>
    (services ??= await createServices(
      serverOptionsFrom(readEnvironment(process.env), createLog('error')),
    )),
  print: (text) => console.log(text),
  printError: (text) => console.error(text),
}).finally(() => services?.db.destroy());
