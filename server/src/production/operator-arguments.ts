import { cleanText, describeProblem, field, parseAmount, parseEmail } from '@family/core';
import { InvalidArgumentError } from 'commander';
import { t } from '../platform/words';

function invalid(problem: string): never {
  throw new InvalidArgumentError(describeProblem(t, problem));
}

export const someWords = (text: string) => cleanText(text) || invalid('required');

export const anId = (text: string) => (field.id().isValidSync(text) ? text : invalid('invalid'));

export const aCount = (text: string) =>
  /^[1-9]\d{0,4}$/.test(text) ? Number(text) : invalid('invalid');

export function anEmail(text: string): string {
  const email = parseEmail(text);
  return email.ok ? email.value : invalid(email.reason);
}

export function someDollars(text: string): number {
  const amount = parseAmount(text, { locale: 'en-US', currency: 'USD' });
  return amount.ok ? amount.minor : invalid(amount.reason);
}
