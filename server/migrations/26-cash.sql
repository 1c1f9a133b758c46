-- A cash account is one that a partner keeps for us: `platform`, `issuer`, or a family account's id.

-- Movements of cash that only one side has recorded so far, or on which the two sides disagree.
create table unmatched_cash (
  cash_account text not null,
  reference text not null,
  ours_cents bigint not null default 0,
  theirs_cents bigint not null default 0,
  -- When our side last changed.
  posted_at timestamptz,
  -- When either side first had it.
  since timestamptz not null default now(),
  primary key (cash_account, reference)
);

-- How far we have read each cash account's statement.
create table cash_statements (
  cash_account text primary key,
  cursor text,
  closing_cents bigint not null default 0,
  -- What we had posted by this time should be on the statement.
  as_of timestamptz,
  tried_at timestamptz not null,
  failed boolean not null default false
);
create index on cash_statements (tried_at);
create index on cash_statements (cash_account) where failed;
create index on accounts (created_at);

-- Accounts that are waiting to be settled.
create table settlements (
  id uuid primary key references accounts,
  -- The transfer that is under way, if any. A positive amount goes from the platform to the family.
  movement_id text unique,
  cents bigint not null default 0,
  due_at timestamptz not null,
  attempts integer not null default 0,
  -- The amount of the last transfer that the partner refused.
  refused_cents bigint,
  check ((movement_id is null) = (cents = 0))
);
create index on settlements (due_at);

create table daily_tasks (
  id text primary key,
  -- When the last complete run began.
  done_through timestamptz not null default 'epoch',
  due_at timestamptz not null default 'epoch'
);
insert into daily_tasks (id)
values ('ledger_totals'), ('settlement'), ('bank_reconciliation'), ('issuer_reconciliation');

-- The sums of all entries before each midnight, so that a trial balance need not add up the past.
create table ledger_totals (
  before timestamptz not null,
  ledger_account ledger_account not null,
  debit_cents bigint not null,
  credit_cents bigint not null,
  primary key (before, ledger_account)
);

create table adjustments (
  id uuid primary key,
  debit ledger_account not null,
  credit ledger_account not null,
  cents bigint not null check (cents > 0),
  account_id uuid references accounts,
  reference text,
  -- Set if it charges for a transfer that was delivered after its refund.
  transfer_id uuid unique references transfers,
  -- The operator's login.
  proposed_by text not null,
  proposed_at timestamptz not null,
  reason text not null,
  posted boolean not null default false
);
create index on adjustments (proposed_at);
create index on adjustments (proposed_at) where not posted;

alter table transfers
  -- Payouts used to leave from the platform's account, and a returned one goes back there.
  add paid_by_platform boolean not null default false,
  -- Whether the last attempt to send it found too little cash at the partner.
  add unfunded boolean not null default false,
  -- After this time, a payout that has not started never can. Set with `dispatched_at`.
  add partner_quote_expires_at timestamptz,
  -- What the partner took for it after we had refunded it. It is 0 if that payout then came back.
  add late_payout_cents bigint,
  add needs_review boolean not null default false;
update transfers
set paid_by_platform = true, partner_quote_expires_at = dispatched_at + interval '7 days'
where dispatched_at is not null;
create index on transfers (account_id) where due_at is not null;
create index on transfers (id) where needs_review;

-- The rest restates the cash that the first release recorded. It swept each deposit into the
-- platform's account, and booked it there even before the sweep.
create temporary table swept on commit drop as
select deposits.id, account_id, partner_deposit_id, currency, pooled_cents,
  'sweep:' || deposits.id || ':' || round as sweep_id,
  coalesce(credited_cents, 0) as credited_cents,
  case
    when pooled_cents is null then 0
    when currency = 'USD' then minor
    when currency = 'USDC' then minor / 10000
    else pooled_cents
  end as swept_cents
from deposits join sweeps using (id);

with unswept as (
  select account_id, sum(credited_cents - swept_cents) as cents,
    case when currency = 'USD' then 'family_cash' else 'unconverted_deposits' end::ledger_account as ledger_account
  from swept group by 1, 3 having sum(credited_cents - swept_cents) <> 0
), keyed as (
  select unswept.*, concat('unswept:', account_id, ':', ledger_account) as key,
    coalesce(last_posted_at, created_at) as posted_at,
    case when ledger_account = 'family_cash' then account_id end as family_id
  from unswept join accounts on id = account_id
), posting as (
  insert into postings (key, kind, posted_at) select key, 'adjustment', posted_at from keyed returning id, key
), balance as (
  insert into balances (account_id, ledger_account, cents)
  select family_id, ledger_account, -cents from keyed where family_id is not null
)
insert into entries (posting_id, ledger_account, account_id, amount_cents, balance_cents, posted_at)
select id, ledger_account, family_id, -cents, case when family_id is not null then -cents end, posted_at
from keyed join posting using (key)
union all
select id, 'platform_cash', null, cents, null, posted_at from keyed join posting using (key);

-- Nothing has been compared with a partner yet, so the first reconciliation checks all of history.
insert into unmatched_cash (cash_account, reference, ours_cents)
select cash_account, reference, sum(cents) from (
  select account_id::text as cash_account, partner_deposit_id as reference, credited_cents as cents
  from swept where currency = 'USD'
  union all
  select account_id::text, sweep_id, -swept_cents from swept where currency = 'USD'
  union all
  select 'platform', sweep_id, pooled_cents from swept
  union all
  select 'platform', partner_deposit_id, credited_cents from deposits
  where not exists (select from sweeps where sweeps.id = deposits.id)
  union all
  select 'platform', split_part(key, ':', 2) collate "default", -amount_cents
  from entries join postings on id = posting_id
  where ledger_account = 'platform_cash' and kind in ('payout', 'refund')
  union all
  select 'issuer', partner_purchase_id collate "default", refunded_cents - cleared_cents from purchases
) as movements group by 1, 2 having sum(cents) <> 0;

insert into unmatched_cash (cash_account, reference, ours_cents)
select 'platform', 'unitemised', -sum(cents) from (
  select amount_cents as cents from entries where ledger_account = 'platform_cash'
  union all
  select ours_cents from unmatched_cash where cash_account = 'platform'
) as both_sides having sum(cents) <> 0;
