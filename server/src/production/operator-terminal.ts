import { Option, type Command } from 'commander';
import { inspect } from 'node:util';
import type { Services } from '../services';
import { someWords } from './operator-arguments';

export interface Terminal {
  operator: string;
  connect: () => Services;
  print: (text: string) => void;
}

/**
 * Shared helpers for defining commands. `act` defines a command that needs a reason and is logged.
 */
export function commandParts(program: Command, { operator, connect, print }: Terminal) {
  // Users' text is quoted and escaped, so that it cannot inject terminal control codes.
  const show = (found: unknown[]) =>
    print(found.length > 0 ? inspect(found, { depth: null, maxArrayLength: null }) : 'None.');
  const sayDone = () => print('Done.');
  const act = (name: string, about: string) =>
    program
      .command(name)
      .description(about)
      .requiredOption(
        '--reason <text>',
        'why, for the log. It is kept for ever, so name a ticket and no person',
        someWords,
      )
      .addOption(
        new Option('--operator <name>', 'who you are, on a shared login')
          .default(operator)
          .argParser((who) => `${someWords(who)} as ${operator}`),
      );

  return { program, connect, print, show, sayDone, act };
}

export type CommandParts = ReturnType<typeof commandParts>;
