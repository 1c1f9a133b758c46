import {
  cleanParagraphs,
  cleanText,
  describeProblem,
  field,
  formatMoney,
  parseAmount,
  parseEmail,
} from '@family/core';
import { InvalidArgumentError } from 'commander';
import { isValid, parseISO } from 'date-fns';
import { t } from '../platform/words';

function invalid(why: string): never {
  throw new InvalidArgumentError(why);
}

export const textArgument = (text: string) => cleanText(text) || invalid('It cannot be blank.');

export const paragraphsArgument = (text: string) =>
  cleanParagraphs(text) || invalid('It cannot be blank.');

export const idArgument = (text: string) =>
  field.id().isValidSync(text)
    ? text
    : invalid('Give an id, as `find` or one of the lists shows it.');

export const countArgument = (text: string) =>
  /^[1-9]\d{0,4}$/.test(text) ? Number(text) : invalid('Give a whole number.');

export function emailArgument(text: string): string {
  const email = parseEmail(text);
  return email.ok ? email.value : invalid(describeProblem(t, email.reason));
}

export const dollars = (cents: number) => formatMoney(cents, { currency: 'USD', locale: 'en-US' });

export const positiveDollarsArgument = (text: string) =>
  dollarsArgument(text) || invalid('It cannot be zero.');

export function dollarsArgument(text: string): number {
  const amount = parseAmount(text, { locale: 'en-US', currency: 'USD' });
  return amount.ok ? amount.minor : invalid(describeProblem(t, amount.reason));
}

export function momentArgument(text: string): Date {
  const moment = parseISO(text.trim());
  return isValid(moment) && /\d:.*(Z|[+-][\d:]+)\s*$/.test(text)
    ? moment
    : invalid('Give a date and a time with its zone, such as 2027-03-10T09:30Z.');
}
