import type { Payments } from '@family/server';
import { bankRecords } from './bank-records';
import { misbehave } from './behaviour';
import { cardIssuerStandIn } from './card-issuer';
import { moveCashOnce } from './cash';
import { challengeCalls } from './challenges';
import { registerCustomer } from './customers';
import { dollarsFor } from './deposits';
import { payoutCalls } from './payouts';
import { sampleDetails } from './receiving-details';
import type { Surroundings } from './surroundings';
import { webhookSource } from './webhooks';

/** Zambales Rural Bank, so that an unlisted bank can be tried. */
const UNLISTED_BANK = 'ZARUPHM1XXX';

export const paymentsStandIn = (outside: Surroundings): Payments => ({
  ...webhookSource,
  registerCustomer: (customer) => registerCustomer(outside, customer),
  async issueDetails(rail, customerId, signal) {
    await misbehave(outside.behaviour.details, signal);
    return sampleDetails(rail, customerId);
  },
  getPayoutLimits: (currency) =>
    Promise.resolve({ minMinor: { PHP: 20_00, MXN: 11_00, EUR: 50 }[currency] }),
  findObstacle: ({ bankCode }) =>
    Promise.resolve(bankCode === UNLISTED_BANK ? { code: 'institution_unlisted' } : null),
  async convertDeposit({ movementId: reference, customerId, minor, currency }, signal) {
    await misbehave(outside.behaviour.payouts, signal);
    const cents = dollarsFor(minor, currency);
    await moveCashOnce(outside.store, { account: customerId, reference, cents });
    return { state: 'completed', sentMinor: minor, receivedCents: cents };
  },

  async settle({ movementId: reference, customerId, cents }, signal) {
    await misbehave(outside.behaviour.payouts, signal);
    const moved = await moveCashOnce(
      outside.store,
      { account: customerId, reference, cents },
      { account: 'platform', reference, cents: -cents },
    );
    return moved
      ? { state: 'completed', sentMinor: Math.abs(cents), receivedCents: Math.abs(cents) }
      : { state: 'unfunded' };
  },

  ...bankRecords(outside),
  ...payoutCalls(outside),
  ...challengeCalls(outside),
  ...cardIssuerStandIn(outside),
});
