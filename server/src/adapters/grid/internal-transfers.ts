import { meaningOf } from '../../ports/partner-error';
import type { BankRails, MovementStatus } from '../../ports/payments';
import type { Accounts } from './accounts';
import { onError } from './client';
import { tooLittleCash, type Movements, type Order } from './movements';

/** A quote that Grid refused was never made, so another attempt can safely use a new id. */
function statusAfterRefusal(error: unknown): MovementStatus {
  return meaningOf(error).kind === 'final' ? { state: 'failed' } : onError(tooLittleCash)(error);
}

/** Moves money between two accounts at Grid, by a quote like any other payment's. */
export function gridInternalTransfers(
  { accounts, movements }: { accounts: Accounts; movements: Movements },
  platformAccountId: string,
): Pick<BankRails, 'convertDeposit' | 'settle'> {
  async function move(order: Order, signal: AbortSignal): Promise<MovementStatus> {
    const quoted =
      (await movements.find(order.movementId, signal)) ??
      (await movements.quote(order, signal).catch(statusAfterRefusal));
    if (!('quoteId' in quoted)) return quoted;

    const started = await movements.start(quoted, signal).catch(onError(tooLittleCash));
    if (started.state === 'unfunded') return { state: 'unfunded', isQuoted: true };
    const { state, sentMinor, receivedMinor, partnerTransactionId } = started;
    if (state === 'failed' || state === 'returned') return { state: 'failed' };
    if (state !== 'completed') return { state: state === 'challenged' ? state : 'pending' };
    if (receivedMinor === undefined)
      throw new Error('Grid has not said what a transfer brought in');
    return { state, sentMinor, receivedCents: receivedMinor, partnerTransactionId };
  }

  return {
    async convertDeposit({ movementId, customerId, minor, currency }, signal) {
      const [{ id: from }, { id: to }] = await Promise.all([
        accounts.holding(customerId, currency, signal),
        accounts.holding(customerId, 'USD', signal),
      ]);
      const terms = { lockedCurrencySide: 'SENDING', lockedCurrencyAmount: minor } as const;
      return move({ movementId, from, to, terms }, signal);
    },

    async settle({ movementId, customerId, cents }, signal) {
      const { id } = await accounts.holding(customerId, 'USD', signal);
      // The customer's side is the exact one, so that the platform pays any fee.
      const [from, to, lockedCurrencySide] =
        cents > 0
          ? ([platformAccountId, id, 'RECEIVING'] as const)
          : ([id, platformAccountId, 'SENDING'] as const);
      const terms = { lockedCurrencySide, lockedCurrencyAmount: Math.abs(cents) };
      return move({ movementId, from, to, terms }, signal);
    },
  };
}
