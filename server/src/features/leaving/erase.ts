import { sql } from 'kysely';
import type { Tx } from '../../platform/database';
import { notify } from '../notifications/notify';

const noRecipient = {
  name: '',
  nickname: null,
  bankCode: null,
  accountNumber: null,
  walletProvider: null,
  mobile: null,
  clabe: null,
  iban: null,
};

const ownAccount = (tx: Tx, userId: string) =>
  tx.selectFrom('accounts').select('id').where('ownerId', '=', userId);

/**
 * Erases all that the law does not make us keep. Money records stay where they are, and the
 * identity record is returned, for keeping out of reach.
 */
export async function erase(tx: Tx, userId: string) {
  const { email, documentNumberHash, legalName, dob, country, address } = await tx
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();

  await tx.deleteFrom('sessions').where('userId', '=', userId).execute();
  await tx.deleteFrom('signInCodes').where('email', '=', email).execute();
  await tx
    .deleteFrom('notifications')
    .where((eb) => eb.or({ userId, namesUserId: userId }))
    .execute();
  await tx
    .deleteFrom('quotes')
    .where('userId', '=', userId)
    .where('used', '=', sql.lit(false))
    .execute();
  await tx
    .deleteFrom('receivingDetails')
    .where('accountId', 'in', ownAccount(tx, userId))
    .execute();
  await tx
    .deleteFrom('limitRequests')
    .where(
      'membershipId',
      'in',
      tx.selectFrom('memberships').select('id').where('userId', '=', userId),
    )
    .execute();
  await tx
    .deleteFrom('memberships')
    .where('invitedEmail', '=', email)
    .where('state', '=', 'invited')
    .execute();
  await tx
    .updateTable('memberships')
    .set({ state: 'removed', nickname: null, invitedEmail: null, timeZone: 'UTC', dueAt: null })
    .where('userId', '=', userId)
    .execute();
  await tx.updateTable('recipients').set(noRecipient).where('ownerId', '=', userId).execute();
  await tx
    .updateTable('users')
    // No address has this shape, so the real one is free to sign up afresh.
    .set({ erased: true, email: userId, previousEmail: null, noticeChoices: {} })
    .set({ legalName: null, dob: null, country: null, address: null, kycRejection: null })
    .set({ documentNumberHash: null, pinHash: null, previousPinHash: null })
    .where('id', '=', userId)
    .execute();

  await notify(tx, { about: 'sign_out', id: userId, userId });
  return {
    legalName,
    dob,
    country,
    address,
    documentNumberHash: documentNumberHash?.toString('hex'),
  };
}

/** At the retention date the money records lose every name and number. Their amounts stay. */
export async function purge(tx: Tx, userId: string): Promise<void> {
  const accounts = tx.selectFrom('memberships').select('accountId').where('userId', '=', userId);
  await tx
    .updateTable('transactions')
    .set({ counterparty: '' })
    .where('accountId', 'in', accounts)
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
