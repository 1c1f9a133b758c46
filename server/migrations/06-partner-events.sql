create table partner_events (
  -- The partner's own id, behind the name of the webhook that it came by.
  id text primary key,
  -- Dropped once applied, with the names that it carries.
  event jsonb,
  received_at timestamptz not null,
  -- Null while it matches nothing of ours. Once `due_at` is null too, it waits for an operator.
  applied_at timestamptz,
  due_at timestamptz,
  attempts integer not null default 0
);
create index on partner_events (due_at) where due_at is not null;

create type challenge_subject as enum ('transfer', 'deposit');

-- Money that the partner moves only once its customer gives a texted code.
create table challenges (
  -- That of the transfer or the deposit.
  id uuid primary key,
  about challenge_subject not null,
  user_id uuid not null references users,
  movement_id text not null,
  -- The partner's own note of which code it is waiting for.
  step text
);
create index on challenges (user_id);
