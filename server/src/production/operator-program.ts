import { describeRefusal, Refused } from '@family/core';
import { Command, CommanderError } from 'commander';
import { DatabaseError } from 'pg';
import { withOperatorLog, type Operator } from '../features/operators/operator-log';
import { OperatorMistake } from '../platform/operator-mistake';
import { reencrypt } from '../platform/reencrypt';
import { t } from '../platform/words';
import { BadSettings } from './environment';
import { addBookCommands } from './operator-books';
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
  addBookCommands(parts);
  addCheckCommands(parts);
  parts
    .act('reencrypt', 'Encrypt everything with the current SECRET and ENCRYPTION_KEY')
    .action(async (operator: Operator) => {
      const services = parts.connect();
      await withOperatorLog(services, operator, { act: 'reencrypt', subject: '' });
      parts.print(`Re-encrypted ${await reencrypt(services.db, services.cipher)} values.`);
    });
  return program;
}

/** PostgreSQL's error codes. */
const unknownTableOrColumn: unknown[] = ['42P01', '42703'];

/** Runs the command in the process's arguments, and returns its exit code. */
export async function runOperatorTool(
  terminal: Terminal & { printError: (text: string) => void },
): Promise<number> {
  try {
    await operatorProgram(terminal).parseAsync();
    return 0;
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode;
    if (error instanceof Refused) terminal.printError(describeRefusal(t, error.refusal));
    else if (error instanceof BadSettings || error instanceof OperatorMistake)
      terminal.printError(error.message);
    else if (error instanceof DatabaseError && unknownTableOrColumn.includes(error.code))
      terminal.printError('The database is not up to date. Start the server once, to migrate it.');
    else throw error;
    return 1;
  }
}
