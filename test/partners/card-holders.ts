import { randomUUID } from 'node:crypto';
import { sampleIdentity } from '@family/dev';
import { patiently } from './time-limit';

/** A new person in Los Angeles, unless `changes` say otherwise. */
export const applicant = (changes = {}) => ({
  ...sampleIdentity,
  userId: randomUUID(),
  email: 'maria@example.com',
  consentedAt: new Date('2027-03-10T12:00:00Z'),
  consents: [],
  ...changes,
});

export const cardOrder = async (issuer) => ({
  cardHolderId: await issuer.registerCardHolder(applicant(), patiently()),
  cardId: randomUUID(),
});

export const issuedCard = async (issuer) => issuer.createCard(await cardOrder(issuer), patiently());
