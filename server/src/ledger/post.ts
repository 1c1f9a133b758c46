import { randomUUID } from 'node:crypto';
import { sql, type Insertable } from 'kysely';
import type { Tx } from '../platform/database';
import type { Book, Transactions } from '../platform/tables';

/** A Transaction row. Given the `id` of one that is not yet posted, it takes that row's place. */
export type Row = Omit<Insertable<Transactions>, 'id' | 'seq' | 'postingId' | 'occurredAt'> & {
  id?: string;
};

export interface Posting {
  /** Names the cause. PostgreSQL refuses a second posting with the same key. */
  key: string;
  /** The customers' side: each row moves its account's balance by its amount. */
  rows: Row[];
  /** Our side. With the rows, it must sum to zero. */
  books: Partial<Record<Exclude<Book, 'customer'>, number>>;
}

/**
 * The only code that changes a balance. It writes any number of postings in one statement.
 * The caller holds each account's lock, and read `at` from the clock after taking it.
 */
export function post(tx: Tx, at: Date, postings: Posting[]): Promise<void> {
  const rows = postings.flatMap(({ key, rows: own }) => own.map((row) => ({ ...row, key })));
  return write(tx, at, postings, rows);
}

/** Shows rows that move no money: declined, held or unconfirmed. */
export function showUnposted(tx: Tx, at: Date, rows: Row[]): Promise<void> {
  return write(tx, at, [], rows);
}

async function write(tx: Tx, at: Date, postings: Posting[], rows: (Row & { key?: string })[]) {
  const entries = postings.flatMap(({ key, rows: own, books }) => [
    ...own.map(({ accountId, amountCents }) => ({ key, book: 'customer', accountId, amountCents })),
    ...Object.entries(books).map(([book, amountCents]) => ({ key, book, amountCents })),
  ]);
  const shown = rows.map((row) => ({ ...row, id: row.id ?? randomUUID() }));

  await sql`
    with posting as (
      insert into postings (key, posted_at)
      select unnest(${postings.map(({ key }) => key)}::text[]), ${at}
      returning id, key
    ), entry as (
      insert into entries (posting_id, book, account_id, amount_cents)
      select posting.id, book, "accountId", "amountCents"
      from json_to_recordset(${JSON.stringify(entries)})
        as given (key text, book book, "accountId" uuid, "amountCents" bigint)
      join posting using (key)
      returning account_id, amount_cents
    ), balance as (
      update accounts set balance_cents = balance_cents + moved.cents
      from (select account_id, sum(amount_cents) as cents from entry group by 1) as moved
      where accounts.id = moved.account_id
    )
    insert into transactions (
      id, account_id, user_id, type, amount_cents, original_minor, original_currency,
      counterparty, rail, ref_id, state, posting_id, occurred_at
    )
    select
      given.id, "accountId", "userId", type, "amountCents", "originalMinor", "originalCurrency",
      counterparty, rail, "refId", state, posting.id, ${at}
    from rows from (
      json_to_recordset(${JSON.stringify(shown)}) as (
        key text, id uuid, "accountId" uuid, "userId" uuid, type transaction_type,
        "amountCents" bigint, "originalMinor" bigint, "originalCurrency" text,
        counterparty text, rail text, "refId" uuid, state transaction_state
      )
    ) with ordinality as given
    left join posting using (key)
    order by ordinality
    on conflict (id) do update set
      state = excluded.state, amount_cents = excluded.amount_cents,
      original_minor = excluded.original_minor, counterparty = excluded.counterparty,
      posting_id = excluded.posting_id, occurred_at = excluded.occurred_at`.execute(tx);
}
