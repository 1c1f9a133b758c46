-- Currencies and rails are listed in code, so that adding one needs no migration.
alter table recent_rates alter id type text;
alter table quotes alter target_currency type text, alter rail type text;
alter table recipients alter currency type text, add destination jsonb, add message text;
drop type payout_currency, payout_rail;

update recipients set destination = jsonb_strip_nulls(jsonb_build_object(
  'bankCode', bank_code, 'accountNumber', account_number, 'walletProvider', wallet_provider,
  'mobile', mobile, 'clabe', clabe, 'iban', iban
));
alter table recipients
  alter destination set not null,
  drop bank_code, drop account_number, drop wallet_provider, drop mobile, drop clabe, drop iban;

alter table transfers
  -- Goes with the money, to the recipient's statement.
  add message text,
  -- The number by which the recipient's bank can trace the payment.
  add bank_reference text,
  add tracking_token text,
  add tracking_expires_at timestamptz;
create unique index on transfers (tracking_token) where tracking_token is not null;
