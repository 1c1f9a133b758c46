import type { Payments } from '@family/server';
import { misbehave } from './behaviour';
import { cardIssuerStandIn } from './card-issuer';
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
  async sweepDeposit({ minor, currency }, signal) {
    await misbehave(outside.behaviour.payouts, signal);
    return { state: 'completed', pooledCents: dollarsFor(minor, currency) };
  },
  ...payoutCalls(outside),
  ...challengeCalls(outside),
  ...cardIssuerStandIn(outside),
});
