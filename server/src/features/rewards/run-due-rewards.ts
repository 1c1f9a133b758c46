import { addHours } from 'date-fns';
import { sql } from 'kysely';
import type { Database } from '../../platform/database';
import type { Services } from '../../services';
import { payRewards } from './pay-rewards';

// Days and months are UTC. A day closes an hour after it ends, by when every posting dated in it
// has committed, and a month is paid at noon on the 1st.
const CLOSES_AFTER_HOURS = 25;
export const PAID_AFTER_HOURS = 12;

/** Few enough that a purchase never waits long for its account. */
const ACCOUNTS_PER_BATCH = 200;

/** Catches up in date order, since each month's payout earns in the days after it. */
export async function runDueRewards(services: Services, now: Date): Promise<void> {
  for (;;) {
    const { day, paidBefore } = await readCalendar(services.db);
    if (!day) return;
    const start = new Date(day);
    if (day.endsWith('-01') && paidBefore !== day) {
      if (now < addHours(start, PAID_AFTER_HOURS)) return;
      await payMonthBefore(services, day);
    } else {
      if (now < addHours(start, CLOSES_AFTER_HOURS)) return;
      await accrue(services.db, day);
    }
  }
}

const readCalendar = (db: Database) =>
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

/**
 * One statement moves the calendar on and accrues for every account, so a second server finds the
 * day gone. The balance at the day's end is today's, less what has been posted since.
 */
async function accrue(db: Database, day: string): Promise<void> {
  const end = addHours(new Date(day), 24);
  await sql`
    with turn as (
      update reward_calendar set next_day = ${day}::date + 1
      where next_day is null or next_day = ${day} returning 1
    ), since as (
      select account_id as id, sum(amount_cents)::bigint as cents from entries
      where posted_at >= ${end} and coalesce(earns_from, posted_at) >= ${end} and book = 'customer'
      group by 1
    ), closing as (
      select id, reward_rate, balance_cents - coalesce(cents, 0) as cents
      from accounts left join since using (id) where status <> 'closed'
    )
    insert into reward_accruals (account_id, date, balance_cents, accrued_micros)
    select id, ${day}, cents, div(cents * 10000 * reward_rate, 365)
    from closing where cents > 0 and exists (select from turn)`.execute(db);
}

async function payMonthBefore({ db, clock }: Services, first: string): Promise<void> {
  const month = addHours(new Date(first), -1).toISOString().slice(0, 7);
  const earnsFrom = addHours(new Date(first), PAID_AFTER_HOURS);

  /** Pays the next accounts after `cursor`, and returns the last of them. */
  const payBatch = (cursor: string, busyOnes: 'skip' | 'wait') =>
    db.transaction().execute(async (tx) => {
      const unpaid = tx
        .selectFrom('accounts')
        .select('id')
        .where('id', '>', cursor)
        .where(
          sql<boolean>`(
          select true from reward_accruals
          where account_id = accounts.id and date >= ${`${month}-01`} and date < ${first} and not paid limit 1
        )`,
        )
        .orderBy('id')
        .forNoKeyUpdate();
      const locked = await (
        busyOnes === 'skip' ? unpaid.skipLocked().limit(ACCOUNTS_PER_BATCH) : unpaid.limit(1)
      ).execute();
      const accountIds = locked.map(({ id }) => id);
      await payRewards(tx, {
        accountIds,
        month,
        before: first,
        occasion: month,
        earnsFrom,
        now: clock.now(),
      });
      return accountIds.at(-1);
    });

  for (const busyOnes of ['skip', 'wait'] as const) {
    let cursor: string | undefined = '00000000-0000-0000-0000-000000000000';
    while (cursor) cursor = await payBatch(cursor, busyOnes);
  }
  await db
    .updateTable('rewardCalendar')
    .set({ paidBefore: sql`greatest(paid_before, ${first})` })
    .execute();
}
