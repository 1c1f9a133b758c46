import type { IsHoliday } from '@family/core';
import { isFriday, parseISO } from 'date-fns';
import Holidays, { type HolidaysTypes } from 'date-holidays';

const known = new Map<string, Set<string>>();

/** Tells whether banks in a country are shut for a holiday on a `YYYY-MM-DD` day. */
export const bankHolidaysOf =
  (country: string): IsHoliday =>
  (day) => {
    const year = day.slice(0, 4);
    const days = known.get(country + year) ?? holidaysIn(country, year);
    known.set(country + year, days);
    return days.has(day);
  };

function holidaysIn(country: string, year: string): Set<string> {
  const holidays = new Holidays(country)
    .getHolidays(year)
    .filter((holiday) => shutsBanks(country, holiday));
  return new Set(holidays.map(({ date }) => date.slice(0, 10)));
}

function shutsBanks(country: string, { type, substitute, date }: HolidaysTypes.Holiday): boolean {
  // The Federal Reserve stays open on the Friday before a holiday that falls on a Saturday.
  if (country === 'US' && substitute && isFriday(parseISO(date))) return false;
  // The library calls the Philippines' special non-working days optional, but banks shut on them.
  return type === 'public' || type === 'bank' || (country === 'PH' && type === 'optional');
}
