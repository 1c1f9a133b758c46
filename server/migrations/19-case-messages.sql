create table case_messages (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  case_id uuid not null references cases on delete cascade,
  from_support boolean not null,
  text text not null,
  sent_at timestamptz not null
);
create index on case_messages (case_id, seq);

insert into case_messages (case_id, from_support, text, sent_at)
select id, false, message, opened_at from cases where message is not null;
insert into case_messages (case_id, from_support, text, sent_at)
select id, true, answer, answered_at from cases where answer is not null;

alter table cases
  drop message,
  drop answer,
  -- Opening the case cancelled its transfer.
  add cancelled_transfer boolean not null default false;
create index on cases (account_id) where answered_at is null;
