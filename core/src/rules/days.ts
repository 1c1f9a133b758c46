// A day is `YYYY-MM-DD`. It has no time zone, and days compare as text.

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

/** Counts Monday to Friday, and knows no holidays. */
export function plusBusinessDays(day: string, days: number): string {
  if (days === 0) return day;
  const next = plusDays(day, 1);
  return plusBusinessDays(next, new Date(next).getUTCDay() % 6 === 0 ? days : days - 1);
}
