import type { Command } from 'commander';
import { recordCapital, recordIssuerFunding } from '../features/books/funding';
import { dailyReport } from '../features/books/reports';
import { cashInTransit, differences } from '../features/reconciliation/differences';
import { readTrialBalance } from '../ledger/trial-balance';
import { addAdjustmentCommands } from './operator-adjustments';
import {
  countArgument,
  dollars,
  positiveDollarsArgument,
  textArgument,
} from './operator-arguments';
import { fail, type CommandParts } from './operator-terminal';

export function addBookCommands(parts: CommandParts) {
  parts.program.commandsGroup('The books:');
  addReports(parts);
  addFunding(parts);
  addAdjustmentCommands(parts);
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
      if (present.owedToBankCents > 0)
        print(
          `\nWe owe the bank partner ${dollars(present.owedToBankCents)} for returned debits. The surplus allows for that.`,
        );
      const leftCents = present.surplusCents - overdrawnCents;
      if (overdrawnCents > 0)
        print(
          `\nOverdrawn accounts owe us ${dollars(overdrawnCents)}. Without that, the surplus is ${dollars(leftCents)}.`,
        );
      const open = await differences(connect().db).execute();
      const problems = [
        leftCents < 0 &&
          `The cash is ${dollars(-leftCents)} short of what we owe customers. Pay in capital.`,
        present.platformCents < 0 &&
          "The platform's cash is below zero. Look for capital that was not recorded.",
        present.issuerCents < 0 &&
          'The cash at the issuer is below zero. Send it money, and record that.',
        open.length > 0 &&
          `Differences from the partners' records: ${open.length}. Run \`differences\`.`,
      ].filter(Boolean);
      if (problems.length === 0) return;
      print(`\n${problems.join('\n')}`);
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
