import { transactionTypes, type TransactionQuery } from '@family/core';
import { sql } from 'kysely';
import type { Database } from '../../platform/database';
import { rowsWithin, scanEachKey } from './index-scans';
import { searchScans } from './search-scans';
import type { TagFinder } from './search-tags';

/** The query for the ids of an account's newest `count` rows that match the filters. */
export function newestIds(
  db: Database,
  query: TransactionQuery & { readerId: string; tagsNamedBy: TagFinder },
  count: number,
) {
  const { id, userId, type, search } = query;
  const rows = rowsWithin(db, query);
  if (!userId && !type && !search) return sql`select id from ${rows.limit(count)} as page`;

  const people = userId
    ? sql`select ${userId}::uuid`
    : sql`select distinct user_id from memberships where account_id = ${id}`;
  const types = sql`${type ? [type] : transactionTypes}::transaction_type[]`;
  const filtered = sql<boolean>`(${userId ?? null}::uuid is null or user_id = ${userId ?? null})
    and type = any(${types})`;

  const scans = search
    ? searchScans(rows, { ...query, accountId: id, search, types, filtered }, count)
    : [
        scanEachKey(
          sql`select * from (${people}) as people (person), unnest(${types}) as kind`,
          rows.where(sql<boolean>`user_id = person and type = kind`),
          count,
        ),
      ];
  return sql`select id from (${sql.join(scans, sql` union `)}) as found
    order by occurred_at desc, seq desc limit ${count}`;
}
