import { mostPayoutCostCents, type PriceTolerance } from './partner-price';

export interface CashPosition {
  /** What our books say is in the owner's dollar account at the partner. */
  cashCents: number;
  /** What we owe the family: its balances, and what is held for open card purchases. */
  owedCents: number;
  /** Open payouts, which our books take from the cash only on delivery. */
  payouts: { expectedCents: number; costCents: number | null }[];
}

/** The most that the open payouts can take. One that the partner has not priced may cost more than we quoted. */
export const payoutReserveCents = ({ payouts }: CashPosition, tolerance: PriceTolerance) =>
  payouts.reduce(
    (cents, { expectedCents, costCents }) =>
      cents + (costCents ?? mostPayoutCostCents(expectedCents, tolerance)),
    0,
  );

/**
 * What the platform must move to a family's cash, or if negative, take from it. An overdrawn family
 * has no cash to give, so the platform carries its debt.
 */
export const settlementCents = (position: CashPosition, tolerance: PriceTolerance) =>
  Math.max(position.owedCents, 0) + payoutReserveCents(position, tolerance) - position.cashCents;
