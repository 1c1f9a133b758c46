-- `settled` is for an occurrence that was either sent or skipped, where we do not know which.
create type occurrence_outcome as enum ('sent', 'skipped', 'missed', 'settled');

create table plan_occurrences (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  plan_id uuid not null references plans on delete cascade,
  due_on date not null,
  outcome occurrence_outcome not null,
  -- Earlier transfers of the plan that were not delivered, and that this occurrence replaces.
  replaces uuid[] not null default '{}',
  -- For a payday plan, the deposits that made it due.
  deposit_ids uuid[] not null default '{}'
);
create index on plan_occurrences (plan_id, due_on);

alter table plans
  add paused_at timestamptz,
  -- For a payday plan, the deposits since it was last sent or skipped.
  add deposit_ids uuid[] not null default '{}';

insert into plan_occurrences (plan_id, due_on, outcome)
select id, settled_on, 'settled' from plans where settled_on is not null;

update plans set paused_at = created_at where state = 'paused';

update plans set due_on = null, deposit_ids = array(
  select deposits.id from deposits join transactions using (id)
  where deposits.account_id = plans.account_id and credited_cents > above_cents
    and occurred_at >= greatest(plans.created_at, (plans.due_on - 1)::timestamp at time zone 'UTC')
) where repeat = 'payday' and state = 'due';

alter table plans drop state, drop settled_on;
drop type plan_state;
