import { dailyRewardMicros, plusDays, type Rate } from '@family/core';
import { addHours } from 'date-fns';
import { sql, type RawBuilder } from 'kysely';
import type { Database, Tx } from '../../platform/database';

export const readCalendar = (db: Database) =>
  db
    .selectFrom('rewardCalendar')
    .select('paidBefore')
    .select(
      sql<
        string | null
      >`coalesce(next_day, (select (min(created_at) at time zone 'UTC')::date from accounts))`.as(
        'day',
      ),
    )
    .executeTakeFirstOrThrow();

const endOf = (day: string) => addHours(new Date(day), 24);

/** Few enough that the event loop is never blocked for long. */
const ACCOUNTS_PER_FETCH = 5_000;

interface ClosingBalance {
  accountId: string;
  balanceCents: number;
  rewardRate: Rate;
}

/** Open accounts' positive balances at the end of a day, jars included: today's, less what was posted since. */
const closingBalancesOn = (day: string, accounts: RawBuilder<boolean>) => sql<ClosingBalance>`
  select id as account_id, cents as balance_cents, reward_rate
  from (
    select id, reward_rate, balance_cents + coalesce(saved.cents, 0) - coalesce(since.cents, 0) as cents
    from accounts left join (
      select account_id as id, sum(cents)::bigint as cents from balances where ledger_account = 'jar' group by 1
    ) as saved using (id) left join (
      select account_id as id, sum(amount_cents)::bigint as cents from entries
      where posted_at >= ${endOf(day)} and coalesce(earns_from, posted_at) >= ${endOf(day)} and ledger_account in ('spendable', 'jar')
      group by 1
    ) as since using (id)
    where ${accounts} and status <> 'closed' and coalesce(rewards_paid_through < ${day}, true)
  ) as closing
  where cents > 0`;

const accrualsFor = (date: string, balances: ClosingBalance[]) =>
  balances.map(({ accountId, balanceCents, rewardRate }) => ({
    accountId,
    date,
    balanceCents,
    accruedMicros: dailyRewardMicros(balanceCents, rewardRate),
  }));

export const saveAccruals = (tx: Tx, accruals: ReturnType<typeof accrualsFor>) =>
  sql`
    insert into reward_accruals (account_id, date, balance_cents, accrued_micros)
    select * from json_to_recordset(${JSON.stringify(accruals)})
      as ("accountId" uuid, date date, "balanceCents" bigint, "accruedMicros" bigint)
    on conflict do nothing`.execute(tx);

/** Records one day's rewards and marks the day done in one transaction, so it accrues once. */
export const accrue = (db: Database, day: string) =>
  db.transaction().execute(async (tx) => {
    const { numUpdatedRows } = await tx
      .updateTable('rewardCalendar')
      .set({ nextDay: plusDays(day, 1) })
      .where(sql<boolean>`coalesce(next_day = ${day}, true)`)
      .executeTakeFirst();
    if (numUpdatedRows === 0n) return;
    await sql`declare balances cursor for ${closingBalancesOn(day, sql`true`)}`.execute(tx);
    const fetch = sql<ClosingBalance>`fetch ${sql.lit(ACCOUNTS_PER_FETCH)} from balances`;
    for (;;) {
      const { rows } = await fetch.execute(tx);
      if (rows.length === 0) return;
      await saveAccruals(tx, accrualsFor(day, rows));
    }
  });

/** One account's accruals for days that have ended but that the daily task has not recorded yet. */
export async function unrecordedAccruals(db: Database, accountId: string, now: Date) {
  const accruals = [];
  let { day } = await readCalendar(db);
  for (; day && endOf(day) <= now; day = plusDays(day, 1)) {
    const { rows } = await closingBalancesOn(day, sql`id = ${accountId}`).execute(db);
    accruals.push(...accrualsFor(day, rows));
  }
  return accruals;
}
