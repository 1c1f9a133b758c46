create table operator_log (
  id bigint generated always as identity primary key,
  at timestamptz not null,
  operator text not null,
  act text not null,
  -- Ids and amounts only, since nothing here can ever be erased.
  subject text not null,
  reason text not null
);

create trigger append_only before update or delete or truncate on operator_log
  for each statement execute function refuse_change();

create view operator_flags as
  select 'money_in_closed_account' as flag, id::text, balance_cents as cents
  from accounts where status = 'closed' and balance_cents <> 0
  union all
  select 'owed_to_customer', account_id::text, -amount_cents
  from transactions
  where rail = 'remainder' and not exists (select from postings where key = 'repaid:' || ref_id)
  union all
  select 'stuck_sweep', id::text, null from sweeps
  where reported_state = 'completed' and pooled_cents is null and (due_at is null or attempts > 10)
  union all
  select 'reversed_after_sweep', id::text, pooled_cents
  from sweeps where reported_state = 'reversed' and attempts > 0
  union all
  select 'unmatched_event', id, null
  from partner_events where event is not null and due_at is null;

create index on accounts (id) where status = 'closed';
create index on transactions (account_id) where rail = 'remainder';
create index on partner_events (received_at) where event is not null;
