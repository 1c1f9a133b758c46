import { string, type InferType } from 'yup';
import type { PayoutStatus } from '../../ports/payments';
import { GridError, onError, type GridClient } from './client';
import { gridId, instant, minorUnits, objectWithId } from './parse';
import { bankReferenceOf, isBankDebit, statusOf, transaction } from './transactions';

export const quoteReply = objectWithId.shape({
  status: string().required(),
  transactionId: gridId(),
  totalSendingAmount: minorUnits(),
  totalReceivingAmount: minorUnits(),
  expiresAt: instant().required(),
});

/** Grid's OpenAPI file has the first of these codes, and its guide has the second. */
export const tooLittleCash = {
  INSUFFICIENT_FUNDS: { state: 'unfunded' },
  INSUFFICIENT_BALANCE: { state: 'unfunded' },
} as const;

/** Refusals that can stop being true. Grid repeats even these for a key that it has seen. */
const isTemporaryRefusal = (error: unknown) =>
  error instanceof GridError &&
  error.meaning.kind !== 'final' &&
  (error.meaning.kind !== 'retry' ||
    [400, 403].includes(error.status) ||
    error.code === 'BANK_ACCOUNT_VALIDATION_PENDING');

/** Makes a call with its idempotency key, and after a temporary refusal, once more without it. */
const withKey = <Reply>(key: string, call: (idempotencyKey?: string) => Promise<Reply>) =>
  call(key).catch((error: unknown) => {
    if (isTemporaryRefusal(error)) return call();
    throw error;
  });

export interface Order {
  movementId: string;

  from: string;
  to: string;
  paymentRail?: string;
  terms: {
    lockedCurrencySide: 'SENDING' | 'RECEIVING';
    lockedCurrencyAmount: number;
    purposeOfPayment?: string;
    remittanceInformation?: string;
    statementDescriptor?: string;
  };
}

export interface Movement extends Pick<
  PayoutStatus,
  'state' | 'reason' | 'expiresAt' | 'bankReference'
> {
  quoteId: string;
  partnerTransactionId: string;
  sentMinor: number;
  receivedMinor?: number;
}

/**
 * Grid moves money by creating a quote and then executing it. It allows one quote for each of our
 * ids, and executes a quote only once, so every call here is safe to retry after a timeout.
 */
export function gridMovements(grid: GridClient) {
  async function find(movementId: string, signal: AbortSignal): Promise<Movement | undefined> {
    const query = { platformTransactionId: movementId };
    const listed = await grid.list('GET /transactions', transaction, { signal, query });
    const sides = listed.filter((side) => side.platformTransactionId === movementId);
    const found = sides.find(({ type }) => type === 'OUTGOING') ?? sides[0];
    if (!found) return undefined;
    // A bank debit states only what was received.
    const {
      quoteId,
      receivedAmount,
      sentAmount = isBankDebit(found) ? receivedAmount : undefined,
    } = found;
    if (!quoteId || !sentAmount) throw new Error('Grid lists a payment of ours without its quote');
    return {
      ...statusOf(found),
      quoteId,
      partnerTransactionId: found.id,
      bankReference: bankReferenceOf(found),
      sentMinor: sentAmount.amount,
      receivedMinor: receivedAmount?.amount,
    };
  }

  function quote({ movementId, from, to, paymentRail, terms }: Order, signal: AbortSignal) {
    const body = {
      source: { sourceType: 'ACCOUNT', accountId: from },
      destination: { destinationType: 'ACCOUNT', accountId: to, paymentRail },
      platformTransactionId: movementId,
      ...terms,
    };
    return withKey(`quote:${movementId}`, (idempotencyKey) =>
      grid.call('POST /quotes', quoteReply, { signal, body, idempotencyKey }).then(movementOf),
    );
  }

  const reread = ({ quoteId }: Movement, signal: AbortSignal) =>
    grid.call(`GET /quotes/${quoteId}`, quoteReply, { signal }).then(movementOf);

  /** Starts a movement of money by executing its quote. Does nothing if it already started. */
  async function start(movement: Movement, signal: AbortSignal): Promise<Movement> {
    const { state, quoteId } = movement;
    if (state !== 'unstarted') return movement;
    const outcome = await withKey(`execute:${quoteId}`, (idempotencyKey) =>
      grid.call(`POST /quotes/${quoteId}/execute`, quoteReply, { signal, idempotencyKey }),
    ).then(
      movementOf,
      onError({ SCA_SESSION_REQUIRED: 'logged_out', QUOTE_EXPIRED: 'over', 409: 'over' }),
    );
    if (outcome === 'logged_out') return { ...movement, state: 'challenged' };
    // The quote has expired, or another request has executed it.
    return outcome === 'over' ? reread(movement, signal) : outcome;
  }

  return { find, quote, reread, start };
}

export type Movements = ReturnType<typeof gridMovements>;

const movementOf = (quote: InferType<typeof quoteReply>): Movement => ({
  ...statusOf(quote),
  quoteId: quote.id,
  partnerTransactionId: quote.transactionId,
  sentMinor: quote.totalSendingAmount,
  receivedMinor: quote.totalReceivingAmount,
  expiresAt: new Date(quote.expiresAt),
});
