-- A job runner adds a row every few seconds while it is busy. Jobs whose runner has none are freed.
create unlogged table job_leases (
  runner_id text not null,
  ends_at timestamptz not null
);
