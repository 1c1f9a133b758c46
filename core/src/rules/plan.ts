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
export type PlannedSend = TypedAmount & { recipientId: string; currency: PayoutCurrency };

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
