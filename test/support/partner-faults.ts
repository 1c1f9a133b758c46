import { sql } from 'kysely';

/** What must not be so once everything has settled, each with the query that lists where it is. */
const faults = {
  'A transfer never settled': sql`
    select id from transfers where state in ('pending', 'processing')`,

  // The partner pays once for each key that it is given, so this is how a double payout shows.
  'The partner made a payout that no transfer accounts for': sql`
    select transfer_id as id from outside.payouts left join transfers on id::text = transfer_id
    where id is null and payouts.state not in ('unstarted', 'failed')`,

  'We and the partner disagree on whether a transfer was paid': sql`
    select id from transfers left join outside.payouts on transfer_id = id::text
    where (transfers.state = 'completed') <> coalesce(payouts.state in ('pending', 'completed'), false)`,

  'The partner paid another amount than we quoted': sql`
    select transfers.id from transfers join quotes on quotes.id = quote_id
    join outside.payouts on transfer_id = transfers.id::text
    where (amount_minor, currency) <> (target_minor, target_currency::text)`,

  'A partner holds another amount than our books say': sql`
    select account as id from (
      select coalesce(customer_id, case ledger_account when 'platform_cash' then 'platform' else 'issuer' end) as account,
        amount_cents as cents
      from entries
      left join accounts on accounts.id = account_id
      left join users on users.id = owner_id
      where ledger_account in ('family_cash', 'platform_cash', 'issuer_cash', 'owed_to_issuer')
      union all
      select account, cents from outside.cash
    ) as both_sides group by 1 having sum(cents) <> 0`,

  'An event was never applied': sql`select id from partner_events where applied_at is null`,
};

/** Holds our books against the partners' own records of payouts and cash. Empty means that they agree. */
export async function partnerFaults(db) {
  const found = [];
  for (const [fault, query] of Object.entries(faults))
    for (const { id } of (await query.execute(db)).rows) found.push(`${fault}: ${id}`);
  return found;
}
