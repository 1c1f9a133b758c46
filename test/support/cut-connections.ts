import { sql } from 'kysely';

/** Ends about this share of the other connections to the test's own database. */
export const cutConnections = (db, share = 1) =>
  sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and backend_type = 'client backend'
      and pid <> pg_backend_pid() and random() < ${share}`.execute(db);
