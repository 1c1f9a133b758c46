import type { DebitReturnReason } from '@family/core';
import type { LockedAccount } from '../../ledger/locks';
import type { Tx } from '../../platform/database';
import { depositById, lockDeposit } from './deposit-rows';
import { moveDeposit } from './move-deposit';

// A bank debit shows in Activity as soon as it is authorized, before the partner knows of it.

interface NewDebit {
  movementId: string;
  userId: string;
  cents: number;
  bankName: string;
}

export const beginDebitDeposit = (
  tx: Tx,
  account: LockedAccount,
  { movementId, userId, cents, bankName }: NewDebit,
  now: Date,
) =>
  moveDeposit(
    tx,
    {
      account,
      userId,
      partnerDepositId: movementId,
      rail: 'bank_debit',
      minor: cents,
      currency: 'USD',
      sender: bankName,
      reportedState: 'pending',
      reportedRevision: 0,
      landedCents: cents,
      convertedCents: null,
      partnerTransactionId: null,
      returnReason: null,
      memo: null,
      network: null,
      transactionHash: null,
      needs: null,
    },
    { now },
  );

export const setExpectedDay = (tx: Tx, id: string, expectedOn: string) =>
  tx.updateTable('deposits').set({ expectedOn }).where('id', '=', id).execute();

/** Ends a debit that was never sent. A report from the partner overrides this. */
export async function endDebitDeposit(
  tx: Tx,
  id: string,
  returnReason: DebitReturnReason,
  now: Date,
): Promise<void> {
  const known = await lockDeposit(tx, await depositById(tx, id));
  if (known.state === 'pending')
    await moveDeposit(tx, { ...known, reportedState: 'reversed', returnReason }, { known, now });
}
