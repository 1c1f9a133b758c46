import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { activePlastic, inBatangas, orderPlastic, printedLast4 } from '../support/cards';
import { atOnce, movements, outcome, tally, verdict } from '../support/outcomes';
import { partnerCard } from '../support/partners';
import { tryPin } from '../support/security';
import { inbox, signIn } from '../support/signing-in';

const { world, url, anyone, person, family, setStatus } = await startApi();

test('the fee is published, and ordering from two devices at once pays it once', async () => {
  const { maria, nanay } = await family();
  expect((await anyone.get('/v1/terms')).feesCents.plasticCard).toBe(5_00);
  const replies = await atOnce(2, () => orderPlastic(nanay));
  expect(replies[0].body).toMatchObject({
    id: replies[1].body.id,
    state: 'ordered',
    delivery: 'being_made',
  });
  expect(await movements(nanay)).toEqual([['fee', -5_00]]);
  expect((await nanay.spending()).spentCents).toBe(5_00);
  expect(await maria.balance()).toBe(495_00);
});

test('an order to another address is refused, and so is one for a card already in hand', async () => {
  const { maria, nanay } = await family();
  const elsewhere = { ...inBatangas, address: { ...inBatangas.address, line1: '2 Other Road' } };
  const { id } = (await orderPlastic(nanay)).body;
  await world.runDue();
  expect(outcome(await orderPlastic(nanay, elsewhere))).toBe('plastic_exists');
  const { line1, city, region, postalCode } = inBatangas.address;
  const shifted = { line1, line2: city, city: region, postalCode };
  expect(outcome(await orderPlastic(nanay, { ...inBatangas, address: shifted }))).toBe(
    'plastic_exists',
  );
  const reordered = Object.fromEntries(Object.entries(inBatangas.address).toReversed());
  expect((await orderPlastic(nanay, { ...inBatangas, address: reordered })).body.id).toBe(id);

  await activePlastic(world, maria);
  expect(outcome(await orderPlastic(maria))).toBe('plastic_exists');
  expect(await maria.balance()).toBe(490_00);
});

test('the holder sees where the card is going, on a device that has given the PIN, until it is activated', async () => {
  const maria = await person({ balanceCents: 50_00 });
  const { id } = (await orderPlastic(maria)).body;
  const mailing = `/v1/cards/${id}/mailing`;
  expect(await maria.get(mailing)).toEqual({ to: inBatangas });

  const newDevice = await signIn(url, maria.email);
  expect(await newDevice.get(mailing)).toEqual({ to: null });
  await tryPin(newDevice, maria.pin);
  expect(await newDevice.get(mailing)).toEqual({ to: inBatangas });

  await world.runDue();
  await maria.confirm(`/v1/cards/${id}/activate`, { last4: await printedLast4(world, id) });
  expect(await maria.get(mailing)).toEqual({ to: null });
});

test('a cancelled order is no longer on its way', async () => {
  const maria = await person({ balanceCents: 50_00 });
  const { id } = (await orderPlastic(maria)).body;
  await maria.post(`/v1/cards/${id}/lost`);
  expect(await maria.get(`/v1/cards/${id}/mailing`)).toEqual({ to: null });
});

test('an order that cannot be paid for or delivered is refused, and costs nothing', async () => {
  const { maria, nanay } = await family({ monthlyLimitCents: 4_99 });
  expect(outcome(await orderPlastic(nanay))).toBe('monthly_limit');
  expect(outcome(await orderPlastic(await person({ balanceCents: 4_99 })))).toBe(
    'insufficient_balance',
  );
  expect((await orderPlastic(maria, { ...inBatangas, country: 'IR' })).body.data.fields).toEqual({
    country: 'country_unsupported',
  });
  await maria.post(`/v1/cards/${nanay.cardId}/freeze`);
  expect(outcome(await orderPlastic(nanay))).toBe('frozen_by_owner');
  await setStatus(maria, 'frozen');
  expect(outcome(await orderPlastic(maria))).toBe('account_frozen');
  expect(await maria.balance()).toBe(500_00);
});

test('only the envelope has the digits that activate the card', async () => {
  const maria = await person({ balanceCents: 50_00 });
  const { id } = (await orderPlastic(maria)).body;
  const activate = (last4) => maria.confirm(`/v1/cards/${id}/activate`, { last4 });
  expect(outcome(await activate('0000'))).toBe('card_not_ready');
  await world.runDue();
  await world.advance(3_600);
  expect((await maria.spending()).plastic).toMatchObject({ delivery: 'shipped', last4: null });
  expect((await maria.noticeKinds()).slice(0, 2)).toEqual(['plastic_shipped', 'plastic_ordered']);
  expect(outcome(await maria.confirm(`/v1/cards/${id}/page`, { purpose: 'details' }))).toBe(
    'card_not_ready',
  );

  const last4 = (await inbox(url, maria.email))
    .find(({ subject }) => subject.startsWith('In the post'))
    .subject.slice(-4);
  expect((await activate(last4 === '0000' ? '0001' : '0000')).body.data.fields).toEqual({
    last4: 'last4_wrong',
  });
  expect(tally([await activate(` ${last4} `), await activate(last4)])).toEqual({ ok: 2 });
  expect((await maria.spending()).plastic).toMatchObject({
    state: 'active',
    delivery: null,
    last4,
  });
});

test('both cards share one limit, even in one batch', async () => {
  const { nanay } = await family({ monthlyLimitCents: 105_00 });
  const cardIds = [nanay.cardId, await activePlastic(world, nanay)];
  const answers = await atOnce(8, (index) => nanay.buy(30_00, { cardId: cardIds[index % 2] }));
  expect(answers.filter(({ approved }) => approved)).toHaveLength(3);
});

test('a freeze covers both cards, and one that is activated during it', async () => {
  const { maria, nanay } = await family();
  const { id: cardId } = (await orderPlastic(nanay)).body;
  await world.runDue();
  await maria.post(`/v1/cards/${nanay.cardId}/freeze`);
  await nanay.confirm(`/v1/cards/${cardId}/activate`, { last4: await printedLast4(world, cardId) });
  expect(verdict(await nanay.buy(1_00, { cardId }))).toBe('frozen');
  await maria.confirm(`/v1/cards/${nanay.cardId}/unfreeze`);
  expect(verdict(await nanay.buy(1_00, { cardId }))).toBe('approved');

  await nanay.post(`/v1/cards/${nanay.cardId}/freeze`);
  await nanay.confirm(`/v1/cards/${nanay.cardId}/replace`);
  expect(verdict(await nanay.buy(1_00, { cardId }))).toBe('frozen');
});

test('a lost card is cancelled at the issuer, and another can be ordered', async () => {
  const maria = await person({ balanceCents: 50_00 });
  const lost = await activePlastic(world, maria);
  expect(outcome(await maria.try('POST', `/v1/cards/${maria.cardId}/lost`))).toBe('not_allowed');
  await atOnce(2, () => maria.post(`/v1/cards/${lost}/lost`));
  expect((await maria.spending()).plastic).toBeNull();
  expect(await activePlastic(world, maria)).not.toBe(lost);
  expect((await partnerCard(world, lost)).state).toBe('cancelled');
  expect(await maria.balance()).toBe(40_00);
});

test('removing a member cancels her plastic card too', async () => {
  const { maria, nanay } = await family();
  const id = await activePlastic(world, nanay);
  await maria.confirm(`/v1/members/${nanay.memberId}/remove`);
  await world.runDue();
  expect((await partnerCard(world, id)).state).toBe('cancelled');
});

test('an order that is cancelled before it reaches the issuer is never made, and its fee comes back', async () => {
  const maria = await person({ balanceCents: 50_00 });
  const { id } = (await orderPlastic(maria)).body;
  await maria.post(`/v1/cards/${id}/lost`);
  await world.runDue();
  expect(await partnerCard(world, id)).toBeUndefined();
  expect(await maria.activity('?type=fee')).toMatchObject([
    { amountCents: 5_00, original: { id } },
    { undone: { how: 'refunded' } },
  ]);
});

test('the fee comes back if the issuer will not make the card', async () => {
  const { nanay } = await family();
  await world.behave({ cards: 'refuse' });
  await orderPlastic(nanay);
  await world.advance(4 * 86_400);
  expect(await nanay.spending()).toMatchObject({ plastic: null, spentCents: 0 });
  expect(await movements(nanay)).toEqual([
    ['fee', 5_00],
    ['fee', -5_00],
  ]);
  expect(await nanay.noticeKinds()).toContain('card_not_issued');
});
