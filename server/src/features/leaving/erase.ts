import { noDestination, type RecipientDetails, type RetainedIdentity } from '@family/core';
import { sql } from 'kysely';
import type { Database, Tx } from '../../platform/database';
import { notify } from '../notifications/notify';

const noName = { name: '', nickname: null };

const namelessNotices = [
  ['member_left', 'former_member_left'],
  ['member_removed', 'shared_account_closed'],
  ['account_closing', 'shared_account_closed'],
] as const;

export const accountsOf = (tx: Tx, userId: string) =>
  tx.selectFrom('memberships').select('accountId').where('userId', '=', userId);

const membershipsOf = (tx: Tx, userId: string) =>
  tx.selectFrom('memberships').select('id').where('userId', '=', userId);

export const ownAccountId = (db: Database, userId: string) =>
  db.selectFrom('accounts').select('id').where('ownerId', '=', userId);

/** Overwrites details in each transfer's copy of its recipient. The copies are encrypted, so SQL cannot. */
async function overwriteRecipients(
  tx: Tx,
  userId: string,
  blanks: Partial<RecipientDetails>,
): Promise<void> {
  const transfers = await tx
    .selectFrom('transfers')
    .select(['id', 'recipient'])
    .where('userId', '=', userId)
    .execute();
  for (const { id, recipient } of transfers)
    await tx
      .updateTable('transfers')
      .set({ recipient: { ...recipient, ...blanks } })
      .where('id', '=', id)
      .execute();
}

/** Erases what the law lets us, keeping money records. Returns the identity details to retain. */
export async function erase(tx: Tx, userId: string): Promise<RetainedIdentity> {
  const { email, language, documentNumberHash, legalName, dob, country, address } = await tx
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();

  for (const table of [
    'sessions',
    'passkeys',
    'challenges',
    'rateAlerts',
    'purchaseApprovals',
    'notes',
    'payerNames',
  ] as const)
    await tx.deleteFrom(table).where('userId', '=', userId).execute();
  await tx.deleteFrom('partnerLogins').where('id', '=', userId).execute();
  await tx
    .updateTable('cards')
    .set({ shipTo: null, trackingNumber: null })
    .where('membershipId', 'in', membershipsOf(tx, userId))
    .execute();
  await tx
    .updateTable('gifts')
    .set({ merchant: null })
    .where('membershipId', 'in', membershipsOf(tx, userId))
    .execute();
  await tx.deleteFrom('signInCodes').where('email', '=', email).execute();
  // Other people keep the notifications that explain this person's leaving, without the name.
  for (const [named, nameless] of namelessNotices) {
    await tx
      .updateTable('notifications')
      .set({ kind: nameless, values: {}, namesUserId: null })
      .where((eb) => eb.and({ namesUserId: userId, kind: named }))
      .execute();
  }
  await tx
    .deleteFrom('notifications')
    .where((eb) => eb.or({ userId, namesUserId: userId }))
    .execute();
  await tx
    .deleteFrom('quotes')
    .where('userId', '=', userId)
    .where('used', '=', sql.lit(false))
    .execute();
  for (const table of ['receivingDetails', 'jars'] as const)
    await tx.deleteFrom(table).where('accountId', 'in', ownAccountId(tx, userId)).execute();
  await tx
    .deleteFrom('limitRequests')
    .where('membershipId', 'in', membershipsOf(tx, userId))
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
  await tx
    .updateTable('memberships')
    .set({ linkedNames: [] })
    .where((eb) => eb('userId', '=', userId).or('accountId', 'in', ownAccountId(tx, userId)))
    .execute();
  await tx
    .updateTable('transfers')
    .set({
      trackingToken: null,
      trackingExpiresAt: null,
    })
    .where('userId', '=', userId)
    .execute();
  await overwriteRecipients(tx, userId, { nickname: null });
  await tx
    .deleteFrom('labels')
    .where('accountId', 'in', accountsOf(tx, userId))
    .where('userId', '=', userId)
    .execute();
  // A bank that was debited is kept, as part of the record of that authorization.
  await tx
    .updateTable('linkedBanks')
    .set({
      name: '',
      destination: { routingNumber: '', accountNumber: '', accountType: 'checking' },
      state: 'removed',
    })
    .where('accountId', 'in', ownAccountId(tx, userId))
    .where(sql<boolean>`not exists (select from bank_debits where bank_id = linked_banks.id)`)
    .execute();
  // Cases about a transaction are money records, so they are kept.
  await tx
    .deleteFrom('cases')
    .where('userId', '=', userId)
    .where('transactionId', 'is', null)
    .execute();
  await tx
    .updateTable('recipients')
    .set({ ...noName, destination: {}, message: null, addedOnDevice: null, lastCheck: null })
    .where('ownerId', '=', userId)
    .execute();
  await tx
    .updateTable('users')
    // The user's id replaces the email address, which is then free to sign up again.
    .set({
      erased: true,
      email: userId,
      noticeChoices: {},
      mutedTopics: [],
      language: 'en',
      locale: 'en-US',
    })
    .set({
      legalName: null,
      dob: null,
      country: null,
      address: null,
      application: null,
      kycRejection: null,
      phone: null,
      kycNeeds: [],
      kycComment: null,
    })
    .set({ documentNumberHash: null, pinHash: null, previousPinHash: null })
    .where('id', '=', userId)
    .execute();

  await notify(tx, { about: 'sign_out', id: userId, userId });
  return {
    email,
    language,
    legalName,
    dob,
    country,
    address,
    documentNumberHash: documentNumberHash?.toString('hex'),
  };
}

/** After the retention period, removes names and account numbers from a person's records. */
export async function purge(tx: Tx, userId: string): Promise<void> {
  await tx.deleteFrom('cases').where('userId', '=', userId).execute();
  for (const table of ['bankDebits', 'linkedBanks'] as const)
    await tx.deleteFrom(table).where('accountId', 'in', ownAccountId(tx, userId)).execute();
  for (const table of ['consents', 'planAuthorizations'] as const)
    await tx.deleteFrom(table).where('userId', '=', userId).execute();
  await tx
    .updateTable('transactions')
    .set({ counterparty: '', label: 0 })
    .where('accountId', 'in', accountsOf(tx, userId))
    .where('userId', '=', userId)
    .execute();
  await overwriteRecipients(tx, userId, { ...noName, ...noDestination });
  await tx
    .updateTable('transfers')
    .set({
      destinationKey: '',
      message: null,
      bankReference: null,
    })
    .where('userId', '=', userId)
    .execute();
  await tx
    .updateTable('quotes')
    .set({ destinationKey: '' })
    .where('id', 'in', tx.selectFrom('transfers').select('quoteId').where('userId', '=', userId))
    .execute();
  await tx
    .updateTable('deposits')
    .set({ memo: null, transactionHash: null })
    .where('accountId', 'in', ownAccountId(tx, userId))
    .execute();
  await tx
    .deleteFrom('cashStatements')
    .where('cashAccount', '=', sql<string>`${ownAccountId(tx, userId)}::text`)
    .where('closingCents', '=', 0)
    // Without this row, a difference would be taken for cash in transit.
    .where(
      sql<boolean>`not exists (select from unmatched_cash where cash_account = cash_statements.cash_account)`,
    )
    .execute();
  await tx.updateTable('cards').set({ last4: null }).where('userId', '=', userId).execute();
  await tx.updateTable('accounts').set({ timeZone: 'UTC' }).where('ownerId', '=', userId).execute();
  await tx
    .updateTable('users')
    .set({ customerId: null, cardHolderId: null, kycAttemptId: null })
    .where('id', '=', userId)
    .execute();
}
