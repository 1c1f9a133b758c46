import type { Contact } from '@family/core';
import type { Verification } from '@family/server';
import { misbehave } from './behaviour';
import { giveCode, sendCode, waiveCode, wasCodeGiven } from './codes';
import { customerById } from './customers';
import type { Surroundings } from './surroundings';

const purposeOf = (customerId: string, address: string) => `${customerId} ${address}`;

/** Customers in the EU confirm their email and then their phone. */
export function contactCalls(outside: Surroundings): Omit<Verification, 'submit' | 'readWebhook'> {
  async function addressOf(customerId: string, contact: Contact, signal: AbortSignal) {
    await misbehave(outside.behaviour.identity, signal);
    return (await customerById(outside, customerId))[contact];
  }

  return {
    async findUnconfirmedContact(customerId) {
      const { inEu, email, phone } = await customerById(outside, customerId);
      if (!inEu) return null;
      if (!(await wasCodeGiven(outside, purposeOf(customerId, email)))) return 'email';
      return (await wasCodeGiven(outside, purposeOf(customerId, phone))) ? null : 'phone';
    },
    async sendContactCode(customerId, contact, signal) {
      const address = await addressOf(customerId, contact, signal);
      await sendCode(outside, purposeOf(customerId, address), address);
    },
    async confirmContact(customerId, { contact, code }, signal) {
      const address = await addressOf(customerId, contact, signal);
      return giveCode(outside, purposeOf(customerId, address), code);
    },
  };
}

/** For sample people, who have nobody to type their codes. */
export const waiveContactChecks = (
  outside: Surroundings,
  customerId: string,
  addresses: string[],
) => Promise.all(addresses.map((address) => waiveCode(outside, purposeOf(customerId, address))));
