import type { PayoutCurrency } from '../corridors/corridors';
import { microsAbove, sourceCentsFor, targetMinorFor, type Rate } from '../money/arithmetic';
import { decimalsOf, type Currency } from '../money/currency';
import type { StatedAmount } from './family';

/** The most limit requests, declined purchases included, that one member can have open. */
export const MAX_OPEN_REQUESTS = 5;

/** A member's limit and spending for one month. The limit covers purchases, sends and fees. */
export interface Allowance {
  /** Includes any extra that was added for this month only. Null means no limit. */
  limitCents: number | null;
  spentCents: number;
}

/** What is left of the limit. It can be negative, for example after the limit is lowered. */
export const remainingLimitCents = ({ limitCents, spentCents }: Allowance) =>
  limitCents === null ? Infinity : limitCents - spentCents;

/** A member's own currency, and a recent rate from dollars to it. */
export interface LocalRate {
  currency: PayoutCurrency;
  rate: Rate;
}

/** An amount in its original currency, together with its cost in cents. */
export interface Price {
  cents: number;
  minor: number;
  currency: Currency;
}

const isAtRate = ({ cents, minor, currency }: Price, local: LocalRate) =>
  currency === local.currency && sourceCentsFor(minor, local) === cents;

/**
 * A price in the member's currency. We convert it from cents, unless the merchant charged in that
 * currency and the two amounts agree with our rate.
 */
export const localMinorOf = (price: Price, local: LocalRate) =>
  isAtRate(price, local) ? price.minor : targetMinorFor(price.cents, local);

/**
 * How much rounding to cents added to a price, in millionths of a dollar. Two purchases of ₱500
 * cost a cent more than ₱1,000 does. Tracking that difference lets both fit a ₱1,000 limit.
 */
export const roundingMicrosOf = (price: Price, local: LocalRate | null) =>
  local && isAtRate(price, local) ? microsAbove(price.cents, price.minor, local) : 0;

export interface MonthSoFar {
  monthlyLimit: StatedAmount | null;
  monthlyLimitCents: number | null;
  extraCents: number;
  extraRoundingMicros: number;
  spentCents: number;
  spentRoundingMicros: number;
}

/** Each purchase's rounding is stored in whole millionths of a dollar. These errors add up, and we allow for this much. */
const STORED_ERROR_MICROS = 40;

/**
 * Rounds an amount to a whole unit if it is within the stored error of one. In effect this rounds Colombian
 * pesos by up to 16 centavos. In our other currencies, the smallest unit is worth about that error or more.
 */
function wholeUnitIfNear(minor: number, local: LocalRate): number {
  const unit = 10 ** decimalsOf(local.currency);
  const rest = minor % unit;
  const whole = minor - rest + (2 * rest > unit ? unit : 0);
  return Math.abs(microsAbove(0, minor - whole, local)) <= STORED_ERROR_MICROS ? whole : minor;
}

/** A member's limit and spending in their own currency. Exact if the limit was set in it. */
export function localAllowanceOf(month: MonthSoFar, local: LocalRate) {
  const { monthlyLimit, monthlyLimitCents: cents } = month;
  const isStated = monthlyLimit?.currency === local.currency;
  const inLocal = (dollars: number, roundingMicros: number) =>
    isStated
      ? wholeUnitIfNear(targetMinorFor(dollars, local, roundingMicros), local)
      : targetMinorFor(dollars, local);

  const spentMinor = inLocal(month.spentCents, month.spentRoundingMicros);
  const extraMinor = inLocal(month.extraCents, month.extraRoundingMicros);
  const limitMinor =
    monthlyLimit && cents !== null
      ? localMinorOf({ ...monthlyLimit, cents }, local) + extraMinor
      : null;
  return { ...local, isStated, limitMinor, spentMinor, extraMinor };
}

export type LocalAllowance = ReturnType<typeof localAllowanceOf>;

export const remainingLimitMinor = ({
  limitMinor,
  spentMinor,
}: Pick<LocalAllowance, 'limitMinor' | 'spentMinor'>) =>
  limitMinor === null ? Infinity : limitMinor - spentMinor;

/**
 * The dollar limit to check one purchase against. If the purchase fits a limit that was set in
 * the member's currency, the dollar limit is raised enough to absorb rounding.
 */
export function limitCentsFor(
  price: Price,
  {
    limitCents,
    spentCents,
    spentRoundingMicros,
    local,
  }: Allowance & { spentRoundingMicros: number; local: LocalAllowance | null },
): number | null {
  if (limitCents === null || !local?.isStated || !isAtRate(price, local)) return limitCents;
  // The stored error can make spending round down before one purchase and up after it. So spending is
  // taken as that much less, and everything that the member was shown still fits.
  const spentMinor = Math.min(
    local.spentMinor,
    targetMinorFor(spentCents, local, spentRoundingMicros + STORED_ERROR_MICROS),
  );
  const fits = price.minor <= remainingLimitMinor({ limitMinor: local.limitMinor, spentMinor });
  return fits ? Math.max(limitCents, spentCents + price.cents) : limitCents;
}
