import { DAILY_CAP_CENTS, DAILY_CAP_HOURS } from '@family/core';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../platform/database';
import { scopeSince, type AuditScope } from './audit-scope';

const capWindow = sql`make_interval(hours => ${DAILY_CAP_HOURS})`;

/** The sum of the Activity rows that have moved money for a deposit or a purchase. */
const postedFor = (subject: string) => sql`(
  select coalesce(sum(amount_cents), 0) from transactions where ref_id = ${sql.ref(subject)}.id and posting_id is not null
)`;

/** The ledger's invariants. Each key names a violation, and its query lists the bad rows. */
const faultsIn = (scope: AuditScope): Record<string, RawBuilder<unknown>> => ({
  'A posting does not sum to zero': sql`
    select posting_id as id from ${scope.entries} as entry group by 1 having sum(amount_cents) <> 0`,

  'A balance differs from its entries': sql`
    select account_id as id from (
      select account_id, ledger_account, jar_id, -amount_cents as cents from ${scope.entries} as entry
      where account_id is not null
      union all select account_id, ledger_account, jar_id, cents - opening_cents from ${scope.balances} as balance
    ) as both_sides
    group by account_id, ledger_account, jar_id having sum(cents) <> 0`,

  // The daily audit compares only the accounts that have had a posting, so this covers the idle ones.
  ...(scope.since && {
    "All families' balances together differ from the ledger": sql`
      select ledger_account as id from (
        select 'spendable'::ledger_account as ledger_account, balance_cents as cents from accounts
        union all
        select ledger_account, cents from balances where ledger_account = 'jar'
        union all
        select ledger_account, -cents from ${scope.totalsAndEntries} as entry where ledger_account in ('spendable', 'jar')
      ) as both_sides
      group by 1 having sum(cents) <> 0`,
  }),

  'An entry records the wrong balance': sql`
    select account_id as id from ${scope.runningBalances} as entry where balance_cents <> running_cents`,

  'A balance differs from its transactions': sql`
    select id from ${scope.accounts} as account
    where balance_cents <> coalesce((
      select balance_cents from entries
      where account_id = account.id and ledger_account = 'spendable' and posted_at < month_start
      order by posted_at desc, seq desc limit 1
    ), 0) + (
      select coalesce(sum(amount_cents), 0) from transactions
      where account_id = account.id and occurred_at >= month_start and posting_id is not null
    )`,

  "A month's transactions differ from its entries": sql`
    with zones as materialized (select name from pg_timezone_names), unmatched as (
      select account_id, at, sum(cents) as cents from (
        select account_id, posted_at as at, amount_cents as cents
        from ${scope.monthsEntries} as recent where ledger_account = 'spendable'
        union all
        select account_id, occurred_at, -amount_cents from ${scope.monthsRows} as recent where posting_id is not null
      ) as both_sides group by 1, 2 having sum(cents) <> 0
    )
    select account_id as id from unmatched join accounts on accounts.id = account_id
    where status <> 'closed'
    group by account_id, (select date_trunc('month', at at time zone name) from zones where name = time_zone)
    having sum(cents) <> 0`,

  'Something we approved overdrew its account': sql`
    select id from (
      -- Not a join, for which PostgreSQL may work out all the balances again for each posting.
      select (select key from postings where id = posting_id and kind in ('send', 'hold')) as id
      from ${scope.runningBalances} as entry where ledger_account = 'spendable' and running_cents < 0
    ) as overdrawn
    where id is not null`,

  'A jar holds less than nothing': sql`
    select jar_id as id from ${scope.entries} as entry where ledger_account = 'jar' and balance_cents < 0`,

  'A jar was filled with money that the balance lacked': sql`
    select key as id from postings join ${scope.entries} as entry on posting_id = postings.id
    where kind = 'jar' and ledger_account = 'spendable' and amount_cents < 0 and balance_cents < 0`,

  'Something we approved passed a monthly limit': sql`
    select key as id from (
      select key, limit_cents, sum(spent_cents) over (partition by membership_id, month order by id) as spent
      from ${scope.spending} as posting
    ) as running
    where spent > limit_cents`,

  "A member's month differs from its postings": sql`
    select membership_id as id from (select * from member_months where month >= ${scope.firstMonth}) as recorded
    full join (
      select membership_id, month, sum(spent_cents) as posted
      from ${scope.spending} as posting group by 1, 2
    ) as sums using (membership_id, month)
    where coalesce(spent_cents, 0) <> coalesce(posted, 0)`,

  'A send passed the daily cap': sql`
    with sent as not materialized (
      select transfers.id, transfers.user_id, created_at, source_cents,
        debit.id as debit_id, refund.id as refund_id
      from transfers join quotes on quotes.id = quote_id
      join postings as debit on debit.key = 'send:' || transfers.id
      left join postings as refund on refund.key = 'reversal:' || transfers.id
      where not closing and created_at >= ${scope.from} - ${capWindow}
        and transfers.user_id in (select user_id from ${scope.changed('transfers')} as transfer)
    ), suspect as (
      -- A cheap first pass. It ignores refunds, and looks a day each way in case clocks disagreed.
      select * from (
        select *, sum(source_cents) over (
          partition by user_id order by created_at range between ${capWindow} preceding and ${capWindow} following
        ) as nearby_cents from sent
      ) as sums where nearby_cents > ${DAILY_CAP_CENTS}
    )
    select id from suspect as this where ${DAILY_CAP_CENTS} < (
      select sum(source_cents) from sent as earlier
      where earlier.user_id = this.user_id and earlier.debit_id <= this.debit_id
        and earlier.created_at > this.created_at - ${capWindow}
        and earlier.created_at <= this.created_at + ${capWindow}
        and (earlier.refund_id is null or earlier.refund_id > this.debit_id)
    )`,

  'An automatic run took more than was authorized': sql`
    select plan_occurrences.id from plan_occurrences
    left join transfers on occurrence_id = plan_occurrences.id left join quotes on quotes.id = quote_id
    where max_cents is not null
      and ${scope.since ? sql`occurrence_id in (select occurrence_id from ${scope.changed('transfers')} as transfer)` : sql`true`}
    group by 1 having saved_cents + coalesce(sum(source_cents + fee_cents), 0) > max_cents`,

  'A transfer was not debited exactly once': sql`
    select id from ${scope.changed('transfers')} as transfer
    where (select -(source_cents + fee_cents) from quotes where id = quote_id) <> (
      select coalesce(sum(amount_cents), 0) from transactions where ref_id = transfer.id and type in ('send', 'fee')
    )`,

  'A transfer was not refunded as its state says': sql`
    select id from ${scope.changed('transfers')} as transfer
    where array(
      select amount_cents from transactions where ref_id = transfer.id and type = 'reversal' and rail <> 'correction'
    ) <> array(
      select source_cents + fee_cents from quotes
      where id = quote_id and transfer.state in ('cancelled', 'failed', 'returned')
    )`,

  'A deposit was not credited as its state says': sql`
    select id from ${scope.changed('deposits')} as deposit
    where ${postedFor('deposit')} is distinct from case state when 'completed' then credited_cents else 0 end`,

  'A purchase was not charged what it amounts to': sql`
    select id from ${scope.changed('purchases')} as purchase
    where ${postedFor('purchase')} <> refunded_cents - held_cents - cleared_cents`,

  'Rewards paid differ from those accrued': sql`
    select id from accounts as account
    where ${scope.since ? sql`exists (select from ${scope.entries} as entry where earns_from is not null)` : sql`true`}
      and (
        -- Rewards that are paid early, when an account closes, are rounded separately.
        select abs(coalesce(sum(amount_cents), 0) - (
          select coalesce(sum(cents), 0) from (
            select div(sum(accrued_micros), 10000) as cents from reward_accruals
            where account_id = account.id and paid group by date_trunc('month', date)
          ) as months
        )) > count(*) filter (where key like 'reward:%:closing:%')
        from transactions join postings on postings.id = posting_id
        where account_id = account.id and user_id = owner_id and type = 'reward'
      )`,

  "A cash account differs from its partner's balance by more than the unmatched movements": sql`
    select id from (
      select case ledger_account when 'platform_cash' then 'platform' else 'issuer' end as id, cents
      from ${scope.totalsAndEntries} as entry where ledger_account in ('platform_cash', 'issuer_cash', 'owed_to_issuer')
      union all select account_id::text, cents from balances where ledger_account = 'family_cash'
      union all select cash_account, closing_cents from cash_statements
      union all select cash_account, ours_cents - theirs_cents from unmatched_cash
    ) as both_sides
    group by 1 having sum(cents) <> 0`,

  'The latest daily total differs from its entries': sql`
    select ledger_account as id from (
      select ledger_account, cents from ${scope.totalsAndEntries} as entry
      where posted_at < (select max(before) from ledger_totals)
      union all
      select ledger_account, debit_cents - credit_cents from ledger_totals
      where before = (select max(before) from ledger_totals)
    ) as both_sides group by 1 having sum(cents) <> 0`,

  'Card holds differ from the open purchases': sql`
    select 'card_holds' as id
    where (select coalesce(sum(cents), 0) from ${scope.totalsAndEntries} as entry where ledger_account = 'card_holds')
      <> (select coalesce(sum(held_cents), 0) from purchases where held_cents > 0)`,

  'Payouts in flight differ from the open transfers': sql`
    select 'payouts_in_flight' as id
    where (select coalesce(sum(cents), 0) from ${scope.totalsAndEntries} as entry where ledger_account = 'payouts_in_flight') <> (
      select coalesce(sum(source_cents), 0) from transfers join quotes on quotes.id = quote_id
      where due_at is not null
    )`,
});

/**
 * Returns a line for each ledger violation, in all history or in what has changed `since` a moment. It reads one
 * snapshot, so it is safe to run live.
 */
export function audit(db: Database, since?: Date): Promise<string[]> {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (tx) => {
      const found = [];
      for (const [fault, query] of Object.entries(faultsIn(await scopeSince(tx, since)))) {
        const { rows } = await sql<{
          id: string;
        }>`select distinct id::text from (${query}) as found`.execute(tx);
        found.push(rows.map(({ id }) => `${fault}: ${id}`));
      }
      return found.flat();
    });
}
