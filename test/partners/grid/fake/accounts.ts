import { newId, page, refusal } from './http';

export const amountOf = (amount, code) => ({ amount, currency: { code } });

const reference = 'GRID4821';

// prettier-ignore
const fundingDetails = {
  USD: [{ accountType: 'USD_ACCOUNT', paymentRails: ['ACH', 'WIRE'], accountNumber: '400012345678', routingNumber: '990000013', bankName: 'Sample Partner Bank', reference }],
  EUR: [{ accountType: 'EUR_ACCOUNT', paymentRails: ['SEPA'], iban: 'ES8999990001410000007310', swiftCode: 'SMPLESM0XXX', reference }],
  MXN: [{ accountType: 'MXN_ACCOUNT', paymentRails: ['SPEI'], clabeNumber: '012180000000048213', reference }],
  USDC: [
    { accountType: 'POLYGON_WALLET', address: `0x${'a1'.repeat(20)}`, assetType: 'USDC' },
    { accountType: 'BASE_WALLET', address: `0x${'b2'.repeat(20)}`, assetType: 'USDC' },
  ],
};

const minSendingAmounts = { PHP: 1_78, MXN: 64, EUR: 21_60 };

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

  function openAccounts({ id: customerId, currencies }) {
    open('InternalAccount', { customerId, currency: 'USDC', type: 'EMBEDDED_WALLET' });
    for (const currency of currencies) {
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

  const external = ({ minor: _paid, changes: _history, accountInfo, ...account }) => ({
    ...account,
    accountInfo: { ...accountInfo, paymentRails: ['BANK_TRANSFER'] },
    beneficiaryVerificationStatus: conditions.nameCheck,
  });

  const routes = {
    'GET /customers/internal-accounts': ({ query }) => {
      const found = [...accounts.values()].filter(
        ({ type, customerId, currency }) =>
          type && customerId === query.customerId && currency === query.currency,
      );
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

    'POST /customers/external-accounts': ({ body }) => {
      const { platformAccountId, currency, accountInfo } = body;
      const known = [...accounts.values()].find(
        (each) => each.platformAccountId === platformAccountId,
      );
      if (known) return refusal(409, 'DUPLICATE_EXTERNAL_ACCOUNT', { externalAccountId: known.id });
      if (currency === 'PHP' && !conditions.banks.includes(accountInfo.bankName))
        return refusal(400, 'INVALID_BANK_ACCOUNT');
      return [201, external(open('ExternalAccount', body))];
    },
    'GET /customers/external-accounts/:id': ({ id }) => [200, external(accounts.get(id))],
    'GET /discoveries': ({ query }) => [
      200,
      { data: conditions.banks.map((bankName) => ({ bankName, displayName: bankName, ...query })) },
    ],
    'GET /exchange-rates': ({ query: { destinationCurrency: code } }) => {
      const rate = {
        sourceCurrency: { code: 'USD' },
        destinationCurrency: { code },
        destinationPaymentRail: 'BANK_TRANSFER',
        sendingAmount: 100_00,
        receivingAmount: Math.round(100_00 * conditions.minorPerCent[code]),
        exchangeRate: 1 / conditions.minorPerCent[code],
        minSendingAmount: minSendingAmounts[code],
        maxSendingAmount: conditions.maxSendingAmount,
        fees: { total: conditions.feeCents },
        corridorStatus: conditions.corridorStatus,
        updatedAt: now(),
      };
      return [200, { data: [rate] }];
    },
  };

  const platform = open('InternalAccount', { currency: 'USD', type: 'INTERNAL_FIAT' });
  return { routes, accounts, platform, openAccounts, accountOf, adjust };
}
