import { accept, reject, type Parsed } from './parsed';
import { parsePhone } from './phone';
import { compact } from './text';

export function parsePhilippineMobile(text: string): Parsed<'mobile_invalid'> {
  const mobile = parsePhone(text, 'PH');
  return mobile.ok && mobile.value.startsWith('+63') ? mobile : reject('mobile_invalid');
}

/** `0917 123 4567`, as a wallet shows it to its owner. */
export const formatPhilippineMobile = (mobile: string) =>
  mobile.replace(/^\+63(.{3})(.{3})/, '0$1 $2 ');

export function parsePhilippineAccountNumber(text: string): Parsed<'account_number_invalid'> {
  const number = compact(text);
  return /^\d{6,20}$/.test(number) ? accept(number) : reject('account_number_invalid');
}
