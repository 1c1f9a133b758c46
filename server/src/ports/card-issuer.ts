import type {
  CardDetails,
  CardState,
  DeclineReason,
  WalletChallenge,
  WalletPass,
} from '@family/core';
import type { AuthorizationRequest, Webhook } from './partner-events';
import type { Customer } from './payments';

/** A `card` is the issuer's id for one. As with the bank, a rejection is an unknown outcome. */
export interface CardIssuer {
  /** Returns the issuer's id for the person: the same one each time for one `userId`. */
  registerCardHolder(customer: Customer, signal: AbortSignal): Promise<string>;

  /** Makes an active card, once for each `cardId` of ours however often it is called. */
  createCard(
    user: { cardHolderId: string; cardId: string },
    signal: AbortSignal,
  ): Promise<{ partnerCardId: string; last4: string }>;

  setCardState(
    card: string,
    state: Exclude<CardState, 'ordered'>,
    signal: AbortSignal,
  ): Promise<void>;

  // These three pass through the server, and are never stored, logged or cached.
  revealCard(card: string, signal: AbortSignal): Promise<CardDetails>;
  setCardPin(card: string, pin: string, signal: AbortSignal): Promise<void>;
  provisionWallet(
    card: string,
    challenge: WalletChallenge,
    signal: AbortSignal,
  ): Promise<WalletPass>;

  /** Checks the signature, and translates. A merchant may also ask before it sends a `refund`. */
  readAuthorization(webhook: Webhook): AuthorizationRequest | 'refund' | 'forged';

  /** The reply that approves (null) or declines, in the issuer's words. */
  answerAuthorization(declineReason: DeclineReason | null): object;
}
