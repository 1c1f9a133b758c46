import { payoutReserveCents, type PriceTolerance } from '@family/core';
import type { Services } from '../../services';
import { readCashPosition } from './cash-position';
import { settle } from './settle';

const atOurOwnPrice = { priceToleranceCents: 0, priceToleranceBasisPoints: 0 };
/** The first settlement may only finish one that was begun before the payout existed. */
const MOST_SETTLEMENTS = 2;

/**
 * Makes sure that a family's cash covers its open payouts, by settling the account if it does not.
 * If the partner has not finished that settlement, the result is `waiting` only if `mayWait` is set.
 */
export async function coverPayouts(
  services: Services,
  accountId: string,
  { mayWait }: { mayWait: boolean },
): Promise<'covered' | 'unfunded' | 'waiting'> {
  async function isCovered(tolerance: PriceTolerance) {
    const position = await readCashPosition(services.db, accountId);
    const leavingCents = Math.min(position.movingCents, 0);
    return position.cashCents + leavingCents >= payoutReserveCents(position, tolerance);
  }

  for (let settled = 0; !(await isCovered(services.settings)); settled += 1) {
    const outcome = settled < MOST_SETTLEMENTS ? await settle(services, accountId) : 'waiting';
    if (outcome === 'waiting' && mayWait) return outcome;
    // Without the platform's help, the payouts can still go if the partner's price is close to ours.
    if (outcome !== 'settled') return (await isCovered(atOurOwnPrice)) ? 'covered' : 'unfunded';
  }
  return 'covered';
}
