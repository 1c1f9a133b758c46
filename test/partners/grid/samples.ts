import { randomUUID } from 'node:crypto';
import { sampleIdentity } from '@family/dev';
import { everyMethod } from '../../support/recipients';

export const inSpain = {
  country: 'ES',
  address: { line1: 'Calle de Muestra 3', city: 'Madrid', postalCode: '28001' },
  phone: '+34612345678',
  taxId: 'X1234567L',
};

const acceptedAt = new Date('2026-12-01T10:00:00Z');

export const newCustomer = (changes = {}) => ({
  ...sampleIdentity,
  userId: randomUUID(),
  email: `${randomUUID()}@example.com`,
  consentedAt: acceptedAt,
  consents: ['LIGHTSPARK_END_USER_TERMS', 'LEAD_ACCOUNTHOLDER_CONSUMER_AGREEMENT'].map(
    (agreementId) => ({ agreementId, version: 'v7', acceptedAt, ip: '203.0.113.7' }),
  ),
  ...changes,
});

const name = 'Luzviminda Santos';

export const recipients = {
  wallet: {
    name,
    country: 'PH',
    currency: 'PHP',
    payoutType: 'wallet',
    walletProvider: 'gcash',
    mobile: '+639175554567',
  },
  bank: {
    name,
    country: 'PH',
    currency: 'PHP',
    payoutType: 'bank',
    bankCode: 'BNORPHMMXXX',
    accountNumber: '0000552086',
  },
  clabe: { name, country: 'MX', currency: 'MXN', payoutType: 'bank', clabe: '012180000000048213' },
  iban: {
    name,
    country: 'ES',
    currency: 'EUR',
    payoutType: 'bank',
    iban: 'ES8999990001410000007310',
  },
};

/** Our quote for $100, at the bundled rates. */
export const newPayout = (customerId, { currency, payoutType } = recipients.wallet) => ({
  transferId: randomUUID(),
  customerId,
  sourceCents: 100_00,
  targetCurrency: currency,
  ...everyMethod.find(({ method }) => method === `${currency} ${payoutType}`),
  reference: 'FA7K2M9Q',
  purpose: 'family_support',
  nameAccepted: false,
});
