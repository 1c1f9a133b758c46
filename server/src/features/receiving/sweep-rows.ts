import { fixedCentsOf, payoutCurrencies, sourceCentsFor } from '@family/core';
import type { InferResult, NotNull } from 'kysely';
import type { Database } from '../../platform/database';
import type { DepositState } from '../../platform/tables';

export const sweepRows = (db: Database) =>
  db
    .selectFrom('sweeps')
    .innerJoin('deposits', 'deposits.id', 'sweeps.id')
    .innerJoin('transactions', 'transactions.id', 'sweeps.id')
    .innerJoin('users', 'users.id', 'transactions.userId')
    .selectAll('sweeps')
    .select(['partnerDepositId', 'revision', 'deposits.accountId'])
    .select(['userId', 'customerId', 'counterparty as sender'])
    .$narrowType<{ customerId: NotNull }>();

export type SweepRow = InferResult<ReturnType<typeof sweepRows>>[number];

/** A deposit's state and dollar amount. Euros and pesos are an estimate until converted. */
export async function depositValueOf(
  db: Database,
  sweep: Pick<SweepRow, 'minor' | 'currency' | 'reportedState' | 'pooledCents'>,
): Promise<{ state: DepositState; amountCents: number }> {
  const { reportedState: state } = sweep;
  const amountCents = fixedCentsOf(sweep.minor, sweep.currency) ?? sweep.pooledCents;
  if (amountCents !== null) return { state, amountCents };

  const currency = payoutCurrencies.find((each) => each === sweep.currency);
  const recent =
    currency &&
    (await db
      .selectFrom('recentRates')
      .select('rate')
      .where('id', '=', currency)
      .executeTakeFirst());
  return {
    state: state === 'completed' ? 'pending' : state,
    amountCents: recent?.rate ? sourceCentsFor(sweep.minor, recent.rate) : 0,
  };
}
