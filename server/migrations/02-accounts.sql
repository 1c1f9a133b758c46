create type account_status as enum ('active', 'frozen', 'closed');

create table accounts (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null unique references users,
  balance_cents bigint not null default 0,
  currency char(3) not null default 'USD' check (currency = 'USD'),
  reward_rate numeric(7, 6) not null default 0.03,
  status account_status not null default 'active',
  time_zone text not null,
  created_at timestamptz not null
);

create type membership_role as enum ('owner', 'member');
create type membership_state as enum ('invited', 'active', 'removed');

create table memberships (
  id uuid primary key default gen_random_uuid(),
  account_id uuid not null references accounts,
  user_id uuid references users,
  role membership_role not null,
  monthly_limit_cents bigint check (monthly_limit_cents >= 0),
  can_send boolean not null,
  state membership_state not null,
  invited_email text,
  created_at timestamptz not null,
  check (state <> 'active' or user_id is not null)
);
create unique index on memberships (user_id, account_id) where state = 'active';
create index on memberships (account_id);
