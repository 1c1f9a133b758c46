create type kyc_state as enum ('none', 'pending', 'approved', 'rejected');

create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  legal_name text,
  dob date,
  country char(2),
  address jsonb,
  kyc_state kyc_state not null default 'none',
  kyc_attempt_id text unique,
  kyc_revision bigint not null default 0,
  kyc_rejection text,
  document_number_hash bytea,
  -- The bank's and the card issuer's ids for this person.
  customer_id text unique,
  card_holder_id text,
  consented_at timestamptz,
  pin_hash bytea,
  -- Shared by all sessions that have never given the PIN.
  pin_misses integer not null default 0,
  pin_locked_until timestamptz,
  -- After a reset: when its hold ends, and the PIN that undoing it brings back.
  reset_hold_until timestamptz,
  previous_pin_hash bytea,
  language text not null default 'en',
  locale text not null default 'en-US',
  notice_choices jsonb not null default '{}',
  inbox_read_through bigint not null default 0,
  erased boolean not null default false,
  created_at timestamptz not null
);

create type code_purpose as enum ('sign_in', 'pin_reset', 'email_change');

create table sign_in_codes (
  email text not null,
  purpose code_purpose not null,
  code_hash bytea not null,
  attempts integer not null,
  expires_at timestamptz not null,
  primary key (email, purpose)
);
create index on sign_in_codes (expires_at);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  token_hash bytea not null unique,
  device_name text,
  device_secret_hash bytea,
  push_token text,
  knew_old_pin boolean not null default false,
  -- A session that has given the PIN counts its own misses, so a thief cannot lock it out.
  knows_pin boolean not null default false,
  pin_misses integer not null default 0,
  pin_locked_until timestamptz,
  created_at timestamptz not null,
  last_seen_at timestamptz not null,
  expires_at timestamptz not null
);
create index on sessions (user_id);
create index on sessions (expires_at);
create index on sessions (push_token) where push_token is not null;

create table rate_limits (
  key bytea primary key,
  uses integer not null,
  expires_at timestamptz not null
);
create index on rate_limits (expires_at);
