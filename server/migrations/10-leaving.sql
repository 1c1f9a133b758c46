create type deletion_state as enum ('requested', 'processing', 'done');

create table deletion_requests (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null unique references users,
  state deletion_state not null,
  -- Who they were, from erasure until the purge. No user route reads this table's copy.
  retained_identity jsonb,
  asked_to_withdraw boolean not null default false,
  -- The next step, the last of which is the purge.
  due_at timestamptz,
  requested_at timestamptz not null
);
create index on deletion_requests (due_at) where due_at is not null;
