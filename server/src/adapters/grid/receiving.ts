import type { ReceivingRail } from '@family/core';
import { array, object, type InferType } from 'yup';
import { PartnerError } from '../../ports/partner-error';
import type { BankRails, IssuedDetails } from '../../ports/payments';
import { instructions, internalAccount, type Accounts } from './accounts';
import { onError, type GridClient } from './client';
import type { OfferedCurrencies } from './configuration';
import { readCustomer } from './customers';
import { quoteReply } from './movements';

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

const fundingQuote = quoteReply.shape({
  paymentInstructions: array(object({ accountOrWalletInfo: instructions })).required(),
});

function detailsIn(
  listed: InferType<typeof fundingQuote>['paymentInstructions'],
  { accountType, detailsOf }: Rail,
) {
  const found = listed.find(
    ({ accountOrWalletInfo }) => accountOrWalletInfo.accountType === accountType,
  );
  return found && detailsOf(found.accountOrWalletInfo);
}

export function gridReceiving(
  { grid, accounts }: { grid: GridClient; accounts: Accounts },
  offeredCurrencies: OfferedCurrencies,
): Pick<BankRails, 'issueDetails' | 'issueDetailsForPayment'> {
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

  const issue: BankRails['issueDetails'] = async (rail, customerId, signal) => {
    const { currency } = rails[rail];
    const [offered, customer] = await Promise.all([
      offeredCurrencies(signal),
      readCustomer(grid, customerId, signal),
    ]);
    if (!offered.includes(currency)) return 'unavailable';
    const holdsCurrency = (customer.currencies ?? offered).includes(currency);
    // Grid makes no quotes for one payment for customers in the EU.
    const withoutAccount =
      rail === 'spei' && !customer.contactVerification ? 'per_payment' : 'unavailable';
    if (!holdsCurrency) return withoutAccount;

    const forwarding = rail === 'usdc' ? await forwardingAccountOf(customerId, signal) : null;
    const account = forwarding ?? (await accounts.findHolding(customerId, currency, signal));
    const details =
      account?.status === 'ACTIVE' && detailsIn(account.fundingPaymentInstructions, rails[rail]);
    if (details) return { ...details, forwardingAccountId: forwarding?.id };

    if (rail === 'spei' && account?.status !== 'PENDING') return withoutAccount;
    // Grid opens an EU customer's euro and USDC accounts at their first login.
    if (!account && currency !== 'USD' && customer.contactVerification) return 'needs_login';
    throw new Error(`Grid has no ${currency} details for this customer yet`);
  };

  return {
    issueDetails: (...call) =>
      issue(...call).catch(onError({ SCA_SESSION_REQUIRED: 'needs_login' })),

    async issueDetailsForPayment({ customerId, minor }, signal) {
      const { id: accountId } = await accounts.holding(customerId, 'USD', signal);
      const body = {
        source: { sourceType: 'REALTIME_FUNDING', customerId, currency: rails.spei.currency },
        destination: { destinationType: 'ACCOUNT', accountId },
        lockedCurrencySide: 'SENDING',
        lockedCurrencyAmount: minor,
      };
      const quote = await grid.call('POST /quotes', fundingQuote, { signal, body });
      const details = detailsIn(quote.paymentInstructions, rails.spei);
      if (!details)
        throw new PartnerError('Grid quoted a payment in pesos without a CLABE', {
          kind: 'needs_operator',
        });
      return { details, cents: quote.totalReceivingAmount, expiresAt: new Date(quote.expiresAt) };
    },
  };
}
