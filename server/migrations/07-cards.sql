create type card_state as enum ('ordered', 'active', 'frozen', 'cancelled');

-- What a card has spent this month is its membership's, in member_months.
create table cards (
  id uuid primary key default gen_random_uuid(),
  membership_id uuid not null references memberships,
  user_id uuid not null references users,
  account_id uuid not null references accounts,
  partner_card_id text collate "C" unique,
  last4 char(4),
  state card_state not null,
  frozen_by_holder boolean not null default false,
  wallet_provisioned boolean not null default false,
  -- When to tell the issuer of its state. Our own state decides purchases meanwhile.
  due_at timestamptz,
  attempts integer not null default 0,
  created_at timestamptz not null
);
create unique index on cards (membership_id) where state <> 'cancelled';
create index on cards (membership_id);
create index on cards (due_at) where due_at is not null;

create type first_row_state as enum ('pending', 'posted');

create table purchases (
  partner_purchase_id text collate "C" primary key,
  -- Also the id of its first row.
  id uuid not null,
  card_id uuid not null references cards,
  -- The member's month that it counts in, whenever it clears or is refunded.
  month text not null,
  first_row first_row_state,
  held_cents bigint not null,
  cleared_cents bigint not null,
  refunded_cents bigint not null,
  -- The newest of the issuer's reports that we have applied, and the requests that it accounts for.
  revision bigint not null,
  reported_requests text[] not null,
  -- Our answer to each request, so that a repeated one gets the same.
  answers json not null
);
create index on purchases (card_id) where held_cents > 0;
