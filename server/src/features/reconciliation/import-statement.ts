import { sql, type Selectable, type Updateable } from 'kysely';
import { UNITEMISED } from '../../ledger/cash-accounts';
import type { Tx } from '../../platform/database';
import type { CashStatements } from '../../platform/tables';
import type { CashStatement, StatementRequest } from '../../ports/statements';
import type { Services } from '../../services';

type ReadStatement = (request: StatementRequest) => Promise<CashStatement>;

/**
 * Reads what is new on a cash account's statement, and matches it with our own movements. A failure
 * is recorded instead of thrown, so that one account cannot stop the others from being checked.
 */
export async function importStatement(
  { db, clock, log }: Services,
  cashAccount: string,
  read: ReadStatement,
): Promise<void> {
  const save = (changes: Updateable<CashStatements>) =>
    db
      .insertInto('cashStatements')
      .values({ cashAccount, triedAt: clock.now(), ...changes })
      .onConflict((conflict) => conflict.column('cashAccount').doUpdateSet(changes))
      .returningAll()
      .executeTakeFirstOrThrow();

  try {
    let imported = false;
    while (!imported) {
      const previous = await save({ triedAt: clock.now() });
      const statement = await read({ cursor: previous.cursor, now: clock.now() });
      imported = await db.transaction().execute((tx) => match(tx, previous, statement));
    }
  } catch (error) {
    log.warn({ err: error, cashAccount }, 'Could not import a statement');
    await save({ failed: true });
  }
}

/** Returns false, and changes nothing, if another server has imported from the same cursor. */
async function match(
  tx: Tx,
  previous: Selectable<CashStatements>,
  { lines, cursor, closingCents, asOf }: CashStatement,
): Promise<boolean> {
  const { cashAccount } = previous;
  const { numUpdatedRows } = await tx
    .updateTable('cashStatements')
    .set({ cursor, closingCents, asOf, failed: false })
    .where('cashAccount', '=', cashAccount)
    .where('cursor', 'is not distinct from', previous.cursor)
    .where('closingCents', '=', previous.closingCents)
    .executeTakeFirst();
  if (numUpdatedRows === 0n) return false;

  const unexplainedCents = lines.reduce(
    (rest, { cents }) => rest - cents,
    closingCents - previous.closingCents,
  );
  const movements = [...lines, { reference: UNITEMISED, cents: unexplainedCents }];
  await sql`
    insert into unmatched_cash (cash_account, reference, theirs_cents, since)
    select ${cashAccount}, reference, sum(cents), ${asOf}::timestamptz
    from json_to_recordset(${JSON.stringify(movements)}) as (reference text, cents bigint)
    group by 2 having sum(cents) <> 0 order by 2
    on conflict (cash_account, reference) do update set
      theirs_cents = unmatched_cash.theirs_cents + excluded.theirs_cents`.execute(tx);
  await tx
    .deleteFrom('unmatchedCash')
    .where('cashAccount', '=', cashAccount)
    .whereRef('oursCents', '=', 'theirsCents')
    .execute();
  return true;
}
