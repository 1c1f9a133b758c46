import { sql } from 'kysely';
import type { Tx } from '../../platform/database';
import { accountsOf, noRecipient, ownAccount } from './erase';

/**
 * Removes every name and account number from a person's money records, once the retention period
 * ends. The amounts stay.
 */
export async function purge(tx: Tx, userId: string): Promise<void> {
  await tx.deleteFrom('cases').where('userId', '=', userId).execute();
  await tx
    .updateTable('transactions')
    .set({ counterparty: '', label: 0 })
    .where('accountId', 'in', accountsOf(tx, userId))
    .where('userId', '=', userId)
    .execute();
  await tx
    .updateTable('transfers')
    .set({ recipient: sql`recipient || ${noRecipient}::jsonb`, destinationKey: '' })
    .where('userId', '=', userId)
    .execute();
  await tx
    .updateTable('quotes')
    .set({ destinationKey: '' })
    .where('id', 'in', tx.selectFrom('transfers').select('quoteId').where('userId', '=', userId))
    .execute();
  await tx
    .updateTable('deposits')
    .set({ memo: null })
    .where('accountId', 'in', ownAccount(tx, userId))
    .execute();
  await tx.updateTable('cards').set({ last4: null }).where('userId', '=', userId).execute();
  await tx.updateTable('accounts').set({ timeZone: 'UTC' }).where('ownerId', '=', userId).execute();
  await tx
    .updateTable('users')
    .set({ customerId: null, cardHolderId: null, kycAttemptId: null })
    .where('id', '=', userId)
    .execute();
}
