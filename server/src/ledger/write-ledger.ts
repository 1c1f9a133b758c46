import { sql } from 'kysely';

/**
 * The SQL statement that `post` runs. It updates balances and monthly totals, and inserts the
 * entries and Activity rows.
 */
export const writeLedger = (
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
    -- The label is cut to 52 bits, which is a safe integer.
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
