import { amountOf } from './accounts';
import { newId, page, refusal } from './http';

/** Nothing here runs out by itself: a test says when. */
export const expiresAt = '2100-01-01T00:00:00Z';

export function fakeQuotes({ now, emit, conditions, customers, accounts, transactions }) {
  const quotes = new Map();

  function price({ lockedCurrencySide, lockedCurrencyAmount: locked }, from, to) {
    const { minorPerCent, feeCents } = conditions;
    return lockedCurrencySide === 'SENDING'
      ? [locked, Math.round(locked / minorPerCent[from.currency])]
      : [Math.round(locked / minorPerCent[to.currency]) + feeCents, locked];
  }

  function move(quote, status, failureReason?) {
    const transaction = transactions.get(quote.transactionId);
    const [from, to] = [quote.source, quote.destination].map(({ accountId }) =>
      accounts.get(accountId),
    );
    const change = (...statuses) => statuses.includes(status) - statuses.includes(quote.status);
    from.minor -= change('PROCESSING', 'COMPLETED') * quote.totalSendingAmount;
    to.minor += change('COMPLETED') * quote.totalReceivingAmount;

    Object.assign(quote, { status, scaChallenge: undefined });
    emit(
      `OUTGOING_PAYMENT.${status}`,
      Object.assign(transaction, { status, failureReason, updatedAt: now() }),
    );
    if (status === 'PROCESSING' && to.type) {
      move(quote, 'COMPLETED');
      emit('INCOMING_PAYMENT.COMPLETED', { ...transaction, type: 'INCOMING', direction: 'CREDIT' });
    }
  }

  const routes = {
    'GET /transactions': ({ query }) => {
      const found = [...transactions.values()].filter(
        ({ platformTransactionId, status }) =>
          platformTransactionId === query.platformTransactionId &&
          (conditions.listsUnexecuted || status !== 'PENDING'),
      );
      return page(found, query, conditions.largestPage);
    },

    'POST /quotes': ({ body }) => {
      const { source, destination, platformTransactionId } = body;
      if (quoteFor(platformTransactionId)) return refusal(409, 'DUPLICATE_PLATFORM_TRANSACTION_ID');
      if (conditions.corridorStatus !== 'OPEN') return refusal(403, 'CORRIDOR_UNDER_OUTAGE');
      const [from, to] = [source, destination].map(({ accountId }) => accounts.get(accountId));
      const [sent, received] = price(body, from, to);
      const [quoteId, transactionId] = [newId('Quote'), newId('Transaction')];
      const shared = {
        source,
        destination,
        status: 'PENDING',
        exchangeRate: sent / received,
        createdAt: now(),
      };
      const { id: customerId, platformCustomerId } = customers.get(source.customerId);
      // prettier-ignore
      quotes.set(quoteId, {
        ...shared, id: quoteId, transactionId, expiresAt, feesIncluded: conditions.feeCents,
        sendingCurrency: { code: from.currency }, totalSendingAmount: sent,
        receivingCurrency: { code: to.currency }, totalReceivingAmount: received,
      });
      // prettier-ignore
      transactions.set(transactionId, {
        ...shared, id: transactionId, quoteId, type: 'OUTGOING', direction: 'DEBIT',
        customerId, platformCustomerId, platformTransactionId,
        sentAmount: amountOf(sent, from.currency), receivedAmount: amountOf(received, to.currency),
      });
      move(quotes.get(quoteId), 'PENDING');
      return [200, quotes.get(quoteId)];
    },
  };

  const quoteFor = (ourId) =>
    [...quotes.values()].find(
      ({ transactionId }) => transactions.get(transactionId).platformTransactionId === ourId,
    );

  return { routes, quotes, quoteFor, move };
}
