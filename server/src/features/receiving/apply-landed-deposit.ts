import { lockAccount } from '../../ledger/locks';
import type { Tx } from '../../platform/database';
import type { Clock } from '../../ports/clock';
import type { LandedDepositEvent } from '../../ports/partner-events';
import { closeChallenge } from '../challenges/open-challenges';
import { applyDepositEvent } from './apply-deposit-event';
import { standingOf, sweepsIn } from './sweep-rows';

/** Books a deposit and, in the same commit, the duty to sweep it. Returns whether it found the account. */
export async function applyLandedDeposit(
  tx: Tx,
  clock: Clock,
  event: LandedDepositEvent,
): Promise<boolean> {
  const account = await tx
    .selectFrom('accounts')
    .innerJoin('users', 'users.id', 'ownerId')
    .select('accounts.id')
    .where('customerId', '=', event.customerId)
    .executeTakeFirst();
  if (!account) return false;

  await lockAccount(tx, account.id);
  const known = await sweepsIn(tx)
    .where('partnerDepositId', '=', event.depositId)
    .executeTakeFirst();
  if (known && known.reportedRevision >= event.revision) return true;

  const pooledCents = known?.pooledCents ?? null;
  const toSweep = event.state === 'completed' && pooledCents === null;
  const sweep = {
    partnerAccountId: event.partnerAccountId,
    minor: event.originalMinor,
    currency: event.originalCurrency,
    rail: event.rail,
    reportedState: event.state,
    reportedRevision: event.revision,
    dueAt: toSweep ? (known?.dueAt ?? clock.now()) : null,
  };
  const applied = await applyDepositEvent(tx, clock, {
    ...event,
    ...(await standingOf(tx, { ...sweep, pooledCents })),
    type: 'deposit.updated',
    // Our own count, since the sweep changes the deposit too.
    revision: (known?.revision ?? 0) + 1,
  });
  if (!applied) return false;

  const id = tx.selectFrom('deposits').select('id').where('partnerDepositId', '=', event.depositId);
  await tx
    .insertInto('sweeps')
    .values({ id, ...sweep })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(sweep))
    .execute();
  if (known && !toSweep) await closeChallenge(tx, known.id);
  return true;
}
