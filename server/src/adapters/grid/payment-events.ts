import { payoutStates } from '@family/core';
import type { PartnerEvent } from '../../ports/partner-events';
import { depositEventOf } from './deposits';
import { bankReferenceOf, isPaidInByQuote, statusOf, type Transaction } from './transactions';

/** The event for a transaction's current state. Undefined unless it is a deposit or our payout. */
export function paymentEventOf(
  payment: Transaction,
  { platformAccountId, sentAt }: { platformAccountId: string; sentAt: string },
): PartnerEvent | undefined {
  if (payment.destination.accountId === platformAccountId) return undefined;
  if (payment.type === 'INCOMING' || isPaidInByQuote(payment))
    return depositEventOf(payment, sentAt);

  // A payment that proves a bank account is polled instead.
  if (payment.source?.accountId === platformAccountId) return undefined;

  const transferId = payment.platformTransactionId;
  const { state: status, reason } = statusOf(payment);
  const state = payoutStates.find((each) => each === status);
  if (!transferId || !state) return undefined;
  return {
    type: `payout.${state}`,
    transferId,
    reason,
    costCents: payment.sentAmount?.amount,
    ...(payment.refund?.status === 'COMPLETED' && { isRefunded: true }),
    partnerTransactionId: payment.id,
    bankReference: bankReferenceOf(payment),
  };
}
