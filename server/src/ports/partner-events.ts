import type {
  Currency,
  DepositRail,
  DepositState,
  FailureReason,
  PayoutState,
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

export interface IdentityEvent {
  type: 'identity.decided';
  attemptId: string;
  /** Null when approved. */
  rejection: RejectionReason | null;
}

export type PartnerEvent = PayoutEvent | DepositEvent | IdentityEvent;

export interface Webhook {
  headers: Record<string, string | string[] | undefined>;
  /** Untouched, because the signature covers these very bytes. */
  body: Buffer;
}

export interface WebhookSource {
  /** Checks the signature, and translates. A webhook of no interest to us has no `event`. */
  readWebhook(webhook: Webhook): { id: string; event?: PartnerEvent } | 'forged';
}
