import { accept, reject, type Parsed } from './parsed';
import { cleanNumber, cleanText, compact } from './text';

/** Accepts any number of names in any script, as long as there is at least one letter. */
export function parseName(text: string): Parsed<'name_invalid' | 'too_long'> {
  const name = cleanText(text).replace(/[‘’ʼ]/g, "'");
  if (name.length > 100) return reject('too_long');
  return /\p{L}/u.test(name) ? accept(name) : reject('name_invalid');
}

/** Parses a calendar day, year first. It stays a string, so no time zone can shift it. */
export function parseDay(text: string): Parsed<'date_incomplete' | 'date_invalid'> {
  const [, year, month = '', day = ''] =
    /^(\d{4}) ?- ?(\d\d?) ?- ?(\d\d?)$/.exec(cleanNumber(text)) ?? [];
  if (!year) return reject('date_incomplete');
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  // `Date` rolls February 30 over into March, so a day that does not exist comes back changed.
  const exists = new Date(`${date}T00:00:00Z`).getUTCDate() === Number(day);
  return exists && /^(19|2)/.test(year) ? accept(date) : reject('date_invalid');
}

/** The number on an ID document, or a tax ID from outside the U.S. */
export function parseOfficialNumber(text: string): Parsed<'official_number_invalid'> {
  const number = compact(text).replace(/[/()]/g, '');
  return /^[\p{L}\d&*]{4,30}$/u.test(number) ? accept(number) : reject('official_number_invalid');
}

const ssn = /^(?!000|666|9)\d{3}(?!00)\d\d(?!0000)\d{4}$/;
const itin = /^9\d\d(5\d|6[0-5]|7\d|8[0-8]|9[0-24-9])\d{4}$/;

export const isSsnOrItin = (taxId: string) => ssn.test(taxId) || itin.test(taxId);

export function parseTimeZone(text: string): Parsed<'invalid'> {
  // The standard name that a device reports when it cannot tell its own zone.
  if (text === 'Etc/Unknown') return accept('UTC');
  try {
    return accept(new Intl.DateTimeFormat('en', { timeZone: text }).resolvedOptions().timeZone);
  } catch {
    return reject('invalid');
  }
}

/** Resolves a locale tag to the closest locale in which we can format numbers. */
export function parseLocale(text: string): Parsed<'invalid'> {
  try {
    return accept(new Intl.NumberFormat(text.replace(/-u-.*/, '')).resolvedOptions().locale);
  } catch {
    return reject('invalid');
  }
}
