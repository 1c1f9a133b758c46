import type { DeclineReason } from '@family/core';
import { NotFoundError } from 'lithic';
import type { Transaction } from 'lithic/resources/transactions';
import type { PurchaseEvent } from '../../ports/partner-events';
import { absoluteAmountOf } from './amounts';
import type { LithicClient } from './client';
import { requestIdsIn } from './request-ids';

export async function findPurchase({ call }: LithicClient, token: string, signal: AbortSignal) {
  const transaction = await call(({ transactions }) =>
    transactions.retrieve(token, { signal }).catch((error: unknown) => {
      if (error instanceof NotFoundError) return null;
      throw error;
    }),
  );
  return transaction && purchaseEventOf(transaction);
}

export function purchaseEventOf(transaction: Transaction): PurchaseEvent {
  const { token, events = [] } = transaction;
  const [opening] = events;
  // Without events the amounts are unknown. Assuming zero would wrongly release the money.
  if (!opening) throw new Error(`Lithic reported transaction ${token} without its events`);

  const approved = events.filter(({ result }) => result === 'APPROVED');
  const settled = approved.filter(({ amounts }) => amounts.settlement);
  const charges = settled.filter(isDebit);
  const refunds = settled.filter((event) => !isDebit(event));
  return {
    type: 'purchase.updated',
    purchaseId: token,
    cardId: transaction.card_token,
    // Two changes can share a timestamp, so the number of events is added. Both values only grow.
    revision: Date.parse(transaction.updated) + events.length,
    requestIds: requestIdsIn(events),
    merchant: transaction.merchant.descriptor,
    merchantMinor:
      total(charges, 'merchant') ||
      pendingAtTill(approved) ||
      absoluteAmountOf(opening.amounts.merchant),
    merchantCurrency: opening.amounts.merchant.currency,
    mcc: transaction.merchant.mcc,
    surchargeCents: Math.max(transaction.acquirer_fee ?? 0, 0),
    heldCents: heldCentsOf(transaction),
    clearedCents: total(charges, 'settlement'),
    refundedCents: total(refunds, 'settlement'),
    declined: declineOf(opening),
  };
}

const isDebit = (event: Transaction.Event) => event.effective_polarity === 'DEBIT';

/** What an event did to our balance at Lithic: negative for a clearing, and positive for a refund. */
export const settledCentsOf = (event: Transaction.Event) =>
  event.result === 'APPROVED'
    ? absoluteAmountOf(event.amounts.settlement) * (isDebit(event) ? -1 : 1)
    : 0;

const total = (events: Transaction.Event[], side: 'merchant' | 'settlement') =>
  events.reduce((minor, { amounts }) => minor + absoluteAmountOf(amounts[side]), 0);

function heldCentsOf({ status, amounts, events }: Transaction): number {
  // Lithic shows a pending refund as a hold. We ignore it until it settles.
  if (events?.some(({ type }) => type.startsWith('CREDIT_AUTHORIZATION'))) return 0;
  return status === 'PENDING' || status === 'SETTLED' ? absoluteAmountOf(amounts.hold) : 0;
}

/** The amount still held, in the merchant's currency. Lithic gives that total only in dollars. */
const pendingAtTill = (approved: Transaction.Event[]) =>
  approved.reduce((minor, { type, amounts }) => {
    const size = absoluteAmountOf(amounts.merchant);
    if (type === 'AUTHORIZATION') return minor + size;
    if (type === 'AUTHORIZATION_REVERSAL') return Math.max(minor - size, 0);
    return type === 'AUTHORIZATION_ADVICE' ? size : minor;
  }, 0);

/** The results for which Lithic declines without asking us. */
const declineReasons: Partial<Record<string, DeclineReason>> = {
  CARD_PAUSED: 'frozen',
  ACCOUNT_PAUSED: 'frozen',
  CARD_CLOSED: 'cancelled',
  CARD_NOT_ACTIVATED: 'not_activated',
  CARD_EXPIRED: 'expired',
  CARD_EXPIRY_DATE_INCORRECT: 'wrong_expiry',
  CARD_SECURITY_CODE_INCORRECT: 'wrong_cvv',
  CARD_PIN_INCORRECT: 'wrong_pin',
  INCORRECT_PIN: 'wrong_pin',
  PIN_BLOCKED: 'pin_blocked',
};

function declineOf(opening: Transaction.Event): PurchaseEvent['declined'] {
  const { result, amounts } = opening;
  const amountCents = absoluteAmountOf(amounts.cardholder);
  if (result === 'APPROVED' || !isDebit(opening) || amountCents === 0) return undefined;
  const reason = [...opening.detailed_results, result]
    .map((each) => declineReasons[each])
    .find(Boolean);
  return { reason: reason ?? 'network', amountCents };
}
