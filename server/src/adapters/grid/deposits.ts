import {
  depositStates,
  type DebitReturnReason,
  type DepositNeed,
  type DepositRail,
  type DepositState,
} from '@family/core';
import type { PartnerEvent } from '../../ports/partner-events';
import { isBankDebit, isPaidInByQuote, type Transaction } from './transactions';

const rails: Record<string, DepositRail> = { USD: 'ach', EUR: 'sepa', MXN: 'spei', USDC: 'usdc' };

const settledStates: Record<string, DepositState> = {
  COMPLETED: 'completed',
  FAILED: 'reversed',
  REJECTED: 'reversed',
  REFUNDED: 'reversed',
  EXPIRED: 'reversed',
};

/** After these failures, a rule-based account leaves the payment in the customer's USDC account. */
const failuresToForward = [
  'SWEEP_AMOUNT_OUT_OF_RANGE',
  'SWEEP_QUOTE_FAILED',
  'QUOTE_EXECUTION_FAILED',
];

const needs: Record<string, DepositNeed> = {
  COUNTERPARTY_DECLARATION_REQUIRED: 'declaration',
  WALLET_VERIFICATION_REQUIRED: 'wallet_proof',
};

/** A refund is tracked apart from the status, which can stay COMPLETED. */
function stateOf({ status, pendingReason, refund }: Transaction): DepositState {
  if (refund && refund.status !== 'FAILED') return 'reversed';
  return settledStates[status] ?? (pendingReason ? 'held' : 'pending');
}

/** A quote has a transaction from the start, even if nobody ever pays it. */
const isUnpaidQuote = (payment: Transaction) =>
  isPaidInByQuote(payment) &&
  ['CREATED', 'PENDING', 'EXPIRED'].includes(payment.status) &&
  !payment.pendingReason &&
  !payment.refund;

/** Nacha's return codes, apart from those that Grid itself classes as unauthorized. */
const returnReasons: Record<string, DebitReturnReason> = {
  R01: 'insufficient_funds',
  R09: 'insufficient_funds',
  R02: 'account_closed',
  R03: 'account_invalid',
  R04: 'account_invalid',
  R08: 'stopped',
};

function returnReasonOf({ source }: Transaction): DebitReturnReason {
  const { status, returnCode = '', returnCategory } = source?.railDetails ?? {};
  if (returnCategory === 'UNAUTHORIZED') return 'unauthorized';
  return (
    returnReasons[returnCode] ??
    (status === 'RETURNED' || status === 'FAILED' ? 'other' : 'not_started')
  );
}

function debitEventOf(payment: Transaction, sentAt: string): PartnerEvent {
  const { id, platformTransactionId = id, customerId, destination, receivedAmount } = payment;
  if (!receivedAmount) return { type: 'anomaly', what: 'unreadable', partnerTransactionId: id };
  const state = stateOf(payment);
  return {
    type: 'deposit.landed',
    depositId: platformTransactionId,
    partnerTransactionId: id,
    revision: revisionOf(payment.updatedAt ?? sentAt, state),
    customerId,
    partnerAccountId: destination.accountId ?? '',
    state,
    rail: 'bank_debit',
    originalMinor: receivedAmount.amount,
    originalCurrency: 'USD',
    sender: '',
    ...(state === 'reversed' && { returnReason: returnReasonOf(payment) }),
  };
}

export function depositEventOf(payment: Transaction, sentAt: string): PartnerEvent | undefined {
  if (isBankDebit(payment)) return debitEventOf(payment, sentAt);
  const { id, customerId, source, destination, receivedAmount, failureReason = '' } = payment;
  const isForwarded = payment.ruleBasedAccountId !== undefined;
  const leftUnconverted = isForwarded && failuresToForward.includes(failureReason);
  if ((isOurOwn(payment) && !leftUnconverted) || isUnpaidQuote(payment)) return undefined;
  const isConverted = isForwarded || isPaidInByQuote(payment);
  if (payment.direction === 'DEBIT' && !isPaidInByQuote(payment)) {
    return { type: 'anomaly', what: 'account_debited', partnerTransactionId: id };
  }

  const paid = isConverted ? payment.sentAmount : receivedAmount;
  const rail = paid && rails[paid.currency.code];
  if (!rail || !destination.accountId) {
    return { type: 'anomaly', what: 'unknown_rail', partnerTransactionId: id };
  }

  const details = source?.railDetails;
  // Grid leaves a returned deposit as COMPLETED if a conversion has already used the money.
  if (payment.status === 'COMPLETED' && details?.status === 'RETURNED') {
    return { type: 'anomaly', what: 'returned_after_conversion', partnerTransactionId: id };
  }

  const state = leftUnconverted && !payment.refund ? 'completed' : stateOf(payment);
  const wired = ['WIRE', 'SWIFT'].includes(details?.paymentRail ?? source?.paymentRail ?? '');
  return {
    type: 'deposit.landed',
    depositId: id,
    revision: revisionOf(payment.updatedAt ?? sentAt, state),
    customerId,
    partnerAccountId: destination.accountId,
    state,
    rail: wired ? 'wire' : rail,
    originalMinor: paid.amount,
    originalCurrency: paid.currency.code,
    ...(isConverted && !leftUnconverted && { convertedCents: receivedAmount?.amount }),
    ...(failureReason === 'SWEEP_AMOUNT_OUT_OF_RANGE' && { conversionRefused: true }),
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
    transactionHash: details?.transactionHash,
    needs: needs[payment.pendingReason ?? ''],
  };
}

/** Whether this is a payment between our own Grid accounts, which we have already counted. */
function isOurOwn(payment: Transaction): boolean {
  const { platformTransactionId, ruleBasedAccountId, source, destination, receivedAmount } =
    payment;
  // Forwarding to the dollar account is a deposit. Setting a payment aside as USDC is not another.
  if (ruleBasedAccountId) return receivedAmount?.currency.code === 'USDC';
  const from = source?.accountId ?? '';
  return (
    platformTransactionId !== undefined ||
    (from.startsWith('InternalAccount:') && from !== destination.accountId)
  );
}

/** Derives a revision number, which Grid lacks, from the time of the change and the state. */
const revisionOf = (changedAt: string, state: DepositState) =>
  Date.parse(changedAt) * depositStates.length + depositStates.indexOf(state);
