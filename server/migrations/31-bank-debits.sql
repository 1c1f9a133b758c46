alter type posting_kind add value 'bank_proof';
alter type posting_kind add value 'return_shortfall';
alter type ledger_account add value 'owed_to_bank';

alter table deposits
  -- For a bank debit, `partner_deposit_id` is our own id at the partner, and this is the partner's.
  add partner_transaction_id text,
  add expected_on date,
  add return_reason text;

create type linked_bank_state as enum ('proving', 'proved', 'failed', 'removed');

-- A U.S. bank account that an owner adds money from.
create table linked_banks (
  id uuid primary key default gen_random_uuid(),
  account_id uuid not null references accounts,
  name text not null,
  destination jsonb not null,
  state linked_bank_state not null,
  wrong_codes integer not null default 0,
  -- What the payment that carries the code has cost us. Null until it is made, and zero if it came back.
  proof_cost_cents bigint,
  -- How many tries at that payment have ended without reaching the bank. Each has its own id at the partner.
  lapsed_proofs integer not null default 0,
  -- When to make that payment, or to ask whether it came back.
  due_at timestamptz,
  attempts integer not null default 0,
  created_at timestamptz not null
);
create index on linked_banks (account_id, created_at);
create index on linked_banks (due_at) where due_at is not null;

-- The owner's authorization of one debit. The money itself is a deposit.
create table bank_debits (
  -- Made by the caller, so that a repeated request finds its debit.
  id uuid primary key,
  account_id uuid not null references accounts,
  bank_id uuid not null references linked_banks,
  deposit_id uuid not null unique references deposits,
  amount_cents bigint not null check (amount_cents > 0),
  authorization_text text not null,
  authorized_at timestamptz not null,
  ip text not null,
  -- Set before each call that may start the debit. While it is set, the debit cannot be cancelled.
  dispatched_at timestamptz,
  -- Set by an operator, to allow debits again after this one was returned as unauthorized.
  stop_lifted boolean not null default false,
  due_at timestamptz,
  attempts integer not null default 0
);
create index on bank_debits (account_id, authorized_at);
create index on bank_debits (bank_id);
create index on bank_debits (due_at) where due_at is not null;
create index on deposits (account_id) where return_reason is not null;
