import { noDestination } from '@family/core';
import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { gcash } from '../support/callers';
import { atOnce, outcome } from '../support/outcomes';
import { bbva, bdo, spanishBank } from '../support/recipients';

const { person } = await startApi();

const list = async (who) => (await who.get('/v1/recipients')).items;
const blank = {
  nickname: null,
  message: null,
  ...noDestination,
};

test.each([
  [
    'a wallet',
    { ...gcash, walletProvider: 'GCash', mobile: '\u202A+63 (0) 917-555-4567' },
    { ...gcash, mobile: '+639175554567', country: 'PH' },
  ],
  [
    'a Philippine bank account',
    { ...bdo, name: ' Nin\u0303o  Pen\u0303a', accountNumber: '0000-5520-86' },
    { ...bdo, country: 'PH' },
  ],
  [
    'a CLABE',
    { ...bbva, clabe: '012 180 00000004821 3\n', nickname: ' ', iban: 'left over' },
    { ...bbva, country: 'MX' },
  ],
  [
    'an IBAN',
    { ...spanishBank, iban: 'iban es89-9999-0001-4100-0000-7310', mobile: null },
    { ...spanishBank, country: 'ES' },
  ],
])(
  '%s is saved in canonical form, with no field of another kind',
  async (_kind, typed, cleaned) => {
    const maria = await person();
    const saved = await maria.post('/v1/recipients', typed);
    expect(saved).toEqual({
      ...blank,
      ...cleaned,
      id: expect.any(String),
      ownerId: maria.userId,
      version: expect.any(String),
      planCount: 0,
      purpose: 'family_support',
      createdAt: '2027-03-10T12:00:00.000Z',
    });
    expect(await list(maria)).toEqual([saved]);
  },
);

test.each([
  [{ iban: 'iban_invalid' }, { ...spanishBank, iban: 'ES8899990001410000007310' }],
  [{ iban: 'iban_outside_sepa' }, { ...spanishBank, iban: 'AE259990000000000731042' }],
  [{ clabe: 'clabe_invalid' }, { ...bbva, clabe: '012180000000048214' }],
  [{ clabe: 'required' }, { ...bbva, clabe: '' }],
  [{ payoutType: 'banks_only' }, { ...bbva, payoutType: 'wallet' }],
  [{ mobile: 'mobile_invalid' }, { ...gcash, mobile: '(02) 8555 0142' }],
  [{ bankCode: 'not_a_choice' }, { ...bdo, bankCode: 'NOSUCHBANK' }],
  [{ accountNumber: 'invalid' }, { ...bdo, accountNumber: 552_086 }],
  [{ currency: 'not_a_choice' }, { ...bdo, currency: 'CHF' }],
  [{ country: 'country_unsupported' }, { ...spanishBank, country: 'CU' }],
  [
    { name: 'required', nickname: 'too_long' },
    { ...gcash, name: '\u200B', nickname: 'n'.repeat(41) },
  ],
])('the problem %j is named, and nothing is saved', async (fields, typed) => {
  const maria = await person();
  const { body } = await maria.try('POST', '/v1/recipients', typed);
  expect(body.data).toEqual({ code: 'invalid_input', fields });
  expect(await list(maria)).toEqual([]);
});

test('saving the same recipient five times at once saves one', async () => {
  const maria = await person();
  await atOnce(5, () => maria.post('/v1/recipients', gcash));
  expect(await list(maria)).toHaveLength(1);
});

test('renaming needs no PIN, and cannot change where the money lands', async () => {
  const maria = await person();
  const saved = await maria.post('/v1/recipients', gcash);
  await maria.patch(`/v1/recipients/${saved.id}`, { name: 'Luz Santos', mobile: '0917 555 0142' });
  expect(await list(maria)).toEqual([
    {
      ...saved,
      name: 'Luz Santos',
      nickname: null,
      version: expect.not.stringContaining(saved.version),
    },
  ]);
});

test('a new destination replaces the whole of the old one', async () => {
  const maria = await person();
  const { id } = await maria.post('/v1/recipients', gcash);
  await maria.put(`/v1/recipients/${id}`, { ...bbva, confirmation: { pin: maria.pin } });
  expect(await list(maria)).toMatchObject([{ ...blank, ...bbva, id, country: 'MX' }]);
});

test('a deleted recipient is gone, and their transfers keep the details', async () => {
  const maria = await person({ balanceCents: 50_00 });
  const { id, accountId, recipientId } = await maria.send({ sourceCents: 10_00 });
  await maria.delete(`/v1/recipients/${recipientId}`);

  expect(await list(maria)).toEqual([]);
  expect(outcome(await maria.try('PATCH', `/v1/recipients/${recipientId}`, gcash))).toBe(
    'not_found',
  );
  expect(
    outcome(await maria.try('POST', '/v1/quotes', { accountId, recipientId, sourceCents: 5_00 })),
  ).toBe('not_found');
  expect((await maria.get(`/v1/transfers/${id}`)).recipient.mobile).toBe('+639175554567');
});

test("nobody sees, changes, deletes or pays another person's recipient", async () => {
  const [maria, stranger] = [await person(), await person()];
  const saved = await maria.post('/v1/recipients', gcash);
  const body = { ...bbva, confirmation: { pin: stranger.pin } };
  for (const method of ['PATCH', 'PUT', 'DELETE']) {
    expect(outcome(await stranger.try(method, `/v1/recipients/${saved.id}`, body))).toBe(
      'not_found',
    );
  }
  const quote = { accountId: stranger.accountId, recipientId: saved.id, sourceCents: 5_00 };
  expect(outcome(await stranger.try('POST', '/v1/quotes', quote))).toBe('not_found');
  expect(await list(stranger)).toEqual([]);
  expect(await list(maria)).toEqual([saved]);
});
