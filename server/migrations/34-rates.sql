-- The last rate that we fetched on each day, in UTC.
create table daily_rates (
  currency text not null,
  day date not null,
  rate numeric(18, 6) not null,
  primary key (currency, day)
);

create table rate_alerts (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  currency text not null,
  rate numeric(18, 6) not null,
  -- Whether a dollar bought at least this much when we last looked.
  reached boolean not null,
  unique (user_id, currency, rate)
);
create index on rate_alerts (currency, reached, rate);
