import {
  customerIdOf,
  decideIdentity,
  deliverEvents,
  SAMPLE_PIN,
  inSpain,
  sampleIdentity,
  waiveContactChecks,
} from '@family/dev';
import { startSession } from '@family/server';
import { everyMethod } from '../../support/recipients';
import { monthOf, roomIn } from '../model/accounts';
import { passSeconds } from '../time';

export const confirmation = { pin: SAMPLE_PIN };

const SESSION_MS = 29 * 24 * 60 * 60 * 1_000;
const timeZones = ['America/Los_Angeles', 'Asia/Manila', 'Europe/Madrid', 'Pacific/Kiritimati'];

/** UPI's ceiling is below our own, so it is used only for members' own wallets. */
const recipients = everyMethod
  .filter(({ method }) => method !== 'INR wallet')
  .map(({ recipient }) => recipient);

/** The API as this person sees it. They sign in again before their session can expire. */
export async function apiOf({ world, now }, person) {
  if (now() - (person.signedInAt ?? 0) > SESSION_MS) {
    const { token, userId } = await startSession(world.services, person.email);
    Object.assign(person, { userId, api: world.apiFor(token), signedInAt: now() });
  }
  return person.api;
}

export const newPerson = ({ chance }) => ({
  email: `${chance.uuid()}@example.com`,
  timeZone: chance.oneOf(timeZones),
});

export async function verify(run, person) {
  const { outside, postWebhook } = run.world;
  const api = await apiOf(run, person);
  const customerId = customerIdOf(person.userId);
  const identity = { ...sampleIdentity, ...(person.isInEu && inSpain) };
  await waiveContactChecks(outside, customerId, [person.email, identity.phone]);
  await api.agreements.accept(await api.agreements.list());
  const me = await api.identity.submit({
    ...identity,
    timeZone: person.timeZone,
    confirmation,
  });
  await decideIdentity(outside, customerId, null);
  await deliverEvents({ ...outside, behaviour: { events: 'deliver' } }, postWebhook);
  return me;
}

/** Gives a new member a card, and someone to send to. */
export async function settleIn(run, member) {
  const { api, account } = member;
  member.recipient = await api.recipients.create(run.chance.oneOf(recipients));
  member.card = { id: (await api.cards.order({ accountId: account.id, confirmation })).id };
  account.members.push(member);
  await passSeconds(run, 0);
}

export const anyMember = ({ chance, open }) => chance.oneOf(chance.oneOf(open).members);

/** Mostly an everyday amount. Otherwise all that they can spend, or a cent more. */
export function amountFor({ chance, now }, member, { usualCents, feeCents = 0 }) {
  const mostCents =
    Math.min(member.account.balanceCents, roomIn(member, monthOf(member, now()))) - feeCents;
  return mostCents > 0 && chance.percent(3)
    ? mostCents + chance.between(0, 1)
    : chance.between(1, usualCents);
}
