create table notifications (
  id bigint generated always as identity,
  user_id uuid not null,
  kind text not null,
  "values" jsonb not null,
  about_id uuid not null,
  account_id uuid,
  -- Someone else whom it names, and with whose deletion it goes.
  names_user_id uuid,
  mailed boolean not null default false,
  pushed boolean not null default false,
  created_at timestamptz not null,
  primary key (user_id, id)
);
create index on notifications (names_user_id) where names_user_id is not null;

-- Lists of notices that wait a moment, to share the jobs that deliver them.
create table pooled_notices (notices json not null);
