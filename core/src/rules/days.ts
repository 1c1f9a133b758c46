// A day is a `YYYY-MM-DD` string. It has no time zone, and days can be compared as strings.

const DAY_MS = 24 * 60 * 60 * 1_000;

export const plusDays = (day: string, days: number) =>
  new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);

/** A month is `YYYY-MM`. */
export function plusMonths(month: string, months: number): string {
  const first = new Date(`${month}-01`);
  first.setUTCMonth(first.getUTCMonth() + months);
  return first.toISOString().slice(0, 7);
}

export function monthsThrough(first: string, last: string): string[] {
  return first < last ? [first, ...monthsThrough(plusMonths(first, 1), last)] : [last];
}

export const daysBetween = (from: string, to: string) =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

export type IsHoliday = (day: string) => boolean;

/** Adds business days: Monday to Friday, except holidays. */
export function plusBusinessDays(day: string, days: number, isHoliday: IsHoliday): string {
  if (days === 0) return day;
  const next = plusDays(day, 1);
  const isShut = new Date(next).getUTCDay() % 6 === 0 || isHoliday(next);
  return plusBusinessDays(next, isShut ? days : days - 1, isHoliday);
}

export const laterDay = (one: string, other: string) => (one > other ? one : other);
