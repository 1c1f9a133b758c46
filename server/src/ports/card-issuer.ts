import type {
  AccountStatus,
  CardPagePurpose,
  CardPinState,
  CardState,
  DisputedKind,
  DisputeState,
  OwnDeclineReason,
  ShippingAddress,
  WalletChallenge,
  WalletPass,
} from '@family/core';
import type { Customer, CustomerUpdate } from './customer';
import type { Finding } from './findings';
import type { AuthorizationRequest, PartnerEvent, PurchaseEvent, Webhook } from './partner-events';
import type { CashStatement, Period, StatementRequest, TimeLimit } from './statements';

export interface Decision {
  /** Why the request is declined, or null if it is approved. */
  reason: OwnDeclineReason | null;
  /** Set if only this part of the amount is approved. */
  partialCents?: number;
  /** The answer to a balance inquiry. */
  availableCents?: number;
}

export type Shipment = ShippingAddress & { givenName: string; familyName?: string };

export interface CardStatus {
  /** The last day on which the card works. */
  expiresOn: string | null;
  pinState: CardPinState;
}

export interface DisputeClaim {
  purchaseId: string;
  cents: number;
  kind: DisputedKind;
  isCash: boolean;
  note: string | null;
  openedAt: Date;
}

export type DisputeOutcome = Exclude<DisputeState, 'waiting'>;

/** What our card page needs to show the issuer's own fields. */
export interface HostedFields {
  /** The origin of the fields' frames, as a content security policy names it. */
  origin: string;
  /**
   * JavaScript modules by file name. `issuer.js` exports `showDetails(session, slots, styles)`, and
   * `askForPin(session, slot, styles)`, which resolves to a function that submits the PIN.
   */
  modules: Record<string, string>;
}

/** The card issuer's API. `card` is the issuer's card id. A rejection means an unknown outcome. */
export interface CardIssuer {
  /** Returns the issuer's id for the person: the same one each time for one `userId`. */
  registerCardHolder(customer: Customer, signal: AbortSignal): Promise<string>;

  /** Brings the issuer's record of a cardholder up to date. `closed` cannot be undone. */
  updateCardHolder(
    holder: {
      userId: string;
      cardHolderId: string;
      status: AccountStatus;
      details?: CustomerUpdate;
    },
    signal: AbortSignal,
  ): Promise<void>;

  /** Creates an active virtual card or, with `shipTo`, an inactive plastic one. `cardId` is the idempotency key. */
  createCard(
    user: { cardHolderId: string; cardId: string; shipTo?: Shipment },
    signal: AbortSignal,
  ): Promise<{ partnerCardId: string; last4: string }>;

  setCardState(
    card: string,
    state: Exclude<CardState, 'ordered'>,
    signal: AbortSignal,
  ): Promise<void>;

  getCard(card: string, signal: AbortSignal): Promise<CardStatus>;
  /** Gives a card a later expiry date. The old plastic works until the card is next set to `active`. Each call renews again. */
  renewCard(card: string, shipTo: Shipment, signal: AbortSignal): Promise<CardStatus>;
  unblockPin(card: string, signal: AbortSignal): Promise<void>;

  /** Resolves to `over` if the request has expired or already has an answer. */
  answerApproval(
    approvalId: string,
    approved: boolean,
    signal: AbortSignal,
  ): Promise<'taken' | 'over'>;
  /** Files a dispute unless the purchase already has one, and returns how it stands. */
  fileDispute(claim: DisputeClaim, signal: AbortSignal): Promise<DisputeOutcome>;
  /** Withdraws a purchase's dispute, if it has an open one. */
  withdrawDispute(purchaseId: string, signal: AbortSignal): Promise<void>;

  hostedFields: HostedFields;
  // The next two calls return secrets, which are never stored, logged or cached.
  /** Returns a one-time session for the hosted fields, on a page at `origin`. */
  openCardSession(
    card: string,
    page: { purpose: CardPagePurpose; origin: string },
    signal: AbortSignal,
  ): Promise<string>;
  provisionWallet(
    card: string,
    challenge: WalletChallenge,
    signal: AbortSignal,
  ): Promise<WalletPass>;

  /** A purchase's current state, or null if the issuer has no record of it. */
  findPurchase(purchaseId: string, signal: AbortSignal): Promise<PurchaseEvent | null>;
  /** An event for each purchase that changed in the period, and for each collection. */
  listCardEvents(period: Period, timeLimit: TimeLimit): AsyncIterable<PartnerEvent>;
  /** The statement of our money at the issuer. Its lines are purchases' clearings and refunds. */
  readIssuerStatement(request: StatementRequest, timeLimit: TimeLimit): Promise<CashStatement>;

  checkIssuer(appUrl: string, timeLimit: TimeLimit): Promise<Finding[]>;

  /** Verifies and parses an authorization request. Gives `refund` if it is for a refund. */
  readAuthorization(webhook: Webhook): AuthorizationRequest | 'refund' | 'forged';

  /** Builds the reply, in the issuer's format. */
  answerAuthorization(decision: Decision): object;
}
