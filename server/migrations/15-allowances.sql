-- How far rounding to cents has pushed each total above its exact value, in millionths of a dollar.
alter table member_months
  add spent_rounding_micros bigint not null default 0,
  add extra_rounding_micros bigint not null default 0;
alter table purchases add rounding_micros bigint not null default 0;

-- A member's month adds up every membership that they have had of the account.
create index on memberships (account_id, user_id);
drop index memberships_account_id_idx;

-- A member can have several open requests: one for each merchant, or each reason that they gave.
alter table limit_requests
  drop constraint limit_requests_membership_id_kind_key,
  add granted_cents bigint,
  -- The same amount in the member's own currency, if they have one.
  add granted_minor bigint;
create unique index on limit_requests (membership_id, kind, reason) where state = 'open';
create index on limit_requests (membership_id, month);
create index on limit_requests (updated_at);

update limit_requests set granted_cents = amount_cents where state = 'granted';
