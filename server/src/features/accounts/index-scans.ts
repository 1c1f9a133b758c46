import type { TransactionQuery } from '@family/core';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../platform/database';

// A filtered list reads only the rows that match, however rare they are. The filter is split into
// keys, such as each person and type, or each matching search label. An index gives each key's rows
// newest first.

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

/**
 * Selects the newest rows of each key. Only the `count` keys with the most recent rows can reach
 * the page, so only those are read.
 */
export const scanEachKey = (keys: RawBuilder<unknown>, rowsOfKey: Rows, count: number) => sql`
  select newest.* from (
    select keys.* from (${keys}) as keys, lateral ${rowsOfKey.limit(1)} as head
    order by occurred_at desc, seq desc limit ${count}
  ) as keys, lateral ${rowsOfKey.limit(count)} as newest`;
