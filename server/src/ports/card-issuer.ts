import type {
  AccountStatus,
  CardDetails,
  CardState,
  DeclineReason,
  WalletChallenge,
  WalletPass,
} from '@family/core';
import type { Customer, CustomerUpdate } from './customer';
import type { Finding } from './findings';
import type { AuthorizationRequest, PartnerEvent, PurchaseEvent, Webhook } from './partner-events';
import type { CashStatement, Period, StatementRequest, TimeLimit } from './statements';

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

  /** Creates an active card. `cardId` is the idempotency key. */
  createCard(
    user: { cardHolderId: string; cardId: string },
    signal: AbortSignal,
  ): Promise<{ partnerCardId: string; last4: string }>;

  setCardState(
    card: string,
    state: Exclude<CardState, 'ordered'>,
    signal: AbortSignal,
  ): Promise<void>;

  // The next three calls carry card secrets, which are never stored, logged or cached.
  revealCard(card: string, signal: AbortSignal): Promise<CardDetails>;
  setCardPin(card: string, pin: string, signal: AbortSignal): Promise<void>;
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

  /** Builds the reply that approves (null) or declines, in the issuer's format. */
  answerAuthorization(declineReason: DeclineReason | null): object;
}
