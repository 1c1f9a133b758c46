import { bankLabelOf, debitRefusal, refuse, type DebitRequest } from '@family/core';
import { addMinutes } from 'date-fns';
import { sql } from 'kysely';
import { lockUser } from '../../ledger/locks';
import type { Database, Tx } from '../../platform/database';
import { enqueue } from '../../platform/jobs';
import { wordsForDevice } from '../../platform/words';
import type { Actor, Caller, Services } from '../../services';
import { refuseIfDeletionRequested } from '../membership/deletion-requests';
import { beginDebitDeposit, setExpectedDay } from '../receiving/debit-deposits';
import { bankAtPartner, lockOwnBank, showBank } from './bank-rows';
import { readDebitContext, withLimit } from './debit-context';
import { movementIdOf } from './dispatch-debits';

declare global {
  namespace GraphileWorker {
    interface Tasks {
      mailAuthorization: { id: string; sessionId: string };
    }
  }
}

/** Long enough to see a mistake and cancel. ACH goes in a few batches a day, so the wait rarely costs time. */
const DISPATCH_DELAY_MINUTES = 5;

export function authorizeDebit(
  services: Services,
  actor: Actor & Caller,
  { id, bankId, amountCents }: DebitRequest,
) {
  const { db, clock, settings } = services;
  const { userId, sessionId, ip } = actor;

  return db.transaction().execute(async (tx) => {
    await lockUser(tx, userId);
    const known = await tx
      .selectFrom('bankDebits')
      .innerJoin('accounts', 'accounts.id', 'accountId')
      .select(['depositId', 'ownerId'])
      .where('bankDebits.id', '=', id)
      .executeTakeFirst();
    if (known?.ownerId === userId) return { id, transactionId: known.depositId };

    const row = await lockOwnBank(tx, actor, bankId);
    const { account, accountId } = row;
    const [bank, now] = [showBank(row), clock.now()];
    if (known) refuse({ code: 'invalid_input', fields: { id: 'id_taken' } });
    if (bank.state !== 'proved') refuse('bank_not_proved');
    await refuseIfDeletionRequested(tx, userId);
    const context = withLimit(await readDebitContext(tx, actor, { accountId, now }), settings);
    const refusal = debitRefusal(amountCents, context);
    if (refusal) refuse(refusal);

    const bankName = bankLabelOf(bank);
    const depositId = await beginDebitDeposit(
      tx,
      account,
      { movementId: movementIdOf(id), userId, cents: amountCents, bankName },
      now,
    );
    await setExpectedDay(tx, depositId, context.expectedOn);

    const words = await wordsForDevice(tx, actor);
    const authorizationText = words.t('bank.authorization', {
      ...settings,
      name: (await bankAtPartner(tx, row)).bank.name,
      cents: amountCents,
      bank: bankName,
      day: words.day(context.today),
    });
    const dueAt = addMinutes(now, DISPATCH_DELAY_MINUTES);
    await tx
      .insertInto('bankDebits')
      .values({
        id,
        accountId,
        bankId,
        depositId,
        amountCents,
        authorizationText,
        authorizedAt: now,
        ip,
        dueAt,
      })
      .execute();
    await enqueue(tx, 'mailAuthorization', { id, sessionId });
    return { id, transactionId: depositId };
  });
}

/** Mails the owner the copy of their authorization that ACH rules require. */
export async function mailAuthorization(
  { db, mail }: Services,
  { id, sessionId }: GraphileWorker.Tasks['mailAuthorization'],
): Promise<void> {
  const debit = await db
    .selectFrom('bankDebits')
    .innerJoin('accounts', 'accounts.id', 'accountId')
    .innerJoin('users', 'users.id', 'ownerId')
    .select([
      'ownerId as userId',
      'email',
      'erased',
      'timeZone',
      'amountCents',
      'authorizationText',
      'authorizedAt',
    ])
    .where('bankDebits.id', '=', id)
    .executeTakeFirstOrThrow();
  if (debit.erased) return;

  const words = await wordsForDevice(db, { ...debit, sessionId });
  const signed = words.t('mail.authorization.text', {
    when: words.moment(debit.authorizedAt.toISOString(), debit.timeZone),
  });
  await mail.send({
    to: debit.email,
    subject: words.t('mail.authorization.subject', { cents: debit.amountCents }),
    text: `${debit.authorizationText}\n\n${signed}`,
  });
}

/** For an operator: the proof of authorization that the partner can ask for, by its id for the debit or ours. */
export const findAuthorization = (db: Database, id: string) =>
  db
    .selectFrom('bankDebits')
    .innerJoin('deposits', 'deposits.id', 'depositId')
    .innerJoin('linkedBanks', 'linkedBanks.id', 'bankId')
    .select([
      'authorizationText',
      'authorizedAt',
      'ip',
      'destination',
      'partnerTransactionId',
      'returnReason',
    ])
    .where(sql<boolean>`${id} in (partner_transaction_id, partner_deposit_id, deposits.id::text)`);

/** For an operator: lets an account add money again after a return as unauthorized. */
export async function allowDebits(tx: Tx, accountId: string): Promise<void> {
  const disputed = tx
    .selectFrom('deposits')
    .select('id')
    .where((eb) => eb.and({ accountId, returnReason: 'unauthorized' }));
  const { numUpdatedRows } = await tx
    .updateTable('bankDebits')
    .set({ stopLifted: true })
    .where('depositId', 'in', disputed)
    .where('stopLifted', '=', false)
    .executeTakeFirst();
  if (numUpdatedRows === 0n) refuse('not_in_that_state');
}
