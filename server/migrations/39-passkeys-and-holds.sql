alter type code_purpose add value 'long_sign_in';

create table passkeys (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  credential_id text not null unique,
  public_key bytea not null,
  counter bigint not null,
  device_name text,
  -- Whether it was added during the hold of the latest PIN reset.
  added_after_reset boolean not null,
  created_at timestamptz not null
);
create index on passkeys (user_id);

create table passkey_challenges (
  challenge text primary key,
  -- The only session that may answer it. Null for a sign-in.
  session_id uuid,
  expires_at timestamptz not null
);
create index on passkey_challenges (expires_at);

-- When a device last gave the PIN for the first time. Devices from the person's first day do not count.
alter table users add new_device_at timestamptz;

create type hold_reason as enum ('new_device', 'after_pin_reset', 'many_recipients');
alter table transfers
  add in_review boolean not null default false,
  -- Stays set after an operator has decided.
  add held_for hold_reason;
create index on transfers (created_at) where in_review;
