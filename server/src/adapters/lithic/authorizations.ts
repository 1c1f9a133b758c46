import type { DeclineReason } from '@family/core';
import type { Lithic } from 'lithic';
import type { AuthorizationRequest } from '../../ports/partner-events';
import { absoluteAmountOf } from './amounts';
import { requestIdOf } from './request-ids';

const credits = new Set<Lithic.CardAuthorization['status']>([
  'CREDIT_AUTHORIZATION',
  'FINANCIAL_CREDIT_AUTHORIZATION',
]);

export function authorizationRequestOf(
  request: Lithic.CardAuthorization,
  messageId: string,
): AuthorizationRequest | 'refund' {
  const { status, amounts } = request;
  if (credits.has(status)) return 'refund';
  // At a fuel pump or a restaurant, Lithic may hold more than the merchant asked for.
  const heldCents = Math.max(absoluteAmountOf(amounts.cardholder), absoluteAmountOf(amounts.hold));
  return {
    purchaseId: request.token,
    requestId: requestIdOf(request),
    ...(!request.event_token && { messageId }),
    cardId: request.card.token,
    amountCents: status === 'BALANCE_INQUIRY' ? 0 : heldCents,
    merchant: request.merchant.descriptor,
    merchantMinor: absoluteAmountOf(amounts.merchant),
    merchantCurrency: amounts.merchant.currency,
  };
}

const results: Record<DeclineReason, string> = {
  frozen: 'CARD_PAUSED',
  limit: 'VELOCITY_EXCEEDED',
  balance: 'INSUFFICIENT_FUNDS',
  // Lithic has no generic decline code. This one at least does not blame the cardholder.
  network: 'UNAUTHORIZED_MERCHANT',
};

/** Our reply to Lithic. It never includes a balance, because some members may not see it. */
export const answerAuthorization = (reason: DeclineReason | null) => ({
  result: reason ? results[reason] : 'APPROVED',
});
