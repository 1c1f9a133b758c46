import {
  refuseAs,
  sourceCentsFor,
  targetMinorFor,
  type PayoutCurrency,
  type RecipientDetails,
} from '@family/core';
import type { Services } from '../../services';

/**
 * The live rate to a currency, and the smallest payout that the partner accepts in it, in cents.
 */
export async function corridorOf(
  { rates, payments, timeLimit }: Services,
  currency: PayoutCurrency,
) {
  const [rate, { minMinor }] = await Promise.all([
    rates.getRate('USD', currency, timeLimit()),
    payments.getPayoutLimits(currency, timeLimit()),
  ]).catch(refuseAs('rates_unavailable'));
  const nearest = sourceCentsFor(minMinor, rate);
  return { rate, minCents: targetMinorFor(nearest, rate) < minMinor ? nearest + 1 : nearest };
}

export const obstacleTo = (
  { payments, timeLimit }: Services,
  recipient: RecipientDetails,
  sourceCents: number,
) =>
  payments.findObstacle(recipient, sourceCents, timeLimit()).catch(refuseAs('rates_unavailable'));
