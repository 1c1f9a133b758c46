import type {
  Currency,
  DebitReturnReason,
  FailureReason,
  PartnerFees,
  PayoutCurrency,
  PayoutState,
  ReceivingDetail,
  ReceivingRail,
  RecipientCheck,
  RecipientDetails,
  Refusal,
  Transfer,
  WalletDeclaration,
} from '@family/core';
import type { CardIssuer } from './card-issuer';
import type { Challenger } from './challenger';
import type { Customers } from './customer';
import type { Finding } from './findings';
import type { PartnerEvent, WebhookSource } from './partner-events';
import type { DeliveryRecords } from './records';
import type { CashStatement, Period, StatementRequest, TimeLimit } from './statements';

/** A bank can return an ACH payment for 60 days, and the return takes some more to reach us. */
export const RETURN_WINDOW_DAYS = 70;

/** Receiving details from the partner. `holderName` defaults to the account owner's name. */
export type IssuedDetails = Partial<
  Omit<ReceivingDetail, 'id' | 'accountId' | 'rail' | 'state' | 'payment'>
> & {
  /**
   * Set if the details lead to an account that forwards each payment to the customer's dollar
   * account. The forwarding is then the deposit, and the arrival in this account is not.
   */
  forwardingAccountId?: string;
};

/** A quote that the sender confirmed. `transferId` is the idempotency key of all its calls. */
export interface PayoutQuote extends Pick<
  Transfer,
  'sourceCents' | 'targetCurrency' | 'targetMinor' | 'rail' | 'purpose'
> {
  /** Shown on the recipient's statement: the sender's message or name, or else our own reference. */
  reference: string;
  transferId: string;
  /** The account's owner, whose cash pays for it and who is the sender of record. */
  customerId: string;
  /** Whether to pay even if the recipient's bank holds another name. */
  nameAccepted: boolean;
}

export interface PayoutStatus {
  /**
   * `unstarted` can still be started. `challenged` is waiting for the customer's code. A payout
   * that expired before starting has `failed`. `unfunded` means that the call was refused, and did
   * nothing, because the customer's account holds too little cash.
   */
  state: PayoutState | 'unstarted' | 'challenged' | 'unfunded';
  /** Why it failed. For an `unstarted` payout, why the partner refused to start it. */
  reason?: FailureReason;
  partnerTransactionId?: string;
  /** The number by which the recipient's bank can trace the payment. */
  bankReference?: string;
  /** What the partner charges us for the payout, with fees. Known once it is prepared. */
  costCents?: number;
  /** Given for a prepared payout that has not started: after this time, it never can. */
  expiresAt?: Date;
}

interface InternalMovement {
  /** The idempotency key. Once a movement can never happen, another try needs a new one. */
  movementId: string;
  customerId: string;
}

/** Moves a deposit from the customer's account in its currency to their dollar account. */
export interface Conversion extends InternalMovement {
  minor: number;
  currency: Currency;
}

/** Moves dollars from the platform's account to the customer's, or with negative cents, back. */
export interface Settlement extends InternalMovement {
  cents: number;
}

/** A payment to or from a customer's own U.S. bank account. */
export interface BankMovement extends InternalMovement {
  bank: RecipientDetails;
  cents: number;
  /** Up to 10 characters, which the bank shows on its statement. */
  description: string;
}

export type MovementStatus =
  | { state: 'pending' | 'challenged' | 'failed' }
  // If the partner has quoted it, it can still be started once there is cash, until that expires.
  | { state: 'unfunded'; isQuoted?: boolean }
  | { state: 'completed'; sentMinor: number; receivedCents: number; partnerTransactionId: string };

export const canNeverMove = (status: MovementStatus | null) =>
  status?.state === 'failed' || (status?.state === 'unfunded' && !status.isQuoted);

/** A customer's transaction at the partner, with its event if it is a deposit or our payout. */
export interface BankChange {
  customerId?: string;
  event?: PartnerEvent;
}

/** The payment partner's API. A rejection, as after an abort, means an unknown outcome. */
export interface BankRails extends Customers, Challenger, DeliveryRecords {
  /** Issues receiving details, if the partner has the rail. A repeat gives the same ones. */
  issueDetails(
    rail: ReceivingRail,
    customerId: string,
    signal: AbortSignal,
  ): Promise<IssuedDetails | 'unavailable' | 'needs_login' | 'per_payment'>;
  /** Issues a CLABE for one payment of `minor` centavos, which will be credited as `cents`. */
  issueDetailsForPayment(
    payment: { customerId: string; minor: number },
    signal: AbortSignal,
  ): Promise<{ details: IssuedDetails; cents: number; expiresAt: Date }>;
  /** Says whose wallet an address is. Returns a page on which to prove it, if the partner wants that. */
  declareWallet(
    wallet: WalletDeclaration & { customerId: string; address: string; network: string },
    signal: AbortSignal,
  ): Promise<string | null>;

  getCorridor(
    currency: PayoutCurrency,
    signal: AbortSignal,
  ): Promise<PartnerFees & { minMinor: number }>;
  /** Asks the recipient's bank about their account. It moves no money, and is safe to repeat. */
  checkRecipient(
    customerId: string,
    recipient: RecipientDetails,
    signal: AbortSignal,
  ): Promise<RecipientCheck>;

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

  // Each of these two starts its movement, if it has not yet started, and returns the status.
  convertDeposit(conversion: Conversion, signal: AbortSignal): Promise<MovementStatus>;
  settle(settlement: Settlement, signal: AbortSignal): Promise<MovementStatus>;

  /** Pays a bank account by ACH from the platform's cash, once, and returns the status. Without `mayStart`, it only asks. */
  payFromPlatform(
    payment: BankMovement & { mayStart: boolean },
    signal: AbortSignal,
  ): Promise<PayoutStatus>;
  /**
   * Starts an ACH debit, unless it has started. It is then reported as a deposit. `not_yet` means that nothing
   * was started, as while the partner checks the account.
   */
  startDebit(
    debit: BankMovement,
    signal: AbortSignal,
  ): Promise<'started' | 'not_yet' | DebitReturnReason>;
  /** The current state of a deposit or payout, by its reference on a statement. Null if unknown. */
  findPayment(reference: string, signal: AbortSignal): Promise<PartnerEvent | null>;
  /** The transactions that began in the period, and older ones that failed or came back in it. */
  listBankChanges(period: Period, timeLimit: TimeLimit): AsyncIterable<BankChange>;
  /** The statement of a customer's dollar account, or with null, of the platform's. */
  readBankStatement(
    customerId: string | null,
    request: StatementRequest,
    timeLimit: TimeLimit,
  ): Promise<CashStatement>;

  checkBank(appUrl: string, timeLimit: TimeLimit): Promise<Finding[]>;
}

export type Payments = CardIssuer & BankRails & WebhookSource;
