import { Option, type Command } from 'commander';
import {
  adjustableAccounts,
  adjustOrPropose,
  approveAdjustment,
  rejectAdjustment,
} from '../features/books/adjustments';
import { recordCapital, recordIssuerFunding } from '../features/books/funding';
import { dailyReport } from '../features/books/reports';
import type { Operator } from '../features/operators/operator-log';
import { cashInTransit } from '../features/reconciliation/differences';
import { chartOfAccounts } from '../ledger/chart';
import { readTrialBalance } from '../ledger/trial-balance';
import type { LedgerAccount } from '../platform/tables';
import {
  countArgument,
  dollars,
  idArgument,
  positiveDollarsArgument,
  textArgument,
} from './operator-arguments';
import { fail, type CommandParts } from './operator-terminal';

interface AdjustOptions extends Operator {
  debit: LedgerAccount;
  credit: LedgerAccount;
  account?: string;
  reference?: string;
}

export function addBookCommands(parts: CommandParts) {
  parts.program.commandsGroup('The books:');
  addReports(parts);
  addFunding(parts);
  addAdjustments(parts);
}

/** Lines up rows of text: the first column on the left, and the others on the right. */
function table(rows: string[][]): string {
  const widthOf = (column: number) => Math.max(...rows.map((row) => row[column]?.length ?? 0));
  const pad = (cell: string, column: number) =>
    column === 0 ? cell.padEnd(widthOf(0)) : cell.padStart(widthOf(column));
  return rows.map((row) => row.map(pad).join('   ').trimEnd()).join('\n');
}

function addReports({ program, connect, print, show }: CommandParts) {
  program
    .command('trial-balance')
    .description("Each ledger account's balance")
    .action(async () => {
      const lines = await readTrialBalance(connect().db);
      const total = (sign: number) =>
        dollars(lines.reduce((cents, line) => cents + Math.max(sign * line.balanceCents, 0), 0));
      print(
        table([
          ['', 'Debit', 'Credit'],
          ...lines.map(({ ledgerAccount, name, balanceCents: cents }) => [
            `${name} (${ledgerAccount})`,
            cents < 0 ? dollars(-cents) : '',
            cents > 0 ? dollars(cents) : '',
          ]),
          ['Total', total(-1), total(1)],
        ]),
      );
    });

  program
    .command('daily-report')
    .description('What we owe customers, against the cash that we hold')
    .option('--days <days>', 'how many days to show', countArgument, 7)
    .action(async ({ days }: { days: number }) => {
      const { past, present, overdrawnCents } = await dailyReport(
        connect().db,
        connect().clock.now(),
        days,
      );
      print(
        table([
          [
            'End of day (UTC)',
            'Owed to customers',
            "Families' cash",
            'Platform cash',
            'At the issuer',
            'Surplus',
          ],
          ...[...past, { day: 'Now', ...present }].map((line) => [
            line.day,
            ...[
              line.owedCents,
              line.familyCents,
              line.platformCents,
              line.issuerCents,
              line.surplusCents,
            ].map(dollars),
          ]),
        ]),
      );
      const leftCents = present.surplusCents - overdrawnCents;
      if (overdrawnCents > 0)
        print(
          `\nOverdrawn accounts owe us ${dollars(overdrawnCents)}. Without that, the surplus is ${dollars(leftCents)}.`,
        );
      if (leftCents >= 0) return;
      print(`\nThe cash is ${dollars(-leftCents)} short of what we owe customers. Pay in capital.`);
      fail();
    });

  program
    .command('in-transit')
    .description('Movements of cash that only one side has recorded so far, as expected')
    .action(async () => show(await cashInTransit(connect().db).execute()));
}

function addFunding({ act, perform }: CommandParts) {
  for (const [name, about, record] of [
    [
      'record-capital',
      "Record money that the company paid into the platform's account",
      recordCapital,
    ],
    [
      'record-issuer-funding',
      "Record money sent from the platform's account to the card issuer",
      recordIssuerFunding,
    ],
  ] as const) {
    act(name, about)
      .argument('<dollars>', 'the amount', positiveDollarsArgument)
      .requiredOption('--reference <id>', "the bank partner's id for the transaction", textArgument)
      .action((cents: number, { reference }: { reference: string }, command: Command) =>
        perform(command, `${reference} ${cents} cents`, (tx, clock) =>
          record(tx, clock, { cents, reference }),
        ),
      );
  }
}

const side = (name: string, effect: string) =>
  new Option(`--${name} <ledger account>`, effect)
    .choices(adjustableAccounts)
    .makeOptionMandatory();

function addAdjustments({ login, connect, act, perform, onId }: CommandParts) {
  act('adjust', 'Make an adjusting posting. A large one waits for a second operator.')
    .argument('<dollars>', 'the amount', positiveDollarsArgument)
    .addOption(side('debit', 'raises cash or a cost, and lowers what we owe'))
    .addOption(side('credit', 'lowers cash, and raises income or what we owe'))
    .option('--account <id>', "the family's account, for `spendable` or `family_cash`", idArgument)
    .option('--reference <id>', 'of the difference that this clears', textArgument)
    .action(
      (
        cents: number,
        { debit, credit, account, reference, reason }: AdjustOptions,
        command: Command,
      ) => {
        const needsAccount = [debit, credit].some((name) => chartOfAccounts[name].perFamily);
        if (debit === credit) command.error('error: --debit and --credit must differ');
        if (needsAccount !== Boolean(account))
          command.error(
            'error: give --account with `spendable` or `family_cash`, and only with those',
          );

        const given = {
          cents,
          debit,
          credit,
          reason,
          accountId: account ?? null,
          reference: reference ?? null,
          proposedBy: login,
        };
        const subject = [`${cents} cents debit ${debit} credit ${credit}`, account, reference]
          .filter(Boolean)
          .join(' ');
        return perform(command, subject, async (tx, clock) => {
          const id = await adjustOrPropose(tx, clock, given, connect().settings.approvalAboveCents);
          return id
            ? `Nothing is posted until another operator runs: approve-adjustment ${id}`
            : 'Done.';
        });
      },
    );

  act('approve-adjustment', "Post another operator's proposed adjustment")
    .argument('<adjustment>', 'its id', idArgument)
    .action(onId((tx, clock, id) => approveAdjustment(tx, clock, id, login)));
  act('reject-adjustment', 'Drop a proposed adjustment')
    .argument('<adjustment>', 'its id', idArgument)
    .action(onId((tx, _clock, id) => rejectAdjustment(tx, id)));
}
