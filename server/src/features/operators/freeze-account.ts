import { refuse } from '@family/core';
import type { Services } from '../../services';
import { activeMembers } from '../membership/access';
import { notify } from '../notifications/notify';
import { onTheRecord, type Operator } from './on-the-record';

export function setAccountFrozen(
  services: Services,
  by: Operator,
  accountId: string,
  frozen: boolean,
) {
  return onTheRecord(
    services,
    by,
    { act: frozen ? 'freeze' : 'unfreeze', subject: accountId },
    async (tx) => {
      const account = await tx
        .updateTable('accounts')
        .set({ status: frozen ? 'frozen' : 'active' })
        .where('id', '=', accountId)
        .where('status', '=', frozen ? 'active' : 'frozen')
        .returning('ownerId')
        .executeTakeFirst();
      if (!account) refuse('not_in_that_state');

      const members = await activeMembers(tx).where('accountId', '=', accountId).execute();
      const notice = {
        kind: frozen ? 'account_frozen' : 'account_unfrozen',
        at: services.clock.now(),
      } as const;
      await notify(
        tx,
        ...members.map(({ userId }) => ({
          about: 'family' as const,
          id: accountId,
          userId,
          notices: [{ ...notice, opens: accountId }],
        })),
      );
    },
  );
}
