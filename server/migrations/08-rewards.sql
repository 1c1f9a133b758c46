-- Without a foreign key, whose check for each row would cost more than the accrual itself.
create table reward_accruals (
  account_id uuid not null,
  date date not null,
  balance_cents bigint not null,
  accrued_micros bigint not null,
  paid boolean not null default false,
  primary key (account_id, date)
);

-- One row: how far accruing and paying have come, for all accounts.
create table reward_calendar (next_day date, paid_before date);
insert into reward_calendar default values;
