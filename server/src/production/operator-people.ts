import { findUsers } from '../features/operators/find-user';
import { setAccountFrozen } from '../features/operators/freeze-account';
import type { Operator } from '../features/operators/on-the-record';
import { restoreAccess } from '../features/operators/restore-access';
import { anEmail, anId } from './operator-arguments';
import type { CommandParts } from './operator-terminal';

export function addPeopleCommands({ program, connect, print, show, sayDone, act }: CommandParts) {
  program.commandsGroup('People and accounts:');
  act('find', 'Find a user')
    .argument('<who>', 'an email address, a user or account id, or a legal name')
    .action(async (who: string, by: Operator) => show(await findUsers(connect(), by, who)));
  act('restore-access', 'After a lost mailbox or PIN. Signs every device out')
    .argument('<user>', 'its id', anId)
    .option('--email <address>', 'the address to sign in with from now on', anEmail)
    .option('--new-pin', 'make a PIN for you to read out to them')
    .action(async (userId: string, by: Operator & { email?: string; newPin?: boolean }) => {
      const pin = await restoreAccess(connect(), by, {
        userId,
        email: by.email,
        newPin: by.newPin,
      });
      print(
        pin ? `Their PIN is ${pin}. They should change it once the 24-hour hold ends.` : 'Done.',
      );
    });
  act('freeze', 'Let nothing leave an account')
    .argument('<account>', 'its id', anId)
    .action((id: string, by: Operator) => setAccountFrozen(connect(), by, id, true).then(sayDone));
  act('unfreeze', 'Lift a freeze')
    .argument('<account>', 'its id', anId)
    .action((id: string, by: Operator) => setAccountFrozen(connect(), by, id, false).then(sayDone));
}
