import type { AuthorizationRequest } from '../../ports/partner-events';
import type { NewLimitRequest } from '../membership/raise-limit-requests';
import type { Change } from '../notifications/notify';
import type { CardPosition } from './read-card-positions';

/** What lets the owner add the shortfall of a purchase that was declined for the limit. */
export function rescueOf(
  request: AuthorizationRequest,
  { membershipId, userId, accountId, ownerId, name }: CardPosition,
  { month, shortCents, now }: { month: string; shortCents: number; now: Date },
): { limitRequest: NewLimitRequest; changes: Change[] } {
  const notice = { kind: 'limit_reached', to: ownerId, name, cents: shortCents, at: now } as const;
  return {
    limitRequest: {
      membershipId,
      kind: 'decline',
      month,
      amountCents: request.amountCents,
      originalMinor: request.merchantMinor,
      originalCurrency: request.merchantCurrency,
      reason: request.merchant,
      updatedAt: now,
    },
    changes:
      userId === ownerId
        ? []
        : [{ about: 'member', id: membershipId, userId, accountId, notices: [notice] }],
  };
}
