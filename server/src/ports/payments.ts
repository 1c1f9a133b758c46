import type {
  Currency,
  FailureReason,
  PayoutCurrency,
  PayoutState,
  ReceivingDetail,
  ReceivingRail,
  RecipientDetails,
  Refusal,
  Transfer,
} from '@family/core';
import type { CardIssuer } from './card-issuer';
import type { Challenger } from './challenger';
import type { Customer } from './customer';
import type { WebhookSource } from './partner-events';

/** Receiving details from the partner. `holderName` defaults to the account owner's name. */
export type IssuedDetails = Partial<Omit<ReceivingDetail, 'id' | 'accountId' | 'rail' | 'state'>>;

/** A quote that the sender confirmed. `transferId` is the idempotency key of all its calls. */
export interface PayoutQuote extends Pick<
  Transfer,
  'sourceCents' | 'targetCurrency' | 'targetMinor' | 'rail' | 'reference'
> {
  transferId: string;
  customerId: string;
}

export interface PayoutStatus {
  /**
   * `unstarted` can still be started. `challenged` is waiting for the customer's code. A payout
   * that expired before starting has `failed`.
   */
  state: PayoutState | 'unstarted' | 'challenged';
  reason?: FailureReason;
  /** What the partner charges us for the payout, with fees. Known once it is prepared. */
  costCents?: number;
}

/** A request to move a deposit from the customer's partner account into ours, as dollars. */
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

/** The payment partner's API. A rejection, as after an abort, means an unknown outcome. */
export interface BankRails extends Challenger {
  /** Returns the partner's id for the person: the same one each time for one `userId`. */
  registerCustomer(customer: Customer, signal: AbortSignal): Promise<string>;

  /** Issues receiving details, if the partner has the rail. A repeat gives the same ones. */
  issueDetails(
    rail: ReceivingRail,
    customerId: string,
    signal: AbortSignal,
  ): Promise<IssuedDetails | 'unavailable'>;

  getPayoutLimits(currency: PayoutCurrency, signal: AbortSignal): Promise<{ minMinor: number }>;

  /** Why the partner cannot make this payout, apart from its minimum amount. Null if it can. */
  findObstacle(
    recipient: RecipientDetails,
    sourceCents: number,
    signal: AbortSignal,
  ): Promise<Refusal | null>;

  /** Gets the partner's quote for this transfer, the same one on every call. It moves no money. */
  preparePayout(
    quote: PayoutQuote,
    recipient: RecipientDetails,
    signal: AbortSignal,
  ): Promise<PayoutStatus>;

  /** Starts the prepared payout. Calling it again does not pay twice. */
  createPayout(
    quote: PayoutQuote,
    recipient: RecipientDetails,
    signal: AbortSignal,
  ): Promise<PayoutStatus>;

  getPayout(transferId: string, signal: AbortSignal): Promise<PayoutStatus>;

  /** Starts moving a deposit into our account, if not yet started, and returns the status. */
  sweepDeposit(sweep: Sweep, signal: AbortSignal): Promise<SweepStatus>;
}

export type Payments = CardIssuer & BankRails & WebhookSource;
