import type { ReceivingRail } from '@family/core';
import { array, object, string, type InferType } from 'yup';
import type { BankRails, IssuedDetails } from '../../ports/payments';
import type { GridClient } from './client';
import type { Movements } from './movements';

const instructions = object({
  accountType: string().required(),
  accountNumber: string(),
  routingNumber: string(),
  bankAccountType: string(),
  bankName: string(),
  bankAddress: string(),
  iban: string(),
  swiftCode: string(),
  clabeNumber: string(),
  reference: string(),
  address: string(),
}).required();

const internalAccount = object({
  type: string().required(),
  status: string().required(),
  fundingPaymentInstructions: array(object({ accountOrWalletInfo: instructions })).required(),
}).required();

interface Rail {
  currency: string;
  accountType: string;
  detailsOf: (info: InferType<typeof instructions>) => IssuedDetails;
}

const rails: Record<ReceivingRail, Rail> = {
  ach_wire: {
    currency: 'USD',
    accountType: 'USD_ACCOUNT',
    // The account number is unique to the customer, so payers do not need Grid's reference.
    detailsOf: ({ accountNumber, routingNumber, bankName, bankAddress, bankAccountType }) => ({
      accountNumber,
      routingNumber,
      bankName,
      bankAddress,
      accountType: bankAccountType === 'SAVINGS' ? 'savings' : 'checking',
    }),
  },
  sepa: {
    currency: 'EUR',
    accountType: 'EUR_ACCOUNT',
    detailsOf: ({ iban, swiftCode, reference }) => ({ iban, bic: swiftCode, reference }),
  },
  spei: {
    currency: 'MXN',
    accountType: 'MXN_ACCOUNT',
    detailsOf: ({ clabeNumber, reference }) => ({ clabe: clabeNumber, reference }),
  },
  usdc: {
    currency: 'USDC',
    accountType: 'BASE_WALLET',
    detailsOf: ({ address }) => ({ walletAddress: address, network: 'Base' }),
  },
};

/** The kinds of account that we can move money out of without the customer's device. */
const sweepable = new Set(['INTERNAL_FIAT', 'INTERNAL_CRYPTO']);

export const gridReceiving = (
  { grid, movements }: { grid: GridClient; movements: Movements },
  { currencies, platformAccountId }: { currencies: readonly string[]; platformAccountId: string },
): Pick<BankRails, 'issueDetails' | 'sweepDeposit'> => ({
  async issueDetails(rail, customerId, signal) {
    const { currency, accountType, detailsOf } = rails[rail];
    if (!currencies.includes(currency)) return 'unavailable';
    const accounts = await grid.list('GET /customers/internal-accounts', internalAccount, {
      signal,
      query: { customerId, currency },
    });
    const found = accounts
      .filter(({ type, status }) => sweepable.has(type) && status === 'ACTIVE')
      .flatMap((account) => account.fundingPaymentInstructions)
      .find(({ accountOrWalletInfo }) => accountOrWalletInfo.accountType === accountType);
    if (!found) throw new Error(`Grid has no ${accountType} details for this customer yet`);
    return detailsOf(found.accountOrWalletInfo);
  },

  async sweepDeposit({ movementId, customerId, partnerAccountId, minor }, signal) {
    const order = {
      movementId,
      customerId,
      from: partnerAccountId,
      to: platformAccountId,
      terms: { lockedCurrencySide: 'SENDING', lockedCurrencyAmount: minor },
    } as const;
    const quoted =
      (await movements.find(movementId, signal)) ?? (await movements.quote(order, signal));
    const { state, reason, receivedMinor } = await movements.start(quoted, signal);

    if (state === 'failed' || state === 'returned') return { state: 'failed', reason };
    if (state !== 'completed') return { state: state === 'challenged' ? state : 'pending' };
    if (receivedMinor === undefined) throw new Error('Grid has not said what a sweep brought in');
    return { state, pooledCents: receivedMinor };
  },
});
