import {
  describeProblem,
  formatMoney,
  inEnglish,
  parseAmount,
  type PayoutCurrency,
} from '@family/core';

const locale = navigator.language;
const { t } = inEnglish({ locale });

export const money = (minor: number, currency: string) => formatMoney(minor, { currency, locale });

export function minorOf(text: string, currency: PayoutCurrency): number {
  const parsed = parseAmount(text, { locale, currency });
  if (!parsed.ok) throw new Error(describeProblem(t, parsed.reason));
  return parsed.minor;
}
