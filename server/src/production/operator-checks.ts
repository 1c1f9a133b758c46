import { CommanderError } from 'commander';
import type { Operator } from '../features/operators/operator-log';
import { reconcile } from '../features/operators/reconcile';
import { audit } from '../ledger/audit';
import { countArgument } from './operator-arguments';
import type { CommandParts } from './operator-terminal';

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
  act('reconcile', "Compare open and recent transfers with the partner's, and mend ours")
    .option('--days <days>', 'how recent', countArgument, 60)
    .action(async (operator: Operator & { days: number }) => {
      const differences = await reconcile(connect(), operator, operator.days);
      show(differences);
      if (differences.some(({ mended }) => !mended)) fail();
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

function fail(): never {
  throw new CommanderError(1, 'check_failed', 'A check failed');
}
