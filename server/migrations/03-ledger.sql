-- Keys and ids are compared as bytes, which is several times faster than by a language's rules.
create table postings (
  -- Taken under the account's lock, so it orders one account's postings.
  id bigint generated always as identity primary key,
  -- Names the cause, such as `send:<transfer id>`, so that no cause takes effect twice.
  key text collate "C" not null unique,
  posted_at timestamptz not null,
  -- What it took from a member's month, and the limit that we approved it under.
  membership_id uuid,
  month text,
  spent_cents bigint,
  limit_cents bigint
);

-- Only a customer's book has a balance row, so nothing queues on ours.
create type book as enum (
  -- What we gain or lose by keeping to our own price where the partner's differs.
  'exchange',
  'customer', 'bank_partner', 'payouts_in_flight', 'fees', 'card_partner', 'card_holds', 'rewards',
  'owed_to_customers',
  'support_credits'
);

-- An entry gets its posting's id and its balance from rows that the same statement writes, and
-- neither is ever deleted. So foreign keys would add only their cost.
create table entries (
  seq bigint generated always as identity,
  posting_id bigint not null,
  book book not null,
  account_id uuid,
  amount_cents bigint not null,
  -- The account's own two figures after it, so that no statement has to add up the past.
  balance_cents bigint,
  fees_cents bigint,
  original_minor bigint,
  -- The row that a customer sees of it.
  transaction_id uuid,
  posted_at timestamptz not null,
  -- For a reward that was paid late: when it fell due.
  earns_from timestamptz,
  check ((book = 'customer') = (account_id is not null)),
  check ((book = 'customer') = (balance_cents is not null))
);
create index on entries using brin (posted_at);
create index on entries (account_id, posted_at, seq) where account_id is not null;

create function refuse_unbalanced_postings() returns trigger language plpgsql as $$
begin
  if exists (select from written group by posting_id having sum(amount_cents) <> 0) then
    raise exception 'The entries of a posting must sum to zero';
  end if;
  return null;
end $$;

create trigger balanced after insert on entries referencing new table as written
  for each statement execute function refuse_unbalanced_postings();

create function refuse_change() returns trigger language plpgsql as $$
begin
  raise exception 'What is recorded in % never changes', tg_table_name;
end $$;

create trigger append_only before update or delete or truncate on postings
  for each statement execute function refuse_change();
create trigger append_only before update or delete or truncate on entries
  for each statement execute function refuse_change();

create type transaction_type as enum ('card', 'send', 'receive', 'reward', 'fee', 'reversal');
create type transaction_state as enum ('pending', 'posted', 'declined', 'held');
create type decline_reason as enum ('frozen', 'limit', 'balance', 'network');

-- What people see. A row without a posting is outside the balance.
create table transactions (
  id uuid primary key,
  -- Orders rows of the same instant.
  seq bigint generated always as identity,
  account_id uuid not null references accounts,
  user_id uuid not null references users,
  type transaction_type not null,
  amount_cents bigint not null,
  original_minor bigint,
  original_currency text,
  counterparty text not null,
  label bigint not null default 0,
  rail text not null,
  ref_id uuid not null,
  state transaction_state not null,
  decline_reason decline_reason,
  posting_id bigint,
  occurred_at timestamptz not null,
  check (state = 'pending' or (state = 'posted') = (posting_id is not null))
);
create index on transactions (account_id, occurred_at, seq);
create index on transactions (account_id, user_id, type, occurred_at, seq);
create index on transactions (ref_id);
create index on transactions (account_id, label, occurred_at, seq);
create index on transactions (account_id, abs(amount_cents), type, occurred_at, seq);
create index on transactions (account_id, original_minor, type, occurred_at, seq) where original_minor is not null;

-- The names and notes in an account's transactions, each once, for search.
create table labels (
  account_id uuid not null,
  label bigint not null,
  user_id uuid not null,
  type transaction_type not null,
  words text not null,
  -- Searched only for the person whose rows they are.
  private_words text not null,
  primary key (account_id, label)
);

-- Whose it is, each Latin letter with the character after it, and each other character. A label
-- that has a search's words has all of that search's keys.
create function search_keys(account_id uuid, user_id uuid, words text) returns integer[]
language plpgsql immutable parallel safe as $$
declare
  keys integer[] := array[uuid_hash(account_id), uuid_hash(user_id)];
  previous integer := 0;
  this integer;
begin
  for place in 1..length(words) loop
    this := ascii(substr(words, place, 1));
    if this <> ascii(' ') then
      if previous between ascii('a') and ascii('z') then keys := keys || -(previous + 128 * this); end if;
      if this not between ascii('a') and ascii('z') then keys := keys || this; end if;
    end if;
    previous := this;
  end loop;
  return keys;
end $$;

-- New labels wait in a list that every search reads whole, and that a purchase may have to empty.
create index on labels using gin (search_keys(account_id, user_id, words || ' ' || private_words))
  with (gin_pending_list_limit = 256);

-- The one change allowed is the purge, which blanks the counterparty's name.
create trigger posted_is_final before update on transactions for each row
  when (old.state = 'posted' and to_jsonb(new) <> to_jsonb(old) || '{"counterparty": "", "label": 0}')
  execute function refuse_change();
create trigger posted_stays before delete on transactions
  for each row when (old.state = 'posted') execute function refuse_change();
create trigger never_emptied before truncate on transactions
  for each statement execute function refuse_change();
