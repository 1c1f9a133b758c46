import { subDays } from 'date-fns';
import { string, type InferType } from 'yup';
import type { PartnerEvent } from '../../ports/partner-events';
import { RETURN_WINDOW_DAYS, type BankRails } from '../../ports/payments';
import { onError, type GridClient } from './client';
import { instant, objectWithId, parse } from './parse';
import { paymentEventOf } from './payment-events';
import { transaction } from './transactions';

const listed = objectWithId.shape({ customerId: string(), updatedAt: instant() });

/** Reads transactions from Grid's records, for when their webhooks have not come. */
export function gridHistory(
  grid: GridClient,
  platformAccountId: string,
): Pick<BankRails, 'findPayment' | 'listBankChanges'> {
  function eventOf(found: InferType<typeof listed>): PartnerEvent | undefined {
    try {
      // Grid's revisions follow the real time of day, whatever our own clock says.
      const sentAt = new Date().toISOString();
      return paymentEventOf(parse(transaction, found, 'transaction'), {
        platformAccountId,
        sentAt,
      });
    } catch {
      // One transaction that we cannot read must not hide all the others.
      return { type: 'anomaly', what: 'unreadable', partnerTransactionId: found.id };
    }
  }

  const changeOf = (found: InferType<typeof listed>) => ({
    customerId: found.customerId,
    event: eventOf(found),
  });

  async function find(reference: string, signal: AbortSignal) {
    if (/^Transaction:[\w-]+$/.test(reference))
      return grid
        .call(`GET /transactions/${reference}`, listed, { signal })
        .catch(onError({ 404: null }));
    const query = { platformTransactionId: reference };
    return (await grid.list('GET /transactions', listed, { signal, query }))[0];
  }

  return {
    async findPayment(reference, signal) {
      const found = await find(reference, signal);
      return (found && eventOf(found)) ?? null;
    },

    async *listBankChanges({ since, now }, timeLimit) {
      // Oldest first and with a fixed end, so that new transactions do not shift the pages.
      const between = (start: Date, end: Date, filter = {}) =>
        grid.each('GET /transactions', listed, {
          timeLimit,
          query: {
            startDate: start.toISOString(),
            endDate: end.toISOString(),
            sortOrder: 'asc',
            ...filter,
          },
        });

      for await (const found of between(since, now)) yield changeOf(found);

      // Grid cannot list by the time of a change, so returns are sought among the failed payments.
      for await (const found of between(subDays(since, RETURN_WINDOW_DAYS), since, {
        status: 'FAILED',
      }))
        if (!found.updatedAt || new Date(found.updatedAt) >= since) yield changeOf(found);
    },
  };
}
