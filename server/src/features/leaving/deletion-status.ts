import { payoutCurrencies, type Deletion } from '@family/core';
import { addYears } from 'date-fns';
import type { Database } from '../../platform/database';
import type { Actor, Services } from '../../services';
import { closingRewards } from '../rewards/pay-rewards';
import { corridorOf } from '../transfers/corridor';

/** The person's own account if they have one, and what is left in it with its accrued rewards. */
export async function ownAccountOf(db: Database, userId: string, now: Date) {
  const account = await db
    .selectFrom('accounts')
    .selectAll()
    .where('ownerId', '=', userId)
    .executeTakeFirst();
  if (!account) return undefined;
  const rewards = await closingRewards(db, account.id, now);
  return { ...account, rewards, leftCents: account.balanceCents + rewards.cents };
}

/** From this amount up, the partner can pay in whichever currency the person has a recipient for. */
export async function alwaysPayableCents(services: Services): Promise<number> {
  const corridors = await Promise.all(
    payoutCurrencies.map((currency) => corridorOf(services, currency)),
  );
  return Math.max(...corridors.map(({ minCents }) => minCents));
}

export async function getDeletion(services: Services, { userId }: Actor): Promise<Deletion> {
  const { db, clock, settings } = services;
  const request = await db
    .selectFrom('deletionRequests')
    .select('state')
    .where('userId', '=', userId)
    .executeTakeFirst();
  const leftCents = (await ownAccountOf(db, userId, clock.now()))?.leftCents ?? 0;
  return {
    state: request?.state ?? null,
    leftCents,
    mayLeaveRemainder:
      leftCents > 0 && leftCents < (await alwaysPayableCents(services).catch(() => 0)),
    keptUntil: addYears(clock.now(), settings.retentionYears).toISOString().slice(0, 10),
  };
}
