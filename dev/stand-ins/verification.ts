import type { RejectionReason } from '@family/core';
import type { Verification } from '@family/server';
import { addSeconds } from 'date-fns';
import { misbehave } from './behaviour';
import { DELAY_SECONDS, type Surroundings } from './surroundings';
import { emit, verified } from './webhooks';

export const verificationStandIn = ({ store, clock, behaviour }: Surroundings): Verification => ({
  readWebhook: verified,
  async submit({ attemptId, customerId }, signal) {
    await misbehave(behaviour.identity, signal);
    const dueAt = addSeconds(clock.now(), DELAY_SECONDS);
    await store.insertInto('outside.checks').values({ attemptId, customerId, dueAt }).execute();
  },
});

/** Decides a person's waiting check, if they have one. */
export function decideIdentity(
  { store }: Surroundings,
  customerId: string,
  rejection: RejectionReason | null,
) {
  return store.transaction().execute(async (tx) => {
    const checks = await tx
      .deleteFrom('outside.checks')
      .where('customerId', '=', customerId)
      .returning('attemptId')
      .execute();
    for (const { attemptId } of checks)
      await emit(tx, 'verification', { type: 'identity.decided', attemptId, rejection });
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
