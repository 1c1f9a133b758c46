import { amountOf } from './accounts';
import { newId, page, refusal } from './http';

/** A quote says that it lasts this long, but it expires only when a test says so. */
const QUOTE_MS = 5 * 60_000;

export function fakeQuotes({ now, emit, conditions, customers, accounts, adjust, transactions }) {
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
    adjust(from, -change('PROCESSING', 'COMPLETED') * quote.totalSendingAmount, transaction.id);
    adjust(to, change('COMPLETED') * quote.totalReceivingAmount, transaction.id);
    Object.assign(quote, { status, scaChallenge: undefined });
    // An incoming transaction has its own list of reasons, with none for an unanswered code.
    Object.assign(transaction, { status, updatedAt: now() }, !to.type && { failureReason });
    if (isListed(transaction)) emit(`${transaction.type}_PAYMENT.${status}`, transaction);
    if (status === 'PROCESSING' && to.type) move(quote, 'COMPLETED');
  }

  const isListed = ({ quoteId, status }) =>
    !quoteId || conditions.listsUnexecuted || !['PENDING', 'EXPIRED'].includes(status);

  const filters = {
    platformTransactionId: (each, id) => each.platformTransactionId === id,
    status: (each, status) => each.status === status,
    accountIdentifier: (each, id) =>
      [each.source.accountId, each.destination.accountId].includes(id),
    startDate: (each, moment) => each.createdAt >= moment,
    endDate: (each, moment) => each.createdAt <= moment,
  };

  const routes = {
    'GET /transactions': ({ query }) => {
      const found = [...transactions.values()]
        .filter(isListed)
        .filter((each) =>
          Object.entries(query).every(([name, value]) => filters[name]?.(each, value) ?? true),
        );
      return page(
        query.sortOrder === 'asc' ? found : found.toReversed(),
        query,
        conditions.largestPage,
      );
    },

    'GET /transactions/:id': ({ id }) =>
      transactions.has(id) ? [200, transactions.get(id)] : refusal(404, 'TRANSACTION_NOT_FOUND'),

    'GET /quotes/:id': ({ id }) => [200, quotes.get(id)],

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
      const { id: customerId, platformCustomerId } = customers.get(
        from.customerId ?? to.customerId,
      );
      const expiresAt = new Date(Date.parse(shared.createdAt) + QUOTE_MS).toISOString();
      // The destination decides a transaction's type, so a move between internal accounts is incoming.
      const [type, direction] = to.type ? ['INCOMING', 'CREDIT'] : ['OUTGOING', 'DEBIT'];
      // prettier-ignore
      quotes.set(quoteId, {
        ...shared, id: quoteId, transactionId, expiresAt, feesIncluded: conditions.feeCents,
        sendingCurrency: { code: from.currency }, totalSendingAmount: sent,
        receivingCurrency: { code: to.currency }, totalReceivingAmount: received,
      });
      // prettier-ignore
      transactions.set(transactionId, {
        ...shared, id: transactionId, quoteId, type, direction,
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
