// The `mobile` metadata is the one that tells mobiles from landlines.
import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { accept, reject, type Parsed } from './parsed';
import { cleanText, compact } from './text';

export function parsePhilippineMobile(text: string): Parsed<'mobile_invalid'> {
  const number = parsePhoneNumberFromString(cleanText(text), 'PH');
  return number?.country === 'PH' && number.isValid() && !number.ext
    ? accept(number.number)
    : reject('mobile_invalid');
}

/** `0917 123 4567`, as a wallet shows it to its owner. */
export const formatPhilippineMobile = (mobile: string) =>
  mobile.replace(/^\+63(.{3})(.{3})/, '0$1 $2 ');

export function parsePhilippineAccountNumber(text: string): Parsed<'account_number_invalid'> {
  const number = compact(text);
  return /^\d{6,20}$/.test(number) ? accept(number) : reject('account_number_invalid');
}
