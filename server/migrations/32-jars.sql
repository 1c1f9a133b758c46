alter type posting_kind add value 'jar';
alter type transaction_type add value 'jar';

-- A jar's money is in `balances`.
create table jars (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  account_id uuid not null references accounts,
  name text not null,
  goal jsonb,
  goal_on date
);
create index on jars (account_id);
create index on balances (account_id) where ledger_account = 'jar';
create index on entries (jar_id, posted_at, seq) where jar_id is not null;
