import { amountsMeantBy, searchWords, transactionTypes, type TransactionQuery } from '@family/core';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../platform/database';

// However rare a filter's matches, no page scans for them. Each filter is a few runs of an index,
// newest first: one for each person and type, each label that has the words, or each amount.

type Rows = ReturnType<typeof rowsWithin>;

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
    ? searchRuns(rows.where(filtered), { accountId: id, readerId, search, types, filtered }, count)
    : [runsOfEach(people)];
  if (membersNamed.length > 0) runs.push(runsOfEach(sql`select unnest(${membersNamed}::uuid[])`));

  return sql`select id from (${sql.join(runs, sql` union `)}) as runs order by occurred_at desc, seq desc limit ${count}`;
}

function rowsWithin(db: Database, { id, from, before, cursor }: TransactionQuery) {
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
const runsOf = (keys: RawBuilder<unknown>, run: Rows, count: number) => sql`
  select run.* from (
    select keys.* from (${keys}) as keys, lateral ${run.limit(1)} as head
    order by occurred_at desc, seq desc limit ${count}
  ) as keys, lateral ${run.limit(count)} as run`;

interface Search {
  accountId: string;
  readerId: string;
  search: string;
  types: RawBuilder<unknown>;
  filtered: RawBuilder<boolean>;
}

function searchRuns(
  rows: Rows,
  { accountId, readerId, search, types, filtered }: Search,
  count: number,
) {
  const patterns = searchWords(search).map((word) => `%${word}%`);
  const words = sql`concat(words, ' ', case when user_id = ${readerId} then private_words end)`;
  const labels = sql`select label as wanted from labels where account_id = ${accountId} and ${filtered} and ${patterns.length > 0} and ${words} like all(${patterns})`;
  const byName = runsOf(labels, rows.where(sql<boolean>`label = wanted`), count);

  const amounts = amountsMeantBy(search);
  if (amounts.length === 0) return [byName];
  const byAmount = [sql`abs(amount_cents)`, sql`original_minor`].map((amount) =>
    runsOf(
      sql`select * from unnest(${amounts}::bigint[]) as wanted, unnest(${types}) as kind`,
      rows.where(sql<boolean>`${amount} = wanted and type = kind`),
      count,
    ),
  );
  return [byName, ...byAmount];
}
