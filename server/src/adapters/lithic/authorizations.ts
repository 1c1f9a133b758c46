import type { OwnDeclineReason } from '@family/core';
import type { Lithic } from 'lithic';
import type { Decision } from '../../ports/card-issuer';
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
  const { status, amounts, pos } = request;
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
    mcc: request.merchant.mcc,
    cashCents: Math.abs(request.cash_amount),
    surchargeCents: Math.max(request.acquirer_fee, 0),
    isOnline: pos?.entry_mode?.card === 'NOT_PRESENT' || pos?.entry_mode?.pan === 'ECOMMERCE',
    // Lithic can approve no more than the merchant asked for, so a larger hold cannot be met in part.
    acceptsPartial:
      pos?.terminal?.partial_approval_capable && heldCents === absoluteAmountOf(amounts.cardholder),
    isBalanceInquiry: status === 'BALANCE_INQUIRY',
  };
}

const results: Record<OwnDeclineReason, string> = {
  cancelled: 'CARD_PAUSED',
  not_activated: 'CARD_PAUSED',
  blocked: 'UNAUTHORIZED_MERCHANT',
  cash_limit: 'VELOCITY_EXCEEDED',
  frozen: 'CARD_PAUSED',
  limit: 'VELOCITY_EXCEEDED',
  balance: 'INSUFFICIENT_FUNDS',
  // Lithic has no generic decline code. This one at least does not blame the cardholder.
  network: 'UNAUTHORIZED_MERCHANT',
};

export const answerAuthorization = ({ reason, partialCents, availableCents }: Decision) => ({
  result: reason ? results[reason] : 'APPROVED',
  ...(partialCents !== undefined && { approved_amount: partialCents }),
  ...(availableCents !== undefined && {
    balance: { amount: availableCents, available: availableCents },
  }),
});
