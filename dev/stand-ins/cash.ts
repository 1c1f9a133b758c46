import type { CashStatement, StatementRequest } from '@family/server';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Store } from './store';

// The partners' own record of cash. An account is `platform`, `issuer`, or a customer's id.

interface CashMovement {
  account: string;
  /** Null for a movement that has no line on the statement. */
  reference: string | null;
  cents: number;
}

/** Locks an account until the transaction ends, and returns its balance. */
export async function lockCash(tx: Store, account: string): Promise<number> {
  const { cents } = await tx
    .insertInto('outside.cash')
    .values({ account, cents: 0 })
    .onConflict((conflict) => conflict.column('account').doUpdateSet({ account }))
    .returning('cents')
    .executeTakeFirstOrThrow();
  return cents;
}

/** Changes an account's balance, even to below zero. */
export async function moveCash(
  store: Store,
  { account, reference, cents }: CashMovement,
): Promise<void> {
  if (cents === 0) return;
  // The line is numbered only after the account's row is locked, so lines commit in order.
  await sql`
    with moved as (
      insert into outside.cash as held values (${account}, ${cents})
      on conflict (account) do update set cents = held.cents + excluded.cents returning account
    )
    insert into outside.cash_lines (account, reference, cents) select account, ${reference}, ${cents} from moved`.execute(
    store,
  );
}

/**
 * Makes several movements together, unless the first one's reference has been used. Returns false,
 * and moves nothing, if an account does not hold enough.
 */
export const moveCashOnce = (store: Store, ...movements: [CashMovement, ...CashMovement[]]) =>
  store.transaction().execute(async (tx) => {
    let isCovered = true;
    for (const { account, cents } of movements)
      if ((await lockCash(tx, account)) + cents < 0 && cents < 0) isCovered = false;

    const earlier = tx
      .selectFrom('outside.cashLines')
      .select('seq')
      .where('reference', '=', movements[0].reference);
    if (await earlier.executeTakeFirst()) return true;
    if (isCovered) for (const movement of movements) await moveCash(tx, movement);
    return isCovered;
  });

export async function readStatement(
  store: Store,
  account: string,
  { cursor, now }: StatementRequest,
): Promise<CashStatement> {
  const { lines, closingCents } = await store
    .selectNoFrom((eb) => [
      eb
        .selectFrom('outside.cash')
        .select('cents')
        .where('account', '=', account)
        .as('closingCents'),
      jsonArrayFrom(
        eb
          .selectFrom('outside.cashLines')
          .select(['seq', 'reference', 'cents'])
          .where('account', '=', account)
          .where('seq', '>', Number(cursor))
          .orderBy('seq'),
      ).as('lines'),
    ])
    .executeTakeFirstOrThrow();
  return {
    lines: lines.flatMap(({ reference, cents }) => (reference ? { reference, cents } : [])),
    closingCents: closingCents ?? 0,
    cursor: String(lines.at(-1)?.seq ?? Number(cursor)),
    asOf: now,
  };
}
