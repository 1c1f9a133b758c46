import { depositStates, type DepositRail, type DepositState } from '@family/core';
import type { PartnerEvent } from '../../ports/partner-events';
import type { Transaction } from './transactions';

const rails: Record<string, DepositRail> = { USD: 'ach', EUR: 'sepa', MXN: 'spei', USDC: 'usdc' };

const settledStates: Record<string, DepositState> = {
  COMPLETED: 'completed',
  FAILED: 'reversed',
  REJECTED: 'reversed',
  REFUNDED: 'reversed',
  EXPIRED: 'reversed',
};

export function depositEventOf(payment: Transaction, sentAt: string): PartnerEvent | undefined {
  const { id, customerId, source, destination, receivedAmount } = payment;
  if (isOurOwn(payment)) return undefined;
  if (payment.direction === 'DEBIT') {
    return { type: 'anomaly', what: 'account_debited', partnerTransactionId: id };
  }
  const rail = receivedAmount && rails[receivedAmount.currency.code];
  if (!rail || !destination.accountId) {
    return { type: 'anomaly', what: 'unknown_rail', partnerTransactionId: id };
  }

  const details = source?.railDetails;
  const state = settledStates[payment.status] ?? (payment.pendingReason ? 'held' : 'pending');
  const wired = ['WIRE', 'SWIFT'].includes(details?.paymentRail ?? source?.paymentRail ?? '');
  return {
    type: 'deposit.landed',
    depositId: id,
    revision: revisionOf(payment.updatedAt ?? sentAt, state),
    customerId,
    partnerAccountId: destination.accountId,
    state,
    rail: wired ? 'wire' : rail,
    originalMinor: receivedAmount.amount,
    originalCurrency: receivedAmount.currency.code,
    sender:
      details?.bankAccount?.accountHolderName ??
      source?.accountHolderName ??
      details?.sourceAddress ??
      rail.toUpperCase(),
    memo:
      details?.addenda ??
      details?.originatorToBeneficiaryInformation ??
      details?.remittanceInformation ??
      source?.remittanceInformation,
    network: details?.network?.replace(/\B.+/, (rest) => rest.toLowerCase()),
  };
}

/** Whether this is a payment between our own Grid accounts, which we have already counted. */
const isOurOwn = ({ platformTransactionId, source, destination }: Transaction) =>
  platformTransactionId !== undefined ||
  (source?.accountId?.startsWith('InternalAccount:') && source.accountId !== destination.accountId);

/** Derives a revision number, which Grid lacks, from the time of the change and the state. */
const revisionOf = (changedAt: string, state: DepositState) =>
  Date.parse(changedAt) * depositStates.length + depositStates.indexOf(state);
