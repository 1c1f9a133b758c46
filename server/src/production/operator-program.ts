import { Command } from 'commander';
import { addCheckCommands } from './operator-checks';
import { addPeopleCommands } from './operator-people';
import { addQueueCommands } from './operator-queues';
import { commandParts, type Terminal } from './operator-terminal';

export function operatorProgram(terminal: Terminal): Command {
  const program = new Command('npm run ops --')
    .description("The operator's tool. It takes the server's settings.")
    .exitOverride()
    .showHelpAfterError();
  const parts = commandParts(program, terminal);
  addPeopleCommands(parts);
  addQueueCommands(parts);
  addCheckCommands(parts);
  return program;
}
