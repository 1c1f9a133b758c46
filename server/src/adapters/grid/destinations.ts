import type { PayoutCurrency, PayoutRail, RecipientDetails } from '@family/core';

interface GridAccount {
  /** The fields of Grid's `accountInfo`. Its `accountType` is by default the currency's bank account. */
  account: Record<string, string | null | undefined>;
  /** What Grid needs to know about the recipient, besides their name and country. */
  beneficiary?: Record<string, string | null>;
}

/** How Grid takes a destination in each currency. `bankName` is Grid's own name for a bank that was picked. */
const mappings: Record<PayoutCurrency, (to: RecipientDetails, bankName?: string) => GridAccount> = {
  // A Philippine wallet's account number is its mobile number in national format.
  PHP: (to, bankName) => ({
    account: { bankName, accountNumber: to.mobile?.replace('+63', '0') ?? to.accountNumber },
  }),
  MXN: ({ clabe }) => ({ account: { clabeNumber: clabe } }),
  EUR: ({ iban }) => ({ account: { iban } }),
  USD: (to) => ({ account: { ...numberAndTypeOf(to), routingNumber: to.routingNumber } }),
  USDC: (to) => ({
    account: { accountType: `${to.network?.toUpperCase()}_WALLET`, address: to.walletAddress },
  }),
  GBP: ({ sortCode, accountNumber }) => ({ account: { sortCode, accountNumber } }),
  INR: ({ upiId, ifsc, accountNumber }) => ({
    account: { vpa: upiId, ifsc, accountNumber, rail: ifsc && 'NEFT' },
  }),
  VND: ({ bankCode, accountNumber }, bankName) => ({
    account: { bankName, accountNumber, swiftCode: bankCode },
  }),
  GTQ: (to, bankName) => ({
    account: { ...numberAndTypeOf(to), bankName },
    beneficiary: { phoneNumber: to.mobile },
  }),
  COP: (to, bankName) => ({
    account: { ...numberAndTypeOf(to), bankName, phoneNumber: to.mobile },
    beneficiary: { documentType: to.documentType, documentNumber: to.documentNumber },
  }),
};

const numberAndTypeOf = ({ accountNumber, accountType }: RecipientDetails) => ({
  accountNumber,
  bankAccountType: accountType?.toUpperCase(),
});

const withoutBlanks = (fields: GridAccount['account'] = {}) =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value));

export function accountInfoOf(
  recipient: RecipientDetails,
  bankName?: string,
): { accountType: string; accountNumber?: string; beneficiary: object } {
  const { currency, name, country } = recipient;
  const { account, beneficiary } = mappings[currency](recipient, bankName);
  return {
    accountType: `${currency}_ACCOUNT`,
    ...withoutBlanks(account),
    beneficiary: {
      beneficiaryType: 'INDIVIDUAL',
      fullName: name,
      countryOfResidence: country,
      ...withoutBlanks(beneficiary),
    },
  };
}

/** Grid's names for each of our rails, in order of preference. */
export const gridRails: Record<PayoutRail, string[]> = {
  instapay: ['INSTAPAY'],
  pesonet: ['PESONET'],
  spei: ['SPEI'],
  sepa: ['SEPA_INSTANT'],
  sepa_standard: ['SEPA'],
  us_instant: ['RTP', 'FEDNOW'],
  ach: ['ACH_SAME_DAY', 'ACH'],
  usdc: [],
  faster_payments: ['FASTER_PAYMENTS'],
  upi: ['UPI'],
  neft: ['NEFT'],
  mobile_money: ['MOBILE_MONEY'],
  bank_transfer: ['BANK_TRANSFER'],
};
