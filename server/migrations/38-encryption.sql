-- A value that the server has encrypted. `platform/cipher.ts` describes the format.
create domain encrypted as bytea check (substring(value for 8) = '\x00656e6372797074');

-- The database has no key, so it only wraps each value. The server encrypts them before it serves anyone.
create function pg_temp.wrapped(kind text, payload bytea) returns bytea
return '\x00656e637279707400000000'::bytea || convert_to(kind, 'utf8') || payload;
create function pg_temp.wrapped(value jsonb) returns bytea
return pg_temp.wrapped('j', convert_to(value::text, 'utf8'));

alter table users
  alter dob type encrypted using pg_temp.wrapped(to_jsonb(dob)),
  alter address type encrypted using pg_temp.wrapped(address),
  -- A phone number is often also a wallet's number.
  alter phone type encrypted using pg_temp.wrapped(to_jsonb(phone)),
  alter pin_hash type encrypted using pg_temp.wrapped('b', pin_hash),
  alter previous_pin_hash type encrypted using pg_temp.wrapped('b', previous_pin_hash),
  alter document_number_hash type encrypted using pg_temp.wrapped('b', document_number_hash);

-- Operators find a former customer by this address.
alter table deletion_requests add retained_email text;
update deletion_requests set retained_email = retained_identity ->> 'email';
alter table deletion_requests alter retained_identity type encrypted using pg_temp.wrapped(retained_identity);

alter table cards alter ship_to type encrypted using pg_temp.wrapped(ship_to);
alter table linked_banks alter destination type encrypted using pg_temp.wrapped(destination);
alter table bank_debits alter authorization_text type encrypted using pg_temp.wrapped(to_jsonb(authorization_text));
alter table plan_authorizations alter text type encrypted using pg_temp.wrapped(to_jsonb(text));
alter table transfers alter recipient type encrypted using pg_temp.wrapped(recipient);

-- `last_check` and `recipient_version` hold plain hashes of an account number, from which it could be guessed.
alter table recipients
  alter destination type encrypted using pg_temp.wrapped(destination),
  alter last_check type encrypted using pg_temp.wrapped(last_check);
alter table quotes alter recipient_version type encrypted using pg_temp.wrapped(to_jsonb(recipient_version));

alter table receiving_details
  alter account_number type encrypted using pg_temp.wrapped(to_jsonb(account_number)),
  alter iban type encrypted using pg_temp.wrapped(to_jsonb(iban)),
  alter clabe type encrypted using pg_temp.wrapped(to_jsonb(clabe)),
  alter wallet_address type encrypted using pg_temp.wrapped(to_jsonb(wallet_address));

alter table partner_events
  alter body type encrypted using pg_temp.wrapped('b', body),
  alter event type encrypted using pg_temp.wrapped(event);

drop function pg_temp.wrapped(jsonb), pg_temp.wrapped(text, bytea);

-- The key of every stored hash. Its one row is written once all the values above are encrypted.
create table hash_key (
  id boolean primary key default true check (id),
  key encrypted not null
);
