import { fixedRateOf, namesDiffer } from '@family/core';
import type { Payments } from '@family/server';
import { bankDebitCalls } from './bank-debits';
import { bankRecords } from './bank-records';
import { misbehave } from './behaviour';
import { cardIssuerStandIn } from './card-issuer';
import { moveCashOnce } from './cash';
import { challengeCalls } from './challenges';
import { customerCalls } from './customers';
import { deliveryRecords } from './delivery-records';
import { dollarsFor } from './deposits';
import { payoutCalls } from './payouts';
import { receivingCalls } from './receiving-details';
import { standInFinding, type Surroundings } from './surroundings';
import { webhookSource } from './webhooks';

/** Zambales Rural Bank, so that an unlisted bank can be tried. */
const UNLISTED_BANK = 'ZARUPHM1XXX';

/** A made-up routing number, so that a U.S. bank without instant payments can be tried. */
const BANK_WITHOUT_INSTANT = '990000026';

export const paymentsStandIn = (outside: Surroundings): Payments => ({
  ...webhookSource,
  ...customerCalls(outside),
  ...receivingCalls(outside),
  ...deliveryRecords,
  checkBank: () => Promise.resolve([standInFinding]),

  getCorridor: () => Promise.resolve({ minMinor: 0, fixedCents: 0, shareMillionths: 0 }),

  checkRecipient(_customerId, { name, currency, routingNumber }) {
    // U.S. banks and blockchains have no name check.
    const nameCheck = fixedRateOf(currency) ? 'none' : outside.behaviour.names;
    const nameAtBank =
      nameCheck === 'close' ? name.replace(' ', ' D. ').toUpperCase() : 'SAMPLE STRANGER';
    return Promise.resolve({
      nameCheck,
      takesInstant: routingNumber !== BANK_WITHOUT_INSTANT,
      ...(namesDiffer({ nameCheck }) && { nameAtBank }),
    });
  },
  findObstacle: ({ bankCode }) =>
    Promise.resolve(bankCode === UNLISTED_BANK ? { code: 'institution_unlisted' } : null),
  async convertDeposit({ movementId: reference, customerId, minor, currency }, signal) {
    await misbehave(outside.behaviour.payouts, signal);
    const cents = dollarsFor(minor, currency);
    await moveCashOnce(outside.store, { account: customerId, reference, cents });
    return {
      state: 'completed',
      sentMinor: minor,
      receivedCents: cents,
      partnerTransactionId: reference,
    };
  },

  async settle({ movementId: reference, customerId, cents }, signal) {
    await misbehave(outside.behaviour.payouts, signal);
    const moved = await moveCashOnce(
      outside.store,
      { account: customerId, reference, cents },
      { account: 'platform', reference, cents: -cents },
    );
    return moved
      ? {
          state: 'completed',
          sentMinor: Math.abs(cents),
          receivedCents: Math.abs(cents),
          partnerTransactionId: reference,
        }
      : { state: 'unfunded' };
  },

  ...bankRecords(outside),
  ...bankDebitCalls(outside),
  ...payoutCalls(outside),
  ...challengeCalls(outside),
  ...cardIssuerStandIn(outside),
});
