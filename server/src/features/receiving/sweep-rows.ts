import { centsForMicros, payoutCurrencies, sourceCentsFor } from '@family/core';
import type { InferResult, NotNull } from 'kysely';
import type { Database } from '../../platform/database';
import type { DepositEvent } from '../../ports/partner-events';

export const sweepsIn = (db: Database) =>
  db
    .selectFrom('sweeps')
    .innerJoin('deposits', 'deposits.id', 'sweeps.id')
    .innerJoin('transactions', 'transactions.id', 'sweeps.id')
    .innerJoin('users', 'users.id', 'transactions.userId')
    .selectAll('sweeps')
    .select(['partnerDepositId', 'revision', 'deposits.accountId'])
    .select(['userId', 'customerId', 'counterparty as sender'])
    .$narrowType<{ customerId: NotNull }>();

export type SweepRow = InferResult<ReturnType<typeof sweepsIn>>[number];

/** What we credit whatever the sweep brings in. Euros and pesos are worth only what they fetch. */
export function promisedCentsOf({ minor, currency }: Pick<SweepRow, 'minor' | 'currency'>) {
  if (currency === 'USDC') return centsForMicros(minor);
  return currency === 'USD' ? minor : null;
}

/** How a landed deposit stands for its customer: pending, at an estimate, until its dollars are known. */
export async function standingOf(
  db: Database,
  sweep: Pick<SweepRow, 'minor' | 'currency' | 'reportedState' | 'pooledCents'>,
): Promise<Pick<DepositEvent, 'state' | 'amountCents'>> {
  const { reportedState: state } = sweep;
  const amountCents = promisedCentsOf(sweep) ?? sweep.pooledCents;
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
