import type { NextRun, StandingAuthorization } from '@family/core';
import type { LockedAccount } from '../../ledger/locks';
import type { Tx } from '../../platform/database';
import { dayOf } from '../../platform/days';
import { enqueue } from '../../platform/jobs';
import { wordsForDevice } from '../../platform/words';
import type { Actor, Services } from '../../services';
import { authorizationText } from './authorization-text';
import {
  nextUnsentDayAfter,
  regularOccurrence,
  type OpenOccurrence,
  type PlanRecord,
} from './occurrences';
import { needsEditing } from './plan-lines';
import { readPlans, tellAbout, updatePlan, withPlanIfKept } from './plan-rows';

declare global {
  namespace GraphileWorker {
    interface Tasks {
      mailPlanAuthorization: { id: string; sessionId: string };
    }
  }
}

/** A plan's authorization, unless one of its destinations has since changed or been deleted. */
export function authorizationOf({
  automatic,
  sends,
  recipients,
}: PlanRecord): StandingAuthorization | null {
  const isIntact = sends.every(({ recipientId }) =>
    recipients.some(
      ({ id, destinationRevision }) =>
        id === recipientId && destinationRevision === automatic?.destinations[id],
    ),
  );
  return isIntact ? automatic : null;
}

/** What is recorded about this occurrence's automatic run. Each new day, pay or authorization starts afresh. */
export function nextRunOf(plan: PlanRecord, { id, dueOn }: OpenOccurrence): NextRun {
  const key = [id, dueOn, plan.depositIds.at(-1), authorizationOf(plan)?.since].join();
  return plan.nextRun?.key === key ? plan.nextRun : { key };
}

export function runsByItself(plan: PlanRecord, open: OpenOccurrence): boolean {
  const authorization = authorizationOf(plan);
  // A send that was cancelled or came back is never repeated without asking.
  if (!authorization || plan.pausedAt || open.onlyTo || needsEditing(plan)) return false;
  const since = new Date(authorization.since);
  const wasDueBefore = plan.paidAt
    ? plan.paidAt < since
    : open.dueOn !== null && open.dueOn < dayOf(since, plan.timeZone);
  return (
    !wasDueBefore && !wasSettledAheadOfPay(plan) && nextRunOf(plan, open).waiting?.for !== 'tap'
  );
}

/** Whether a payday plan was sent or skipped before its pay came. That pay must not send it again unasked. */
function wasSettledAheadOfPay({ repeat, history, depositIds }: PlanRecord): boolean {
  const last = history.findLast(
    ({ id, replaces, outcome }) => outcome !== 'missed' && !replaces.includes(id),
  );
  return repeat === 'payday' && last?.depositIds.length === 0 && depositIds.length <= 1;
}

export function nextRunDay(plan: PlanRecord, now: Date): string | null {
  if (!authorizationOf(plan) || plan.pausedAt || needsEditing(plan)) return null;
  const regular = regularOccurrence(plan, now);
  return runsByItself(plan, regular)
    ? regular.dueOn
    : regular.dueOn && nextUnsentDayAfter(plan, regular.dueOn, now);
}

/** Lets a plan run by itself, records what was agreed, and mails the person a copy. The PIN has been given. */
export async function authorizePlan(
  tx: Tx,
  { settings }: Services,
  plan: PlanRecord,
  {
    actor,
    maxCents,
    now,
    since = now.toISOString(),
  }: { actor: Actor; maxCents: number; now: Date; since?: string },
): Promise<void> {
  const destinations = Object.fromEntries(
    plan.recipients.map(({ id, destinationRevision }) => [id, destinationRevision]),
  );
  const automatic = { maxCents, since, destinations };
  await updatePlan(tx, plan, { automatic, nextRun: null, dueAt: now }, now);

  const text = authorizationText(
    { ...plan, automatic },
    await wordsForDevice(tx, actor),
    settings,
    now,
  );
  const { id } = await tx
    .insertInto('planAuthorizations')
    .values({ userId: plan.userId, planId: plan.id, text, authorizedAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  await enqueue(tx, 'mailPlanAuthorization', { id, sessionId: actor.sessionId });
}

export async function mailPlanAuthorization(
  { db, mail }: Services,
  { id, sessionId }: GraphileWorker.Tasks['mailPlanAuthorization'],
): Promise<void> {
  const { userId, email, erased, text } = await db
    .selectFrom('planAuthorizations')
    .innerJoin('users', 'users.id', 'userId')
    .select(['userId', 'email', 'erased', 'text'])
    .where('planAuthorizations.id', '=', id)
    .executeTakeFirstOrThrow();
  const { t } = await wordsForDevice(db, { userId, sessionId });
  if (!erased) await mail.send({ to: email, subject: t('mail.planAuthorization.subject'), text });
}

/** Makes a plan manual, and tells its person. Its account must be locked. */
async function endAuthorization(tx: Tx, plan: PlanRecord, now: Date): Promise<void> {
  await updatePlan(tx, plan, { automatic: null }, now);
  await tellAbout(tx, plan, { kind: 'plan_authorization_ended', at: now });
}

/** For a member who may no longer send. */
export async function endAuthorizationsOf(
  tx: Tx,
  account: LockedAccount,
  userId: string,
  now: Date,
): Promise<void> {
  for (const plan of await readPlans(tx, { userId, accountId: account.id }, now))
    if (plan.automatic) await endAuthorization(tx, plan, now);
}

const isOutdated = (plan: PlanRecord) => plan.automatic !== null && !authorizationOf(plan);

export async function endOutdatedAuthorizations(
  services: Services,
  { userId }: { userId: string },
): Promise<void> {
  for (const seen of (await readPlans(services.db, { userId }, services.clock.now())).filter(
    isOutdated,
  ))
    await withPlanIfKept(services, seen, async (tx, plan, now) => {
      if (isOutdated(plan)) await endAuthorization(tx, plan, now);
    });
}
