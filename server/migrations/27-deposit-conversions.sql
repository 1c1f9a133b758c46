-- Deposits are no longer swept. What is still needed of a sweep moves to its deposit.
alter table deposits
  add rail text,
  add minor bigint,
  add currency text,
  -- The partner's newest report. The deposit itself stays pending until its dollars are known.
  add reported_state deposit_state,
  add reported_revision bigint,
  -- What it brings to the family's dollar account. Null if it lands in another currency.
  add landed_cents bigint,
  -- For a deposit that we convert: the current attempt's idempotency key, and the dollars it got.
  add conversion_id text unique,
  add converted_cents bigint,
  add needs_review boolean not null default false,
  -- When to convert it, or to ask the partner about it.
  add due_at timestamptz,
  add attempts integer not null default 0;

update deposits set
  rail = shown.rail,
  minor = coalesce(original_minor, amount_cents),
  currency = coalesce(original_currency, 'USD'),
  reported_state = deposits.state,
  reported_revision = revision,
  landed_cents = coalesce(nullif(credited_cents, 0), amount_cents)
from transactions as shown
where shown.id = deposits.id and not exists (select from sweeps where sweeps.id = deposits.id);

update deposits set
  rail = sweeps.rail,
  minor = sweeps.minor,
  currency = sweeps.currency,
  -- An operator may have recorded a held deposit's return.
  reported_state = case when state = 'reversed' then state else sweeps.reported_state end,
  reported_revision = sweeps.reported_revision,
  landed_cents = case when sweeps.currency = 'USD' then sweeps.minor end,
  conversion_id = case when sweeps.currency <> 'USD' then 'sweep:' || sweeps.id || ':' || round end,
  converted_cents = case when sweeps.currency <> 'USD' then pooled_cents end,
  needs_review = sweeps.currency <> 'USD' and sweeps.reported_state = 'reversed' and sweeps.attempts > 0,
  due_at = case when sweeps.currency <> 'USD' then sweeps.due_at end
from sweeps where sweeps.id = deposits.id;

update deposits set due_at = 'epoch' where reported_state in ('pending', 'held');
delete from challenges using deposits where deposits.id = challenges.id and landed_cents is not null;

alter table deposits
  alter rail set not null,
  alter minor set not null,
  alter currency set not null,
  alter reported_state set not null,
  alter reported_revision set not null;
create index on deposits (due_at) where due_at is not null;
create index on deposits (id) where needs_review;

create or replace view operator_flags as
  select 'money_in_closed_account' as flag, id::text, balance_cents as cents
  from accounts where status = 'closed' and balance_cents <> 0
  union all
  select 'owed_to_customer', account_id::text, -amount_cents
  from transactions
  where rail = 'remainder' and not exists (select from postings where key = 'repaid:' || ref_id);

drop table sweeps;

-- The partner's accounts that forward each payment to a customer's dollar account.
create table forwarding_accounts (id text primary key);
