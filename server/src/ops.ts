import { userInfo } from 'node:os';
import { describeRefusal, Refused } from '@family/core';
import { CommanderError } from 'commander';
import { createServices } from './create-server';
import { createLog } from './platform/log';
import { t } from './platform/words';
import { BadSettings, readEnvironment } from './production/environment';
import { operatorProgram } from './production/operator-program';
import { serverOptionsFrom } from './production/server-options';
import type { Services } from './services';

// The operator's tool: `npm run ops`.

let services: Services | undefined;

const program = operatorProgram({
  operator: userInfo().username,
  // Connect only when a command runs, so that --help needs no settings.
  connect: () =>
    (services ??= createServices(
      serverOptionsFrom(readEnvironment(process.env), createLog('error')),
    ).services),
  print: (text) => console.log(text),
});

try {
  await program.parseAsync();
} catch (error) {
  process.exitCode = error instanceof CommanderError ? error.exitCode : 1;
  if (error instanceof Refused) console.error(describeRefusal(t, error.refusal));
  else if (error instanceof BadSettings) console.error(error.message);
  else if (!(error instanceof CommanderError)) throw error;
} finally {
  await services?.db.destroy();
}
