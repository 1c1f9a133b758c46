-- A large credit, with the answer that goes with it, while it waits for a second operator.
create table proposed_credits (
  id uuid primary key,
  case_id uuid not null unique references cases on delete cascade,
  credit_cents bigint not null check (credit_cents > 0),
  answer text not null,
  -- The operator's login.
  proposed_by text not null,
  proposed_at timestamptz not null
);
