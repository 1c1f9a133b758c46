import type {
  Currency,
  DeclineReason,
  DepositRail,
  DepositState,
  FailureReason,
  PayoutState,
  PurchaseAmounts,
  RejectionReason,
} from '@family/core';

// Events arrive twice, late and out of order, and one deposit or payout has many event ids.

interface PayoutEvent {
  type: `payout.${PayoutState}`;
  transferId: string;
  reason?: FailureReason;
}

/** The whole of a deposit as it now stands. */
export interface DepositEvent {
  type: 'deposit.updated';
  depositId: string;
  /** Grows with each change to the deposit, and so tells old news from new. */
  revision: number;
  customerId: string;
  state: DepositState;
  rail: DepositRail;
  originalMinor: number;
  originalCurrency: Currency;
  amountCents: number;
  sender: string;
  memo?: string;
  network?: string;
}

/** A deposit that is in its customer's own account at the partner, and is ours to sweep. */
export interface LandedDepositEvent extends Omit<DepositEvent, 'type' | 'amountCents'> {
  type: 'deposit.landed';
  partnerAccountId: string;
}

/** Money has moved at the partner in a way that we cannot book. */
interface AnomalyEvent {
  type: 'anomaly';
  what: 'account_debited' | 'unknown_rail' | 'refund_failed';
  partnerTransactionId: string;
}

export interface IdentityEvent {
  type: 'identity.decided';
  attemptId: string;
  /** One below that of the attempt is about an earlier submission. */
  revision: number;
  /** Null when approved. */
  rejection: RejectionReason | null;
}

/** What the issuer tells us of any purchase. Its ids are the issuer's own. */
export interface PurchaseFacts {
  purchaseId: string;
  cardId: string;
  merchant: string;
  /** What the whole purchase now comes to at the till. */
  merchantMinor: number;
  merchantCurrency: Currency;
}

/** Asks whether a purchase may hold `amountCents`, or that much more. The issuer waits for us. */
export interface AuthorizationRequest extends PurchaseFacts {
  requestId: string;
  amountCents: number;
  /**
   * Given when `requestId` may be shared with other requests of the purchase. It is then the only
   * way to tell a repeat of this request from another request.
   */
  messageId?: string;
}

/** The whole of a purchase as it now stands. It may be one that we were never asked about. */
export interface PurchaseEvent extends PurchaseFacts, PurchaseAmounts {
  type: 'purchase.updated';
  revision: number;
  /**
   * The requests that these amounts account for, with a shared id listed once for each request that
   * has it. An approval of any other request still holds its money.
   */
  requestIds: string[];
  declined?: { reason: DeclineReason; amountCents: number };
}

export type PartnerEvent =
  PayoutEvent | DepositEvent | LandedDepositEvent | IdentityEvent | PurchaseEvent | AnomalyEvent;

export interface Webhook {
  headers: Record<string, string | string[] | undefined>;
  /** Untouched, because the signature covers these very bytes. */
  body: Buffer;
}

export interface WebhookSource {
  /** Checks the signature, and translates. A webhook of no interest to us has no `event`. */
  readWebhook(webhook: Webhook): { id: string; event?: PartnerEvent } | 'forged';
}
