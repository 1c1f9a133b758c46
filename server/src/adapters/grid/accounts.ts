import { array, object, string } from 'yup';
import type { GridClient } from './client';
import { objectWithId } from './parse';

export const instructions = object({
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

export const internalAccount = objectWithId.shape({
  type: string().required(),
  status: string().required(),
  fundingPaymentInstructions: array(object({ accountOrWalletInfo: instructions })).required(),
});

/** The kinds of account that we can move money out of without the customer's device. */
const holdingTypes = ['INTERNAL_FIAT', 'INTERNAL_CRYPTO'];

/** Finds a customer's accounts at Grid. */
export function gridAccounts(grid: GridClient) {
  const inCurrency = (customerId: string, currency: string, signal: AbortSignal) =>
    grid.list('GET /customers/internal-accounts', internalAccount, {
      signal,
      query: { customerId, currency },
    });

  /** The account that holds a customer's money in one currency. Grid opens it on approving them. */
  async function findHolding(customerId: string, currency: string, signal: AbortSignal) {
    const accounts = await inCurrency(customerId, currency, signal);
    const candidates = accounts.filter(({ type }) => holdingTypes.includes(type));
    return candidates.find(({ status }) => status === 'ACTIVE') ?? candidates[0];
  }

  async function holding(customerId: string, currency: string, signal: AbortSignal) {
    const found = await findHolding(customerId, currency, signal);
    if (!found) throw new Error(`Grid has no ${currency} account for this customer yet`);
    return found;
  }

  return { inCurrency, findHolding, holding };
}

export type Accounts = ReturnType<typeof gridAccounts>;
