import { randomUUID } from 'node:crypto';
import type { IdentityNeed, RejectionReason } from '@family/core';
import type { Verification } from '@family/server';
import { addSeconds } from 'date-fns';
import { misbehave } from './behaviour';
import { contactCalls } from './contacts';
import { DELAY_SECONDS, type Surroundings } from './surroundings';
import { emit, webhookSource } from './webhooks';

export function verificationStandIn(outside: Surroundings): Verification {
  const { store, clock, behaviour } = outside;

  async function startCheck({ customerId }: { customerId: string }, signal: AbortSignal) {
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
  }

  return {
    ...webhookSource,
    ...contactCalls(outside),
    submit: startCheck,
    add: (person, _additions, signal) => startCheck(person, signal),

    async findVerdict(customerId, signal) {
      await misbehave(behaviour.identity, signal);
      const check = await store
        .selectFrom('outside.checks')
        .selectAll()
        .where('customerId', '=', customerId)
        .executeTakeFirst();
      return check?.verdict ? { type: 'identity.decided', ...check, ...check.verdict } : null;
    },
  };
}

/** Decides a person's latest check. A later call overturns the verdict, as a partner's review can. */
export function decideIdentity(
  { store }: Surroundings,
  customerId: string,
  rejection: RejectionReason | null,
  needs?: IdentityNeed[],
) {
  return store.transaction().execute(async (tx) => {
    const verdict = { rejection, needs };
    const checks = await tx
      .updateTable('outside.checks')
      .set((eb) => ({ dueAt: null, revision: eb('revision', '+', 1), verdict }))
      .where('customerId', '=', customerId)
      .returning(['attemptId', 'revision'])
      .execute();
    for (const check of checks)
      await emit(tx, 'verification', { type: 'identity.decided', ...check, ...verdict });
  });
}

const rejections = {
  approve: null,
  fail: null,
  reject: 'document_unreadable',
  ask: 'details_missing',
  refuse: 'refused',
} as const;

export async function decideDueIdentities(outside: Surroundings): Promise<void> {
  const { store, clock } = outside;
  const mode = outside.behaviour.identity;
  if (mode === 'wait') return;

  const needs: IdentityNeed[] = mode === 'ask' ? ['proofOfAddress', 'sourceOfFunds'] : [];
  const due = await store
    .selectFrom('outside.checks')
    .selectAll()
    .where('dueAt', '<=', clock.now())
    .execute();
  for (const { customerId } of due)
    await decideIdentity(outside, customerId, rejections[mode], needs);
}
