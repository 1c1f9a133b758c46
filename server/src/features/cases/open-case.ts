import { isDeepStrictEqual } from 'node:util';
import {
  caseDeadline,
  caseKindsFor,
  isDisputed,
  may,
  refuse,
  reportDaysFor,
  type Case,
  type CaseRequest,
  type Transaction,
} from '@family/core';
import { sql, type Insertable } from 'kysely';
import { lockUser } from '../../ledger/locks';
import { bankHolidaysOf } from '../../platform/bank-holidays';
import type { Tx } from '../../platform/database';
import { dayOf, startOf } from '../../platform/days';
import type { CaseMessages } from '../../platform/tables';
import { wordsForDevice } from '../../platform/words';
import type { Actor, Services } from '../../services';
import { getTransaction } from '../activity/get-transaction';
import { requireMembership } from '../membership/access';
import { memberById } from '../membership/members';
import { notify } from '../notifications/notify';
import { limitRate } from '../sign-in/limit-rate';
import { stopIfPending } from '../transfers/cancel-transfer';
import { openDispute } from './dispute-rows';
import { casesOf, getCase, showCases } from './own-cases';

/** Support's deadlines come from U.S. rules, so they count U.S. business days. */
const isSupportHoliday = bankHolidaysOf('US');

export async function openCase(
  services: Services,
  actor: Actor,
  request: CaseRequest,
): Promise<Case> {
  const { db, clock } = services;
  const { userId } = actor;
  const { accountId, kind, transactionId = null, message = null } = request;
  // Someone whose identity is not approved sees nothing of the account, but can still ask for help.
  const member = await requireMembership(db, actor, accountId);
  const subject = transactionId
    ? await getTransaction(services, actor, { id: transactionId })
    : null;
  const now = clock.now();

  if (subject && subject.accountId !== accountId) refuse('not_found');
  if (!caseKindsFor(subject).includes(kind))
    refuse({ code: 'invalid_input', fields: { kind: 'not_a_choice' } });
  if (subject && !subject.reportable)
    refuse({ code: 'too_late_to_report', days: reportDaysFor(subject) });
  await limitRate(services, 'casesPerUser', userId);
  const { timeZone } = await memberById(db, member.membershipId, now);
  const aboutTransfer = Boolean(subject?.transfer);
  const mayCancel =
    kind === 'stop' && aboutTransfer && (subject?.userId === userId || may(member, 'manage'));

  return db.transaction().execute(async (tx) => {
    await lockUser(tx, userId);
    // An identical open case means that this is a retry, so return it.
    const open = await casesOf(tx, actor)
      .where('accountId', '=', accountId)
      .where('answeredAt', 'is', null)
      .execute();
    const duplicate = (await showCases(tx, open)).find((other) =>
      isDeepStrictEqual({ ...other, transactionId, kind, message }, other),
    );
    if (duplicate) return duplicate;

    const { id, dueOn } = await tx
      .insertInto('cases')
      .values({
        accountId,
        transactionId,
        kind,
        userId,
        refId: subject?.refId,
        counterparty: subject?.counterparty,
        amountCents: subject?.amountCents,
        // A pending transfer is cancelled now, without waiting for support.
        cancelledTransfer:
          subject !== null &&
          mayCancel &&
          (await stopIfPending(tx, { id: subject.refId, accountId }, now)),
        openedAt: now,
        dueOn: caseDeadline(
          { kind, aboutTransfer, openedOn: dayOf(now, timeZone) },
          isSupportHoliday,
        ),
      })
      .returning(['id', 'dueOn'])
      .executeTakeFirstOrThrow();
    if (subject && isDisputed(subject, kind))
      await openDispute(tx, {
        id,
        purchaseId: subject.refId,
        cents: request.disputedCents,
        creditAt: startOf(dueOn, timeZone),
        dueAt: now,
      });
    if (message)
      await addMessage(tx, { caseId: id, fromSupport: false, text: message, sentAt: now });
    await notify(tx, { about: 'case', id, userId });
    return getCase({ db: tx }, actor, { id });
  });
}

/** Opens a case for support, because the owner's bank says that they never authorized a debit. */
export async function openUnauthorizedDebitCase(
  tx: Tx,
  {
    id: refId,
    accountId,
    userId,
    counterparty,
    amountCents,
  }: Pick<Transaction, 'id' | 'accountId' | 'userId' | 'counterparty' | 'amountCents'>,
  now: Date,
): Promise<void> {
  const kind = 'not_mine';
  const dueOn = caseDeadline(
    { kind, aboutTransfer: false, openedOn: dayOf(now, 'UTC') },
    isSupportHoliday,
  );
  const { id } = await tx
    .insertInto('cases')
    .values({
      accountId,
      userId,
      kind,
      transactionId: refId,
      refId,
      counterparty,
      amountCents,
      cancelledTransfer: false,
      openedAt: now,
      dueOn,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  const words = await wordsForDevice(tx, { userId });
  await addMessage(tx, {
    caseId: id,
    fromSupport: true,
    text: words.t('bank.caseMessage'),
    sentAt: now,
  });
  await notify(tx, { about: 'case', id, userId });
}

/** The person writes again, which reopens a case that was answered. */
export async function replyToCase(
  services: Services,
  actor: Actor,
  { id, messageId, text }: { id: string; messageId: string; text: string },
): Promise<Case> {
  await getCase(services, actor, { id });
  await limitRate(services, 'caseMessagesPerUser', actor.userId);
  return services.db.transaction().execute(async (tx) => {
    const now = services.clock.now();
    if (
      await addMessage(tx, { id: messageId, caseId: id, fromSupport: false, text, sentAt: now })
    ) {
      const openedOn = dayOf(now, 'UTC');
      const anew = caseDeadline(
        { kind: 'other', aboutTransfer: false, openedOn },
        isSupportHoliday,
      );
      await tx
        .updateTable('cases')
        // A reply keeps a deadline that is still in the future.
        .set({
          answeredAt: null,
          dueOn: sql`case when answered_at is null or due_on > ${openedOn} then due_on else ${anew} end`,
        })
        .where('id', '=', id)
        .execute();
      await notify(tx, { about: 'case', id, userId: actor.userId });
    }
    return getCase({ db: tx }, actor, { id });
  });
}

/** Returns nothing if there already is a message with that id. */
export const addMessage = (tx: Tx, message: Insertable<CaseMessages>) =>
  tx
    .insertInto('caseMessages')
    .values(message)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
