import {
  isSamePeriod,
  laterDay,
  nextDueDay,
  periodStartOf,
  PLAN_NOTICE_DAYS,
  plusDays,
} from '@family/core';
import type { Selectable } from 'kysely';
import { dayOf, startOf } from '../../platform/days';
import type { PlanOccurrences, Plans } from '../../platform/tables';
import type { RecentRates } from '../rates/recent-rates';
import type { SavedRecipient } from '../recipients/saved-recipients';

// Works out which occurrence of a plan is next, from its schedule and its recorded history. Nothing
// here changes the history, so no edit or pause can bring back a period that was sent or skipped.

const REMINDER_HOUR = 9;

export interface PastOccurrence extends Selectable<PlanOccurrences> {
  /** The occurrence's transfers that were cancelled, failed or returned. */
  undelivered: { id: string; recipientId: string }[];
}

export interface PlanRecord extends Selectable<Plans> {
  /** Past occurrences, in the order that they were recorded. */
  history: PastOccurrence[];
  /** When the deposit that makes a payday plan due arrived. Null if none, or if it was reversed. */
  paidAt: Date | null;
  /** The recipients and jars in its lines, apart from any that have been deleted. */
  recipients: SavedRecipient[];
  jars: { id: string; name: string }[];
  rates: RecentRates;
}

export interface OpenOccurrence {
  id: string;
  /** Null while a payday plan is waiting for a deposit. */
  dueOn: string | null;
  isDue: boolean;
  /** If this occurrence retries undelivered sends, the ids of their recipients. */
  onlyTo?: string[];
}

const reminderOn = (day: string, { timeZone }: PlanRecord) => startOf(day, timeZone, REMINDER_HOUR);

/** The first scheduled day, `from` or later, in a period that has not been sent or skipped. */
function firstOpenDay(plan: PlanRecord, from: string, now: Date): string | null {
  const day = nextDueDay(plan, laterDay(from, dayOf(plan.createdAt, plan.timeZone)));
  if (!day) return null;
  const isTaken = plan.history.some(
    ({ dueOn, outcome }) =>
      // A missed week or month can still be sent, if the plan is moved to a later day within it.
      isSamePeriod(plan.repeat, dueOn, day) &&
      (outcome !== 'missed' || day < dayOf(now, plan.timeZone)),
  );
  return isTaken ? firstOpenDay(plan, plusDays(day, 1), now) : day;
}

/** The first scheduled day not yet sent or skipped, in the period of `day` or later. */
export const openDayInPeriodOf = (plan: PlanRecord, day: string, now: Date) =>
  firstOpenDay(plan, periodStartOf(plan.repeat, day), now);

export const nextUnsentDayAfter = (plan: PlanRecord, day: string, now: Date) =>
  firstOpenDay(plan, plusDays(day, 1), now);

function storedDay(plan: PlanRecord, now: Date): string | null {
  const { dueOn, history, repeat, timeZone } = plan;
  if (!dueOn) return firstOpenDay(plan, dayOf(now, timeZone), now);
  // A plan saved by an older server can be due in a period that was already sent or skipped.
  const isSettled = history.some(
    (past) => past.outcome === 'settled' && isSamePeriod(repeat, past.dueOn, dueOn),
  );
  return isSettled ? nextUnsentDayAfter(plan, dueOn, now) : dueOn;
}

/** Steps through a plan's schedule while `isPassed`. Returns the day reached and days missed. */
function advance(plan: PlanRecord, now: Date, isPassed: (day: string, next: string) => boolean) {
  const missed: string[] = [];
  let dueOn = storedDay(plan, now);
  for (;;) {
    const next = dueOn && nextUnsentDayAfter(plan, dueOn, now);
    if (!dueOn || !next || !isPassed(dueOn, next)) return { dueOn, missed };
    missed.push(dueOn);
    dueOn = next;
  }
}

/** A paused plan skips its scheduled days, unless a send was already due when it was paused. */
const passesOverPause = (plan: PlanRecord) =>
  plan.pausedAt !== null && (!plan.dueOn || reminderOn(plan.dueOn, plan) > plan.pausedAt);

/** The plan's current scheduled day. An unsent day counts as missed once the next arrives. */
export function scheduledDay(plan: PlanRecord, now: Date) {
  const thisPeriod = periodStartOf(plan.repeat, dayOf(now, plan.timeZone));
  return advance(plan, now, (day, next) =>
    passesOverPause(plan) ? day < thisPeriod : reminderOn(next, plan) <= now,
  );
}

/** The day that a paused plan goes on from. An automatic plan also passes over today's, if its hour has come. */
export const resumedDay = (plan: PlanRecord, now: Date) =>
  passesOverPause(plan)
    ? advance(plan, now, (day) =>
        plan.automatic ? reminderOn(day, plan) <= now : day < dayOf(now, plan.timeZone),
      )
    : scheduledDay(plan, now);

/** The undelivered transfers not yet resent or skipped, oldest first, with their due days. */
export function owedSends(plan: PlanRecord) {
  const replaced = new Set(plan.history.flatMap(({ replaces }) => replaces));
  return plan.history
    .flatMap(({ dueOn, undelivered }) => {
      const moved = nextDueDay(plan, periodStartOf(plan.repeat, dueOn));
      const owedOn = moved && isSamePeriod(plan.repeat, moved, dueOn) ? moved : dueOn;
      return undelivered.map((transfer) => ({ ...transfer, dueOn: owedOn }));
    })
    .filter(
      ({ id, recipientId }) =>
        !replaced.has(id) && plan.sends.some((send) => send.recipientId === recipientId),
    )
    .toSorted((one, other) => one.dueOn.localeCompare(other.dueOn));
}

const hasCome = (plan: PlanRecord, day: string, now: Date) =>
  plan.repeat === 'payday' ? day <= dayOf(now, plan.timeZone) : reminderOn(day, plan) <= now;

/** The next occurrence on the plan's schedule, or for its next pay. */
export function regularOccurrence(plan: PlanRecord, now: Date): OpenOccurrence {
  const dueOn =
    plan.repeat === 'payday'
      ? plan.paidAt && dayOf(plan.paidAt, plan.timeZone)
      : scheduledDay(plan, now).dueOn;
  return { id: plan.occurrenceId, dueOn, isDue: dueOn !== null && hasCome(plan, dueOn, now) };
}

/** The occurrence to offer: the regular one, or until that is due, a retry of undelivered sends. */
export function openOccurrence(plan: PlanRecord, now: Date): OpenOccurrence {
  const regular = regularOccurrence(plan, now);
  const { dueOn } = regular;
  const owed = owedSends(plan);
  const [first] = owed;
  if (!first || regular.isDue || (dueOn && dueOn < first.dueOn)) return regular;
  // The retry occurrence uses the failed transfer's id, so it has a stable id without being stored.
  const onlyTo = owed
    .filter((send) => send.dueOn === first.dueOn)
    .map(({ recipientId }) => recipientId);
  return { id: first.id, dueOn: first.dueOn, isDue: hasCome(plan, first.dueOn, now), onlyTo };
}

/**
 * When to check the plan next, `from` or later: at the reminder hour of its next scheduled day, and for
 * an automatic plan, also of each of the days of notice before that.
 */
export function nextCheckAt(plan: PlanRecord, from: string): Date | null {
  const day = plan.pausedAt ? null : nextDueDay(plan, from);
  return day
    ? reminderOn(laterDay(from, plusDays(day, plan.automatic ? -PLAN_NOTICE_DAYS : 0)), plan)
    : null;
}

/** The latest occurrence, if it was skipped and nothing has fallen due since. */
export function undoableSkip(plan: PlanRecord, now: Date): PastOccurrence | undefined {
  const last = plan.history.at(-1);
  return last?.outcome === 'skipped' && !openOccurrence(plan, now).isDue ? last : undefined;
}

/** The plan's first check that is still to come. */
export function checkAfter(plan: PlanRecord, now: Date): Date | null {
  const today = dayOf(now, plan.timeZone);
  const soonest = nextCheckAt(plan, today);
  return soonest && soonest > now ? soonest : nextCheckAt(plan, plusDays(today, 1));
}
