import { refuse } from '@family/core';
import type { CardIssuer } from '@family/server';
import { misbehave } from './behaviour';
import type { Surroundings } from './surroundings';
import { emit } from './webhooks';

/** The card network decides a dispute.  */
export async function decideDispute(
  outside: Surroundings,
  { purchaseId, outcome }: { purchaseId: string; outcome: 'won' | 'lost' },
): Promise<void> {
  const { numUpdatedRows } = await outside.store
    .updateTable('outside.disputes')
    .set({ state: outcome })
    .where((eb) => eb.and({ purchaseId, state: 'filed' }))
    .executeTakeFirst();
  if (numUpdatedRows === 0n) refuse('not_in_that_state');
  await emit(outside.store, 'payments', { type: 'dispute.changed', purchaseId });
}

export const disputeCalls = ({
  store,
  behaviour,
}: Surroundings): Pick<CardIssuer, 'fileDispute' | 'withdrawDispute'> => ({
  async fileDispute({ purchaseId, cents }, signal) {
    await misbehave(behaviour.cards, signal);
    const { state } = await store
      .insertInto('outside.disputes')
      .values({ purchaseId, cents, state: 'filed' })
      .onConflict((conflict) => conflict.column('purchaseId').doUpdateSet({ purchaseId }))
      .returning('state')
      .executeTakeFirstOrThrow();
    return state;
  },

  async withdrawDispute(purchaseId, signal) {
    await misbehave(behaviour.cards, signal);
    await store
      .updateTable('outside.disputes')
      .set({ state: 'refunded' })
      .where((eb) => eb.and({ purchaseId, state: 'filed' }))
      .execute();
  },
});
