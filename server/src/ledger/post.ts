import { normalizeForSearch } from '@family/core';
import { sql, type Insertable } from 'kysely';
import { v7 as timeOrderedId } from 'uuid';
import type { Tx } from '../platform/database';
import type { Book, Transactions } from '../platform/tables';
import { referenceOf } from './reference';

/** A row for Activity. If `id` is that of a row that is not yet posted, it replaces that row. */
export type Row = Omit<
  Insertable<Transactions>,
  'id' | 'seq' | 'label' | 'reference' | 'postingId' | 'occurredAt'
> & {
  id?: string;
  /** The amount by which the replaced row has already changed the balance, as a card hold has. */
  alreadyCents?: number;
  /** Other text that finds this row in a search, besides its counterparty. */
  alsoKnownAs?: (string | null | undefined)[];
  /** Text that finds this row only in its own user's searches, such as a private note. */
  privatelyKnownAs?: (string | null)[];
  /** Extra search tags. Tags for the row's user, type, rail and state are added automatically. */
  tags?: string[];
};

/** Time-ordered ids are added at the end of the index, which speeds card decisions by 11%. */
export const newRowId = () => timeOrderedId();

export interface Posting {
  /** An idempotency key, such as `send:<transfer id>`. PostgreSQL refuses a duplicate. */
  key: string;
  /** The customers' side: each row moves its account's balance by its amount. */
  rows: Row[];
  /** The amounts for our own internal accounts. Together with the rows they must sum to zero. */
  books: Partial<Record<Exclude<Book, 'customer'>, number>>;
  /** The change to a member's monthly spending, and the limit that applied, for the audit. */
  spend?: {
    membershipId: string;
    month: string;
    spentCents: number;
    roundingMicros?: number;
    limitCents?: number | null;
  };
  /** When the money starts to earn rewards, if that is earlier than the posting. */
  earnsFrom?: Date;
}

/**
 * The only code that changes a balance. It writes any number of postings in one statement.
 * `unposted` rows are declined, held or unconfirmed, and move no money. The caller must hold each
 * account's lock, and read `at` from the clock after taking it.
 */
export async function post(tx: Tx, ...given: Parameters<typeof postStatement>): Promise<void> {
  await postStatement(...given).execute(tx);
}

export function postStatement(at: Date, postings: Posting[], unposted: Row[] = []) {
  const heads = postings.map(({ key, spend }) => ({ key, ...spend }));
  const entries: object[] = [];
  // Keyed by id, because a hold can grow within one batch and only its last version is written.
  const shown = new Map<string, object>();

  function show({ id = newRowId(), ...row }: Row, key?: string): string {
    shown.set(id, { id, key, ...row, reference: referenceOf(row.refId), ...searchLabelOf(row) });
    return id;
  }

  for (const { key, rows, books, earnsFrom } of postings) {
    for (const [index, row] of rows.entries()) {
      const { accountId, amountCents, alreadyCents = 0 } = row;
      entries.push({
        key,
        book: 'customer',
        id: show(row, key),
        accountId,
        earnsFrom,
        cents: amountCents - alreadyCents,
        fee: index === 0 ? (books.fees ?? 0) : 0,
      });
    }
    for (const [book, cents] of Object.entries(books))
      if (cents) entries.push({ key, book, cents });
  }
  for (const row of unposted) show(row);

  return writeLedger(at, { heads, entries, rows: [...shown.values()] });
}

const folded = (texts: (string | null | undefined)[]) =>
  texts.map((text) => normalizeForSearch(text ?? '')).join(' ');

function searchLabelOf(row: Row) {
  const { userId, type, rail, state, counterparty, alsoKnownAs = [], privatelyKnownAs = [] } = row;
  const tags = [`user:${userId}`, `type:${type}`, `rail:${rail}`, ...(row.tags ?? [])];
  if (state === 'declined' || state === 'held') tags.push(`state:${state}`);
  // A reward's counterparty is its month, as `YYYY-MM`, which Activity shows by name.
  if (rail === 'rewards') tags.push(`month:${counterparty.slice(5)}`);
  return {
    words: rail === 'rewards' ? '' : folded([counterparty, ...alsoKnownAs]),
    privateWords: folded(privatelyKnownAs),
    tags,
  };
}

/** A recipient's search tag. It includes the name, so old transfers do not match a new name. */
export const recipientTagOf = ({ id, name }: { id: string; name: string }) =>
  `recipient:${id}:${normalizeForSearch(name)}`;

/** The SQL that `post` runs: it updates balances and totals, and adds entries and Activity rows. */
const writeLedger = (
  at: Date,
  given: { heads: object[]; entries: object[]; rows: object[] },
) => sql`
  with head as (
    select * from json_to_recordset(${JSON.stringify(given.heads)}) as (
      key text, "membershipId" uuid, month text, "spentCents" bigint, "limitCents" bigint, "roundingMicros" bigint
    )
  ), posting as (
    insert into postings (key, membership_id, month, spent_cents, limit_cents, posted_at)
    select key, "membershipId", month, "spentCents", "limitCents", ${at} from head
    returning id, key
  ), spent as (
    insert into member_months (membership_id, month, spent_cents, spent_rounding_micros)
    select "membershipId", month, sum("spentCents"), coalesce(sum("roundingMicros"), 0)
    from head where "membershipId" is not null group by 1, 2
    on conflict (membership_id, month) do update set
      spent_cents = member_months.spent_cents + excluded.spent_cents,
      spent_rounding_micros = member_months.spent_rounding_micros + excluded.spent_rounding_micros
  ), movement as (
    select *, sum(cents) over so_far as cents_so_far, sum(fee) over so_far as fees_so_far
    from rows from (
      json_to_recordset(${JSON.stringify(given.entries)}) as (
        key text, book book, "accountId" uuid, cents bigint, fee bigint, id uuid, "earnsFrom" timestamptz
      )
    ) with ordinality
    window so_far as (partition by "accountId" order by ordinality)
  ), account as (
    update accounts set
      balance_cents = balance_cents + moved.cents,
      fees_cents = fees_cents + moved.fees,
      last_posted_at = greatest(last_posted_at, ${at})
    from (select "accountId", sum(cents) as cents, sum(fee) as fees from movement group by 1) as moved
    where id = "accountId"
    returning "accountId", balance_cents - moved.cents as cents, fees_cents - moved.fees as fees, last_posted_at
  ), entry as (
    insert into entries (
      posting_id, book, account_id, amount_cents, balance_cents, fees_cents,
      transaction_id, earns_from, posted_at
    )
    select posting.id, book, "accountId", movement.cents, account.cents + cents_so_far,
      account.fees + fees_so_far, movement.id, "earnsFrom", coalesce(last_posted_at, ${at})
    from movement join posting using (key) left join account using ("accountId")
    order by ordinality
  ), shown as (
    -- A label is a hash of the row's search text, cut to 52 bits to fit a JavaScript number.
    select *, hashtextextended(concat(words, '/', "privateWords", '/', tags), 0) >> 12 as label from rows from (
      json_to_recordset(${JSON.stringify(given.rows)}) as (
        key text, id uuid, "accountId" uuid, "userId" uuid, type transaction_type, "amountCents" bigint,
        "originalMinor" bigint, "originalCurrency" text, counterparty text, words text, "privateWords" text,
        rail text, "refId" uuid, state transaction_state, "declineReason" decline_reason,
        tags text[], reference text
      )
    ) with ordinality
  ), labelled as (
    insert into labels (account_id, label, user_id, type, words, private_words, tags)
    select "accountId", label, "userId", type, words, "privateWords", tags from shown
    where not (select erased from users where users.id = "userId")
    on conflict do nothing
  )
  insert into transactions (
    id, account_id, user_id, type, amount_cents, original_minor, original_currency, counterparty,
    label, rail, ref_id, reference, state, decline_reason, posting_id, occurred_at
  )
  select shown.id, "accountId", "userId", type, "amountCents", "originalMinor", "originalCurrency",
    counterparty, label, rail, "refId", reference, state, "declineReason", posting.id,
    coalesce(last_posted_at, ${at})
  from shown left join posting using (key) left join account using ("accountId")
  order by ordinality
  on conflict (id) do update set
    state = excluded.state,
    amount_cents = excluded.amount_cents,
    original_minor = coalesce(excluded.original_minor, transactions.original_minor),
    posting_id = excluded.posting_id,
    -- Once a row has moved the balance it is on a statement, so its name and date stay.
    (counterparty, label, occurred_at) = (
      select excluded.counterparty, excluded.label, excluded.occurred_at where transactions.posting_id is null
      union all
      select transactions.counterparty, transactions.label, transactions.occurred_at where transactions.posting_id is not null
    )`;
