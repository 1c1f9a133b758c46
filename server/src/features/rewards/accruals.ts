import { plusDays } from '@family/core';
import { addHours } from 'date-fns';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import { allowScans, type Database } from '../../platform/database';
import type { RewardAccruals } from '../../platform/tables';

export const readCalendar = (db: Database) =>
  db
    .selectFrom('rewardCalendar')
    .select('paidBefore')
    .select(
      sql<
        string | null
      >`coalesce(next_day, (select (posted_at at time zone 'UTC')::date from postings order by id limit 1))`.as(
        'day',
      ),
    )
    .executeTakeFirstOrThrow();

const endOf = (day: string) => addHours(new Date(day), 24);

/**
 * What a day accrues, rounded down to micros. The balance at its end is today's, less what has been
 * posted since. An account earns until it is closed.
 */
const accrualsOn = (day: string, accounts: RawBuilder<boolean>) => sql<
  Omit<Selectable<RewardAccruals>, 'paid'>
>`
  select id as account_id, ${day}::date as date, cents as balance_cents,
    div(cents * 10000 * reward_rate, 365)::bigint as accrued_micros
  from (
    select id, reward_rate, balance_cents - coalesce(since.cents, 0) as cents
    from accounts left join (
      select account_id as id, sum(amount_cents)::bigint as cents from entries
      where posted_at >= ${endOf(day)} and coalesce(earns_from, posted_at) >= ${endOf(day)} and book = 'customer'
      group by 1
    ) as since using (id)
    where ${accounts} and status <> 'closed' and coalesce(rewards_paid_through < ${day}, true)
  ) as closing
  where cents > 0`;

/**
 * Records one day's rewards for every account. The calendar advances in the same transaction, so
 * two servers cannot accrue the same day.
 */
export const accrue = (db: Database, day: string) =>
  db.transaction().execute(async (tx) => {
    const { numUpdatedRows } = await tx
      .updateTable('rewardCalendar')
      .set({ nextDay: plusDays(day, 1) })
      .where(sql<boolean>`coalesce(next_day = ${day}, true)`)
      .executeTakeFirst();
    if (numUpdatedRows === 0n) return;
    await allowScans(tx);
    await sql`insert into reward_accruals (account_id, date, balance_cents, accrued_micros) ${accrualsOn(day, sql`true`)}`.execute(
      tx,
    );
  });

/** One account's accruals for days that have ended but that the daily task has not recorded yet. */
export async function accrualsToCome(db: Database, accountId: string, now: Date) {
  const accruals = [];
  let { day } = await readCalendar(db);
  for (; day && endOf(day) <= now; day = plusDays(day, 1)) {
    accruals.push(...(await accrualsOn(day, sql`id = ${accountId}`).execute(db)).rows);
  }
  return accruals;
}
