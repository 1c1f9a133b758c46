import type { RawBuilder, SelectQueryBuilder, Simplify } from 'kysely';

/** Few enough that parsing and formatting a page keeps a card decision waiting for only milliseconds. */
const ROWS_AT_A_TIME = 50;

/** Reads an ordered query page by page. Unlike a cursor, it holds no connection in between. */
export async function* inPages<Tables, From extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, From, Row>,
  after: (last: Simplify<Row>) => RawBuilder<boolean>,
) {
  const read = (rest: typeof query) => rest.limit(ROWS_AT_A_TIME).execute();

  let page = await read(query);
  for (let last = page.at(-1); last; last = page.at(-1)) {
    yield page;
    page = await read(query.where(after(last)));
  }
}
