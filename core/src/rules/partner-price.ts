export interface PriceTolerance {
  /** Allows for the partner's fixed fees, which matter most on a small send. */
  priceToleranceCents: number;
  /** Allows for the partner's percentage fee, and for the market moving after our quote. */
  priceToleranceBasisPoints: number;
}

/** Whether we honour our quote of `sourceCents` when the partner will charge us `costCents`. */
export function isWithinPriceTolerance(
  { sourceCents, costCents }: { sourceCents: number; costCents: number },
  { priceToleranceCents, priceToleranceBasisPoints }: PriceTolerance,
): boolean {
  const excessCents = BigInt(costCents - sourceCents - priceToleranceCents);
  return excessCents * 10_000n <= BigInt(sourceCents) * BigInt(priceToleranceBasisPoints);
}
