import { refuse } from '@family/core';
import type { Tx } from '../../platform/database';
import type { Clock } from '../../ports/clock';
import { scheduleCustomerUpdates } from '../customers/schedule-updates';
import { notify } from '../notifications/notify';
import { activeMembers } from './access';
import { freezeNoticeFor } from './members';

export async function setAccountFrozen(
  tx: Tx,
  clock: Clock,
  { accountId, frozen }: { accountId: string; frozen: boolean },
): Promise<void> {
  const { numUpdatedRows } = await tx
    .updateTable('accounts')
    .set({ status: frozen ? 'frozen' : 'active' })
    .where('id', '=', accountId)
    .where('status', '=', frozen ? 'active' : 'frozen')
    .executeTakeFirst();
  if (numUpdatedRows === 0n) refuse('not_in_that_state');

  const members = await activeMembers(tx).where('accountId', '=', accountId).execute();
  await scheduleCustomerUpdates(
    tx,
    members.map(({ userId }) => userId),
    clock.now(),
  );
  await notify(
    tx,
    ...members.map((member) => freezeNoticeFor(member, { frozen, at: clock.now() })),
  );
}

export const setAccountClosed = (tx: Tx, ownerId: string, closed: boolean) =>
  tx
    .updateTable('accounts')
    .set({ status: closed ? 'closed' : 'active' })
    .where((eb) => eb.and({ ownerId, status: closed ? 'active' : 'closed' }))
    .execute();
