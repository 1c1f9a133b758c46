-- A job runner adds a row every few seconds while it is busy. Jobs whose runner has none are freed.
create table job_leases (
  runner_id text not null,
  ends_at timestamptz not null
);

insert into daily_tasks (id) values ('audit'), ('old_notifications'), ('old_partner_events');

-- For the daily audit.
create index on transfers (updated_at);
create index on member_months (month);

-- For deleting old rows.
create index on notifications (created_at);
create index on partner_events (received_at) where body is null and event is null;

-- What the daily audit has found. A full audit replaces the list.
create table audit_faults (
  fault text primary key,
  found_at timestamptz not null
);

-- Each account's accruals for the months before this day have been merged into one row a month.
alter table reward_calendar add merged_before date;

-- Whether a member sent it to her own destination, as the owner had approved it at the time.
alter table transfers add is_own_move boolean not null default false;
