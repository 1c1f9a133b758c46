import type { Contact } from '@family/core';
import type { Verification } from '@family/server';
import { misbehave } from './behaviour';
import { giveCode, revokeUnusedCodes, sendCode, waiveCode, wasCodeGiven } from './codes';
import { customerById } from './customers';
import type { Surroundings } from './surroundings';

/** Grid's specification says that contact codes expire, but not when. */
const CODE_LIFETIME_MS = 10 * 60_000;

const purposeOf = (customerId: string, address: string) => `${customerId} ${address}`;

/** Customers in the EU confirm their email and then their phone. */
export function contactCalls(
  outside: Surroundings,
): Pick<Verification, 'findUnconfirmedContact' | 'sendContactCode' | 'confirmContact'> {
  /** In memory, so a restart also expires a code. */
  const expiryMsByPurpose = new Map<string, number>();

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
      const purpose = purposeOf(customerId, address);
      await revokeUnusedCodes(outside, purpose);
      expiryMsByPurpose.set(purpose, outside.clock.now().getTime() + CODE_LIFETIME_MS);
      await sendCode(outside, purpose, address);
    },
    async confirmContact(customerId, { contact, code }, signal) {
      const address = await addressOf(customerId, contact, signal);
      const purpose = purposeOf(customerId, address);
      const hasExpired = outside.clock.now().getTime() >= (expiryMsByPurpose.get(purpose) ?? 0);
      if (hasExpired) await revokeUnusedCodes(outside, purpose);
      return giveCode(outside, purpose, code);
    },
  };
}

/** For sample people, who have nobody to type their codes. */
export const waiveContactChecks = (
  outside: Surroundings,
  customerId: string,
  addresses: string[],
) => Promise.all(addresses.map((address) => waiveCode(outside, purposeOf(customerId, address))));
