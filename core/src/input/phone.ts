// The `mobile` metadata is the one that tells mobiles from landlines.
import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { accept, reject, type Parsed } from './parsed';
import { cleanNumber } from './text';

/** A mobile number of any country, in E.164. Without a country code it is one of `home`'s. */
export function parsePhone(text: string, home = ''): Parsed<'phone_invalid'> {
  const dialled = cleanNumber(text)
    // People dial 00 for abroad out of habit, even where the prefix is another.
    .replace(/^00/, '+')
    // Mexico dropped the 1 before mobile numbers in 2019, and WhatsApp still shows it.
    .replace(/^\(?\+?52\D*1(?=(\D*\d){10}$)/, '+52');
  const number = parsePhoneNumberFromString(dialled, isSupportedCountry(home) ? home : undefined);
  return number?.isValid() && !number.ext ? accept(number.number) : reject('phone_invalid');
}

/** Grouped by spaces that keep it on one line. */
export const formatPhone = (phone: string) =>
  parsePhoneNumberFromString(phone)?.formatInternational().replaceAll(' ', '\u00a0') ?? phone;
