import {
  dateLocaleOf,
  formatMoney,
  formatPercent,
  formatRate,
  formatRateAsMoney,
  parseTimeZone,
  type Currency,
  type ExchangeRate,
  type Rate,
  type Reader,
} from '@family/core';
import { lightFormat } from 'date-fns/lightFormat';
import { getCalendars } from 'expo-localization';
import { useReader } from './reader';

/** Formatters are cached only briefly, because each keeps the time zone that it was created in. */
const FORMAT_LIFE_MS = 10_000;

const dateFormats = new Map<string, { format: Intl.DateTimeFormat; expiry: number }>();

/** Caches date formatters, because creating one is slow and each row of a list needs one. */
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
  // Capitalises a date that starts a line, because Spanish month names are lower case.
  const titles = (options: Intl.DateTimeFormatOptions) => (moment: string | Date) =>
    dates(options)(moment).replace(/^./, (first) => first.toUpperCase());
  return {
    locale,
    money: (minor: number, currency: Currency = 'USD') => formatMoney(minor, { currency, locale }),
    signed: (cents: number) => formatMoney(cents, { currency: 'USD', locale, signed: true }),
    percent: (rate: Rate) => formatPercent(rate, locale),
    rate: (rate: Rate) => formatRate(rate, locale),
    rateAsMoney: (buys: ExchangeRate) => formatRateAsMoney(buys, locale),
    time: dates({ hour: 'numeric', minute: '2-digit' }),
    timeWithZone: dates({ hour: 'numeric', minute: '2-digit', timeZoneName: 'short' }),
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
    shortMonth: titles({ month: 'short', timeZone: 'UTC' }),
    shortDay: dates({ month: 'short', day: 'numeric', timeZone: 'UTC' }),
    dayOfYear: dates({ month: 'long', day: 'numeric', timeZone: 'UTC' }),
    weekday: dates({ weekday: 'long', month: 'long', day: 'numeric', timeZone: 'UTC' }),
    calendarDay: dates({ month: 'long', day: 'numeric', year: 'numeric', timeZone: 'UTC' }),
  };
}

export const useFormat = () => formatsFor(useReader());

/** The device's time zone, or UTC if it reports none or an invalid one. */
export function deviceTimeZone(): string {
  const zone = parseTimeZone(getCalendars()[0].timeZone ?? 'UTC');
  return zone.ok ? zone.value : 'UTC';
}

/** Today's date in the device's time zone, as `YYYY-MM-DD`. */
export const today = () => lightFormat(new Date(), 'yyyy-MM-dd');

/** `0x71C7…976F`, for a sender who is only a wallet address. The detail screen shows all of it. */
export const shortSender = (sender: string) => sender.replace(/^(\w{6})\w{16,}(\w{4})$/, '$1…$2');
