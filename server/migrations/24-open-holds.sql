alter table purchases
  -- While money is held, when to ask the card issuer about it.
  add column due_at timestamptz,
  -- How many of those checks in a row found that the issuer holds less than we do.
  add column short_checks integer not null default 0;

update purchases set due_at = 'epoch' where held_cents > 0;
create index on purchases (due_at) where due_at is not null;
