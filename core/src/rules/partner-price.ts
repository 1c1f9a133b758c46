export interface PriceTolerance {
  /** For the partner's fixed fees, which weigh most on a small send. */
  priceToleranceCents: number;
  /** For its percentage, and for the market moving after our quote. */
  priceToleranceBasisPoints: number;
}

/** Whether we keep to our quote of `sourceCents`, now that the partner asks `costCents`. */
export function isBearable(
  { sourceCents, costCents }: { sourceCents: number; costCents: number },
  { priceToleranceCents, priceToleranceBasisPoints }: PriceTolerance,
): boolean {
  const excessCents = BigInt(costCents - sourceCents - priceToleranceCents);
  return excessCents * 10_000n <= BigInt(sourceCents) * BigInt(priceToleranceBasisPoints);
}
