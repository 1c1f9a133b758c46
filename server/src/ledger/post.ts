import { sql } from 'kysely';
import type { Tx } from '../platform/database';
import { prepared } from '../platform/prepared';
import { listForMatching } from './cash-accounts';
import { chartOfAccounts, ledgerAccounts } from './chart';
import type { Posting } from './posting';

/**
 * The only code that changes a balance. It writes any number of postings in one statement, and
 * returns their ids and dates. Read `at` from the clock after locking their accounts.
 */
export async function post(tx: Tx, at: Date, postings: Posting[]) {
  const { rows: written } = await writeLedger(
    at,
    postings.map(headOf),
    postings.flatMap(entriesOf),
  ).execute(tx);
  await listForMatching(tx, at, postings);
  return written;
}

export const isPosted = async (tx: Tx, key: string) =>
  Boolean(await tx.selectFrom('postings').select('id').where('key', '=', key).executeTakeFirst());

/** Posts unless the key has been used, and returns whether it did. */
export async function postOnce(tx: Tx, at: Date, posting: Posting): Promise<boolean> {
  // A posting to shared ledger accounts has no row to lock, so we lock its key.
  await sql`select pg_advisory_xact_lock(hashtextextended(${posting.key}, 0))`.execute(tx);
  const earlier = await isPosted(tx, posting.key);
  if (!earlier) await post(tx, at, [posting]);
  return !earlier;
}

const headOf = ({ key, kind, account, spend }: Posting) => ({
  key,
  kind,
  accountId: account?.id,
  ...spend,
});

function entriesOf({ key, account, entries, jarId, earnsFrom }: Posting) {
  return (
    ledgerAccounts
      // A spendable entry of zero is kept, so that a statement can find the account's last posting.
      .filter((name) => (name === 'spendable' ? name in entries : entries[name]))
      .map((name) => ({
        key,
        ledgerAccount: name,
        cents: entries[name],
        ...(chartOfAccounts[name].perFamily && { accountId: account?.id, earnsFrom }),
        ...(name === 'spendable' && { fee: entries.fees ?? 0 }),
        ...(name === 'jar' && { jarId }),
      }))
  );
}

/**
 * Each entry for a family records the balance after it: the final balance, less the later entries in
 * the list. A posting is never dated before its account's last one, even if our clock is behind.
 */
const writeLedger = (at: Date, heads: object[], entries: object[]) => sql<{
  key: string;
  postingId: number;
  postedAt: Date;
}>`
  with head as (
    select * from rows from (
      json_to_recordset(${JSON.stringify(heads)}) as (
        key text, kind posting_kind, "accountId" uuid, "membershipId" uuid, month text,
        "spentCents" bigint, "limitCents" bigint, "roundingMicros" bigint
      )
    ) with ordinality
  ), movement as (
    select *, sum(cents) over from_last - cents as later_cents, sum(fee) over from_last - fee as later_fees
    from rows from (
      json_to_recordset(${JSON.stringify(entries)}) as (
        key text, "ledgerAccount" ledger_account, "accountId" uuid, "jarId" uuid, cents bigint, fee bigint,
        "earnsFrom" timestamptz
      )
    ) with ordinality
    window from_last as (partition by "accountId", "ledgerAccount", "jarId" order by ordinality desc)
  ), account as (
    update accounts set
      balance_cents = balance_cents + coalesce(moved.cents, 0),
      fees_cents = fees_cents + coalesce(moved.fees, 0),
      last_posted_at = greatest(last_posted_at, ${at})
    from (
      select "accountId", sum(cents) filter (where "ledgerAccount" = 'spendable') as cents, sum(fee) as fees
      from movement group by 1
    ) as moved
    -- Without the second condition, PostgreSQL prefers to read a table of up to about 10,000 accounts whole.
    where id = "accountId" and id = any(array(select "accountId" from head))
    returning "accountId", balance_cents, fees_cents, last_posted_at
  ), other as (
    insert into balances (account_id, ledger_account, jar_id, cents)
    select "accountId", "ledgerAccount", "jarId", sum(cents) from movement
    where "accountId" is not null and "ledgerAccount" <> 'spendable' group by 1, 2, 3
    on conflict (account_id, ledger_account, jar_id) do update set cents = balances.cents + excluded.cents
    returning account_id, ledger_account, jar_id, cents
  ), spent as (
    insert into member_months (membership_id, month, spent_cents, spent_rounding_micros)
    select "membershipId", month, sum("spentCents"), coalesce(sum("roundingMicros"), 0)
    from head where "membershipId" is not null group by 1, 2
    on conflict (membership_id, month) do update set
      spent_cents = member_months.spent_cents + excluded.spent_cents,
      spent_rounding_micros = member_months.spent_rounding_micros + excluded.spent_rounding_micros
  ), posting as (
    insert into postings (key, kind, membership_id, month, spent_cents, limit_cents, posted_at)
    select key, kind, "membershipId", month, "spentCents", "limitCents", coalesce(last_posted_at, ${at})
    from head left join account using ("accountId") order by ordinality
    returning id, key, posted_at
  ), entry as (
    insert into entries (
      posting_id, ledger_account, account_id, jar_id, amount_cents, balance_cents, fees_cents,
      earns_from, posted_at
    )
    select posting.id, "ledgerAccount", "accountId", "jarId", movement.cents,
      coalesce(other.cents, balance_cents) - later_cents, fees_cents - later_fees, "earnsFrom", posted_at
    from movement join posting using (key)
    left join account using ("accountId")
    left join other on account_id = "accountId" and ledger_account = "ledgerAccount"
      and jar_id is not distinct from "jarId"
    order by ordinality
  )
  select key, id as posting_id, posted_at from posting ${prepared}`;
