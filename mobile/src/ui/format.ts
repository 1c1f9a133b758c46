import {
  dateLocaleOf,
  formatMoney,
  formatPercent,
  formatRate,
  parseTimeZone,
  type Currency,
  type Rate,
  type Reader,
} from '@family/core';
import { lightFormat } from 'date-fns/lightFormat';
import { getCalendars } from 'expo-localization';
import { useReader } from './reader';

/** Short, since a format keeps the time zone that it was made in, and phones travel. */
const FORMAT_LIFE_MS = 10_000;

const dateFormats = new Map<string, { format: Intl.DateTimeFormat; expiry: number }>();

/** Making a format costs far more than using one, and a list wants the same one for every row. */
function dateFormat(locale: string, options: Intl.DateTimeFormatOptions) {
  const key = JSON.stringify([locale, options]);
  const kept = dateFormats.get(key);
  if (kept && performance.now() < kept.expiry) return kept.format;
  const format = new Intl.DateTimeFormat(locale, options);
  dateFormats.set(key, { format, expiry: performance.now() + FORMAT_LIFE_MS });
  return format;
}

function formatsFor({ language, locale }: Reader) {
  const dates = (options: Intl.DateTimeFormatOptions) => (moment: string | Date) =>
    dateFormat(dateLocaleOf({ language, locale }), options).format(new Date(moment));
  // Spanish months have no capital of their own, and these begin a line.
  const titles = (options: Intl.DateTimeFormatOptions) => (moment: string | Date) =>
    dates(options)(moment).replace(/^./, (first) => first.toUpperCase());
  return {
    locale,
    money: (minor: number, currency: Currency = 'USD') => formatMoney(minor, { currency, locale }),
    signed: (cents: number) => formatMoney(cents, { currency: 'USD', locale, signed: true }),
    percent: (rate: Rate) => formatPercent(rate, locale),
    rate: (rate: Rate) => formatRate(rate, locale),
    time: dates({ hour: 'numeric', minute: '2-digit' }),
    exactTime: dates({ hour: 'numeric', minute: '2-digit', second: '2-digit' }),
    day: dates({ month: 'short', day: 'numeric' }),
    date: dates({ month: 'short', day: 'numeric', year: 'numeric' }),
    moment: dates({ month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' }),
    month: titles({ month: 'long', year: 'numeric' }),
    monthName: titles({ month: 'long' }),
    timeIn: (timeZone: string, now: Date) =>
      dates({ hour: 'numeric', minute: '2-digit', timeZone })(now),
    /** These take a `YYYY-MM-DD` day or a `YYYY-MM` month, which have no time zone. */
    calendarMonth: titles({ month: 'long', year: 'numeric', timeZone: 'UTC' }),
    dayOfYear: dates({ month: 'long', day: 'numeric', timeZone: 'UTC' }),
    weekday: dates({ weekday: 'long', month: 'long', day: 'numeric', timeZone: 'UTC' }),
    calendarDay: dates({ month: 'long', day: 'numeric', year: 'numeric', timeZone: 'UTC' }),
  };
}

/** Amounts and dates in the device's own region and time zone. */
export const useFormat = () => formatsFor(useReader());

/** UTC if the device gives no zone, or a name that is not one. */
export function deviceTimeZone(): string {
  const zone = parseTimeZone(getCalendars()[0].timeZone ?? 'UTC');
  return zone.ok ? zone.value : 'UTC';
}

/** `YYYY-MM-DD`, where the device is. */
export const today = () => lightFormat(new Date(), 'yyyy-MM-dd');
