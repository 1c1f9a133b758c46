import { amountsMeantBy, searchWords } from '@family/core';
import { sql, type RawBuilder } from 'kysely';
import { runsOf, type Rows } from './index-runs';

interface Search {
  accountId: string;
  /** Whose rows, if not everyone's. */
  userId?: string;
  readerId: string;
  search: string;
  types: RawBuilder<unknown>;
  /** Keeps to the person and the types, in transactions and in labels alike. */
  filtered: RawBuilder<boolean>;
}

const RECENT_ROWS = 2_000;

export const searchRuns = (rows: Rows, search: Search, count: number) => [
  byWords(rows, search, count),
  ...byAmount(rows, search, count),
];

/** Words that many labels have will mostly fill a page from the recent rows, and need no runs. */
function byWords(rows: Rows, search: Search, count: number) {
  const { accountId, filtered } = search;
  const { isCandidate, matches } = testsOfLabels(search);
  const unlessFilled = sql`select * from matching where (select count(*) from recent) < ${count}`;
  return sql`(
    with matching as materialized (
      select label as wanted from labels where ${isCandidate} and ${matches}
    ), recent as materialized (
      select id, occurred_at, seq from ${rows.select('label').limit(RECENT_ROWS)} as walked
      where exists (table matching offset ${count})
        and (select ${matches} from labels where account_id = ${accountId} and label = walked.label)
      order by occurred_at desc, seq desc limit ${count}
    )
    table recent union
    ${runsOf(unlessFilled, rows.where(sql<boolean>`label = wanted and ${filtered}`), count)}
  )`;
}

function testsOfLabels({ accountId, userId, readerId, search, filtered }: Search) {
  const words = searchWords(search);
  const readable = sql`concat(words, ' ', case when user_id = ${readerId} then private_words end)`;
  return {
    isCandidate: sql`search_keys(account_id, user_id, words || ' ' || private_words)
      @> search_keys(${accountId}, ${userId ?? accountId}, ${words.join(' ')})`,
    matches: sql`${words.length > 0} and ${filtered} and ${readable} like all(${words.map(within)})`,
  };
}

/** Folded text has no character that `like` treats specially. */
const within = (word: string) => `%${word}%`;

function byAmount(rows: Rows, { search, types, filtered }: Search, count: number) {
  const amounts = amountsMeantBy(search);
  if (amounts.length === 0) return [];
  return [sql`abs(amount_cents)`, sql`original_minor`].map((amount) =>
    runsOf(
      sql`select * from unnest(${amounts}::bigint[]) as wanted, unnest(${types}) as kind`,
      rows.where(sql<boolean>`${amount} = wanted and type = kind and ${filtered}`),
      count,
    ),
  );
}
