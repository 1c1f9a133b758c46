import { randomUUID } from 'node:crypto';
import type { RejectionReason } from '@family/core';
import type { Verification } from '@family/server';
import { addSeconds } from 'date-fns';
import { misbehave } from './behaviour';
import { contactCalls } from './contacts';
import { DELAY_SECONDS, type Surroundings } from './surroundings';
import { emit, webhookSource } from './webhooks';

export const verificationStandIn = (outside: Surroundings): Verification => ({
  ...webhookSource,
  ...contactCalls(outside),
  async submit({ customerId }, signal) {
    const { store, clock, behaviour } = outside;
    await misbehave(behaviour.identity, signal);
    const attemptId = randomUUID();
    const dueAt = addSeconds(clock.now(), DELAY_SECONDS);
    await store
      .deleteFrom('outside.checks')
      .where('customerId', '=', customerId)
      .where('dueAt', 'is', null)
      .execute();
    await store.insertInto('outside.checks').values({ attemptId, customerId, dueAt }).execute();
    return { attemptId, revision: 0 };
  },
});

/** Decides a person's latest check. A later call overturns the verdict, as a partner's review can. */
export function decideIdentity(
  { store }: Surroundings,
  customerId: string,
  rejection: RejectionReason | null,
) {
  return store.transaction().execute(async (tx) => {
    const checks = await tx
      .updateTable('outside.checks')
      .set((eb) => ({ dueAt: null, revision: eb('revision', '+', 1) }))
      .where('customerId', '=', customerId)
      .returning(['attemptId', 'revision'])
      .execute();
    for (const { attemptId, revision } of checks)
      await emit(tx, 'verification', {
        type: 'identity.decided',
        attemptId,
        revision,
        rejection,
      });
  });
}

export async function decideDueIdentities(outside: Surroundings): Promise<void> {
  const { store, clock, behaviour } = outside;
  if (behaviour.identity === 'wait') return;
  const rejection = behaviour.identity === 'reject' ? 'document_unreadable' : null;
  const due = await store
    .selectFrom('outside.checks')
    .selectAll()
    .where('dueAt', '<=', clock.now())
    .execute();
  for (const { customerId } of due) await decideIdentity(outside, customerId, rejection);
}
