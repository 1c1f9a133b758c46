import type { Rate } from '../money/arithmetic';
import { decimalsOf, type Currency } from '../money/currency';

/** Dollars and USDC go one for one, whatever the partner's price is. Other currencies float. */
export const fixedRateOf = (currency: Currency): Rate | null =>
  currency === 'USD' || currency === 'USDC' ? '1.000000' : null;

/** What a deposit at the fixed rate is worth, rounded down to cents. Null for any other currency. */
export const fixedCentsOf = (minor: number, currency: Currency): number | null =>
  fixedRateOf(currency) ? Number(BigInt(minor) / 10n ** BigInt(decimalsOf(currency) - 2)) : null;
