import type { RawBuilder, SelectQueryBuilder, Simplify } from 'kysely';

const ROWS_AT_A_TIME = 1_000;

/** Reads an ordered query of any length. Unlike a cursor, it holds no connection for a slow reader. */
export async function* inPages<Tables, From extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, From, Row>,
  after: (last: Simplify<Row>) => RawBuilder<boolean>,
) {
  let page = await query.limit(ROWS_AT_A_TIME).execute();
  for (let last = page.at(-1); last; last = page.at(-1)) {
    yield page;
    page = await query.where(after(last)).limit(ROWS_AT_A_TIME).execute();
  }
}
