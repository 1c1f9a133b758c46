const categories = {
  R02: 'ADMINISTRATIVE',
  R03: 'ADMINISTRATIVE',
  R04: 'ADMINISTRATIVE',
  R10: 'UNAUTHORIZED',
};

/** A pull is a quote whose source is an external account. */
export const isPull = ({ source }) => Boolean(source.accountId?.startsWith('ExternalAccount:'));

export function endPull({ now, transactions, move }, quote, returnCode) {
  const returned = returnCode && {
    status: 'RETURNED',
    returnedAt: now(),
    returnCode,
    returnCategory: categories[returnCode],
  };
  const railDetails = { paymentRail: 'ACH', status: 'SETTLED', ...returned };
  Object.assign(transactions.get(quote.transactionId), {
    source: { ...quote.source, railDetails },
    failureReason: returnCode && 'QUOTE_EXECUTION_FAILED',
  });
  move(quote, returnCode ? 'FAILED' : 'COMPLETED');
}
