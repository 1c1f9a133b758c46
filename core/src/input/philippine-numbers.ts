import { accept, reject, type Parsed } from './parsed';
import { digitGroupsIn, parsePasted } from './pasted';
import { parsePhone } from './phone';
import { compact } from './text';

export const parsePhilippineMobile = (text: string) =>
  parsePasted(text, { parse: parseLoneMobile, candidatesIn: digitGroupsIn });

function parseLoneMobile(text: string): Parsed<'mobile_invalid'> {
  const mobile = parsePhone(text, 'PH');
  return mobile.ok && mobile.value.startsWith('+63') ? mobile : reject('mobile_invalid');
}

/** `0917 123 4567`, as a wallet shows it to its owner. */
export const formatPhilippineMobile = (mobile: string) =>
  mobile.replace(/^\+63(.{3})(.{3})/, '0$1 $2 ');

export const parsePhilippineAccountNumber = (text: string) =>
  parsePasted(text, { parse: parseLoneAccountNumber, candidatesIn: digitGroupsIn });

function parseLoneAccountNumber(text: string): Parsed<'account_number_invalid'> {
  const number = compact(text);
  return /^\d{6,20}$/.test(number) ? accept(number) : reject('account_number_invalid');
}
