create type receiving_rail as enum ('ach_wire', 'sepa', 'spei', 'usdc');
create type receiving_state as enum ('issuing', 'active', 'failed', 'unavailable');
create type bank_account_type as enum ('checking', 'savings');

create table receiving_details (
  id uuid primary key default gen_random_uuid(),
  account_id uuid not null references accounts,
  rail receiving_rail not null,
  state receiving_state not null,
  holder_name text,
  bank_name text,
  bank_address text,
  account_type bank_account_type,
  account_number text,
  routing_number text,
  iban text,
  bic text,
  clabe text,
  reference text,
  wallet_address text,
  network text,
  -- When to ask the partner for them.
  due_at timestamptz,
  unique (account_id, rail)
);
create index on receiving_details (due_at) where due_at is not null;

create type deposit_state as enum ('pending', 'held', 'completed', 'reversed');

create table deposits (
  id uuid primary key,
  partner_deposit_id text not null unique,
  -- The newest of the partner's reports that we have applied.
  revision bigint not null,
  account_id uuid not null references accounts,
  state deposit_state not null,
  -- What it has added to the balance, all told. Null until it first completes.
  credited_cents bigint,
  reference text not null,
  memo text,
  network text,
  timeline jsonb not null
);

create index on deposits (account_id) where state in ('pending', 'held');

-- For a deposit that landed in its customer's account at the partner, and is to be moved to ours.
create table sweeps (
  id uuid primary key references deposits,
  partner_account_id text not null,
  minor bigint not null,
  currency text not null,
  rail text not null,
  -- The partner's newest word. The deposit itself stays pending until its dollars are known.
  reported_state deposit_state not null,
  reported_revision bigint not null,
  -- Counts the tries that have definitely failed, and so names the current one.
  round integer not null default 0,
  -- What reached our account.
  pooled_cents bigint,
  due_at timestamptz,
  attempts integer not null default 0
);
create index on sweeps (due_at) where due_at is not null;
