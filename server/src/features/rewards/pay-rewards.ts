import { randomUUID } from 'node:crypto';
import { centsForMicros } from '@family/core';
import { sql } from 'kysely';
import { lockAccount, type LockedAccount } from '../../ledger/locks';
import type { Database, Tx } from '../../platform/database';
import { newRowId, postTransactions, type PostingWithRows } from '../activity/post-transactions';
import { notify, type Change } from '../notifications/notify';
import { unrecordedAccruals, saveAccruals } from './accruals';

interface Payout {
  accounts: LockedAccount[];
  /** The month when the rewards were earned, as `YYYY-MM`. Earlier months are already paid. */
  month: string;
  /** Only accruals for days before this one are paid. */
  before?: string;
  /** Part of each posting's key, which makes the payment idempotent. */
  occasion: string;
  now: Date;
  /** When the payment was due. It earns from then, so running late costs the owner nothing. */
  earnsFrom?: Date;
  /** Whether each owner is notified. */
  announced?: boolean;
}

/** Pays each account its accrued rewards, rounded down to cents. */
export async function payRewards(
  tx: Tx,
  { accounts, month, before = 'infinity', occasion, now, earnsFrom, announced }: Payout,
): Promise<void> {
  const { rows } = await sql<{ accountId: string; userId: string; micros: number }>`
    with settled as (
      update reward_accruals set paid = true
      where account_id = any(${accounts.map(({ id }) => id)}) and date >= ${`${month}-01`} and date < ${before} and not paid
      returning account_id, accrued_micros
    )
    select account_id, (select owner_id from accounts where id = account_id) as user_id,
      sum(accrued_micros)::bigint as micros
    from settled group by account_id`.execute(tx);

  const accrued = new Map(rows.map((row) => [row.accountId, row]));
  const earned = accounts.flatMap((account) => {
    const { micros = 0, userId } = accrued.get(account.id) ?? {};
    const amountCents = centsForMicros(micros);
    if (!userId || amountCents === 0) return [];
    return { id: newRowId(), account, accountId: account.id, userId, amountCents };
  });

  const postings = earned.map(({ account, ...reward }): PostingWithRows => ({
    kind: 'reward',
    key: `reward:${account.id}:${occasion}`,
    account,
    rows: [
      {
        type: 'reward',
        rail: 'rewards',
        counterparty: month,
        refId: reward.id,
        state: 'posted',
        ...reward,
      },
    ],
    entries: { rewards: -reward.amountCents },
    earnsFrom,
  }));
  await postTransactions(tx, now, postings);
  await notify(
    tx,
    ...earned.map(({ id, userId, accountId, amountCents: cents }): Change => ({
      about: 'reward',
      id,
      userId,
      accountId,
      notices: announced ? [{ kind: 'reward_paid', cents, at: now }] : [],
    })),
  );
}

export async function unpaidRewards(db: Database, accountId: string) {
  const { micros, month } = await db
    .selectFrom('rewardAccruals')
    .select(sql<number>`coalesce(sum(accrued_micros), 0)::bigint`.as('micros'))
    .select(sql<string | null>`to_char(min(date), 'YYYY-MM')`.as('month'))
    .where('accountId', '=', accountId)
    .where(
      'date',
      '>=',
      sql<string>`(select coalesce(paid_before, '-infinity') from reward_calendar)`,
    )
    .where('paid', '=', false)
    .executeTakeFirstOrThrow();
  return { micros, month };
}

/** An account's unpaid rewards up to last midnight, with a function to pay them on closing. */
export async function closingRewards(db: Database, accountId: string, now: Date) {
  const unpaid = await unpaidRewards(db, accountId);
  const unrecorded = await unrecordedAccruals(db, accountId, now);
  const month = unpaid.month ?? unrecorded[0]?.date.slice(0, 7);
  const cents = centsForMicros(
    unrecorded.reduce((micros, day) => micros + day.accruedMicros, unpaid.micros),
  );
  return {
    cents,
    async pay(tx: Tx) {
      const last = unrecorded.at(-1);
      if (last) {
        await saveAccruals(tx, unrecorded);
        await tx
          .updateTable('accounts')
          .set({ rewardsPaidThrough: last.date })
          .where('id', '=', accountId)
          .execute();
      }
      // Less than a cent stays unpaid, and still counts if the account is kept after all.
      if (month && cents > 0)
        await payRewards(tx, {
          accounts: [await lockAccount(tx, accountId)],
          month,
          occasion: `closing:${randomUUID()}`,
          now,
        });
    },
  };
}
