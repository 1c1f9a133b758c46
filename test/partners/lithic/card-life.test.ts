import { expect, test } from 'vitest';
import { activePlastic, inBatangas, orderPlastic } from '../../support/cards';
import { narrowTerms } from '../../support/invitations';
import { outcome } from '../../support/outcomes';
import { cardOrder } from '../card-holders';
import { patiently } from '../time-limit';
import { startApiOnLithic } from './lithic-test';

const { world, lithic, issuer, cardOf, person, family, goTo } = await startApiOnLithic();

test('a plastic card goes to the address given, and stays shut at Lithic until it is activated', async () => {
  const maria = await person({ balanceCents: 50_00 });
  const { id } = (await orderPlastic(maria)).body;
  await world.runDue();
  const card = lithic.cardFor(id);
  expect(card).toMatchObject({
    type: 'PHYSICAL',
    product_id: 'family-card',
    shipping_address: {
      address1: '12 Rizal Street',
      city: 'Batangas City',
      state: 'Batangas',
      postal_code: '4200',
      country: 'PHL',
    },
  });

  await lithic.ship(card.token);
  await maria.post(`/v1/cards/${maria.cardId}/freeze`);
  await maria.confirm(`/v1/cards/${maria.cardId}/unfreeze`);
  await world.runDue();
  expect(card.state).toBe('PENDING_ACTIVATION');
  expect((await maria.spending()).plastic).toMatchObject({
    delivery: 'shipped',
    trackingNumber: '9400111899223',
  });

  await activePlastic(world, maria);
  await lithic.setPin(card.token);
  await world.runDue();
  expect(card.state).toBe('OPEN');
  expect((await maria.spending()).plastic).toMatchObject({
    pinState: 'set',
    expiresOn: '2032-08-31',
  });
});

test.each([
  ['María José', 'Peña', 'Maria Jose', 'Pena'],
  ['Luzviminda Concepcion', 'Dimaculangan', 'Luzviminda', 'Dimaculangan'],
  ['Luzviminda', 'Dimaculangan-Villanueva', 'L', 'Dimaculangan-Villanueva'],
])('%s %s is printed as %s %s', async (givenName, familyName, first_name, last_name) => {
  const shipTo = { ...inBatangas, givenName, familyName };
  await issuer.createCard({ ...(await cardOrder(issuer)), shipTo }, patiently());
  expect(lithic.cards.at(-1).shipping_address).toMatchObject({ first_name, last_name });
});

test('cash back at a shop counts as cash', async () => {
  const { maria, nanay } = await family();
  await narrowTerms(maria, nanay, { blockedCategories: ['cash'] });
  const till = { card: cardOf(nanay), amountCents: 30_00 };
  expect((await lithic.swipe({ ...till, cashBackCents: 20_00 })).answer).toBe(
    'UNAUTHORIZED_MERCHANT',
  );
  expect((await lithic.swipe(till)).answer).toBe('APPROVED');
});

test.each([
  ['approve', 'APPROVE'],
  ['refuse', 'DECLINE_BY_CUSTOMER'],
])('the holder can %s a 3-D Secure challenge', async (act, answer) => {
  const { nanay } = await family();
  const token = await lithic.challenge({
    card: cardOf(nanay),
    merchant: 'LAZADA',
    minor: 1_299_00,
    currency: 'PHP',
  });
  const { items } = await nanay.get('/v1/purchase-approvals');
  expect(items).toMatchObject([{ merchant: 'Lazada', minor: 1_299_00, currency: 'PHP' }]);
  expect(outcome(await nanay.confirm(`/v1/purchase-approvals/${items[0].id}/${act}`))).toBe('ok');
  expect(lithic.challengeAnswers.get(token)).toBe(answer);
});

test('a challenge that Lithic has closed leaves the list', async () => {
  const maria = await person();
  const token = await lithic.challenge({
    card: cardOf(maria),
    merchant: 'Etsy',
    minor: 12_00,
    currency: 'USD',
  });
  const [{ id }] = (await maria.get('/v1/purchase-approvals')).items;
  lithic.challengeAnswers.set(token, 'TIMED_OUT');
  expect(outcome(await maria.confirm(`/v1/purchase-approvals/${id}/approve`))).toBe(
    'approval_over',
  );
  expect((await maria.get('/v1/purchase-approvals')).items).toEqual([]);
});

test('a dispute is filed once, with its reason, amount and note, and withdrawn after a refund', async () => {
  const maria = await person({ balanceCents: 200_00 });
  const { purchaseId } = await lithic.swipe({
    card: cardOf(maria),
    mcc: '6011',
    amountCents: 100_00,
    type: 'FINANCIAL_AUTHORIZATION',
  });
  const [{ id: transactionId }] = await maria.activity();
  await maria.post('/v1/cases', {
    accountId: maria.accountId,
    transactionId,
    kind: 'wrong_amount',
    disputedCents: 20_00,
    message: 'It gave $80',
  });
  await world.runDue();
  await world.advance(86_400);
  expect(lithic.disputes).toMatchObject([
    {
      transaction_token: purchaseId,
      amount: 20_00,
      reason: 'ATM_CASH_MISDISPENSE',
      customer_note: 'It gave $80',
      status: 'NEW',
    },
  ]);

  await lithic.refund(purchaseId, 20_00);
  await world.runDue();
  expect(lithic.disputes).toMatchObject([{ resolution_reason: 'WITHDRAWN' }]);
  expect(await maria.balance()).toBe(120_00);
});

test('both cards are renewed once, 45 days before they expire', async () => {
  lithic.behave({ expiryYear: '2027' });
  const { email } = await person({ balanceCents: 50_00 });
  await activePlastic(world, await person({ email }));
  const renewals = () => lithic.requests.filter(({ path }) => path.endsWith('/renew'));

  await goTo('2027-07-16T12:00:00Z');
  expect(renewals()).toHaveLength(0);
  for (const day of [17, 18, 19]) await goTo(`2027-07-${day}T13:00:00Z`);
  expect(renewals()).toHaveLength(2);
  expect((await (await person({ email })).spending()).plastic).toMatchObject({
    state: 'active',
    delivery: 'being_made',
    expiresOn: '2032-08-31',
  });
});
