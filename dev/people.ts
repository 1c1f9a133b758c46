import { randomUUID } from 'node:crypto';
import { refuse, type IdentitySubmission } from '@family/core';
import { startSession } from '@family/server';
import { payIn, type Payment } from './stand-ins/deposits';
import { customerIdOf } from './stand-ins/payments';
import { decideIdentity } from './stand-ins/verification';
import type { World } from './world';

export const SAMPLE_PIN = '482916';

// How every JPEG begins, which is as far as anything here reads one.
const photo = '/9j/4AAQSkZJRg==';

export const sampleIdentity: IdentitySubmission = {
  legalName: 'Maria Santos Reyes',
  dob: '1988-04-12',
  country: 'US',
  address: { line1: '12 Sample Avenue', city: 'Los Angeles', region: 'CA', postalCode: '90026' },
  taxId: '123456789',
  documentType: 'passport',
  documentNumber: 'X1234567',
  frontPhoto: photo,
  selfie: photo,
  consent: true,
  timeZone: 'America/Los_Angeles',
  pin: SAMPLE_PIN,
};

interface PersonWanted {
  email?: string;
  balanceCents?: number;
}

/** Signs someone in, taking them through the real identity check first if they are new. */
export async function approvedPerson(world: World, wanted: PersonWanted = {}) {
  const { email = `person-${randomUUID().slice(0, 13)}@example.com`, balanceCents } = wanted;
  const { token, userId } = await startSession(world.services, email);
  const api = world.apiFor(token);

  let me = await api.identity.me();
  if (['none', 'rejected'].includes(me.kycState)) me = await api.identity.submit(sampleIdentity);
  await decideIdentity(world.outside, customerIdOf(userId), null);
  await world.deliverEvents();

  const accountId = me.accounts[0]?.id ?? refuse('not_found');
  if (balanceCents) await deposit(world, accountId, { rail: 'ach', amountMinor: balanceCents });
  return { token, pin: SAMPLE_PIN, userId, accountId, email };
}

/** Resolves, to the partner's id for the deposit, once the server has taken its event. */
export async function deposit(world: World, accountId: string, payment: Payment): Promise<string> {
  const account =
    (await world.services.db
      .selectFrom('accounts')
      .select('ownerId')
      .where('id', '=', accountId)
      .executeTakeFirst()) ?? refuse('not_found');
  const depositId = await payIn(world.outside, customerIdOf(account.ownerId), payment);
  await world.deliverEvents();
  return depositId;
}
