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

export function fakeAccounts({ now, conditions }) {
  /** Internal and external alike, each with the `minor` units that it holds or has been paid. */
  const accounts = new Map();

  function open(kind, fields) {
    const account = { id: newId(kind), status: 'ACTIVE', minor: 0, ...fields };
    accounts.set(account.id, account);
    return account;
  }

  function openAccounts({ id: customerId, currencies }) {
    open('InternalAccount', { customerId, currency: 'USDC', type: 'EMBEDDED_WALLET' });
    for (const currency of currencies) {
      const type = currency === 'USDC' ? 'INTERNAL_CRYPTO' : 'INTERNAL_FIAT';
      open('InternalAccount', { customerId, currency, type });
    }
  }

  const internal = ({ minor, currency, ...account }) => ({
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

  const external = ({ minor: _paid, accountInfo, ...account }) => ({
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

  const pool = open('InternalAccount', {
    currency: 'USD',
    type: 'INTERNAL_FIAT',
    minor: 10_000_00,
  });
  return { routes, accounts, pool, openAccounts };
}
