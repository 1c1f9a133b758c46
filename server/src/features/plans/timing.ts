import { nextDueDay, plusDays } from '@family/core';
import { randomUUID } from 'node:crypto';
import { dayOf, startOf } from '../../platform/days';
import type { PlanRow } from './plan-rows';

const REMINDER_HOUR = 9;

type Timed = Pick<PlanRow, 'repeat' | 'startsOn' | 'timeZone' | 'settledOn'>;

const reminderOn = (day: string | null, { timeZone }: Timed) =>
  day ? startOf(day, timeZone, REMINDER_HOUR) : null;

/** A plan as it waits for the first day, from today, that was neither sent nor skipped. */
export function waiting(plan: Timed, now: Date) {
  const today = dayOf(now, plan.timeZone);
  const dueOn = nextDueDay(
    plan,
    plan.settledOn && plan.settledOn >= today ? plusDays(plan.settledOn, 1) : today,
  );
  return { state: 'waiting', dueOn, dueAt: reminderOn(dueOn, plan) } as const;
}

/** A plan that is due stays so. Its next day brings another reminder, and never a second occurrence. */
export function due(plan: Timed, now: Date) {
  const tomorrow = plusDays(dayOf(now, plan.timeZone), 1);
  return { state: 'due', dueAt: reminderOn(nextDueDay(plan, tomorrow), plan) } as const;
}

/** A plan once its occurrence has been sent or skipped. */
export function settled(plan: PlanRow, now: Date) {
  const settledOn = plan.dueOn ?? plan.settledOn;
  return {
    occurrenceId: randomUUID(),
    ...(plan.state !== 'paused' && { settledOn, ...waiting({ ...plan, settledOn }, now) }),
  };
}
