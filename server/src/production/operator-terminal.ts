import { inspect } from 'node:util';
import { CommanderError, Option, type Command } from 'commander';
import { withOperatorLog, type Operator } from '../features/operators/operator-log';
import type { Tx } from '../platform/database';
import type { Clock } from '../ports/clock';
import type { Services } from '../services';
import { dollars, textArgument } from './operator-arguments';

export interface Terminal {
  operator: string;
  connect: () => Services | Promise<Services>;
  print: (text: string) => void;
}

/** Shows a record's amounts as commands take them: `amountCents: 1250` becomes `amount: '$12.50'`. */
const inDollars = (record: unknown) =>
  typeof record === 'object' && record
    ? Object.fromEntries(
        Object.entries(record).map(([key, value]) =>
          /cents$/i.test(key)
            ? [key.slice(0, -5) || 'amount', value === null ? null : dollars(value)]
            : [key, value],
        ),
      )
    : record;

/** Helpers for defining commands. `act` defines one that needs a reason and is logged. */
export function commandParts(program: Command, terminal: Terminal) {
  const { operator, print } = terminal;
  let services: Services;
  program.hook('preAction', async () => {
    services = await terminal.connect();
  });
  const connect = () => services;

  // Users' text is quoted and escaped, so that it cannot inject terminal control codes.
  const show = (found: unknown[]) =>
    print(
      found.length > 0
        ? inspect(found.map(inDollars), {
            depth: null,
            maxArrayLength: null,
            maxStringLength: null,
          })
        : 'None.',
    );
  /** Runs a command's work in one transaction with its log line, and prints its message or "Done." */
  const perform = (
    command: Command,
    subject: string,
    work: (tx: Tx, clock: Clock) => Promise<string | void>,
  ) =>
    withOperatorLog(connect(), command.opts<Operator>(), { act: command.name(), subject }, (tx) =>
      work(tx, connect().clock),
    ).then((message) => print(message ?? 'Done.'));

  const onId =
    (work: (tx: Tx, clock: Clock, id: string) => Promise<void>) =>
    (id: string, _options: Operator, command: Command) =>
      perform(command, id, (tx, clock) => work(tx, clock, id));
  const act = (name: string, about: string) =>
    program
      .command(name)
      .description(about)
      .requiredOption(
        '--reason <text>',
        'why, for the log. It is kept for ever, so name a ticket and no person',
        textArgument,
      )
      .addOption(
        new Option('--operator <name>', 'who you are, on a shared login')
          .default(operator)
          .argParser((who) => `${textArgument(who)} as ${operator}`),
      );

  return { program, login: operator, connect, print, show, act, perform, onId };
}

export type CommandParts = ReturnType<typeof commandParts>;

/** Ends a command with status 1, after it has printed what is wrong. */
export function fail(): never {
  throw new CommanderError(1, 'check_failed', 'A check failed');
}
