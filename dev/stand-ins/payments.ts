import type { Payments } from '@family/server';
import { misbehave } from './behaviour';
import { cardIssuerStandIn } from './card-issuer';
import { payoutCalls } from './payouts';
import { sampleDetails } from './receiving-details';
import type { Surroundings } from './surroundings';
import { verified } from './webhooks';

export const customerIdOf = (userId: string) => `customer-${userId}`;

export const paymentsStandIn = (outside: Surroundings): Payments => ({
  readWebhook: verified,
  registerCustomer: ({ userId }) => Promise.resolve(customerIdOf(userId)),
  async issueDetails(rail, customerId, signal) {
    await misbehave(outside.behaviour.details, signal);
    return sampleDetails(rail, customerId);
  },
  getPayoutLimits: (currency) =>
    Promise.resolve({ minMinor: { PHP: 20_00, MXN: 11_00, EUR: 50 }[currency] }),
  ...payoutCalls(outside),
  ...cardIssuerStandIn(outside),
});
