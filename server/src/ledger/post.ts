import { randomUUID } from 'node:crypto';
import { sql, type Insertable } from 'kysely';
import type { Tx } from '../platform/database';
import type { Book, Transactions } from '../platform/tables';

/** A Transaction row. Given the `id` of one that is not yet posted, it takes that row's place. */
export type Row = Omit<Insertable<Transactions>, 'id' | 'seq' | 'postingId' | 'occurredAt'> & {
  id?: string;
  /** What the row that it replaces has already moved, as a hold has. */
  alreadyCents?: number;
};

export interface Posting {
  /** Names the cause. PostgreSQL refuses a second posting with the same key. */
  key: string;
  /** The customers' side: each row moves its account's balance by its amount. */
  rows: Row[];
  /** Our side. With the rows, it must sum to zero. */
  books: Partial<Record<Exclude<Book, 'customer'>, number>>;
  /** What it takes from a member's month. An approval records the limit that it was given under. */
  spend?: { membershipId: string; month: string; spentCents: number; limitCents?: number | null };
  /** From when it counts toward rewards, if that is earlier than it is posted. */
  earnsFrom?: Date;
}

/**
 * The only code that changes a balance. It writes any number of postings in one statement, with
 * any `unposted` rows: those that are declined, held or unconfirmed, and move no money.
 * The caller holds each account's lock, and read `at` from the clock after taking it.
 */
export async function post(
  tx: Tx,
  at: Date,
  postings: Posting[],
  unposted: Row[] = [],
): Promise<void> {
  const heads = postings.map(({ key, spend }) => ({ key, ...spend }));
  const identified = (row: Row) => ({ ...row, id: row.id ?? randomUUID() });
  const posted = postings.flatMap(({ key, rows, earnsFrom }) =>
    rows.map((row) => ({ ...identified(row), key, earnsFrom })),
  );
  const entries = [
    ...posted.map(({ key, id, accountId, amountCents, alreadyCents = 0, earnsFrom }) => ({
      key,
      book: 'customer',
      id,
      accountId,
      amountCents: amountCents - alreadyCents,
      earnsFrom,
    })),
    ...postings.flatMap(({ key, books }) =>
      Object.entries(books).flatMap(([book, amountCents]) =>
        amountCents ? [{ key, book, amountCents }] : [],
      ),
    ),
  ];
  // A hold can grow within one batch, and then its last row is the one to show.
  const shown = new Map([...posted, ...unposted.map(identified)].map((row) => [row.id, row]));

  await sql`
    with posting as (
      insert into postings (key, membership_id, month, spent_cents, limit_cents, posted_at)
      select *, ${at} from json_to_recordset(${JSON.stringify(heads)})
        as (key text, "membershipId" uuid, month text, "spentCents" bigint, "limitCents" bigint)
      returning id, key, membership_id, month, spent_cents
    ), entry as (
      insert into entries (posting_id, book, account_id, amount_cents, transaction_id, earns_from, posted_at)
      select posting.id, book, "accountId", "amountCents", given.id, "earnsFrom", ${at}
      from json_to_recordset(${JSON.stringify(entries)})
        as given (key text, book book, "accountId" uuid, "amountCents" bigint, id uuid, "earnsFrom" timestamptz)
      join posting using (key)
      returning account_id, amount_cents
    ), balance as (
      update accounts set balance_cents = balance_cents + moved.cents
      from (select account_id, sum(amount_cents) as cents from entry group by 1) as moved
      where accounts.id = moved.account_id
    ), spent as (
      insert into member_months (membership_id, month, spent_cents)
      select membership_id, month, sum(spent_cents) from posting
      where membership_id is not null group by 1, 2
      on conflict (membership_id, month)
        do update set spent_cents = member_months.spent_cents + excluded.spent_cents
    )
    insert into transactions (
      id, account_id, user_id, type, amount_cents, original_minor, original_currency,
      counterparty, rail, ref_id, state, decline_reason, posting_id, occurred_at
    )
    select
      given.id, "accountId", "userId", type, "amountCents", "originalMinor", "originalCurrency",
      counterparty, rail, "refId", state, "declineReason", posting.id, ${at}
    from rows from (
      json_to_recordset(${JSON.stringify([...shown.values()])}) as (
        key text, id uuid, "accountId" uuid, "userId" uuid, type transaction_type,
        "amountCents" bigint, "originalMinor" bigint, "originalCurrency" text, counterparty text,
        rail text, "refId" uuid, state transaction_state, "declineReason" decline_reason
      )
    ) with ordinality as given
    left join posting using (key)
    order by ordinality
    on conflict (id) do update set
      state = excluded.state, amount_cents = excluded.amount_cents,
      original_minor = coalesce(excluded.original_minor, transactions.original_minor),
      counterparty = excluded.counterparty, posting_id = excluded.posting_id,
      -- A row is dated by when it first moved the balance.
      occurred_at = case when transactions.posting_id is null
        then excluded.occurred_at else transactions.occurred_at end`.execute(tx);
}
