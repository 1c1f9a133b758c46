alter table plans
  -- The lines that fill jars.
  add savings jsonb not null default '[]',
  -- The terms on which the plan may run by itself. Null for a plan that waits for a tap.
  add automatic jsonb,
  -- How the next automatic run stands: what has been announced, and what it is waiting for.
  add next_run jsonb;

-- For an occurrence that ran by itself: the most that it was allowed to take, and what it put in jars.
alter table plan_occurrences add max_cents bigint, add saved_cents bigint not null default 0;

-- Counts changes of destination, so that changing one back does not revive a plan's authorization.
alter table recipients add destination_revision integer not null default 0;

-- What a person agreed to. It is a money record, so it outlives the plan.
create table plan_authorizations (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  plan_id uuid not null,
  text text not null,
  authorized_at timestamptz not null
);
create index on plan_authorizations (user_id);
