import type {
  Currency,
  FailureReason,
  PayoutCurrency,
  PayoutState,
  PersonalDetails,
  ReceivingDetail,
  ReceivingRail,
  RecipientDetails,
  Refusal,
  Transfer,
} from '@family/core';
import type { CardIssuer } from './card-issuer';
import type { Challenger } from './challenger';
import type { WebhookSource } from './partner-events';

export interface Customer extends PersonalDetails {
  userId: string;
  email: string;
  /** When, and from which IP address, they accepted the terms. */
  consent: { at: Date; ip: string };
}

/** The holder is the account's owner, unless the partner names another. */
export type IssuedDetails = Partial<Omit<ReceivingDetail, 'id' | 'accountId' | 'rail' | 'state'>>;

/** Our confirmed quote. `transferId` is the idempotency key of every call about it. */
export interface PayoutQuote extends Pick<
  Transfer,
  'sourceCents' | 'targetCurrency' | 'targetMinor' | 'rail' | 'reference'
> {
  transferId: string;
  customerId: string;
}

export interface PayoutStatus {
  /**
   * `unstarted` may still start, and `challenged` will once the customer gives a code. One that
   * never can, its time having run out, has `failed`.
   */
  state: PayoutState | 'unstarted' | 'challenged';
  reason?: FailureReason;
  /** What the partner takes from our account for it, fees included. Known once it is prepared. */
  costCents?: number;
}

/** The moving of one landed deposit into our own account, as dollars. */
export interface Sweep {
  /** The idempotency key. A sweep that has failed needs a new one. */
  movementId: string;
  customerId: string;
  partnerAccountId: string;
  minor: number;
  currency: Currency;
}

export type SweepStatus =
  | { state: 'pending' | 'challenged' }
  | { state: 'completed'; pooledCents: number }
  | { state: 'failed'; reason?: FailureReason };

/** A call rejects when its signal aborts. A rejection is an unknown outcome, never a no. */
export interface BankRails extends Challenger {
  /** Returns the partner's id for the person: the same one each time for one `userId`. */
  registerCustomer(customer: Customer, signal: AbortSignal): Promise<string>;

  /** Returns the same details each time for one rail and customer, unless it lacks the rail. */
  issueDetails(
    rail: ReceivingRail,
    customerId: string,
    signal: AbortSignal,
  ): Promise<IssuedDetails | 'unavailable'>;

  getPayoutLimits(currency: PayoutCurrency, signal: AbortSignal): Promise<{ minMinor: number }>;

  /** Why the partner cannot make this payout, its minimum aside, or null if it can. */
  findObstacle(
    recipient: RecipientDetails,
    sourceCents: number,
    signal: AbortSignal,
  ): Promise<Refusal | null>;

  /** Gets the one partner quote that can pay this transfer. Moves no money. */
  preparePayout(
    quote: PayoutQuote,
    recipient: RecipientDetails,
    signal: AbortSignal,
  ): Promise<PayoutStatus>;

  /** Starts the prepared payout, once however often it is called. */
  createPayout(
    quote: PayoutQuote,
    recipient: RecipientDetails,
    signal: AbortSignal,
  ): Promise<PayoutStatus>;

  getPayout(transferId: string, signal: AbortSignal): Promise<PayoutStatus>;

  /** Starts a sweep, once however often it is called, and says how it stands. */
  sweepDeposit(sweep: Sweep, signal: AbortSignal): Promise<SweepStatus>;
}

export type Payments = CardIssuer & BankRails & WebhookSource;
