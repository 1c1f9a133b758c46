import { Refused, type Deletion } from '@family/core';
import { addYears, subDays } from 'date-fns';
import { sql } from 'kysely';
import { savedCents } from '../../ledger/saved';
import type { Database } from '../../platform/database';
import { warnOf } from '../../platform/log';
import type { Actor, Services } from '../../services';
import { deletionRequestOf } from '../membership/deletion-requests';
import { recipientsOf } from '../recipients/saved-recipients';
import { closingRewards } from '../rewards/pay-rewards';
import { pricingOf } from '../transfers/prices';
import { transferRows } from '../transfers/transfer-rows';

/** The person's own account, if any. `leftCents` is its balance, its jars and its unpaid rewards. */
export async function ownAccountOf(db: Database, userId: string, now: Date) {
  const account = await db
    .selectFrom('accounts')
    .selectAll()
    .select(savedCents.as('savedCents'))
    .where('ownerId', '=', userId)
    .executeTakeFirst();
  if (!account) return undefined;
  const rewards = await closingRewards(db, account.id, now);
  return {
    ...account,
    rewards,
    leftCents: account.balanceCents + account.savedCents + rewards.cents,
  };
}

/** The smallest amount that the partner can pay out in dollars, and to each of this person's recipients. */
export async function highestPayoutMinimumCents(
  services: Services,
  userId: string,
): Promise<number> {
  const saved = await recipientsOf(services.db, { userId });
  const minimums = [...new Set(['USD' as const, ...saved.map(({ currency }) => currency)])].map(
    (currency) =>
      pricingOf(services, currency).then(
        ({ minCents }) => minCents,
        (error: unknown) => {
          if (error instanceof Refused && error.refusal.code === 'corridor_off') return 0;
          throw error;
        },
      ),
  );
  return Math.max(...(await Promise.all(minimums)));
}

/** Support's answer may be a question, so a dispute that it has not credited stays open for a reply. */
const DAYS_TO_REPLY = 14;

export async function closingBlockersOf(db: Database, accountId: string, now: Date) {
  const { rows } = await sql<{ kind: Deletion['waitingFor'][number] }>`
    select 'transfer' as kind from transfers where account_id = ${accountId} and due_at is not null
    union
    select 'deposit' from deposits where account_id = ${accountId} and state in ('pending', 'held')
    union
    select 'hold' from memberships
    join cards on membership_id = memberships.id
    join purchases on card_id = cards.id and held_cents > 0
    where memberships.account_id = ${accountId}
    union
    select 'dispute' from cases join disputes using (id) where account_id = ${accountId} and due_at is not null
    union
    select 'dispute' from cases
    where account_id = ${accountId} and transaction_id is not null and not cancelled_transfer
      and (answered_at is null or credit_cents = 0 and answered_at > ${subDays(now, DAYS_TO_REPLY)})
    order by 1`.execute(db);
  return rows.map(({ kind }) => kind);
}

export const openClosingPayoutOf = (db: Database, userId: string) =>
  transferRows(db)
    .where('transfers.userId', '=', userId)
    .where('dueAt', 'is not', null)
    .where('closing', '=', true)
    .executeTakeFirst();

export async function getDeletion(services: Services, { userId }: Actor): Promise<Deletion> {
  const { db, clock, log, settings } = services;
  const request = await deletionRequestOf(db, userId);
  const account = await ownAccountOf(db, userId, clock.now());
  const leftCents = account?.leftCents ?? 0;
  const payableCents =
    leftCents > 0
      ? await highestPayoutMinimumCents(services, userId).catch(
          warnOf(log, "Could not read the partner's minimums"),
        )
      : null;
  return {
    state: request?.state ?? null,
    leftCents,
    mayLeaveRemainder: payableCents !== null && leftCents < payableCents,
    waitingFor: account ? await closingBlockersOf(db, account.id, clock.now()) : [],
    payoutId: (await openClosingPayoutOf(db, userId))?.id ?? null,
    keptUntil: addYears(clock.now(), settings.retentionYears).toISOString().slice(0, 10),
  };
}
