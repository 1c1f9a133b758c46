import { refuse } from '@family/core';
import type { Services } from '../../services';
import { activeMembers } from '../membership/access';
import { freezeNoticeFor } from '../membership/members';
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
      const at = services.clock.now();
      await notify(tx, ...members.map((member) => freezeNoticeFor(member, { frozen, at })));
    },
  );
}
