import type { FailureReason } from '@family/core';
import { object, string, type InferType } from 'yup';
import type { PayoutStatus } from '../../ports/payments';
import { gridId, objectWithId, instant, minorUnits } from './parse';

const amount = object({
  amount: minorUnits(),
  currency: object({ code: string().required() }).required(),
}).optional();

const railDetails = object({
  status: string(),
  paymentRail: string(),
  bankAccount: object({ accountHolderName: string() }).optional(),
  addenda: string(),
  originatorToBeneficiaryInformation: string(),
  remittanceInformation: string(),
  network: string(),
  sourceAddress: string(),
  transactionHash: string(),
  traceNumber: string(),
  transactionId: string(),
  endToEndId: string(),
  returnCode: string(),
  returnCategory: string(),
}).optional();

export const transaction = objectWithId.shape({
  type: string().required(),
  status: string().required(),
  direction: string().required(),
  customerId: string().required(),
  platformTransactionId: string(),
  quoteId: gridId().optional(),
  ruleBasedAccountId: string(),
  source: object({
    sourceType: string(),
    accountId: string(),
    paymentRail: string(),
    accountHolderName: string(),
    remittanceInformation: string(),
    railDetails,
  }).optional(),
  destination: object({ accountId: string(), railDetails }).required(),
  sentAmount: amount,
  receivedAmount: amount,
  pendingReason: string(),
  failureReason: string(),
  updatedAt: instant(),
  refund: object({
    status: string().required(),
    initiatedAt: instant(),
    settledAt: instant(),
  }).optional(),
});

export type Transaction = InferType<typeof transaction>;

/** Whether someone outside Grid pays for this quote, as with a CLABE for one payment. */
export const isPaidInByQuote = ({ quoteId, source, ruleBasedAccountId }: Transaction) =>
  quoteId !== undefined && source?.sourceType === 'REALTIME_FUNDING' && !ruleBasedAccountId;

export const isBankDebit = ({ platformTransactionId, source }: Transaction) =>
  platformTransactionId !== undefined && source?.accountId?.startsWith('ExternalAccount:') === true;

/** The number by which the recipient can trace a payout. Grid gives one only on U.S. rails and blockchains. */
export function bankReferenceOf({ destination: { railDetails: leg } }: Transaction) {
  return leg?.traceNumber ?? leg?.transactionId ?? leg?.endToEndId ?? leg?.transactionHash;
}

// Grid's statuses for quotes and transactions. PENDING means a quote that has not been executed.
const states: Record<string, PayoutStatus['state']> = {
  CREATED: 'unstarted',
  PENDING: 'unstarted',
  PENDING_AUTHORIZATION: 'challenged',
  PROCESSING: 'pending',
  COMPLETED: 'completed',
  FAILED: 'failed',
  REJECTED: 'failed',
  REFUNDED: 'failed',
};

const reasons: Record<string, FailureReason> = {
  ACCOUNT_INVALID: 'account_not_found',
  LIMIT_EXCEEDED: 'recipient_limit',
  COMPLIANCE_REJECTED: 'declined',
  CANCELED: 'declined',
  INSUFFICIENT_FUNDS: 'our_fault',
  TRY_AGAIN_LATER: 'not_started',
  QUOTE_EXPIRED: 'not_started',
  QUOTE_EXECUTION_FAILED: 'not_started',
  QUOTE_RATE_UNAVAILABLE: 'price_moved',
  SCA_NOT_COMPLETED: 'not_authorized',
};

/** Translates Grid's status. An unknown one throws, so the outcome is treated as unknown. */
export function statusOf({
  status,
  failureReason = '',
  refund,
}: Pick<Transaction, 'status' | 'failureReason' | 'refund'>): PayoutStatus {
  // A payment that Grid's staff cancel is refunded, and then ends as COMPLETED without ever failing.
  if (refund?.status === 'COMPLETED' && states[status] !== 'failed')
    return { state: 'returned', reason: 'declined' };
  if (status === 'EXPIRED')
    return { state: 'failed', reason: reasons[failureReason] ?? 'not_started' };
  const state = states[status];
  if (!state) throw new Error('Grid gave a payment a status that we do not know');
  if (state !== 'failed') return { state };
  return {
    state: failureReason === 'PAYOUT_RETURNED' ? 'returned' : 'failed',
    reason: reasons[failureReason] ?? 'other',
  };
}
