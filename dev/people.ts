import { randomUUID } from 'node:crypto';
import { refuse, type IdentitySubmission, type Invitation } from '@family/core';
import { inviteMember, orderCard, startSession } from '@family/server';
import { waiveContactChecks } from './stand-ins/contacts';
import { customerIdOf } from './stand-ins/customers';
import { depositById, payIn, type Payment } from './stand-ins/deposits';
import { decideIdentity } from './stand-ins/verification';
import { sign } from './stand-ins/webhooks';
import type { World } from './world';

export const SAMPLE_PIN = '482916';

// How every JPEG begins, which is as far as anything here reads one.
const photo = '/9j/4AAQSkZJRg==';

export const sampleIdentity: IdentitySubmission = {
  givenName: 'Maria',
  familyName: 'Santos Reyes',
  dob: '1988-04-12',
  nationality: 'PH',
  country: 'US',
  address: { line1: '12 Sample Avenue', city: 'Los Angeles', region: 'CA', postalCode: '90026' },
  phone: '+12135550142',
  taxId: '123456789',
  documentType: 'passport',
  documentNumber: 'X1234567',
  issuingCountry: 'PH',
  frontPhoto: photo,
  selfie: photo,
  consent: true,
  timeZone: 'America/Los_Angeles',
  pin: SAMPLE_PIN,
};

/** What differs for someone in the EU, where the partner asks for its codes. */
export const inSpain = {
  country: 'ES',
  address: { line1: '3 Calle Muestra', city: 'Madrid', postalCode: '28013' },
  phone: '+34612345678',
} as const;

const relativeAbroad: Partial<IdentitySubmission> = {
  givenName: 'Luzviminda',
  familyName: 'Santos',
  dob: '1961-09-03',
  country: 'PH',
  address: { line1: '8 Sample Street', city: 'Lipa', region: 'Batangas', postalCode: '4217' },
  phone: '+639175554567',
  taxId: undefined,
  timeZone: 'Asia/Manila',
};

export interface PersonWanted {
  email?: string;
  identity?: Partial<IdentitySubmission>;
  balanceCents?: number;
  /** They join this account, from the Philippines unless `identity` says otherwise. */
  memberOf?: Partial<Invitation> & { accountId: string; monthlyLimitCents?: number | null };
}

/** Signs someone in. Whatever they lack of an invitation, an approval and a card, they get the real way. */
export async function approvedPerson(world: World, wanted: PersonWanted = {}) {
  const {
    email = `person-${randomUUID().slice(0, 13)}@example.com`,
    balanceCents,
    memberOf,
  } = wanted;
  const identity = { ...sampleIdentity, ...(memberOf && relativeAbroad), ...wanted.identity };
  const { token, userId } = await startSession(world.services, email);
  const api = world.apiFor(token);

  let me = await api.identity.me();
  if (memberOf && !me.accounts.some(({ id }) => id === memberOf.accountId)) {
    const { id } = await invite(world, { email, country: identity.country, ...memberOf });
    await api.family.accept({ id, timeZone: identity.timeZone });
  }
  await api.agreements.accept(await api.agreements.list());
  await waiveContactChecks(world.outside, customerIdOf(userId), [me.email, identity.phone]);
  if (['none', 'rejected'].includes(me.kycState))
    me = await api.identity.submit({ ...identity, confirmation: { pin: SAMPLE_PIN } });
  await decideIdentity(world.outside, customerIdOf(userId), null);
  await world.deliverEvents();

  const accountId =
    memberOf?.accountId ?? (me.accounts[0] ?? (await api.accounts.open(identity))).id;
  const card = await orderCard(world.services, actingAs(userId), { accountId });
  await world.runDue();
  if (balanceCents) await openingDeposit(world, accountId, balanceCents);
  return { token, pin: SAMPLE_PIN, userId, accountId, cardId: card.id, email };
}

/** Its webhook arrives even while others are being lost. */
async function openingDeposit(world: World, accountId: string, amountMinor: number) {
  const id = await deposit(world, accountId, { rail: 'ach', amountMinor });
  if (world.outside.behaviour.events === 'lose')
    await world.postWebhook('payments', sign({ id, event: await depositById(world.outside, id) }));
}

/** For calling a use case past its guard, since someone who signed up by hand has a PIN of their own. */
const actingAs = (userId: string) => ({ userId, sessionId: randomUUID() });

async function invite(
  world: World,
  wanted: PersonWanted['memberOf'] & Pick<Invitation, 'email' | 'country'>,
) {
  const minor = wanted.monthlyLimitCents ?? null;
  return inviteMember(world.services, actingAs(await ownerIdOf(world, wanted.accountId)), {
    monthlyLimit: minor === null ? null : { minor, currency: 'USD' },
    canSend: false,
    visibility: 'balance',
    ...wanted,
  });
}

export async function ownerIdOf({ services }: World, accountId: string): Promise<string> {
  const account = await services.db
    .selectFrom('accounts')
    .select('ownerId')
    .where('id', '=', accountId)
    .executeTakeFirst();
  return account?.ownerId ?? refuse('not_found');
}

/** Resolves, to the partner's id for the deposit, once the server has taken its event. */
export async function deposit(world: World, accountId: string, payment: Payment): Promise<string> {
  const depositId = await payIn(
    world.outside,
    customerIdOf(await ownerIdOf(world, accountId)),
    payment,
  );
  await world.deliverEvents();
  return depositId;
}
