alter table partner_events
  -- The webhook as it arrived, so that it can be read again. Dropped once applied or dismissed.
  add column body bytea,
  -- Whether the last attempt ended in an error.
  add column failed boolean not null default false;

drop index partner_events_received_at_idx;
create index on partner_events (received_at) where body is not null or event is not null;
