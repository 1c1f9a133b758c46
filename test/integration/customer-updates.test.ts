import { randomUUID } from 'node:crypto';
import { sampleIdentity } from '@family/dev';
import { expect, test } from 'vitest';
import { confirmation } from '../partners/grid/people';
import { inSpain } from '../partners/grid/samples';
import { operatorOf } from '../support/operator';
import { inTurn } from '../support/outcomes';
import { startSystem } from './system';

const system = await startSystem();
const { grid, lithic, person, personWith, advance, reconcile, orderCard, mailTo } = system;
const { act, look } = operatorOf(system);

const moved = {
  country: 'US',
  phone: '(415) 555-0133',
  address: { line1: '9 New Road', city: 'Fresno', region: 'California', postalCode: '93650' },
};
const change = (who, details) =>
  who.try('PUT', '/v1/me/contact-details', { ...details, confirmation });

test('a new address and phone number reach both partners', async () => {
  const maria = await person();
  expect((await change(maria, moved)).body).toMatchObject({
    phone: '+14155550133',
    address: { region: 'CA' },
  });
  await advance();

  expect(grid.customerOf(maria.userId)).toMatchObject({
    phoneNumber: '+14155550133',
    address: { line1: '9 New Road' },
  });
  expect(lithic.holderFor(maria.userId)).toMatchObject({
    phone_number: '+14155550133',
    address: { address1: '9 New Road' },
  });
});

test.each([
  [{ address: { ...moved.address, region: 'NY' } }, { 'address.region': 'state_unsupported' }],
  [{ address: { ...moved.address, line1: 'P.O. Box 12' } }, { 'address.line1': 'post_office_box' }],
  [{ country: 'MX' }, { country: 'country_changed' }],
])('an address that cannot be used changes nothing (%#)', async (changes, fields) => {
  const maria = await person();
  expect((await change(maria, { ...moved, ...changes })).body.data.fields).toEqual(fields);
  await advance();
  expect((await maria.me()).address).toEqual(sampleIdentity.address);
  expect(grid.customerOf(maria.userId).phoneNumber).toBe(sampleIdentity.phone);
});

test('in the EU, a new phone number is confirmed with a code', async () => {
  const jose = await person(inSpain);
  const phone = '+34699000111';
  expect((await change(jose, { ...inSpain, phone })).body.unconfirmedContact).toBe('phone');
  await jose.post('/v1/identity/contact-codes');
  await jose.post('/v1/identity/contacts', {
    contact: 'phone',
    code: grid.codesSentTo(phone).at(-1),
  });
  await advance();
  expect(await jose.me()).toMatchObject({ unconfirmedContact: null });
});

async function changeEmailOf(who) {
  const email = `${randomUUID()}@example.com`;
  await who.post('/v1/me/email/codes', { email });
  const [{ subject }] = await mailTo({ email });
  await who.put('/v1/me/email', { email, code: subject.slice(-6), confirmation });
  return email;
}

test('a new email address reaches both partners, even if one is down at first', async () => {
  const maria = await person();
  const email = await changeEmailOf(maria);
  grid.failNext('PATCH /customers/:id', 503);
  await advance();
  expect([grid.customerOf(maria.userId).email, lithic.holderFor(maria.userId).email]).toEqual([
    maria.email,
    email,
  ]);
  await advance(6);
  expect(grid.customerOf(maria.userId).email).toBe(email);
});

test('an update that a partner refuses for good is not repeated, and goes to an operator', async () => {
  const maria = await person();
  await changeEmailOf(maria);
  grid.failNext('PATCH /customers/:id', { status: 400, code: 'INVALID_INPUT' });
  await inTurn(2, () => advance(3_600));
  expect(grid.customerOf(maria.userId).email).toBe(maria.email);
  expect(await look('stuck-customer-updates')).toContain(maria.userId);
  await act('mark-reviewed', maria.userId);
  expect(await look('stuck-customer-updates')).toBe('None.');
});

test("a freeze pauses the cardholder at Lithic, and lifting it leaves a pause of Lithic's own", async () => {
  const maria = await person();
  await orderCard(maria);
  const { account } = lithic.holderFor(maria.userId);
  const stateAfter = (command) =>
    act(command, maria.accountId)
      .then(() => advance())
      .then(() => account.state);

  expect([await stateAfter('freeze'), await stateAfter('unfreeze')]).toEqual(['PAUSED', 'ACTIVE']);
  Object.assign(account, { state: 'PAUSED', substatus: 'FRAUD_IDENTIFIED' });
  expect([await stateAfter('freeze'), await stateAfter('unfreeze')]).toEqual(['PAUSED', 'PAUSED']);
});

test('someone who leaves is closed at Lithic at once, and at Grid after their last statement', async () => {
  const maria = await personWith(30);
  await maria.post('/v1/me/deletion', { leaveRemainder: true, confirmation });
  await inTurn(3, () => advance(61));
  expect(lithic.holderFor(maria.userId).account.state).toBe('CLOSED');

  await advance(86_400);
  await advance(38 * 86_400);
  expect((await system.subjectsTo(maria)).at(-1)).toMatch(/statement/);
  expect(grid.statementsOf(maria.userId)).toHaveLength(1);
  expect(grid.customerOf(maria.userId).isDeleted).toBeUndefined();
  await advance(2 * 86_400);
  expect(grid.customerOf(maria.userId).isDeleted).toBe(true);

  const before = grid.requests.length;
  await reconcile();
  expect(grid.requests.slice(before).map(({ query }) => query.customerId)).not.toContain(
    grid.customerOf(maria.userId).id,
  );
});
