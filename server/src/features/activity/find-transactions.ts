import {
  amountSearches,
  decimalsOf,
  payoutCurrencies,
  searchWords,
  transactionTypes,
  type TransactionQuery,
} from '@family/core';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../platform/database';
import { findReference } from './reference';
import type { TagFinder } from './search-tags';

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

/** Selects the newest rows for each key, from only the `count` keys with the newest rows. */
const scanEachKey = (keys: RawBuilder<unknown>, rowsOfKey: Rows, count: number) => sql`
  select newest.* from (
    select keys.* from (${keys}) as keys, lateral ${rowsOfKey.limit(1)} as head
    order by occurred_at desc, seq desc limit ${count}
  ) as keys, lateral ${rowsOfKey.limit(count)} as newest`;

/** The query for the ids of an account's newest `count` rows that match the filters. */
export function newestIds(
  db: Database,
  query: TransactionQuery & {
    readerId: string;
    tagsNamedBy: TagFinder;
    conditions: RawBuilder<boolean>[];
  },
  count: number,
) {
  const { id, userId, type, search } = query;
  const rows = query.conditions.reduce(
    (some, condition) => some.where(condition),
    rowsWithin(db, query),
  );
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

// Search uses the `labels` table, which stores each distinct combination of names, notes and tags
// once per account. Each transaction points to its label.

interface Search {
  accountId: string;
  readerId: string;
  search: string;
  tagsNamedBy: TagFinder;
  types: RawBuilder<unknown>;
  /** The SQL condition for the member and type filters, valid on transactions and on labels. */
  filtered: RawBuilder<boolean>;
}

const RECENT_ROWS = 2_000;

/** One query for each way to read a search: as words, an amount with words, or a reference. */
const searchScans = (rows: Rows, search: Search, count: number) => [
  byWords(rows, search, count),
  ...byAmount(rows, search, count),
  ...byReference(rows, search, count),
];

/** Searches by words. It tries recent rows first, since a common word fills a page from them. */
function byWords(rows: Rows, search: Search, count: number) {
  const { accountId, filtered } = search;
  const words = searchWords(search.search);
  const matches = sql`${words.length > 0} and ${filtered} and ${labelHas(words, search)}`;
  const unlessFilled = sql`select * from matching where (select count(*) from recent) < ${count}`;
  return sql`(
    with matching as materialized (
      select label as wanted from labels where account_id = ${accountId} and ${matches}
    ), recent as materialized (
      select id, occurred_at, seq from ${rows.select('label').limit(RECENT_ROWS)} as walked
      where exists (table matching offset ${count})
        and (select ${matches} from labels where account_id = ${accountId} and label = walked.label)
      order by occurred_at desc, seq desc limit ${count}
    )
    table recent
    union ${scanEachKey(unlessFilled, rows.where(sql<boolean>`label = wanted and ${filtered}`), count)}
  )`;
}

/** The SQL condition that a label matches every word, in its text or by one of its tags. */
function labelHas(words: string[], { readerId, tagsNamedBy }: Search) {
  const tests = words.map((word) => {
    // Normalised words contain no `%` or `_`, so they need no escaping.
    const pattern = `%${word}%`;
    return sql`(words like ${pattern} or tags && ${tagsNamedBy(word)}
      or (private_words like ${pattern} and labels.user_id = ${readerId}))`;
  });
  return sql.join([sql`true`, ...tests], sql` and `);
}

/** Where to look for an amount. The same number of minor units means something else in dong than in pesos. */
const unusualCurrencies = payoutCurrencies.filter((currency) => decimalsOf(currency) !== 2);
const amountColumns = [
  { decimals: 2, matches: sql`abs(amount_cents) = wanted` },
  {
    decimals: 2,
    matches: sql`original_minor = wanted and original_currency <> all(${unusualCurrencies})`,
  },
  ...unusualCurrencies.map((currency) => ({
    decimals: decimalsOf(currency),
    matches: sql`original_minor = wanted and original_currency = ${currency}`,
  })),
];

function byAmount(rows: Rows, search: Search, count: number) {
  const { accountId, types, filtered } = search;
  return amountColumns.flatMap(({ decimals, matches }) =>
    amountSearches(search.search, decimals).map(({ amounts, words }) => {
      const hasWords = sql`(${words.length === 0} or (
        select ${labelHas(words, search)} from labels
        where labels.account_id = ${accountId} and labels.label = transactions.label
      ))`;
      return scanEachKey(
        sql`select * from unnest(${amounts}::bigint[]) as wanted, unnest(${types}) as kind`,
        rows.where(sql<boolean>`${matches} and type = kind and ${filtered} and ${hasWords}`),
        count,
      );
    }),
  );
}

function byReference(rows: Rows, { search, filtered }: Search, count: number) {
  const reference = findReference(search);
  return reference
    ? [sql`${rows.where('reference', '=', reference).where(filtered).limit(count)}`]
    : [];
}
