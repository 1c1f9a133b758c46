import {
  createTranslator,
  describeProblem,
  formatMoney,
  parseAmount,
  type PayoutCurrency,
} from '@family/core';

const locale = navigator.language;
const { t } = createTranslator({ language: 'en', locale });

export const money = (minor: number, currency: string) => formatMoney(minor, { currency, locale });

export function minorOf(text: string, currency: PayoutCurrency): number {
  const parsed = parseAmount(text, { locale, currency });
  if (!parsed.ok) throw new Error(describeProblem(t, parsed.reason));
  return parsed.minor;
}
