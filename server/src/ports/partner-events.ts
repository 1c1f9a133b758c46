import type {
  Currency,
  DebitReturnReason,
  DeclineReason,
  DepositNeed,
  DepositRail,
  DepositState,
  FailureReason,
  IdentityNeed,
  PayoutState,
  PurchaseAmounts,
  RejectionReason,
} from '@family/core';

// Events can arrive twice, late and out of order. One deposit or payout has many events.

interface PayoutEvent {
  type: `payout.${PayoutState}`;
  transferId: string;
  reason?: FailureReason;
  /** What the partner charges us for the payout, with fees. */
  costCents?: number;
  partnerTransactionId?: string;
  bankReference?: string;
  /** Set once the partner has put the money back. */
  isRefunded?: boolean;
}

/** The partner has changed a customer's receiving details, or the status of their dollar account. */
export interface AccountEvent {
  type: 'account.changed';
  customerId: string;
  /** True if the partner has frozen or closed the account. */
  isBlocked: boolean;
}

/** A deposit's full current state. It lands in the customer's own account at the partner. */
export interface DepositEvent {
  type: 'deposit.landed';
  depositId: string;
  /** Increases with each change to the deposit, so that an outdated event can be ignored. */
  revision: number;
  customerId: string;
  state: DepositState;
  rail: DepositRail;
  originalMinor: number;
  originalCurrency: Currency;
  partnerAccountId: string;
  /** The dollars that it came to, if the partner converts it on arrival. Otherwise we must. */
  convertedCents?: number;
  /** The partner has already refused to convert this amount, so it must not be credited in advance. */
  conversionRefused?: boolean;
  sender: string;
  memo?: string;
  network?: string;
  transactionHash?: string;
  /** For a held deposit, what the customer must do to have it released. */
  needs?: DepositNeed;
  /** For a bank debit, `depositId` is our own `movementId`, and this is the partner's id. */
  partnerTransactionId?: string;
  returnReason?: DebitReturnReason;
}

/** Money has moved at the partner in a way that we cannot record. An operator must look at it. */
interface AnomalyEvent {
  type: 'anomaly';
  what:
    | 'account_debited'
    | 'unknown_rail'
    | 'refund_failed'
    | 'returned_after_conversion'
    | 'unreadable';
  partnerTransactionId: string;
}

/** A type of webhook that we do not know. It may concern money, so an operator must look at it. */
interface UnknownEvent {
  type: 'unknown';
  partnerType: string;
}

export interface IdentityEvent {
  type: 'identity.decided';
  attemptId: string;
  /** An event whose revision is lower than the current attempt's is about an earlier submission. */
  revision: number;
  /** Null when approved. */
  rejection: RejectionReason | null;
  /** What would let a rejected check go on, if the partner says. */
  needs?: IdentityNeed[];
  comment?: string;
}

/** The fields that every message from the issuer has about a purchase. The ids are the issuer's. */
export interface PurchaseFacts {
  purchaseId: string;
  cardId: string;
  merchant: string;
  /** The purchase's current total, in the merchant's currency. */
  merchantMinor: number;
  merchantCurrency: Currency;
  /** The merchant category code: four digits. */
  mcc?: string;
  /** The part that is drawn as cash. If absent, that is all of it at a cash machine, and none elsewhere. */
  cashCents?: number;
  /** The part that is a cash machine's own fee. */
  surchargeCents?: number;
}

/** The issuer's request to hold `amountCents`, for a new purchase or in addition to a hold. */
export interface AuthorizationRequest extends PurchaseFacts {
  requestId: string;
  amountCents: number;
  /** The webhook's id, to tell a retry from a new request when `requestId` may be shared. */
  messageId?: string;
  isOnline?: boolean;
  /** Whether the merchant can take less than `amountCents`, and ask for the rest in another way. */
  acceptsPartial?: boolean;
  isBalanceInquiry?: boolean;
}

/** A purchase's complete current state. We may never have been asked to authorize it. */
export interface PurchaseEvent extends PurchaseFacts, PurchaseAmounts {
  type: 'purchase.updated';
  revision: number;
  /**
   * The authorization requests that these amounts cover. A shared id is listed once for each
   * request. Any other approved request still holds its money.
   */
  requestIds: string[];
  declined?: { reason: DeclineReason; amountCents: number };
}

/** The card issuer has taken payment for cleared purchases, less refunds, from our cash there. */
export interface CollectionEvent {
  type: 'issuer.collected';
  collectionId: string;
  cents: number;
}

/** Something about a card has changed. We ask the issuer for its state, so the order of these does not matter. */
export interface CardEvent {
  type: 'card.changed';
  cardId: string;
  shipment?: { trackingNumber: string | null };
}

/** An online merchant wants the cardholder to approve a purchase (3-D Secure). */
export interface ApprovalEvent {
  type: 'approval.requested';
  approvalId: string;
  cardId: string;
  merchant: string;
  minor: number | null;
  currency: Currency;
  expiresAt: string;
}

/** A purchase's dispute has changed. We ask the issuer how. */
export interface DisputeEvent {
  type: 'dispute.changed';
  purchaseId: string;
}

export type PartnerEvent =
  | ApprovalEvent
  | CardEvent
  | DisputeEvent
  | AccountEvent
  | CollectionEvent
  | PayoutEvent
  | DepositEvent
  | IdentityEvent
  | PurchaseEvent
  | AnomalyEvent
  | UnknownEvent;

export interface Webhook {
  headers: Record<string, string | string[] | undefined>;
  /** The raw body, because the signature covers these exact bytes. */
  body: Buffer;
}

export interface WebhookSource {
  /** Checks the signature. Returns the webhook's id and the body to store, and never throws. */
  verifyWebhook(webhook: Webhook): { id: string; body: Buffer } | 'forged';
  /** Translates a stored body, or throws. Undefined means that the webhook needs no action. */
  readEvent(body: Buffer): PartnerEvent | undefined;
}
