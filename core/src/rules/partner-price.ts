export interface PriceTolerance {
  /** Allows for the partner's fixed fees, which matter most on a small send. */
  priceToleranceCents: number;
  /** Allows for the partner's percentage fee, and for the market moving after our quote. */
  priceToleranceBasisPoints: number;
}

/** The most that we pay the partner for a payout that we quoted at `sourceCents`. */
export const mostPayoutCostCents = (
  sourceCents: number,
  { priceToleranceCents, priceToleranceBasisPoints }: PriceTolerance,
) =>
  sourceCents +
  priceToleranceCents +
  Number((BigInt(sourceCents) * BigInt(priceToleranceBasisPoints)) / 10_000n);

/** Whether we honour our quote of `sourceCents` when the partner will charge us `costCents`. */
export const isWithinPriceTolerance = (
  { sourceCents, costCents }: { sourceCents: number; costCents: number },
  tolerance: PriceTolerance,
) => costCents <= mostPayoutCostCents(sourceCents, tolerance);
