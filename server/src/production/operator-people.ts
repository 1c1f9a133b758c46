import { allowDebits, findAuthorization } from '../features/banks/authorize-debit';
import { revokeDebit } from '../features/banks/dispatch-debits';
import { setAccountFrozen } from '../features/membership/account-status';
import { findUsers } from '../features/operators/find-user';
import { withOperatorLog, type Operator } from '../features/operators/operator-log';
import { restoreAccess } from '../features/sign-in/restore-access';
import { emailArgument, idArgument } from './operator-arguments';
import type { CommandParts } from './operator-terminal';

export function addPeopleCommands({ program, connect, print, show, act, onId }: CommandParts) {
  program.commandsGroup('People and accounts:');
  act('find', 'Find a user')
    .argument('<who>', 'an email address, a user or account id, or a legal name')
    .action(async (who: string, operator: Operator) =>
      show(await findUsers(connect(), operator, who)),
    );
  act('restore-access', 'After a lost mailbox or PIN. Signs every device out')
    .argument('<user>', 'its id', idArgument)
    .option('--email <address>', 'the address to sign in with from now on', emailArgument)
    .option('--new-pin', 'make a PIN for you to read out to them')
    .action(async (userId: string, operator: Operator & { email?: string; newPin?: boolean }) => {
      const subject = [userId, operator.email && 'email', operator.newPin && 'pin']
        .filter(Boolean)
        .join(' ');
      const pin = await withOperatorLog(
        connect(),
        operator,
        { act: 'restore-access', subject },
        (tx) => restoreAccess(tx, connect(), { ...operator, userId }),
      );
      print(
        pin ? `Their PIN is ${pin}. They should change it once the 24-hour hold ends.` : 'Done.',
      );
    });
  act('debit-authorization', 'Show the authorization of a bank debit')
    .argument('<debit>', "the partner's transaction id, or our deposit's")
    .action(async (id: string, operator: Operator) => {
      await withOperatorLog(connect(), operator, { act: 'debit-authorization', subject: id });
      show(await findAuthorization(connect().db, id).execute());
    });

  act('cancel-debit', 'Cancel a bank debit that has not been sent')
    .argument('<deposit>', 'its id', idArgument)
    .action(onId(revokeDebit));

  act('allow-debits', 'Let an account add money again after a return as unauthorized')
    .argument('<account>', 'its id', idArgument)
    .action(onId((tx, _clock, accountId) => allowDebits(tx, accountId)));

  act('freeze', 'Let nothing leave an account')
    .argument('<account>', 'its id', idArgument)
    .action(
      onId((tx, clock, accountId) => setAccountFrozen(tx, clock, { accountId, frozen: true })),
    );
  act('unfreeze', 'Lift a freeze')
    .argument('<account>', 'its id', idArgument)
    .action(
      onId((tx, clock, accountId) => setAccountFrozen(tx, clock, { accountId, frozen: false })),
    );
}
