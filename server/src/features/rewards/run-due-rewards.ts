import { plusMonths } from '@family/core';
import { addHours } from 'date-fns';
import { sql } from 'kysely';
import { MAX, NIL } from 'uuid';
import { lockAccounts } from '../../ledger/locks';
import type { Services } from '../../services';
import { accrue, readCalendar } from './accruals';
import { payRewards } from './pay-rewards';

// Days and months are in UTC. A day is accrued an hour after it ends, when all its postings have
// committed. A month is paid at noon on the 1st.
const CLOSES_AFTER_HOURS = 25;
export const PAID_AFTER_HOURS = 12;

/** Batches are small, so that a card purchase never waits long for its account's lock. */
const ACCOUNTS_PER_BATCH = 200;
const MIDDLE_ID = '80000000-0000-0000-0000-000000000000';

/** Accrues and pays rewards up to now, in date order, because paid rewards also earn. */
export async function runDueRewards(services: Services, now: Date): Promise<void> {
  while (!services.stopping.aborted) {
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

async function payMonthBefore({ db, clock, stopping }: Services, first: string): Promise<void> {
  const month = plusMonths(first.slice(0, 7), -1);
  const earnsFrom = addHours(new Date(first), PAID_AFTER_HOURS);

  /** Pays the next batch of accounts after `cursor`, up to `last`, and returns the id that it reached. */
  const payBatch = (cursor: string, last: string, busyOnes: 'skip' | 'wait') =>
    db.transaction().execute(async (tx) => {
      const isUnpaid = sql`id > ${cursor} and id <= ${last} and (
        select true from reward_accruals
        where account_id = accounts.id and date >= ${`${month}-01`} and date < ${first} and not paid limit 1
      )`;
      const skipBusy = busyOnes === 'skip';
      const accounts = await lockAccounts(tx, isUnpaid, {
        skipBusy,
        limit: skipBusy ? ACCOUNTS_PER_BATCH : 1,
      });
      await payRewards(tx, {
        accounts,
        month,
        before: first,
        occasion: month,
        announced: true,
        earnsFrom,
        now: clock.now(),
      });
      return accounts.at(-1)?.id;
    });

  async function payRange(after: string, last: string) {
    for (const busyOnes of ['skip', 'wait'] as const) {
      let cursor: string | undefined = after;
      while (cursor && !stopping.aborted) cursor = await payBatch(cursor, last, busyOnes);
    }
  }

  // Two halves at once, so that this process and PostgreSQL work in parallel.
  const halves = [payRange(NIL, MIDDLE_ID), payRange(MIDDLE_ID, MAX)];
  await Promise.allSettled(halves);
  await Promise.all(halves);
  if (stopping.aborted) return;
  await db
    .updateTable('rewardCalendar')
    .set({ paidBefore: sql`greatest(paid_before, ${first})` })
    .execute();
}
