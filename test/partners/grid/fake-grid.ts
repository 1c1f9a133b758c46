import { randomInt } from 'node:crypto';
import { specification } from '../specification';
import { fakeAccounts } from './fake/accounts';
import { fakeCustomers } from './fake/customers';
import { fakeDeposits } from './fake/deposits';
import { executingRoutes } from './fake/executing';
import { fakeExternalAccounts } from './fake/external-accounts';
import { serve } from './fake/http';
import { loginRoutes } from './fake/logins';
import { rateRoutes } from './fake/prices';
import { endPull } from './fake/pulls';
import { fakeQuotes } from './fake/quotes';
import { fakeRecords } from './fake/records';
import { fakeVerifications } from './fake/verifications';
import { createOutbox } from './fake/webhooks';

export const usualConditions = () => ({
  minorPerCent: {
    USD: 1,
    USDC: 10_000,
    PHP: 56.4,
    MXN: 17.25,
    EUR: 1 / 1.08,
    INR: 83.5,
    GTQ: 7.75,
    COP: 4_100,
    GBP: 0.79,
    VND: 254,
  },
  feeCents: 0,
  feeShare: 0,
  currencies: ['USD', 'EUR', 'MXN', 'USDC'],
  /** Currencies that the platform has, but that no customer can hold beside dollars. */
  needOwnCustomer: ['MXN'],
  unservedPlaces: ['NY', 'VE'],
  agreementVersion: 'v7',
  furtherFields: [],
  wantsProofOfAddress: false,
  webhookEndpoint: 'https://app.example.com/webhooks/verification',
  paymentRails: {
    PHP: ['BANK_TRANSFER'],
    MXN: ['SPEI'],
    EUR: ['SEPA', 'SEPA_INSTANT'],
    USD: ['ACH', 'ACH_SAME_DAY', 'WIRE', 'RTP', 'FEDNOW'],
    USDC: ['BANK_TRANSFER'],
    INR: ['BANK_TRANSFER'],
    GTQ: ['BANK_TRANSFER'],
    COP: ['BANK_TRANSFER', 'MOBILE_MONEY'],
    GBP: ['FASTER_PAYMENTS'],
    VND: ['BANK_TRANSFER'],
  },
  isValidatingBanks: false,
  maxSendingAmount: 100_000_00,
  corridorStatus: 'OPEN',
  banks: [
    'BDO Network Bank',
    'BDO Unibank, Inc.',
    'Bank of the Philippine Islands (BPI)',
    'GCash',
    'Maya',
    'Banrural',
    'Bancolombia S.A.',
    'Nequi',
    'Vietcombank',
  ],

  largestPage: 100,
  hasRuleBasedAccounts: true,
  // Grid's OpenAPI file leaves these open, so they are tried both ways.
  reportsArrivalToo: false,
  listsUnexecuted: true,
  loginComesFirst: false,
  challengesPayouts: false,
  furtherChallenges: 0,
});

/**
 * Grid on loopback, written from its OpenAPI file and guides. Its controls take our own ids for people and
 * transfers, and resolve once their webhooks have been posted to `webhookUrl`.
 */
export async function startFakeGrid({ webhookUrl } = {}) {
  const spec = specification('grid');
  let lastMs = 0;
  let time = Date.now;
  const now = () => new Date((lastMs = Math.max(lastMs + 1, time()))).toISOString();
  const webhooks = createOutbox({ spec, now, webhookUrl });
  const conditions = usualConditions();
  const customers = new Map();
  const {
    routes: accountRoutes,
    platform,
    ...accounts
  } = fakeAccounts({ now, conditions, customers });
  const state = {
    ...accounts,
    now,
    conditions,
    emit: webhooks.emit,
    codes: oneTimeCodes(),
    customers,
    transactions: new Map(),
  };

  const checks = fakeVerifications(state);
  const records = fakeRecords(state);
  const deposits = fakeDeposits(state);
  const { routes: quoteRoutes, quotes, quoteFor, move, refund } = fakeQuotes(state);
  const { baseUrl, ...http } = await serve(
    {
      ...accountRoutes,
      ...fakeCustomers(state),
      ...checks.routes,
      ...records.routes,
      ...rateRoutes(state),
      ...loginRoutes(state),
      ...fakeExternalAccounts({ ...state, ...deposits }),
      ...quoteRoutes,
      ...executingRoutes({ ...state, quotes, move, refund }),
    },
    { spec, credentials: 'sample-id:sample-secret', afterReply: webhooks.deliver },
  );

  const customerOf = (userId) =>
    [...state.customers.values()].find((each) => each.platformCustomerId === userId);
  const externalAccountsOf = (userId) =>
    [...state.accounts.values()].filter(
      (each) => !each.type && each.customerId === customerOf(userId).id,
    );
  const dollarAccountOf = (userId) =>
    userId ? state.accountOf(customerOf(userId), 'USD') : platform;
  const wirePlatform = (wire) =>
    deposits.payIn(
      { id: 'Platform:ours', platformCustomerId: 'platform' },
      { rail: 'wire', to: platform, ...wire },
    );

  const control =
    (act) =>
    async (...given) => {
      const result = act(...given);
      await webhooks.deliver();
      return result;
    };

  return {
    ...http,
    /** For `gridPartner`. */
    settings: {
      baseUrl,
      clientId: 'sample-id',
      clientSecret: 'sample-secret',
      webhookPublicKey: webhooks.publicKey,
      platformAccountId: platform.id,
    },
    violations: spec.violations,
    conditions,
    webhooks,
    customerOf,
    /** Takes a function that gives the time in milliseconds, for a test that moves its clock. */
    useClock: (clock) => void (time = clock),
    /** The balance of a person's dollar account, or without one, of the platform's. */
    cashCents: (userId?) => dollarAccountOf(userId).minor,
    /** Changes that balance with no transaction and no webhook. */
    plantCents: (cents, userId?) => state.adjust(dollarAccountOf(userId), cents),
    /** These pay into and out of the platform's account, and give the transaction's id. */
    payInCapital: control((amountMinor) => wirePlatform({ amountMinor })),
    payOutCapital: control((amountMinor) => wirePlatform({ amountMinor, direction: 'DEBIT' })),
    /** To an email address or a phone number, oldest first. */
    codesSentTo: state.codes.sentTo,
    /** Expires every code sent so far. Grid answers an expired code as it does a wrong code. */
    expireCodes: state.codes.expire,

    approveIdentity: control((userId) => checks.decide(customerOf(userId), 'APPROVED')),
    /** A rejection is final. */
    rejectIdentity: control((userId, type) =>
      checks.decide(customerOf(userId), 'REJECTED', [{ type }]),
    ),
    /** Sends a check back for corrections. Takes a list of Grid's `VerificationError`. */
    askForMore: control((userId, errors, comment?) =>
      checks.sendBack(customerOf(userId), errors, comment),
    ),
    documentsOf: (userId) => checks.documentsOf(customerOf(userId)),

    finishNameChecks(userId, nameCheck) {
      for (const account of externalAccountsOf(userId)) account.nameCheck = nameCheck;
    },
    /** Takes `STATUS` or `FUNDING_INSTRUCTIONS`, and the changes to the person's dollar account. */
    changeAccount: control((userId, what, changes) =>
      webhooks.emit(
        `INTERNAL_ACCOUNT.${what}_UPDATED`,
        state.internal(Object.assign(dollarAccountOf(userId), changes)),
      ),
    ),
    setRecipientStatus(userId, status) {
      for (const account of externalAccountsOf(userId)) account.status = status;
    },
    proveWallets: control((userId) => {
      for (const wallet of externalAccountsOf(userId))
        deposits.onWalletChanged(Object.assign(wallet, { status: 'ACTIVE' }));
    }),
    transactionsOf: (userId) =>
      [...state.transactions.values()].filter((each) => each.platformCustomerId === userId),
    statementsOf: (userId) => records.statementsOf(customerOf(userId)),

    /** Someone pays the CLABE of the person's newest quote. */
    payQuote: control((userId) =>
      move(
        [...quotes.values()].findLast(({ source }) => source.customerId === customerOf(userId).id),
        'PROCESSING',
      ),
    ),
    /** Ends an ACH pull's hold, or with a return code, sends the pull back. */
    endDebit: control((debitId, returnCode?) =>
      endPull({ ...state, move }, quoteFor(`debit:${debitId}`), returnCode),
    ),
    refundDeposit: control(deposits.refund),
    refundPayout: control((transferId) => refund(quoteFor(transferId), 'COMPLETED')),
    /** Grid's staff cancel a payout: it is refunded, and then ends as COMPLETED. */
    cancelPayoutByHand: control((transferId) => {
      refund(quoteFor(transferId), 'COMPLETED', 'USER_CANCELLATION');
      move(quoteFor(transferId), 'COMPLETED');
    }),
    /** Takes `{ amountMinor, rail?, sender?, memo?, status? }`, and gives the deposit's id. */
    payIn: control((userId, payment) => deposits.payIn(customerOf(userId), payment)),
    changeDeposit: control(deposits.change),
    completePayout: control((transferId) => move(quoteFor(transferId), 'COMPLETED')),
    returnPayout: control((transferId) => move(quoteFor(transferId), 'FAILED', 'PAYOUT_RETURNED')),
    /** Leaves an executed payout's transaction as PENDING, as while Grid reviews it. */
    reviewPayout: (transferId) =>
      void (state.transactions.get(quoteFor(transferId).transactionId).status = 'PENDING'),
    failPayout: control((transferId, reason) => move(quoteFor(transferId), 'FAILED', reason)),
    /** Ends every quote that is waiting to be executed or authorised. */
    expireQuotes: control(() => {
      for (const quote of quotes.values()) {
        if (quote.status === 'PENDING') move(quote, 'EXPIRED');
        if (quote.scaChallenge) move(quote, 'FAILED', 'SCA_NOT_COMPLETED');
      }
    }),
  };
}

function oneTimeCodes() {
  const sent = [];
  const validByPurpose = new Map();
  return {
    send(purpose, to) {
      const code = String(randomInt(200_000, 1_000_000));
      sent.push({ to, code });
      validByPurpose.set(purpose, code);
    },
    isRight: (purpose, code) => validByPurpose.get(purpose) === code,
    expire: () => validByPurpose.clear(),
    sentTo: (address) => sent.filter(({ to }) => to === address).map(({ code }) => code),
  };
}
