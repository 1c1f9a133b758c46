import {
  caseDeadline,
  caseKindsFor,
  may,
  refuse,
  reportDaysFor,
  type Case,
  type CaseRequest,
} from '@family/core';
import { differenceInDays } from 'date-fns';
import { isDeepStrictEqual } from 'node:util';
import { lockUser } from '../../ledger/locks';
import { dayOf } from '../../platform/days';
import type { Actor, Services } from '../../services';
import { getTransaction } from '../accounts/get-transaction';
import { requireAccess } from '../membership/access';
import { memberById } from '../membership/members';
import { notify } from '../notifications/notify';
import { limitRate } from '../sign-in/limit-rate';
import { stopIfPending } from '../transfers/cancel-transfer';
import { casesOf, showCase } from './own-cases';

export async function openCase(
  services: Services,
  actor: Actor,
  request: CaseRequest,
): Promise<Case> {
  const { db, clock } = services;
  const { userId } = actor;
  const { accountId, kind, transactionId = null, message = null } = request;
  const member = await requireAccess(db, actor, accountId, 'view_own');
  const subject = transactionId
    ? await getTransaction(services, actor, { id: transactionId })
    : null;
  const now = clock.now();

  if (subject && subject.accountId !== accountId) refuse('not_found');
  if (!caseKindsFor(subject).includes(kind))
    refuse({ code: 'invalid_input', fields: { kind: 'not_a_choice' } });
  if (subject && differenceInDays(now, subject.occurredAt) > reportDaysFor(subject))
    refuse({ code: 'too_late_to_report', days: reportDaysFor(subject) });
  await limitRate(services, 'casesPerUser', userId);

  const { timeZone } = await memberById(db, member.membershipId, now);
  return db.transaction().execute(async (tx) => {
    await lockUser(tx, userId);
    // What can still be stopped is stopped now, not when support gets to it.
    if (
      kind === 'stop' &&
      subject?.transfer &&
      (subject.userId === userId || may(member, 'manage'))
    )
      await stopIfPending(tx, { id: subject.refId, accountId }, now);

    const said = { accountId, transactionId, kind, message };
    const open = await casesOf(tx, actor).where('answeredAt', 'is', null).execute();
    // The very same report again, as after a lost reply, returns the first.
    const twin = open.find((other) => isDeepStrictEqual({ ...other, ...said }, other));
    if (twin) return showCase(twin);

    const opened = await tx
      .insertInto('cases')
      .values({
        ...said,
        userId,
        refId: subject?.refId,
        counterparty: subject?.counterparty,
        amountCents: subject?.amountCents,
        openedAt: now,
        dueOn: caseDeadline(kind, subject, dayOf(now, timeZone)),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    await notify(tx, { about: 'case', id: opened.id, userId });
    return showCase(opened);
  });
}
