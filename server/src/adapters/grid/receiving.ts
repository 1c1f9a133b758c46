import type { ReceivingRail } from '@family/core';
import type { InferType } from 'yup';
import type { BankRails, IssuedDetails } from '../../ports/payments';
import { instructions, internalAccount, type Accounts } from './accounts';
import { onError, type GridClient } from './client';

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

export function gridReceiving(
  { grid, accounts }: { grid: GridClient; accounts: Accounts },
  currencies: readonly string[],
): Pick<BankRails, 'issueDetails'> {
  /**
   * The customer's rule-based account, which converts each USDC payment into their dollar account.
   * Null if Grid refuses one, as it does in the EU and for a platform without the feature.
   */
  async function forwardingAccountOf(customerId: string, signal: AbortSignal) {
    const existing = await accounts.inCurrency(customerId, 'USDC', signal);
    const known = existing.find(({ type }) => type === 'RULE_BASED');
    if (known) return known;

    const { id: accountId } = await accounts.holding(customerId, 'USD', signal);
    const body = {
      customerId,
      type: 'RULE_BASED',
      currency: 'USDC',
      sweepRule: { destination: { accountId } },
    };
    return grid
      .call('POST /internal-accounts', internalAccount, {
        signal,
        body,
        idempotencyKey: `usdc:${customerId}`,
      })
      .catch(onError({ 400: null, 403: null, SCA_SESSION_REQUIRED: null }));
  }

  return {
    async issueDetails(rail, customerId, signal) {
      const { currency, accountType, detailsOf } = rails[rail];
      if (!currencies.includes(currency)) return 'unavailable';

      const forwarding = rail === 'usdc' ? await forwardingAccountOf(customerId, signal) : null;
      const account = forwarding ?? (await accounts.holding(customerId, currency, signal));
      const found = account.fundingPaymentInstructions.find(
        ({ accountOrWalletInfo }) => accountOrWalletInfo.accountType === accountType,
      );
      if (!found || account.status !== 'ACTIVE')
        throw new Error(`Grid has no ${accountType} details for this customer yet`);
      return { ...detailsOf(found.accountOrWalletInfo), forwardingAccountId: forwarding?.id };
    },
  };
}
