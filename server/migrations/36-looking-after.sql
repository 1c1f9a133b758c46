alter type limit_request_state add value 'covered';
alter type case_kind add value 'urgent';

alter table memberships
  add is_deputy boolean not null default false,
  add frozen_by_deputy boolean not null default false,
  -- The owner's recipient who is this same person.
  add linked_recipient_id uuid references recipients,
  -- The spellings of that recipient's name. Under any other name, the recipient is someone else.
  add linked_names text[] not null default '{}',
  -- The member's own copy of that recipient, and the revision of the destination that was copied.
  add own_recipient_id uuid references recipients,
  add linked_revision integer;

alter table limit_requests
  add card_id uuid,
  add answered_by uuid references memberships;

-- What the owner or a deputy gave a member: extra for the month, or the cover for one bill.
create table gifts (
  id uuid primary key,
  membership_id uuid not null references memberships,
  giver_id uuid not null references memberships,
  -- The month of the deputy's limit that it counts against. Null if the owner gave it.
  giver_month text,
  cents bigint not null,
  minor bigint,
  currency text,
  created_at timestamptz not null,
  -- The rest describe a cover.
  merchant text,
  max_cents bigint,
  card_id uuid,
  expires_at timestamptz,
  purchase_id uuid references purchases (id)
);
create index on gifts (membership_id, created_at);
create index on gifts (giver_id, giver_month);

alter table member_months
  drop extra_ids,
  add has_given boolean not null default false;

alter table purchases add covered_cents bigint not null default 0;

-- An expired session that knows the PIN is kept, so that the PIN can renew it.
create index on sessions (expires_at) where not knows_pin or push_token is not null;

create index on memberships (linked_recipient_id) where linked_recipient_id is not null;
