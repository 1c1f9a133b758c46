import type { PayoutCurrency } from '../corridors/corridors';
import type { Refusal } from '../refusals';
import { daysBetween, laterDay, plusDays } from './days';
import type { TypedAmount } from './quote';
import { DAILY_CAP_CENTS, sizeRefusal } from './send';

export const planRepeats = [
  'payday',
  'weekly',
  'every_two_weeks',
  'twice_monthly',
  'monthly',
] as const;
export type PlanRepeat = (typeof planRepeats)[number];

export const MAX_PLAN_SENDS = 10;

/** One send of a stored plan, with the currency that its recipient had when the plan was saved. */
export type PlannedSend = TypedAmount & {
  recipientId: string;
  currency: PayoutCurrency;
  message?: string;
};

export interface PlannedSaving {
  jarId: string;
  amountCents: number;
}

export const sumOfSavings = (savings: { amountCents: number }[]) =>
  savings.reduce((cents, { amountCents }) => cents + amountCents, 0);

interface Schedule {
  repeat: PlanRepeat;
  /** The plan's first possible day. It also sets the weekday or the day of the month. */
  startsOn: string;
}

const dayOfMonth = (day: string) => Number(day.slice(8));
const endsItsMonth = (day: string) => dayOfMonth(plusDays(day, 1)) === 1;

const fallsOn: Record<Exclude<PlanRepeat, 'payday'>, (day: string, startsOn: string) => boolean> = {
  weekly: (day, startsOn) => daysBetween(startsOn, day) % 7 === 0,
  every_two_weeks: (day, startsOn) => daysBetween(startsOn, day) % 14 === 0,
  twice_monthly: (day) => dayOfMonth(day) === 15 || endsItsMonth(day),
  monthly: (day, startsOn) =>
    dayOfMonth(day) === dayOfMonth(startsOn) ||
    (endsItsMonth(day) && dayOfMonth(day) < dayOfMonth(startsOn)),
};

/** A plan's first due day, `from` or later. Null for a payday plan, which has no fixed days. */
export function nextDueDay({ repeat, startsOn }: Schedule, from: string): string | null {
  if (repeat === 'payday') return null;
  let day = laterDay(from, startsOn);
  while (!fallsOn[repeat](day, startsOn)) day = plusDays(day, 1);
  return day;
}

/** The first day of the calendar month, half month or week that a day is in. Weeks begin on Monday. */
export function periodStartOf(repeat: PlanRepeat, day: string): string {
  const month = day.slice(0, 7);
  if (repeat === 'monthly') return `${month}-01`;
  if (repeat === 'twice_monthly') return dayOfMonth(day) <= 15 ? `${month}-01` : `${month}-16`;
  return plusDays(day, -((new Date(day).getUTCDay() + 6) % 7));
}

/** A plan falls due once in each period, so two days in one period are the same occurrence. */
export function isSamePeriod(repeat: PlanRepeat, one: string, other: string): boolean {
  const daysApart = Math.abs(daysBetween(periodStartOf(repeat, one), periodStartOf(repeat, other)));
  return daysApart <= (repeat === 'every_two_weeks' ? 7 : 0);
}

/** A plan's days in the coming year, apart from those in a period that was already sent or skipped. */
export function upcomingDays(
  plan: Schedule & { history: { dueOn: string; outcome: string }[] },
  today: string,
): string[] {
  const days = [];
  for (
    let day = nextDueDay(plan, today);
    day && daysBetween(today, day) <= 365;
    day = nextDueDay(plan, plusDays(day, 1))
  )
    days.push(day);
  return days.filter(
    (day) =>
      !plan.history.some(
        ({ dueOn, outcome }) => outcome !== 'missed' && isSamePeriod(plan.repeat, dueOn, day),
      ),
  );
}

/** How many days ahead a run is announced, and checked against the balance. */
export const PLAN_NOTICE_DAYS = 3;

interface ComingPlan {
  dueOn: string | null;
  state: 'waiting' | 'due' | 'paused';
  nextRunOn: string | null;
  costCents: number | null;
}

/** When a plan is next expected to take money. An occurrence that was left waiting for a tap is not expected to. */
export const comingDayOf = ({ nextRunOn, state, dueOn }: ComingPlan) =>
  nextRunOn ?? (state === 'waiting' ? dueOn : null);

/** By how much a balance falls short of the next few days' plans, and the first day that it does. */
export function shortfallOf(
  plans: ComingPlan[],
  { balanceCents, today }: { balanceCents: number; today: string },
) {
  const soon = plans
    .map((plan) => ({ ...plan, dueOn: comingDayOf(plan) }))
    .flatMap(({ dueOn, costCents }) =>
      dueOn && costCents && daysBetween(today, dueOn) <= PLAN_NOTICE_DAYS
        ? { dueOn, costCents }
        : [],
    )
    .sort((one, other) => one.dueOn.localeCompare(other.dueOn));
  let leftCents = balanceCents;
  let firstDay: string | undefined;
  for (const { dueOn, costCents } of soon) {
    leftCents -= costCents;
    if (leftCents < 0) firstDay ??= dueOn;
  }
  return firstDay ? { cents: -leftCents, day: firstDay } : null;
}

/** Why a plan could never be sent, whatever the balance, or null if it could. */
export function planRefusal(
  sends: { sourceCents: number; recipientName: string }[],
): Refusal | null {
  for (const { sourceCents, recipientName } of sends) {
    const wrongSize = sizeRefusal(sourceCents);
    if (wrongSize) return { ...wrongSize, recipientName };
  }
  const totalCents = sends.reduce((cents, send) => cents + send.sourceCents, 0);
  return totalCents > DAILY_CAP_CENTS
    ? { code: 'plan_over_daily_cap', maxCents: DAILY_CAP_CENTS }
    : null;
}
