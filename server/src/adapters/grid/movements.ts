import { string, type InferType } from 'yup';
import type { PayoutStatus } from '../../ports/payments';
import { onError, type GridClient } from './client';
import { objectWithId, minorUnits } from './parse';
import { statusOf, transaction } from './transactions';

export const quoteReply = objectWithId.shape({
  status: string().required(),
  totalSendingAmount: minorUnits(),
  totalReceivingAmount: minorUnits(),
});

interface Order {
  movementId: string;
  /** The customer who is recorded as the sender, whichever account funds the payment. */
  customerId: string;
  from: string;
  to: string;
  terms: {
    lockedCurrencySide: 'SENDING' | 'RECEIVING';
    lockedCurrencyAmount: number;
    purposeOfPayment?: string;
    remittanceInformation?: string;
  };
}

export interface Movement extends Pick<PayoutStatus, 'state' | 'reason'> {
  quoteId: string;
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
    const { quoteId, sentAmount, receivedAmount } = found;
    if (!quoteId || !sentAmount) throw new Error('Grid lists a payment of ours without its quote');
    return {
      ...statusOf(found),
      quoteId,
      sentMinor: sentAmount.amount,
      receivedMinor: receivedAmount?.amount,
    };
  }

  async function quote({ movementId, customerId, from, to, terms }: Order, signal: AbortSignal) {
    const body = {
      source: { sourceType: 'ACCOUNT', accountId: from, customerId },
      destination: { destinationType: 'ACCOUNT', accountId: to },
      platformTransactionId: movementId,
      ...terms,
    };
    const idempotencyKey = `quote:${movementId}`;
    return movementOf(
      await grid.call('POST /quotes', quoteReply, { signal, body, idempotencyKey }),
    );
  }

  /** Starts a movement of money by executing its quote. Does nothing if it already started. */
  async function start(movement: Movement, signal: AbortSignal): Promise<Movement> {
    const { state, quoteId } = movement;
    if (state !== 'unstarted') return movement;
    const execute = (idempotencyKey?: string) =>
      grid
        .call(`POST /quotes/${quoteId}/execute`, quoteReply, { signal, idempotencyKey })
        .then(movementOf, onError({ SCA_SESSION_REQUIRED: 'logged_out' }));

    const first = await execute(`execute:${quoteId}`);
    // After a login, Grid still repeats its `logged_out` error for the old key, so use a new one.
    const outcome = first === 'logged_out' ? await execute() : first;
    return outcome === 'logged_out' ? { ...movement, state: 'challenged' } : outcome;
  }

  return { find, quote, start };
}

export type Movements = ReturnType<typeof gridMovements>;

const movementOf = (quote: InferType<typeof quoteReply>): Movement => ({
  ...statusOf(quote),
  quoteId: quote.id,
  sentMinor: quote.totalSendingAmount,
  receivedMinor: quote.totalReceivingAmount,
});
