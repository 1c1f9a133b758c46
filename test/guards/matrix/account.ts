import { randomUUID } from 'node:crypto';
import { ownBank } from '../../support/banks';
import {
  members,
  ownerAnd,
  privateTo,
  signedIn,
  theOwner,
  thoseWhoSeeAll,
  viewersOf,
  withPin,
} from './audiences';

const account = ({ accountId }) => ({ accountId });
const question = ({ accountId }) => ({ accountId, kind: 'other', message: 'Where is my card?' });

const filters = {
  cursor: '1900000000000_1',
  limit: '5',
  type: 'send',
  search: 'Nanay',
  from: '2027-01-01T00:00:00Z',
  before: '2028-01-01T00:00:00Z',
};

export const accountRows = [
  [
    'POST /v1/accounts',
    { ...signedIn(), newcomer: 'verification_required' },
    () => ({ timeZone: 'Asia/Manila' }),
  ],
  ['GET /v1/accounts/{id}', members, ({ accountId }) => ({ id: accountId })],
  [
    'GET /v1/accounts/{id}/transactions',
    members,
    ({ accountId }) => ({ id: accountId, ...filters }),
  ],
  [
    'GET /v1/accounts/{id}/transactions',
    thoseWhoSeeAll,
    ({ accountId, callers }) => ({ id: accountId, userId: callers.owner.userId }),
  ],
  ['GET /v1/transactions/{id}', viewersOf('owner'), ({ transaction }) => ({ id: transaction.id })],
  [
    'PUT /v1/transactions/{id}/note',
    viewersOf('owner'),
    ({ transaction }) => ({ id: transaction.id, note: 'Roof' }),
  ],
  [
    'PUT /v1/transactions/{id}/payer-name',
    viewersOf('owner'),
    ({ deposit }) => ({ id: deposit.id, name: 'Acme' }),
  ],
  ...['', '/summary', '/income', '/support'].map((file) => [
    `GET /v1/accounts/{accountId}/years/{year}${file}`,
    thoseWhoSeeAll,
    ({ accountId }) => ({
      accountId,
      year: '2027',
      ...(file === '/support' && { name: 'Luzviminda Santos' }),
    }),
  ]),
  ['GET /v1/accounts/{accountId}/rewards', thoseWhoSeeAll, account],
  ['GET /v1/accounts/{accountId}/receiving-details', thoseWhoSeeAll, account],
  [
    'POST /v1/accounts/{accountId}/receiving-details',
    thoseWhoSeeAll,
    ({ accountId }) => ({ accountId, rail: 'sepa' }),
  ],
  // The stand-in gives this family a permanent CLABE.
  [
    'POST /v1/accounts/{accountId}/receiving-details/payments',
    { ...thoseWhoSeeAll, everything: 'not_in_that_state', owner: 'not_in_that_state' },
    ({ accountId }) => ({ accountId, amountMinor: 500_00 }),
  ],
  [
    'POST /v1/deposits/{id}/declaration',
    withPin(ownerAnd('owner')),
    ({ deposit }) => ({ id: deposit.id, origin: 'someone_else', name: 'Ana Ruiz', country: 'ES' }),
  ],
  [
    'GET /v1/accounts/{accountId}/receiving-details/{rail}/letter',
    thoseWhoSeeAll,
    ({ accountId }) => ({ accountId, rail: 'ach_wire' }),
  ],
  ['GET /v1/accounts/{accountId}/banks', theOwner, account],
  [
    'POST /v1/accounts/{accountId}/banks',
    withPin(theOwner),
    ({ accountId }) => ({ ...ownBank, accountNumber: '5551234', accountId }),
  ],
  ['POST /v1/banks/{id}/proof', theOwner, ({ bank }) => ({ id: bank.id, code: '123456' })],
  ['DELETE /v1/banks/{id}', theOwner, ({ bank }) => ({ id: bank.id })],
  [
    'POST /v1/bank-debits',
    withPin(theOwner),
    ({ bank }) => ({ id: randomUUID(), bankId: bank.id, amountCents: 5_00 }),
  ],
  [
    'POST /v1/deposits/{id}/cancel',
    ownerAnd('owner'),
    ({ debit }) => ({ id: debit.transactionId }),
  ],
  ['GET /v1/accounts/{accountId}/jars', thoseWhoSeeAll, account],
  [
    'POST /v1/accounts/{accountId}/jars',
    theOwner,
    ({ accountId }) => ({
      accountId,
      name: 'Roof',
      goal: { minor: 500_00, currency: 'PHP' },
      goalOn: '2027-06-01',
    }),
  ],
  ['PUT /v1/jars/{id}', theOwner, ({ jar }) => ({ id: jar.id, name: 'Roof' })],
  [
    'POST /v1/jars/{id}/deposits',
    theOwner,
    ({ jar }) => ({ id: jar.id, moveId: randomUUID(), amountCents: 5_00 }),
  ],
  [
    'POST /v1/jars/{id}/withdrawals',
    withPin(theOwner),
    ({ jar }) => ({ id: jar.id, moveId: randomUUID(), amountCents: 5_00 }),
  ],
  ['DELETE /v1/jars/{id}', { ...theOwner, owner: 'jar_not_empty' }, ({ jar }) => ({ id: jar.id })],
  ['GET /v1/deposits/{id}/receipt', viewersOf('owner'), ({ deposit }) => ({ id: deposit.id })],
  ['GET /v1/accounts/{accountId}/statements', thoseWhoSeeAll, account],
  [
    'GET /v1/accounts/{id}/statements/{period}',
    thoseWhoSeeAll,
    ({ accountId }) => ({ id: accountId, period: '2027-03', format: 'csv' }),
  ],

  ['GET /v1/cases', signedIn()],
  ['POST /v1/cases', { ...members, unverified: 'ok' }, question],
  [
    'POST /v1/cases/{id}/messages',
    privateTo('owner'),
    async (family) => ({
      id: (await family.callers.owner.post('/v1/cases', question(family))).id,
      messageId: randomUUID(),
      text: 'It has come now.',
    }),
  ],
  [
    'POST /v1/cases',
    viewersOf('owner'),
    ({ accountId, transaction }) => ({ accountId, kind: 'stop', transactionId: transaction.id }),
  ],
  [
    'GET /v1/cases/{id}',
    privateTo('owner'),
    async (family) => ({ id: (await family.callers.owner.post('/v1/cases', question(family))).id }),
  ],
];
