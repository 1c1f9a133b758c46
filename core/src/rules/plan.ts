import type { PayoutCurrency } from '../money/currency';
import { daysBetween, plusDays } from './days';
import type { TypedAmount } from './quote';

export const planRepeats = [
  'payday',
  'weekly',
  'every_two_weeks',
  'twice_monthly',
  'monthly',
] as const;
export type PlanRepeat = (typeof planRepeats)[number];

export const MOST_PLAN_SENDS = 10;

/** As it is stored: with the currency that its recipient had. */
export type PlannedSend = TypedAmount & { recipientId: string; currency: PayoutCurrency };

interface Schedule {
  repeat: PlanRepeat;
  /** It falls due no earlier, and counts its weeks or takes its day of the month from this. */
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

/** The first day, `from` or later, that a plan falls due. Null when it waits for pay instead. */
export function nextDueDay({ repeat, startsOn }: Schedule, from: string): string | null {
  if (repeat === 'payday') return null;
  let day = from > startsOn ? from : startsOn;
  while (!fallsOn[repeat](day, startsOn)) day = plusDays(day, 1);
  return day;
}
