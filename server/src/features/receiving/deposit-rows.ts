import { randomUUID } from 'node:crypto';
import { refuse } from '@family/core';
import { addHours } from 'date-fns';
import type { InferResult, NotNull } from 'kysely';
import { lockAccount, type Locked } from '../../ledger/locks';
import type { Database, Tx } from '../../platform/database';
import { backOff } from '../../platform/due-work';

export const depositRows = (db: Database) =>
  db
    .selectFrom('deposits')
    .innerJoin('transactions', 'transactions.id', 'deposits.id')
    .innerJoin('users', 'users.id', 'transactions.userId')
    .selectAll('deposits')
    .select(['userId', 'customerId', 'counterparty as sender'])
    .$narrowType<{ customerId: NotNull }>();

export type DepositRow = InferResult<ReturnType<typeof depositRows>>[number];

export const depositById = async (db: Database, id: string) =>
  (await depositRows(db).where('deposits.id', '=', id).executeTakeFirst()) ?? refuse('not_found');

export async function lockDeposit(
  tx: Tx,
  { id, accountId }: DepositRow,
): Promise<Locked<DepositRow>> {
  const account = await lockAccount(tx, accountId);
  return { ...(await depositById(tx, id)), account };
}

/** Whether a deposit has arrived in another currency, and is not yet in the dollar account. */
export const awaitsConversion = (
  deposit: Pick<DepositRow, 'reportedState' | 'landedCents' | 'convertedCents'>,
) =>
  deposit.reportedState === 'completed' &&
  deposit.landedCents === null &&
  deposit.convertedCents === null;

/** The sender's bank has five banking days to dispute a return, which reinstates the deposit. */
const DAYS_TO_POLL_A_RETURN = 14;

/** When to ask the partner about a deposit again. Null once it is not expected to change. */
export function nextPollAt(
  { reportedState }: Pick<DepositRow, 'reportedState'>,
  attempts: number,
  now: Date,
) {
  if (reportedState === 'reversed')
    return attempts <= DAYS_TO_POLL_A_RETURN ? addHours(now, 24) : null;
  return reportedState === 'completed' ? null : backOff(now, attempts);
}

export const newConversionId = () => `conversion:${randomUUID()}`;
