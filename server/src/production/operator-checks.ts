import { withOperatorLog, type Operator } from '../features/operators/operator-log';
import { reconcileNow } from '../features/reconciliation/reconcile';
import { audit } from '../ledger/audit';
import { countArgument } from './operator-arguments';
import { fail, type CommandParts } from './operator-terminal';

export function addCheckCommands({ program, connect, print, show, act }: CommandParts) {
  program.commandsGroup('Checks:');
  program
    .command('audit')
    .description('Check the books')
    .action(async () => {
      const faults = await audit(connect().db);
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
