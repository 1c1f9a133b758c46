// Which families' statements a reconciliation reads: those whose cash has moved, and some others in turn,
// because a partner can also change a balance without any transaction.

import { sql } from 'kysely';
import { isFamilyCash } from '../../ledger/cash-accounts';
import type { Database } from '../../platform/database';

const families = (db: Database) =>
  db
    .selectFrom('accounts')
    .innerJoin('users', 'users.id', 'ownerId')
    .select(['accounts.id', 'customerId', 'customerClosed'])
    .where('customerId', 'is not', null);

const isOneOf = (rows: { cashAccount: string }[]) =>
  sql<boolean>`accounts.id = any(${rows.map(({ cashAccount }) => cashAccount).filter(isFamilyCash)})`;

/** The families whose cash has moved, according to the partner (`customerIds`) or to us, or whose last read failed. */
export async function activeFamilies(db: Database, customerIds: string[]) {
  const unfinished = await db
    .selectFrom('cashStatements')
    .select('cashAccount')
    .where('failed', '=', true)
    .union(db.selectFrom('unmatchedCash').select('cashAccount'))
    .execute();
  return families(db)
    .where(isOneOf(unfinished))
    .union(families(db).where('customerId', '=', sql<string>`any(${customerIds})`))
    .execute();
}

/** Gives each new account its turn to be read, even if it never has any activity. */
export const addToRotation = (db: Database, since: Date) =>
  sql`
    insert into cash_statements (cash_account, tried_at)
    select id, created_at from accounts where created_at >= ${since} order by 1
    on conflict do nothing`.execute(db);

/** Up to `count` of the least recently read families. */
export async function nextInRotation(db: Database, count: number) {
  const next = await db
    .selectFrom('cashStatements')
    .select('cashAccount')
    .where('triedAt', 'is not', null)
    .orderBy('triedAt')
    .limit(count)
    .execute();
  return families(db).where(isOneOf(next)).execute();
}

/** For a customer whom the partner has deleted. The row stays, because its cursor is needed if a payment is returned. */
export const dropFromRotation = (db: Database, cashAccount: string) =>
  db
    .updateTable('cashStatements')
    .set({ triedAt: null })
    .where('cashAccount', '=', cashAccount)
    .execute();
