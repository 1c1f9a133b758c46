import { sql } from 'kysely';
import { lockAccount } from '../../ledger/locks';
import type { Tx } from '../../platform/database';
import type { Clock } from '../../ports/clock';
import type { DepositEvent } from '../../ports/partner-events';
import { depositRows } from './deposit-rows';
import { markPaid } from './expect-payment';
import { moveDeposit } from './move-deposit';

/**
 * Records the partner's report of a deposit. Reports can come in any order and any number of times.
 * Returns false if the account is unknown.
 */
export async function applyDepositEvent(
  tx: Tx,
  clock: Clock,
  event: DepositEvent,
): Promise<boolean> {
  const holder = await tx
    .selectFrom('accounts')
    .innerJoin('users', 'users.id', 'ownerId')
    .select(['accounts.id as accountId', 'users.id as userId'])
    .select(
      sql<boolean>`exists (select from forwarding_accounts where id = ${event.partnerAccountId})`.as(
        'isForwarded',
      ),
    )
    .where('customerId', '=', event.customerId)
    .executeTakeFirst();
  if (!holder) return false;
  // The partner reports the same money again, as a deposit to the account that it is forwarded to.
  if (holder.isForwarded) return true;

  const account = await lockAccount(tx, holder.accountId);
  const known = await depositRows(tx)
    .where('partnerDepositId', '=', event.depositId)
    .executeTakeFirst();
  if (known && known.accountId !== account.id) return false;
  if (known && known.reportedRevision >= event.revision) return true;

  const {
    rail,
    sender,
    memo = null,
    network = null,
    originalMinor: minor,
    originalCurrency: currency,
  } = event;
  const facts = {
    account,
    userId: holder.userId,
    partnerDepositId: event.depositId,
    rail,
    minor,
    currency,
    // We name a bank debit ourselves, after the owner's name for the bank.
    sender: rail === 'bank_debit' && known ? known.sender : sender,
    partnerTransactionId: event.partnerTransactionId ?? null,
    returnReason: event.returnReason ?? null,
    memo,
    network,
    transactionHash: event.transactionHash ?? null,
    needs: event.needs ?? null,
    reportedState: event.state,
    reportedRevision: event.revision,
    landedCents: currency === 'USD' ? minor : (event.convertedCents ?? null),
    convertedCents: known?.convertedCents ?? null,
    conversionRefused: event.conversionRefused,
  };
  if (!known && rail === 'spei') await markPaid(tx, account, minor);
  await moveDeposit(tx, facts, { known, now: clock.now() });
  return true;
}
