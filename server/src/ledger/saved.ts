import { sql } from 'kysely';

/** The money in all the jars of the query's `accounts` row. */
export const savedCents = sql<number>`(
  select coalesce(sum(cents), 0)::bigint from balances where account_id = accounts.id and ledger_account = 'jar'
)`;
