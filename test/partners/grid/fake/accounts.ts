import { newId, page, refusal } from './http';

export const amountOf = (amount, code) => ({ amount, currency: { code } });

const reference = 'GRID4821';

// prettier-ignore
export const fundingDetails = {
  USD: [{ accountType: 'USD_ACCOUNT', paymentRails: ['ACH', 'WIRE'], accountNumber: '400012345678', routingNumber: '990000013', bankName: 'Sample Partner Bank', reference }],
  EUR: [{ accountType: 'EUR_ACCOUNT', paymentRails: ['SEPA'], iban: 'ES8999990001410000007310', swiftCode: 'SMPLESM0XXX', reference }],
  MXN: [{ accountType: 'MXN_ACCOUNT', paymentRails: ['SPEI'], clabeNumber: '012180000000048213', reference }],
  USDC: [
    { accountType: 'POLYGON_WALLET', address: `0x${'a1'.repeat(20)}`, assetType: 'USDC' },
    { accountType: 'BASE_WALLET', address: `0x${'b2'.repeat(20)}`, assetType: 'USDC' },
  ],
};

export function fakeAccounts({ now, conditions, customers }) {
  /** Internal and external alike, each with the `minor` units that it holds or has been paid. */
  const accounts = new Map();

  function open(kind, fields) {
    const account = { id: newId(kind), status: 'ACTIVE', minor: 0, changes: [], ...fields };
    accounts.set(account.id, account);
    return account;
  }

  /** Changes a balance. Without a transaction, it is one of Grid's own adjustments. */
  function adjust(account, minor, transactionId?) {
    if (minor === 0) return;
    account.minor += minor;
    const amount = amountOf(minor, account.currency);
    account.changes.push({ id: newId('BalanceChange'), transactionId, amount, effectiveAt: now() });
  }

  const accountOf = (customer, currency, types = /^INTERNAL/) =>
    [...accounts.values()].find(
      (each) =>
        each.customerId === customer.id && each.currency === currency && types.test(each.type),
    );

  /** An EU customer gets only a dollar account until their first login. */
  function openAccounts(customer) {
    const { id: customerId, currencies, login } = customer;
    if (!accountOf(customer, 'USD') && !login)
      open('InternalAccount', { customerId, currency: 'USDC', type: 'EMBEDDED_WALLET' });
    for (const currency of currencies) {
      if (
        accountOf(customer, currency) ||
        (login?.isLive === false && ['EUR', 'USDC'].includes(currency))
      )
        continue;
      const type = currency === 'USDC' ? 'INTERNAL_CRYPTO' : 'INTERNAL_FIAT';
      open('InternalAccount', { customerId, currency, type });
    }
  }

  const internal = ({ minor, currency, changes: _history, ...account }) => ({
    ...account,
    balance: amountOf(minor, currency),
    totalBalance: amountOf(minor, currency),
    fundingPaymentInstructions:
      account.type === 'EMBEDDED_WALLET'
        ? []
        : fundingDetails[currency].map((accountOrWalletInfo) => ({ accountOrWalletInfo })),
    createdAt: now(),
    updatedAt: now(),
  });

  const routes = {
    'GET /platform/internal-accounts': () => [200, { data: [internal(platform)] }],

    'GET /customers/internal-accounts': ({ query }) => {
      const found = [...accounts.values()].filter(
        ({ type, customerId, currency }) =>
          type && customerId === (query.customerId ?? customerId) && currency === query.currency,
      );
      const isLoggedOut = customers.get(query.customerId)?.login?.isLive === false;
      if (isLoggedOut && found.length > 0 && ['EUR', 'USDC'].includes(query.currency))
        return refusal(409, 'SCA_SESSION_REQUIRED');
      return page(found.map(internal), query, conditions.largestPage);
    },
    'POST /internal-accounts': ({ body }) => {
      if (!conditions.hasRuleBasedAccounts) return refusal(403, 'FORBIDDEN');
      // In the EU, a rule cannot forward to another internal account.
      if (customers.get(body.customerId).contactVerification) return refusal(400, 'INVALID_INPUT');
      return [201, internal(open('InternalAccount', body))];
    },

    'GET /internal-accounts/:id/balance-changes': ({
      id,
      query,
      query: { startDate, endDate },
    }) => {
      if (startDate >= endDate || endDate > now()) return refusal(400, 'INVALID_INPUT');
      if (Date.parse(now()) - Date.parse(endDate) < 60_000)
        return refusal(409, 'NOT_YET_AVAILABLE');
      const { changes, currency } = accounts.get(id);
      const before = (moment) => changes.filter(({ effectiveAt }) => effectiveAt < moment);
      const balanceAt = (moment) =>
        amountOf(
          before(moment).reduce((minor, { amount }) => minor + amount.amount, 0),
          currency,
        );
      const [, listed] = page(
        before(endDate).slice(before(startDate).length),
        query,
        conditions.largestPage,
      );
      return [
        200,
        {
          ...listed,
          startDate,
          endDate,
          openingBalance: balanceAt(startDate),
          closingBalance: balanceAt(endDate),
        },
      ];
    },
  };

  const platform = open('InternalAccount', { currency: 'USD', type: 'INTERNAL_FIAT' });
  return { routes, accounts, platform, open, openAccounts, accountOf, adjust, internal };
}
