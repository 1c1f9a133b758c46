import { plusMonths } from '@family/core';
import { sql } from 'kysely';
import { NIL } from 'uuid';
import type { Services } from '../../services';

const MONTHS_KEPT_BY_DAY = 3;
const ACCOUNTS_PER_BATCH = 1_000;

/**
 * Replaces each account's daily accruals for a month that was paid long ago with one row, dated the 1st. It
 * holds their total and the average balance. Any day's figure can be worked out again from the ledger.
 */
export async function mergeOldAccruals({ db, stopping }: Services): Promise<void> {
  const { paidBefore, mergedBefore } = await db
    .selectFrom('rewardCalendar')
    .selectAll()
    .executeTakeFirstOrThrow();
  const before = paidBefore && `${plusMonths(paidBefore.slice(0, 7), -MONTHS_KEPT_BY_DAY)}-01`;
  if (!before || before === mergedBefore) return;

  /** Returns the batch's last account. Merging a month twice changes nothing. */
  const mergeBatchAfter = (cursor: string) =>
    db.transaction().execute(async (tx) => {
      // Servers take turns, since two at once would each merge only some of an account's days.
      await sql`select pg_advisory_xact_lock(hashtext('merge accruals'))`.execute(tx);
      const { rows } = await sql<{ id: string }>`
        with batch as (select id from accounts where id > ${cursor} order by id limit ${ACCOUNTS_PER_BATCH}),
        days as (
          delete from reward_accruals
          where account_id = any(array(table batch)) and date >= ${mergedBefore ?? '-infinity'} and date < ${before}
          returning *
        ),
        months as (
          insert into reward_accruals (account_id, date, balance_cents, accrued_micros, paid)
          select account_id, date_trunc('month', date), avg(balance_cents), sum(accrued_micros), bool_and(paid)
          from days group by 1, 2
        )
        select id from batch order by id desc limit 1`.execute(tx);
      return rows[0]?.id;
    });

  for (let cursor: string | undefined = NIL; cursor; cursor = await mergeBatchAfter(cursor))
    if (stopping.aborted) return;
  await db.updateTable('rewardCalendar').set({ mergedBefore: before }).execute();
}
