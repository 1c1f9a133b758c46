alter type decline_reason add value 'blocked';
alter type decline_reason add value 'cash_limit';
alter type decline_reason add value 'cancelled';
alter type decline_reason add value 'not_activated';
alter type decline_reason add value 'expired';
alter type decline_reason add value 'wrong_pin';
alter type decline_reason add value 'pin_blocked';
alter type decline_reason add value 'wrong_cvv';
alter type decline_reason add value 'wrong_expiry';
alter type posting_kind add value 'card_fee';

create type card_kind as enum ('virtual', 'plastic');
create type card_pin_state as enum ('unset', 'set', 'blocked');
create type card_delivery as enum ('being_made', 'shipped');

alter table cards
  add kind card_kind not null default 'virtual',
  -- Null until the issuer has told us.
  add pin_state card_pin_state,
  add expires_on date,
  -- These describe a plastic card, or its renewal, until its holder activates it.
  add delivery card_delivery,
  add ship_to jsonb,
  add tracking_number text;

-- The issuer's default. It is asked for the true date before a card is renewed.
update cards set expires_on = created_at + interval '5 years' where partner_card_id is not null;

drop index cards_membership_id_idx;
create unique index on cards (membership_id, kind) where state <> 'cancelled';
create index on cards (expires_on) where state <> 'cancelled';
insert into daily_tasks (id) values ('card_renewals');

alter table memberships add blocked_categories text[] not null default '{}';

-- The ids of the extras that were given without a request, so that a retry adds nothing.
alter table member_months add extra_ids uuid[];

alter table transactions add category text;

alter table purchases
  add surcharge_cents bigint not null default 0,
  add cash_cents bigint not null default 0,
  add cash_at timestamptz;
create index on purchases (card_id, cash_at) where cash_at is not null;

-- An online purchase that waits for its cardholder's approval (3-D Secure).
create table purchase_approvals (
  id uuid primary key default gen_random_uuid(),
  partner_id text not null unique,
  user_id uuid not null references users,
  account_id uuid not null references accounts,
  merchant text not null,
  minor bigint,
  currency text not null,
  expires_at timestamptz not null,
  approved boolean
);
create index on purchase_approvals (user_id);
create index on purchase_approvals (account_id);
create index on purchase_approvals (expires_at);

create type dispute_state as enum ('waiting', 'filed', 'stalled', 'won', 'lost', 'refunded');

create table disputes (
  id uuid primary key references cases on delete cascade,
  purchase_id uuid not null unique references purchases (id),
  state dispute_state not null,
  -- The part of the purchase that the person does not dispute.
  accepted_cents bigint not null,
  was_filed boolean not null default false,
  -- A refund that the issuer reported apart from the purchase.
  refund_id text unique,
  credited_cents bigint not null default 0,
  credit_at timestamptz not null,
  take_back_at timestamptz,
  due_at timestamptz
);
create index on disputes (due_at) where due_at is not null;
