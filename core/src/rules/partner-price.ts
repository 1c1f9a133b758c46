import { shareOfRate, sourceCentsFor, type ExchangeRate, type Rate } from '../money/arithmetic';
import { convert, type TypedAmount } from './quote';
import { fixedRateOf } from './receiving';

/** The partner takes its fixed fee from what we send, then its share of the rest, and converts what is left. */
export interface PartnerFees {
  fixedCents: number;
  shareMillionths: number;
}

/**
 * The rate at which a send pays for the partner's fees. Our own fee of `ourFeeCents` goes toward the
 * fixed one, so the rate depends on the amount only if that is not enough.
 */
function rateAfterFees(
  { currency, rate: marketRate }: ExchangeRate,
  typed: TypedAmount,
  { fixedCents, shareMillionths, ourFeeCents }: PartnerFees & { ourFeeCents: number },
): Rate {
  const rate = shareOfRate(marketRate, 1_000_000 - shareMillionths, 1_000_000);
  const unpaidCents = fixedCents - ourFeeCents;
  if (unpaidCents <= 0) return rate;

  const convertedCents =
    'sourceCents' in typed
      ? typed.sourceCents - unpaidCents
      : sourceCentsFor(typed.targetMinor, { currency, rate });
  // An amount that the fee would swallow is below the minimum, and is refused.
  return convertedCents > 0
    ? shareOfRate(rate, convertedCents, convertedCents + unpaidCents)
    : rate;
}

/**
 * A send's rate and amounts, and how much of the partner's fees we pay ourselves. Dollars and USDC go one for
 * one, so for those we pay it all.
 */
export function sendPriceOf(
  market: ExchangeRate,
  typed: TypedAmount,
  fees: PartnerFees & { ourFeeCents: number },
) {
  const fixedRate = fixedRateOf(market.currency);
  const rate = fixedRate ?? rateAfterFees(market, typed, fees);
  const amounts = convert(typed, { ...market, rate });
  const partnerFeeCents = fixedRate
    ? fees.fixedCents +
      Number((BigInt(amounts.sourceCents) * BigInt(fees.shareMillionths)) / 1_000_000n)
    : Math.min(fees.fixedCents, fees.ourFeeCents);
  return { ...amounts, rate, partnerFeeCents };
}

export interface PriceTolerance {
  /** Allows for a fixed fee that the partner did not list with its rate. */
  priceToleranceCents: number;
  /** Allows for the market moving after our quote. */
  priceToleranceBasisPoints: number;
}

/** The most that we pay the partner for a payout that we expected to cost `expectedCents`. */
export const mostPayoutCostCents = (
  expectedCents: number,
  { priceToleranceCents, priceToleranceBasisPoints }: PriceTolerance,
) =>
  expectedCents +
  priceToleranceCents +
  Number((BigInt(expectedCents) * BigInt(priceToleranceBasisPoints)) / 10_000n);

/** Whether we honour our quote when the partner will charge us `costCents`. */
export const isWithinPriceTolerance = (
  { expectedCents, costCents }: { expectedCents: number; costCents: number },
  tolerance: PriceTolerance,
) => costCents <= mostPayoutCostCents(expectedCents, tolerance);
