import { amountOf, fundingDetails } from './accounts';
import { missingAgreement } from './agreements';
import { endingOf } from './external-accounts';
import { newId, page, refusal } from './http';
import { priceOf } from './prices';
import { isPull } from './pulls';

/** From Grid's table of corridors. Each of these needs a purpose, and refuses the ones listed. */
const refusedPurposes = {
  PHP: ['DONATION'],
  EUR: [],
  GBP: ['DONATION'],
  INR: ['EDUCATION', 'HEALTH_OR_MEDICAL', 'TAX_PAYMENT', 'LOAN_PAYMENT', 'DONATION'],
  VND: ['DONATION'],
};

/** A quote says that it lasts this long, but it expires only when a test says so. */
const QUOTE_MS = 5 * 60_000;

export function fakeQuotes({ now, emit, conditions, customers, accounts, adjust, transactions }) {
  const quotes = new Map();

  /** A quote that is paid from outside has no account to take the money from. */
  const accountAt = ({ accountId, customerId, currency }) =>
    accounts.get(accountId) ?? { customerId, currency, minor: 0, changes: [] };

  function refusalToQuote(request, from, to) {
    const { platformTransactionId, purposeOfPayment, destination, statementDescriptor } = request;
    if (isPull(request) && conditions.isValidatingBanks)
      return refusal(409, 'BANK_ACCOUNT_VALIDATION_PENDING');
    if (statementDescriptor && !isPull(request) && destination.paymentRail !== 'ACH')
      return refusal(400, 'INVALID_INPUT');
    if (platformTransactionId && quoteFor(platformTransactionId))
      return refusal(409, 'DUPLICATE_PLATFORM_TRANSACTION_ID');
    if (endingOf(to) === '014') return refusal(403, 'CORRIDOR_UNDER_MAINTENANCE');
    if (conditions.corridorStatus !== 'OPEN' || endingOf(to) === '015')
      return refusal(403, 'CORRIDOR_UNDER_OUTAGE');
    if (!from.id && customers.get(from.customerId).contactVerification)
      return refusal(400, 'INVALID_INPUT');
    if (to.type) return undefined;

    const hasRail =
      !destination.paymentRail ||
      conditions.paymentRails[to.currency].includes(destination.paymentRail);
    const refused = refusedPurposes[to.currency];
    const hasPurpose = !refused || (purposeOfPayment && !refused.includes(purposeOfPayment));
    return hasRail && hasPurpose
      ? missingAgreement(customers.get(to.customerId), conditions)
      : refusal(400, 'INVALID_INPUT');
  }

  /** A refund has its own state. `move` has already put a failed payout's money back, so a failed refund takes it out again. */
  function refund(quote, status, reason = 'TRANSACTION_FAILED') {
    const transaction = transactions.get(quote.transactionId);
    const direction = (status === 'COMPLETED') - (quote.status === 'FAILED');
    adjust(accountAt(quote.source), direction * quote.totalSendingAmount, transaction.id);
    Object.assign(transaction, {
      refund: { reference: 'REFUND-1', initiatedAt: now(), status, reason },
      updatedAt: now(),
    });
    emit(`OUTGOING_PAYMENT.REFUND_${status}`, transaction);
  }

  function move(quote, status, failureReason?) {
    const transaction = transactions.get(quote.transactionId);
    const [from, to] = [quote.source, quote.destination].map(accountAt);
    const change = (...statuses) => statuses.includes(status) - statuses.includes(quote.status);
    adjust(from, -change('PROCESSING', 'COMPLETED') * quote.totalSendingAmount, transaction.id);
    // A returned pull takes the account no lower than zero.
    const least = isPull(quote) ? -to.minor : -Infinity;
    adjust(to, Math.max(change('COMPLETED') * quote.totalReceivingAmount, least), transaction.id);
    Object.assign(quote, { status, scaChallenge: undefined });
    // An incoming transaction has its own list of reasons, with none for an unanswered code.
    Object.assign(transaction, { status, updatedAt: now() }, !to.type && { failureReason });
    if (isListed(transaction)) emit(`${transaction.type}_PAYMENT.${status}`, transaction);
    if (status === 'PROCESSING' && to.type && !isPull(quote)) move(quote, 'COMPLETED');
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
      const [from, to] = [source, destination].map(accountAt);
      const refused = refusalToQuote(body, from, to);
      if (refused) return refused;

      const [sent, received] = priceOf(body, from.currency, to.currency, conditions);
      if (received === 0) return refusal(400, 'AMOUNT_OUT_OF_RANGE');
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
      const type = to.type ? 'INCOMING' : 'OUTGOING';
      const direction = to.type && !isPull(body) ? 'CREDIT' : 'DEBIT';
      const railDetails =
        destination.paymentRail === 'RTP'
          ? { paymentRail: 'RTP', status: 'SETTLED', transactionId: 'RTP20270310' }
          : undefined;
      // prettier-ignore
      quotes.set(quoteId, {
        ...shared, id: quoteId, transactionId, expiresAt, feesIncluded: conditions.feeCents,
        ...(!source.accountId && { paymentInstructions: fundingDetails[from.currency].map((accountOrWalletInfo) => ({ accountOrWalletInfo })) }),
        sendingCurrency: { code: from.currency }, totalSendingAmount: sent,
        receivingCurrency: { code: to.currency }, totalReceivingAmount: received,
      });
      // prettier-ignore
      transactions.set(transactionId, {
        ...shared, id: transactionId, quoteId, type, direction, destination: { ...destination, railDetails },
        customerId, platformCustomerId, platformTransactionId,
        sentAmount: isPull(body) ? undefined : amountOf(sent, from.currency), receivedAmount: amountOf(received, to.currency),
      });
      move(quotes.get(quoteId), 'PENDING');
      return [200, quotes.get(quoteId)];
    },
  };

  const quoteFor = (ourId) =>
    [...quotes.values()].find(
      ({ transactionId }) => transactions.get(transactionId).platformTransactionId === ourId,
    );

  return { routes, quotes, quoteFor, move, refund };
}
