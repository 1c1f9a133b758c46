create type case_kind as enum (
  'not_received', 'wrong_amount', 'not_mine', 'stop', 'held_deposit', 'frozen_account', 'other'
);

create table cases (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  account_id uuid not null references accounts,
  transaction_id uuid references transactions,
  ref_id uuid,
  counterparty text,
  amount_cents bigint,
  kind case_kind not null,
  message text,
  opened_at timestamptz not null,
  due_on date not null,
  answer text,
  credit_cents bigint not null default 0,
  answered_at timestamptz
);
create index on cases (user_id, opened_at);
create index on cases (ref_id);
create index on cases (due_on) where answered_at is null;
