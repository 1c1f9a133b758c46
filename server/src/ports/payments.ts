import type {
  FailureReason,
  PayoutCurrency,
  PayoutState,
  PersonalDetails,
  ReceivingDetail,
  ReceivingRail,
  RecipientDetails,
  Transfer,
} from '@family/core';
import type { CardIssuer } from './card-issuer';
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
  /** `unstarted` may still start. One that never can, its time having run out, has `failed`. */
  state: PayoutState | 'unstarted';
  reason?: FailureReason;
}

/** A call rejects when its signal aborts. A rejection is an unknown outcome, never a no. */
export interface BankRails {
  /** Returns the partner's id for the person: the same one each time for one `userId`. */
  registerCustomer(customer: Customer, signal: AbortSignal): Promise<string>;

  /** Returns the same details each time for one rail and customer. */
  issueDetails(
    rail: ReceivingRail,
    customerId: string,
    signal: AbortSignal,
  ): Promise<IssuedDetails>;

  getPayoutLimits(currency: PayoutCurrency, signal: AbortSignal): Promise<{ minMinor: number }>;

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
}

export type Payments = CardIssuer & BankRails & WebhookSource;
