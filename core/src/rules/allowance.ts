import { microsAbove, sourceCentsFor, targetMinorFor, type Rate } from '../money/arithmetic';
import type { Currency, PayoutCurrency } from '../money/currency';
import type { StatedAmount } from './family';

/** Requests and declines that one member can have waiting for the owner's answer. */
export const MOST_OPEN_REQUESTS = 5;

/** One member's month. The one limit covers their purchases, sends and fees. */
export interface Allowance {
  /** Includes whatever was added for this month only. Null is no limit. */
  limitCents: number | null;
  spentCents: number;
}

/** Below zero after a limit was lowered, or a purchase cleared for more than it held. */
export const roomCents = ({ limitCents, spentCents }: Allowance) =>
  limitCents === null ? Infinity : limitCents - spentCents;

/** A member's own currency, and about what a dollar buys of it. */
export interface LocalRate {
  currency: PayoutCurrency;
  rate: Rate;
}

/** An amount as it was stated or charged in some currency, and the cents that it came to. */
export interface Price {
  cents: number;
  minor: number;
  currency: Currency;
}

const isAtRate = ({ cents, minor, currency }: Price, local: LocalRate) =>
  currency === local.currency && sourceCentsFor(minor, local.rate) === cents;

/** A price in the member's own currency: as it was stated if it is at our rate, or else converted. */
export const localMinorOf = (price: Price, local: LocalRate) =>
  isAtRate(price, local) ? price.minor : targetMinorFor(price.cents, local.rate);

/**
 * What rounding a price to cents added to it, in millionths of a dollar. Two purchases of ₱500 cost
 * a cent more than ₱1,000 does, and keeping count of this is how that cent is forgiven.
 */
export const roundingMicrosOf = (price: Price, local: LocalRate | null) =>
  local && isAtRate(price, local) ? microsAbove(price.cents, price.minor, local.rate) : 0;

export interface MonthSoFar {
  monthlyLimit: StatedAmount | null;
  monthlyLimitCents: number | null;
  extraCents: number;
  extraRoundingMicros: number;
  spentCents: number;
  spentRoundingMicros: number;
}

/** A member's month in their own currency. A limit that was stated in it is free of rounding. */
export function localAllowanceOf(month: MonthSoFar, local: LocalRate) {
  const { monthlyLimit, monthlyLimitCents: cents } = month;
  const isStated = monthlyLimit?.currency === local.currency;
  const inLocal = (dollars: number, roundingMicros: number) =>
    targetMinorFor(dollars, local.rate, isStated ? roundingMicros : 0);

  const spentMinor = inLocal(month.spentCents, month.spentRoundingMicros);
  const extraMinor = inLocal(month.extraCents, month.extraRoundingMicros);
  const limitMinor =
    monthlyLimit && cents !== null
      ? localMinorOf({ ...monthlyLimit, cents }, local) + extraMinor
      : null;
  return { ...local, isStated, limitMinor, spentMinor, extraMinor };
}

export type LocalAllowance = ReturnType<typeof localAllowanceOf>;

export const roomMinor = ({
  limitMinor,
  spentMinor,
}: Pick<LocalAllowance, 'limitMinor' | 'spentMinor'>) =>
  limitMinor === null ? Infinity : limitMinor - spentMinor;

/** The limit to hold one purchase to. It stretches by the cents of rounding if the purchase fits in pesos. */
export function limitCentsFor(
  price: Price,
  { limitCents, spentCents, local }: Allowance & { local: LocalAllowance | null },
): number | null {
  const fits = local?.isStated && isAtRate(price, local) && price.minor <= roomMinor(local);
  return fits && limitCents !== null ? Math.max(limitCents, spentCents + price.cents) : limitCents;
}
