import type { Tx } from '../../platform/database';
import { recordPartnerProblem } from '../../platform/partner-problems';
import type { Clock } from '../../ports/clock';
import type { AccountEvent } from '../../ports/partner-events';
import { setAccountFrozen } from '../membership/account-status';

/**
 * Has a customer's receiving details read again. If the partner has blocked their account, we freeze it too,
 * because its cards would spend money that we could not collect.
 */
export async function applyAccountEvent(
  tx: Tx,
  clock: Clock,
  { customerId, isBlocked }: AccountEvent,
): Promise<boolean> {
  const account = await tx
    .selectFrom('accounts')
    .innerJoin('users', 'users.id', 'ownerId')
    .select(['accounts.id', 'status'])
    .where('customerId', '=', customerId)
    .executeTakeFirst();
  // A member without an account of their own is also the partner's customer.
  if (!account) return true;

  if (isBlocked && account.status === 'active') {
    await setAccountFrozen(tx, clock, { accountId: account.id, frozen: true });
    await recordPartnerProblem(
      tx,
      `The bank partner blocked account ${account.id}, so it has been frozen`,
      clock.now(),
    );
  }
  await tx
    .updateTable('receivingDetails')
    .set({ state: 'issuing', dueAt: clock.now() })
    .where('accountId', '=', account.id)
    .execute();
  return true;
}
