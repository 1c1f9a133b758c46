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

  'The partner paid out another total than our books say': sql`
    select 'bank_partner' as id
    where (select coalesce(sum(cost_cents), 0) from outside.payouts where state = 'completed') <> (
      select coalesce(sum(amount_cents), 0) from entries join postings on postings.id = posting_id
      where ledger_account = 'platform_cash' and key ~ '^(payout|reversal):'
    )`,

  'An event was never applied': sql`select id from partner_events where applied_at is null`,
};

/** Holds our books against the partner's own record of what it paid. Empty means that they agree. */
export async function payoutFaults(db) {
  const found = [];
  for (const [fault, query] of Object.entries(faults))
    for (const { id } of (await query.execute(db)).rows) found.push(`${fault}: ${id}`);
  return found;
}
