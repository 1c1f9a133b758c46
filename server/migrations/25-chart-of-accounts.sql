create type ledger_account as enum (
  'family_cash', 'platform_cash', 'issuer_cash', 'unconverted_deposits',
  'spendable', 'jar', 'card_holds', 'payouts_in_flight', 'owed_to_issuer', 'owed_to_former_customers',
  'capital', 'fees', 'rewards', 'exchange', 'credits_and_losses'
);

create type posting_kind as enum (
  'deposit', 'conversion', 'send', 'payout', 'refund', 'late_payout', 'hold', 'purchase', 'reward',
  'credit', 'remainder', 'repayment', 'settlement', 'capital', 'issuer_funding', 'issuer_collection',
  'adjustment'
);

alter table postings add kind posting_kind;
alter table postings
  alter kind type posting_kind using (
    case split_part(key, ':', 1)
      when 'sweep' then 'conversion'
      when 'reversal' then 'refund'
      when 'release' then 'purchase'
      when 'case' then 'credit'
      when 'credited' then 'credit'
      when 'repaid' then 'repayment'
      else split_part(key, ':', 1)
    end
  )::posting_kind,
  alter kind set not null;

alter table entries rename book to ledger_account;
alter table entries
  drop constraint entries_check,
  drop constraint entries_check1,
  drop transaction_id,
  add jar_id uuid,
  alter ledger_account type ledger_account using (
    case ledger_account
      when 'customer' then 'spendable'
      when 'bank_partner' then 'platform_cash'
      when 'card_partner' then 'owed_to_issuer'
      when 'owed_to_customers' then 'owed_to_former_customers'
      when 'support_credits' then 'credits_and_losses'
      else ledger_account::text
    end
  )::ledger_account;
drop type book;

alter table entries
  add check ((ledger_account in ('spendable', 'jar', 'family_cash')) = (account_id is not null)),
  add check ((account_id is null) = (balance_cents is null)),
  add check ((ledger_account = 'jar') = (jar_id is not null));

-- A family's balances other than the spendable one, which is on the account's own row.
create table balances (
  account_id uuid not null references accounts,
  ledger_account ledger_account not null,
  jar_id uuid,
  cents bigint not null,
  unique nulls not distinct (account_id, ledger_account, jar_id)
);
