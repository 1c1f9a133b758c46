import { refuse } from '@family/core';
import type { Actor, Services } from '../../services';
import { notify } from '../notifications/notify';
import { getTransfer } from './get-transfer';
import { moveTransfer } from './move-transfer';
import { lockTransfer } from './transfer-rows';

export async function cancelTransfer(services: Services, actor: Actor, { id }: { id: string }) {
  const { accountId, userId } = await getTransfer(services, actor, { id });
  if (userId !== actor.userId) refuse('not_allowed');

  await services.db.transaction().execute(async (tx) => {
    const transfer = await lockTransfer(tx, { id, accountId });
    if (transfer.state === 'cancelled') return;
    if (transfer.state !== 'pending') refuse('not_cancellable');

    if (transfer.dispatchedAt) {
      // The money may already be moving. We stop asking for it to, and wait for the partner's word.
      await tx
        .updateTable('transfers')
        .set({ cancelRequested: true })
        .where('id', '=', id)
        .execute();
      await notify(tx, { about: 'transfer', id, accountId, userId });
    } else {
      await moveTransfer(tx, transfer, { state: 'cancelled', now: services.clock.now() });
    }
  });
  return getTransfer(services, actor, { id });
}
