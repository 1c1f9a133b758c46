import type { NewLimitRequest } from '../membership/raise-limit-requests';
import type { Change } from '../notifications/notify';
import { ownerNotices } from './purchase-notices';
import type { PurchaseContext } from './purchases';

/**
 * The limit request and notification that let the owner cover a purchase that was declined for the
 * limit.
 */
export function shortfallRequestFor(
  context: PurchaseContext,
  { amountCents, shortCents, now }: { amountCents: number; shortCents: number; now: Date },
): { limitRequest: NewLimitRequest; change: Change } {
  const {
    purchase,
    holder: { membershipId, userId, accountId },
    facts,
  } = context;
  const notices = ownerNotices(context, { kind: 'limit_reached', cents: shortCents, at: now });
  return {
    limitRequest: {
      membershipId,
      kind: 'decline',
      month: purchase.month,
      amountCents,
      originalMinor: facts.merchantMinor,
      originalCurrency: facts.merchantCurrency,
      reason: facts.merchant,
      updatedAt: now,
    },
    change: { about: 'member', id: membershipId, userId, accountId, notices },
  };
}
