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
