import { describeRefusal, Refused } from '@family/core';
import { Command, CommanderError } from 'commander';
import { t } from '../platform/words';
import { BadSettings } from './environment';
import { addCaseCommands } from './operator-cases';
import { addCheckCommands } from './operator-checks';
import { addPeopleCommands } from './operator-people';
import { addQueueCommands } from './operator-queues';
import { commandParts, type Terminal } from './operator-terminal';

export function operatorProgram(terminal: Terminal): Command {
  const program = new Command('npm run ops --')
    .description("The operator's tool. It takes the server's settings.")
    .exitOverride()
    .showHelpAfterError('Add --help to see the commands and their options.');
  const parts = commandParts(program, terminal);
  addPeopleCommands(parts);
  addQueueCommands(parts);
  addCaseCommands(parts);
  addCheckCommands(parts);
  return program;
}

/** Runs the command in the process's arguments. A failure is printed, and sets the exit code. */
export async function runOperatorTool(terminal: Terminal): Promise<void> {
  try {
    await operatorProgram(terminal).parseAsync();
  } catch (error) {
    process.exitCode = error instanceof CommanderError ? error.exitCode : 1;
    if (error instanceof Refused) console.error(describeRefusal(t, error.refusal));
    else if (error instanceof BadSettings) console.error(error.message);
    else if (!(error instanceof CommanderError)) throw error;
  }
}
