import type { TransactionQuery } from '@family/core';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../platform/database';

// However rare a filter's matches, no page scans for them. Each filter is a few runs of an index,
// newest first: one for each person and type, each label that has the words, or each amount.

export type Rows = ReturnType<typeof rowsWithin>;

export function rowsWithin(db: Database, { id, from, before, cursor }: TransactionQuery) {
  let rows = db
    .selectFrom('transactions')
    .select(['transactions.id', 'occurredAt', 'seq'])
    .where('accountId', '=', id)
    .orderBy('occurredAt', 'desc')
    .orderBy('seq', 'desc');
  if (from) rows = rows.where('occurredAt', '>=', new Date(from));
  if (before) rows = rows.where('occurredAt', '<', new Date(before));
  if (cursor) {
    const [time, seq] = cursor.split('_');
    rows = rows.where(sql<boolean>`(occurred_at, seq) < (${new Date(Number(time))}, ${seq})`);
  }
  return rows;
}

/** The newest rows of each key's run. Only the keys with the newest first rows can be on the page. */
export const runsOf = (keys: RawBuilder<unknown>, run: Rows, count: number) => sql`
  select run.* from (
    select keys.* from (${keys}) as keys, lateral ${run.limit(1)} as head
    order by occurred_at desc, seq desc limit ${count}
  ) as keys, lateral ${run.limit(count)} as run`;
