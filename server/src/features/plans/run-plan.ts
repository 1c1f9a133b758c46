import {
  isInEu,
  may,
  refuse,
  Refused,
  sumOfSavings,
  sumOfTotals,
  waitAfter,
  type Figures,
  type NoticeKind,
  type Refusal,
  type RunWait,
} from '@family/core';
import { addMinutes, differenceInHours, min } from 'date-fns';
import type { Locked } from '../../ledger/locks';
import type { Database, Tx } from '../../platform/database';
import { backOff } from '../../platform/due-work';
import type { Services } from '../../services';
import { activeMembers } from '../membership/access';
import { ownerOf } from '../membership/members';
import type { Notice } from '../notifications/notify';
import { storeQuote } from '../transfers/create-quote';
import { nextRunOf, runsByItself } from './authorization';
import { checkAfter, openOccurrence, type OpenOccurrence, type PlanRecord } from './occurrences';
import { linesOf } from './plan-lines';
import { tellAbout, updatePlan, withPlanIfKept } from './plan-rows';
import { quoteRequestOf, sendOccurrence } from './send-plan';

// An automatic run is priced outside any transaction, because that asks the partner. Everything is then
// checked again under the locks, where the occurrence is also recorded, so it can go only once.

/** A partner's outage is mentioned only once it has lasted this long. */
const PATIENT_HOURS = 1;
/** A deposit wakes a run that lacks money at once. Other money, such as a refund, is noticed this often. */
const BALANCE_CHECK_MINUTES = 10;

export async function runPlan(
  services: Services,
  seen: PlanRecord,
  open: OpenOccurrence,
): Promise<void> {
  const { db, clock } = services;
  const { id, userId, accountId } = seen;
  const actor = { userId, planId: id };
  const { key } = nextRunOf(seen, open);
  const { sends, savings } = linesOf(seen);
  const quotes: (Figures & { id: string })[] = [];

  const ifStillToRun = (act: (tx: Tx, plan: Locked<PlanRecord>, now: Date) => Promise<void>) =>
    withPlanIfKept(services, seen, async (tx, plan, now) => {
      const current = openOccurrence(plan, now);
      if (isDueToRun(plan, current) && nextRunOf(plan, current).key === key)
        await act(tx, plan, now);
    });

  if (await hasNoMoreMoney(services, seen, open)) {
    await ifStillToRun((tx, plan, now) =>
      checkAgainAt(tx, plan, addMinutes(now, BALANCE_CHECK_MINUTES)),
    );
    return;
  }

  try {
    if (sends.length > 0 && isInEu((await ownerOf(db, accountId)).country))
      refuse('plan_needs_code');
    for (const send of sends)
      quotes.push(
        await storeQuote(services, actor, quoteRequestOf(send), { accountId, closing: false }),
      );

    await ifStillToRun(async (tx, plan, now) => {
      const quoteIds = quotes.map((quote) => quote.id);
      const { maxCents } = plan.automatic ?? refuse('plan_changed');
      const { costCents } = await sendOccurrence(tx, clock, actor, {
        plan,
        quoteIds,
        maxCents,
        now,
      });
      await tellAbout(tx, plan, { kind: 'plan_ran', cents: costCents, at: now });
    });
  } catch (error) {
    if (!(error instanceof Refused)) throw error;
    const costCents = sumOfTotals(quotes) + sumOfSavings(savings);
    await ifStillToRun((tx, plan, now) =>
      postpone(tx, plan, { refusal: error.refusal, costCents, now }),
    );
  }
}

export const isDueToRun = (plan: PlanRecord, open: OpenOccurrence) =>
  open.isDue && runsByItself(plan, open);

async function hasNoMoreMoney(
  { db, clock }: Services,
  plan: PlanRecord,
  open: OpenOccurrence,
): Promise<boolean> {
  const { waiting } = nextRunOf(plan, open);
  if (
    !waiting ||
    waitAfter(waiting.refusal, differenceInHours(clock.now(), waiting.since)) !== 'money'
  )
    return false;
  return (await readBalanceFor(db, plan)).balanceCents <= waiting.balanceCents;
}

async function checkAgainAt(tx: Tx, { id }: PlanRecord, dueAt: Date): Promise<void> {
  await tx.updateTable('plans').set({ dueAt }).where('id', '=', id).execute();
}

interface Failure {
  refusal: Refusal;
  costCents: number;
  now: Date;
}

/** Records what a refused run is waiting for, and tells its person. */
async function postpone(
  tx: Tx,
  plan: PlanRecord,
  { refusal, costCents, now }: Failure,
): Promise<void> {
  const run = nextRunOf(plan, openOccurrence(plan, now));
  const { since = now.toISOString(), tries = 0 } = run.waiting ?? {};
  const hours = differenceInHours(now, since);
  const { balanceCents, isVisible } = await readBalanceFor(tx, plan);
  const waiting = {
    for: waitAfter(refusal, hours),
    since,
    tries: tries + 1,
    refusal,
    balanceCents,
  };

  const shortCents = costCents - balanceCents;
  // Money came between the refusal and this lock.
  if (waiting.for === 'money' && shortCents <= 0) return checkAgainAt(tx, plan, now);

  const once = (kind: NoticeKind) => (run.told === kind ? null : { kind });

  const notices: Record<RunWait, Omit<Notice, 'at'> | null> = {
    // A notification for each try would tell a member who may not see the balance when money comes.
    money: isVisible ? { kind: 'plan_lacks_money', cents: shortCents } : once('plan_balance_low'),
    partner: hours >= PATIENT_HOURS ? once('plan_delayed') : null,
    tap:
      refusal.code === 'plan_too_costly'
        ? { kind: 'plan_too_costly', cents: costCents }
        : { kind: 'plan_needs_tap' },
  };
  const notice = notices[waiting.for];
  if (notice) await tellAbout(tx, plan, { ...notice, at: now });

  const retryAt = {
    money: addMinutes(now, BALANCE_CHECK_MINUTES),
    partner: backOff(now, waiting.tries),
    tap: null,
  }[waiting.for];
  const checks = [retryAt, checkAfter(plan, now)].filter((at) => at !== null);
  const nextRun = { ...run, told: notice?.kind ?? run.told, waiting };
  return updatePlan(tx, plan, { nextRun, dueAt: checks.length > 0 ? min(checks) : null }, now);
}

/** The balance that a plan pays from, and whether its person may see it. */
export async function readBalanceFor(db: Database, { userId, accountId }: PlanRecord) {
  const member = await activeMembers(db)
    .innerJoin('accounts', 'accounts.id', 'accountId')
    .select('balanceCents')
    .where((eb) => eb.and({ accountId, userId }))
    .executeTakeFirstOrThrow();
  return { balanceCents: member.balanceCents, isVisible: may(member, 'view_balance') };
}
