alter type payout_rail add value 'sepa_standard';
alter type receiving_state add value 'needs_login';
alter type receiving_state add value 'per_payment';

alter table recipients
  add purpose text not null default 'family_support',
  -- What the partner last said about the name and account, and whether the sender accepted it.
  add last_check jsonb;

alter table quotes
  add purpose text not null default 'family_support',
  -- Whether the sender accepted that the bank holds another name for the recipient.
  add name_accepted boolean not null default false,
  -- The part of the partner's fixed fee that our own fee pays for.
  add partner_fee_cents bigint not null default 0;

alter table transfers
  add partner_transaction_id text,
  -- Why the partner would not start it. It is refunded once the partner's quote has expired.
  add refused_for text;

-- Set while the details are for one payment of a stated amount.
alter table receiving_details add payment_minor bigint, add payment_cents bigint, add expires_at timestamptz;

alter table deposits
  add partner_conversion_id text,
  add transaction_hash text,
  -- What the partner wants from the owner before it releases a held deposit.
  add needs text;

-- The receipts and statements that have been mailed.
create table deliveries (
  id text primary key,
  delivered_at timestamptz not null
);

-- Statements are mailed for the months that end from now on.
insert into daily_tasks (id, done_through) values ('statements', now());


-- SPEI was never offered before, so the app asks for it afresh.
delete from receiving_details where rail = 'spei' and state = 'unavailable';

create index on memberships (user_id);
