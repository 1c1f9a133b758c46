create type payout_type as enum ('bank', 'wallet');
create type payout_rail as enum ('instapay', 'pesonet', 'spei', 'sepa');

create table recipients (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null references users,
  name text not null,
  nickname text,
  country char(2) not null,
  currency payout_currency not null,
  payout_type payout_type not null,
  bank_code text,
  account_number text,
  iban text,
  clabe text,
  wallet_provider text,
  mobile text,
  created_at timestamptz not null,
  deleted_at timestamptz
);
create index on recipients (owner_id, deleted_at);

create type quote_side as enum ('source', 'target');

create table quotes (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  account_id uuid not null references accounts,
  recipient_id uuid not null references recipients,
  destination_key text not null,
  source_cents bigint not null,
  target_currency payout_currency not null,
  target_minor bigint not null,
  typed_side quote_side not null,
  rate numeric(14, 6) not null,
  fee_cents bigint not null,
  rail payout_rail not null,
  min_cents bigint not null,
  -- Why the partner cannot pay it.
  obstacle jsonb,
  -- For the payout that empties an account as it closes.
  closing boolean not null,
  used boolean not null default false,
  expires_at timestamptz not null
);
create index on quotes (expires_at) where not used;

create type transfer_state as enum
  ('pending', 'processing', 'completed', 'failed', 'cancelled', 'returned');

create table transfers (
  -- Made by the caller, so that a repeated request finds its transfer.
  id uuid primary key,
  account_id uuid not null references accounts,
  user_id uuid not null references users,
  recipient_id uuid not null references recipients,
  quote_id uuid not null unique references quotes,
  -- The limit that it counts against, and that a reversal frees.
  membership_id uuid not null references memberships,
  month text not null,
  recipient jsonb not null,
  destination_key text not null,
  reference text not null,
  note text,
  -- The plan's occurrence that it was sent for.
  occurrence_id uuid,
  state transfer_state not null,
  failure_reason text,
  timeline jsonb not null,
  -- Set before the partner is told to pay. From then on only the partner's word brings a refund.
  dispatched_at timestamptz,
  -- What the partner takes for it, set with `dispatched_at`.
  cost_cents bigint,
  cancel_requested boolean not null default false,
  -- When to dispatch it, or to ask after it.
  due_at timestamptz,
  attempts integer not null default 0,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  check ((state in ('pending', 'processing')) = (due_at is not null))
);
create index on transfers (due_at) where due_at is not null;
create index on transfers (user_id, created_at);
create index on transfers (user_id, destination_key, created_at);
create index on transfers (occurrence_id) where occurrence_id is not null;
