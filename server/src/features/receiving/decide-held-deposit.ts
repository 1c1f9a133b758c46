import { depositRails, refuse } from '@family/core';
import { lockAccount } from '../../ledger/locks';
import type { Tx } from '../../platform/database';
import type { Clock } from '../../ports/clock';
import { moveDeposit } from './apply-deposit-event';

/** Releases or returns a held deposit for an operator. A newer partner report overrides this. */
export async function decideHeldDeposit(
  tx: Tx,
  clock: Clock,
  { id, state }: { id: string; state: 'completed' | 'reversed' },
): Promise<void> {
  const row =
    (await tx.selectFrom('transactions').selectAll().where('id', '=', id).executeTakeFirst()) ??
    refuse('not_found');
  const account = await lockAccount(tx, row.accountId);
  const known = await tx.selectFrom('deposits').selectAll().where('id', '=', id).executeTakeFirst();
  const rail = depositRails.find((each) => each === row.rail);
  if (known?.state !== 'held' || !rail) refuse('not_in_that_state');

  // If the deposit has a sweep, it is the partner that is withholding the money, not us.
  if (
    state === 'completed' &&
    (await tx.selectFrom('sweeps').select('id').where('id', '=', id).executeTakeFirst())
  )
    refuse('held_by_partner');

  const report = {
    depositId: known.partnerDepositId,
    state,
    rail,
    amountCents: row.amountCents,
    originalMinor: row.originalMinor ?? row.amountCents,
    originalCurrency: row.originalCurrency ?? 'USD',
    sender: row.counterparty,
    memo: known.memo ?? undefined,
  };
  await moveDeposit(tx, report, {
    known,
    holder: { accountId: row.accountId, userId: row.userId },
    account,
    now: clock.now(),
  });
}
