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
import type { MeaningFinder } from './search-tags';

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
    meaningsOf: MeaningFinder;
    /** With `userId`: the rows with any of these tags count as that member's too. */
    sentTags?: string[];
    conditions: RawBuilder<boolean>[];
  },
  count: number,
) {
  const { id, userId, sentTags, type, search } = query;
  const rows = query.conditions.reduce(
    (some, condition) => some.where(condition),
    rowsWithin(db, query),
  );
  if (!userId && !type && !search) return sql`select id from ${rows.limit(count)} as page`;

  const people = userId
    ? sql`select ${userId}::uuid`
    : sql`select distinct user_id from memberships where account_id = ${id}`;
  const types = sql`${type ? [type] : transactionTypes}::transaction_type[]`;
  const sentLabels = sql`select label as wanted from labels where account_id = ${id} and tags && ${sentTags}`;
  const orSentToThem = sentTags ? sql`or label = any(array(${sentLabels}))` : sql``;
  const filtered = sql<boolean>`(${userId ?? null}::uuid is null or user_id = ${userId ?? null} ${orSentToThem})
    and type = any(${types})`;

  const scans = search
    ? searchScans(rows, { ...query, accountId: id, search, types, filtered }, count)
    : [
        scanEachKey(
          sql`select * from (${people}) as people (person), unnest(${types}) as kind`,
          rows.where(sql<boolean>`user_id = person and type = kind`),
          count,
        ),
        ...(sentTags
          ? [
              scanEachKey(
                sql`${sentLabels} and type = any(${types})`,
                rows.where(sql<boolean>`label = wanted`),
                count,
              ),
            ]
          : []),
      ];
  return sql`select id from (${sql.join(scans, sql` union `)}) as found
    order by occurred_at desc, seq desc limit ${count}`;
}

// Search uses the `labels` table, which stores each distinct combination of names and tags
// once per account. Each transaction points to its label.

interface Search {
  accountId: string;
  readerId: string;
  search: string;
  meaningsOf: MeaningFinder;
  types: RawBuilder<unknown>;
  /** The SQL condition for the member and type filters, valid on transactions and on labels. */
  filtered: RawBuilder<boolean>;
}

const RECENT_ROWS = 2_000;

/** One query for each way to read a search: as words, an amount with words, or a reference. */
const searchScans = (rows: Rows, search: Search, count: number) => [
  byWords(rows, search, count),
  ...byNote(rows, search, count),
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

/** The SQL condition that a label matches every word, in its text or by one of the word's meanings. */
function labelHas(words: string[], { readerId, meaningsOf }: Search) {
  const tests = words.map((word) => {
    const { tags, senders } = meaningsOf(word);
    // Normalised words contain no `%` or `_`, so they need no escaping.
    const patterns = [`%${word}%`, ...senders.map((sender) => `${sender} %`)];
    return sql`(${sql.join(
      patterns.map((pattern) => sql`words like ${pattern}`),
      sql` or `,
    )} or tags && ${tags}
      or (private_words like ${`%${word}%`} and labels.user_id = ${readerId}))`;
  });
  return sql.join([sql`true`, ...tests], sql` and `);
}

/** The SQL condition that every word is in a transaction's label, or in the reader's note on it. */
function rowHas(words: string[], search: Search) {
  const tests = words.map(
    (word) => sql`((
      select ${labelHas([word], search)} from labels
      where labels.account_id = ${search.accountId} and labels.label = transactions.label
    ) or (
      select note_words like ${`%${word}%`} from notes where payment_id = ref_id and notes.user_id = ${search.readerId}
    ))`,
  );
  return sql.join([sql`true`, ...tests], sql` and `);
}

/** Searches the payments whose note has any of the words. */
function byNote(rows: Rows, search: Search, count: number) {
  const words = searchWords(search.search);
  if (words.length === 0) return [];
  const hasAny = sql.join(
    words.map((word) => sql`note_words like ${`%${word}%`}`),
    sql` or `,
  );
  const ofPayment = rows
    .clearOrderBy()
    .where(
      sql<boolean>`ref_id = noted.payment_id and ${search.filtered} and ${rowHas(words, search)}`,
    );
  return [
    sql`(
      select found.* from notes as noted, lateral ${ofPayment.offset(0)} as found
      where noted.user_id = ${search.readerId} and (${hasAny})
      order by occurred_at desc, seq desc limit ${count}
    )`,
  ];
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
  const { types, filtered } = search;
  return amountColumns.flatMap(({ decimals, matches }) =>
    amountSearches(search.search, decimals).map(({ amounts, words }) =>
      scanEachKey(
        sql`select * from unnest(${amounts}::bigint[]) as wanted, unnest(${types}) as kind`,
        rows.where(
          sql<boolean>`${matches} and type = kind and ${filtered} and ${rowHas(words, search)}`,
        ),
        count,
      ),
    ),
  );
}

function byReference(rows: Rows, { search, filtered }: Search, count: number) {
  const reference = findReference(search);
  return reference
    ? [sql`${rows.where('reference', '=', reference).where(filtered).limit(count)}`]
    : [];
}
