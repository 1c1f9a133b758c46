// Only the library's `mobile` metadata can tell mobile numbers from landlines.
import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { accept, reject, type Parsed } from './parsed';
import { cleanNumber } from './text';

/** Parses a mobile number into E.164 form. `home` is the country to assume if none is typed. */
export function parsePhone(text: string, home = ''): Parsed<'phone_invalid'> {
  const dialled = cleanNumber(text)
    // People type 00 as the international prefix out of habit, even in countries that use another.
    .replace(/^00/, '+')
    // Mexico dropped the 1 before mobile numbers in 2019, and WhatsApp still shows it.
    .replace(/^\(?\+?52\D*1(?=(\D*\d){10}$)/, '+52');
  const number = parsePhoneNumberFromString(dialled, isSupportedCountry(home) ? home : undefined);
  return number?.isValid() && !number.ext ? accept(number.number) : reject('phone_invalid');
}

/** `0917 123 4567`, as people write a number within its own country. */
export const formatLocalPhone = (phone: string) =>
  parsePhoneNumberFromString(phone)?.formatNational() ?? phone;

/** Formats a phone number in groups, with non-breaking spaces so that it stays on one line. */
export const formatPhone = (phone: string) =>
  parsePhoneNumberFromString(phone)?.formatInternational().replaceAll(' ', '\u00a0') ?? phone;
