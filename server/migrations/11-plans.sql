create type plan_repeat as enum ('payday', 'weekly', 'every_two_weeks', 'twice_monthly', 'monthly');
create type plan_state as enum ('waiting', 'due', 'paused');

create table plans (
  id uuid primary key,
  user_id uuid not null references users,
  account_id uuid not null references accounts,
  sends jsonb not null,
  repeat plan_repeat not null,
  starts_on date not null,
  above_cents bigint,
  time_zone text not null,
  state plan_state not null,
  -- The occurrence that is due, or else the next. Sending or skipping it brings a new id.
  occurrence_id uuid not null default gen_random_uuid(),
  due_on date,
  -- The last day that was sent or skipped, which no edit brings back.
  settled_on date,
  -- When to tell the person next.
  due_at timestamptz,
  created_at timestamptz not null
);
create index on plans (user_id);
create index on plans (account_id);
create index on plans (due_at) where due_at is not null;
