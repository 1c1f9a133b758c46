import { cleanText } from '@family/core';
import { auditEverything } from '../features/books/audits';
import { withOperatorLog, type Operator } from '../features/operators/operator-log';
import { reconcileNow } from '../features/reconciliation/reconcile';
import { settle } from '../features/settlement/settle';
import { rejectCommand } from '../platform/operator-mistake';
import { catchUpAfterRestore } from './after-restore';
import { countArgument, idArgument, momentArgument } from './operator-arguments';
import { fail, type CommandParts } from './operator-terminal';

export function addCheckCommands({ program, connect, print, show, act }: CommandParts) {
  program.commandsGroup('Checks:');
  program
    .command('audit')
    .description("Check the books' whole history")
    .action(async () => {
      const faults = await auditEverything(connect());
      print(faults.join('\n') || 'The books are clean.');
      if (faults.length > 0) fail();
    });
  act(
    'reconcile',
    "Compare our books with the partners' records now, and apply missed events",
  ).action(async (operator: Operator) => {
    await withOperatorLog(connect(), operator, { act: 'reconcile', subject: '' });
    const found = await reconcileNow(connect());
    show(found);
    if (found.length > 0) fail();
  });
  act('restored', 'Make a restored backup safe to start. Run it while the servers are stopped.')
    .argument('<failed-at>', 'when the servers last ran, such as 2027-03-10T09:30Z', momentArgument)
    .action(async (failedAt: Date, operator: Operator) => {
      if (failedAt > connect().clock.now()) rejectCommand('That time has not come yet.');
      await withOperatorLog(connect(), operator, { act: 'restored', subject: '' });
      const { counts, lost } = await catchUpAfterRestore(connect(), failedAt);
      for (const [what, count] of Object.entries(counts)) print(`${what}: ${count}`);
      print('Differences from the partners:');
      show(lost);
      if (lost.length > 0) fail();
    });

  act('settle', "Settle a family's cash with the platform's now")
    .argument('<account>', 'its id', idArgument)
    .action(async (accountId: string, operator: Operator) => {
      await withOperatorLog(connect(), operator, { act: 'settle', subject: accountId });
      const outcome = await settle(connect(), accountId);
      print(
        {
          settled: 'Settled.',
          waiting: 'The partner has not finished. A running server follows it up.',
          refused: 'The partner refused.',
        }[outcome],
      );
      if (outcome === 'refused') fail();
    });

  program
    .command('check-partners')
    .description(
      "Try the partners' credentials and our assumptions, with calls that change nothing",
    )
    .action(async () => {
      const { payments, settings, timeLimit } = connect();
      const found = {
        'The payment partner': await payments.checkBank(settings.appUrl, timeLimit),
        'The card issuer': await payments.checkIssuer(settings.appUrl, timeLimit),
      };
      for (const [partner, findings] of Object.entries(found)) {
        print(partner);
        for (const { outcome, point, detail } of findings)
          print(`  ${outcome.padEnd(9)}  ${point}: ${cleanText(detail)}`);
      }
      print('\nNo read-only call can settle the other points in docs/partners.md.');
      if (
        Object.values(found)
          .flat()
          .some(({ outcome }) => outcome === 'problem')
      )
        fail();
    });

  program
    .command('log')
    .description('What operators have done, newest first')
    .option('--last <count>', 'how many lines', countArgument, 50)
    .action(async ({ last }: { last: number }) =>
      show(
        await connect()
          .db.selectFrom('operatorLog')
          .selectAll()
          .orderBy('id', 'desc')
          .limit(last)
          .execute(),
      ),
    );
}
