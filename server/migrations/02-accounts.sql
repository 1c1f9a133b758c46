create type account_status as enum ('active', 'frozen', 'closed');

create table accounts (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null unique references users,
  balance_cents bigint not null default 0,
  -- All the fees that it has paid and not had back.
  fees_cents bigint not null default 0,
  -- Its entries are never dated before this, even by a server whose clock is behind.
  last_posted_at timestamptz,
  currency char(3) not null default 'USD' check (currency = 'USD'),
  reward_rate numeric(7, 6) not null default 0.03,
  status account_status not null default 'active',
  time_zone text not null,
  created_at timestamptz not null
);

create type membership_role as enum ('owner', 'member');
create type membership_state as enum ('invited', 'active', 'removed');
create type visibility as enum ('allowance', 'balance', 'everything');

create table memberships (
  id uuid primary key default gen_random_uuid(),
  account_id uuid not null references accounts,
  user_id uuid references users,
  role membership_role not null,
  monthly_limit_cents bigint check (monthly_limit_cents >= 0),
  -- The limit as the owner stated it, and when to convert it to dollars again.
  monthly_limit jsonb,
  due_at timestamptz,
  can_send boolean not null,
  visibility visibility not null,
  simple_view boolean not null default false,
  -- Here and not on the card, so that it covers a replacement.
  frozen_by_owner boolean not null default false,
  state membership_state not null,
  invited_email text,
  invitation_expires_at timestamptz,
  nickname text,
  country char(2) not null,
  -- The account's, until they join.
  time_zone text not null,
  created_at timestamptz not null,
  check (state <> 'active' or user_id is not null)
);
create unique index on memberships (user_id, account_id) where state = 'active';
create index on memberships (account_id);
create index on memberships (invited_email) where state = 'invited';
create index on memberships (invitation_expires_at) where state = 'invited';
create index on memberships (due_at) where due_at is not null;

-- `month` is `YYYY-MM` in the member's time zone, so a limit resets with no work to do.
create table member_months (
  membership_id uuid not null references memberships,
  month text not null,
  spent_cents bigint not null default 0,
  -- Added to the limit for this month only.
  extra_cents bigint not null default 0,
  primary key (membership_id, month)
);

create type limit_request_kind as enum ('decline', 'ask');
create type limit_request_state as enum ('open', 'granted', 'declined');

-- Each member's latest of each kind.
create table limit_requests (
  id uuid primary key,
  membership_id uuid not null references memberships,
  kind limit_request_kind not null,
  state limit_request_state not null,
  month text not null,
  -- The whole purchase, or what was asked for. Once granted, what was added.
  amount_cents bigint not null,
  original_minor bigint not null,
  original_currency text not null,
  reason text not null,
  updated_at timestamptz not null,
  unique (membership_id, kind)
);

create type payout_currency as enum ('PHP', 'MXN', 'EUR');

-- For showing allowances in pesos and euros without calling the rate source. Never for pricing.
create table recent_rates (
  id payout_currency primary key,
  rate numeric(14, 6),
  due_at timestamptz not null default '-infinity'
);
insert into recent_rates (id) values ('PHP'), ('MXN'), ('EUR');
