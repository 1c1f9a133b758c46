-- Every request updates this table, so it skips the write-ahead log. If PostgreSQL crashes, the counts
-- start again from zero. Attempts at a sign-in code or a PIN are counted in other tables, and survive.
alter table rate_limits set unlogged;
