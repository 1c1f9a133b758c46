-- The current version of each document that people accept. It is refreshed from the partner and the settings.
create table agreements (
  id text primary key,
  kind text not null,
  party text not null,
  version text not null,
  url text not null,
  position integer not null
);

create table consents (
  user_id uuid not null references users,
  agreement_id text not null,
  version text not null,
  url text not null,
  accepted_at timestamptz not null,
  ip text not null,
  primary key (user_id, agreement_id, version)
);

alter table users
  add phone text,
  -- The failed sign-ins that we have reported to the bank partner since the last PIN reset.
  add failures_reported integer not null default 0,
  -- What the identity check has asked for, and its reviewer's comment to the person.
  add kyc_needs text[] not null default '{}',
  add kyc_comment text,
  -- A changed email address or phone number that the partner wants confirmed with a code.
  add unconfirmed_contact text,
  -- Whether the bank partner has closed this person's accounts, after they left.
  add customer_closed boolean not null default false;
update users set phone = application ->> 'phone', application = application - 'phone' where application ? 'phone';
create index on users (id) where customer_closed;

-- When to ask the partner about each pending identity check.
create table identity_polls (
  id uuid primary key references users,
  due_at timestamptz not null
);
create index on identity_polls (due_at);
insert into identity_polls select id, created_at from users where kyc_state = 'pending';

-- People whose details or standing have changed, and who are waiting to be passed on to the partners.
create table customer_updates (
  id uuid primary key references users,
  -- Counts the changes, so that one made during a call is not lost.
  revision integer not null default 0,
  -- Null once a partner has refused the update for good.
  due_at timestamptz,
  attempts integer not null default 0
);
create index on customer_updates (due_at);
-- The first release passed on no change of email address, freeze or closure.
insert into customer_updates (id, due_at) select id, created_at from users where customer_id is not null;

-- An EU customer's login at the bank partner, which takes a texted code and lasts for months.
create table partner_logins (
  id uuid primary key references users,
  -- The partner's id for the code that was last sent.
  step text,
  needed boolean not null default false,
  -- When to ask the person to log in again.
  due_at timestamptz
);
create index on partner_logins (due_at);

-- Partners' errors that only an operator can fix, such as refused credentials.
create table partner_problems (
  id uuid primary key default gen_random_uuid(),
  problem text not null unique,
  times integer not null default 1,
  first_at timestamptz not null,
  last_at timestamptz not null
);

insert into daily_tasks (id) values ('agreements');
