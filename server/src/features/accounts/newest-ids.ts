import { transactionTypes, type TransactionQuery } from '@family/core';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../platform/database';
import { rowsWithin, runsOf } from './index-runs';
import { searchRuns } from './search-runs';

/** The query for the ids of an account's newest `count` rows that match. */
export function newestIds(
  db: Database,
  query: TransactionQuery & { readerId: string; membersNamed: string[] },
  count: number,
) {
  const { id, userId, type, search, readerId, membersNamed } = query;
  const rows = rowsWithin(db, query);
  if (!userId && !type && !search) return sql`select id from ${rows.limit(count)} as page`;

  const people = userId
    ? sql`select ${userId}::uuid`
    : sql`select distinct user_id from memberships where account_id = ${id}`;
  const types = sql`${type ? [type] : transactionTypes}::transaction_type[]`;
  const filtered = sql<boolean>`(${userId ?? null}::uuid is null or user_id = ${userId ?? null}) and type = any(${types})`;
  const runsOfEach = (who: RawBuilder<unknown>) =>
    runsOf(
      sql`select * from (${who}) as people (person), unnest(${types}) as kind`,
      rows.where(sql<boolean>`user_id = person and type = kind`),
      count,
    );
  const runs = search
    ? searchRuns(rows, { accountId: id, userId, readerId, search, types, filtered }, count)
    : [runsOfEach(people)];
  if (membersNamed.length > 0) runs.push(runsOfEach(sql`select unnest(${membersNamed}::uuid[])`));

  return sql`select id from (${sql.join(runs, sql` union `)}) as runs order by occurred_at desc, seq desc limit ${count}`;
}
