import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { pesos, setTerms } from '../support/invitations';
import { watchNotices } from '../support/notices';
import { authorizationRequest, postEvent, purchaseEvent } from '../support/partners';

const api = await startApi();
const { world, anyone, person, family } = api;
const DAY = 86_400;

async function dispute(who, cents, { clears = true, ...claim } = {}) {
  const purchase = await who.buy(cents, { merchant: 'Gadget Hut' });
  if (clears) await who.changePurchase(purchase, 'clear');
  const [{ id: transactionId }] = await who.activity();
  const report = (more?) =>
    who.post('/v1/cases', {
      accountId: who.accountId,
      transactionId,
      kind: 'not_mine',
      ...claim,
      ...more,
    });
  const { id } = await report();
  await world.runDue();
  return {
    ...purchase,
    id,
    report,
    read: async () => (await who.get(`/v1/cases/${id}`)).dispute,
    decide: (outcome) => anyone.post('/dev/disputes', { ...purchase, outcome }).then(world.runDue),
  };
}

test('"wrong amount" on a hold disputes only what is charged above the right price', async () => {
  const maria = await person({ balanceCents: 200_00 });
  const hold = await dispute(maria, 100_00, {
    clears: false,
    kind: 'wrong_amount',
    disputedCents: 60_00,
  });
  await maria.changePurchase(hold, 'clear', 45_00);
  await world.runDue();
  expect(await hold.read()).toMatchObject({ state: 'filed', creditedCents: 5_00 });
});

test("support's credit is final, and replaces the provisional one", async () => {
  const maria = await person({ balanceCents: 100_00 });
  const { id: caseId, decide, read } = await dispute(maria, 30_00);
  expect((await maria.activity('?type=card'))[0].undone.how).toBe('disputed');
  await decide('lost');
  await anyone.post('/dev/cases/answer', {
    caseId,
    answer: 'We will meet you part of the way.',
    creditCents: 20_00,
  });
  expect(await read()).toMatchObject({ creditedCents: 0, takeBackAt: null });
  expect(await maria.balance()).toBe(90_00);
});

test('a pending purchase is disputed once it clears, even if it was released first', async () => {
  const maria = await person({ balanceCents: 100_00 });
  const [clearing, released] = [
    await dispute(maria, 30_00, { clears: false }),
    await dispute(maria, 20_00, { clears: false }),
  ];
  expect(await clearing.read()).toMatchObject({ state: 'waiting', creditedCents: 0 });
  await maria.changePurchase(clearing, 'clear', 35_00);
  await maria.changePurchase(released, 'expire');
  await world.runDue();
  expect(await clearing.read()).toMatchObject({ state: 'filed', creditedCents: 35_00 });
  expect(await released.read()).toMatchObject({ state: 'refunded', creditedCents: 0 });
  await maria.changePurchase(released, 'clear', 20_00);
  await world.runDue();
  expect(await released.read()).toMatchObject({ state: 'filed', creditedCents: 20_00 });
  expect(await maria.balance()).toBe(100_00);
});

test('reporting a purchase again, for any reason, credits nothing more', async () => {
  const maria = await person({ balanceCents: 100_00 });
  const { report } = await dispute(maria, 30_00, { kind: 'wrong_amount', disputedCents: 90_00 });
  await report({ kind: 'not_received' });
  await world.advance(DAY);
  expect(await maria.balance()).toBe(100_00);
});

test('a refund that names no purchase replaces the credit', async () => {
  const maria = await person({ balanceCents: 100_00 });
  const { read } = await dispute(maria, 30_00);
  const refund = await maria.buy(0, { merchant: 'Gadget Hut' });
  await maria.changePurchase(refund, 'refund', 30_00);
  await world.runDue();
  expect(await read()).toMatchObject({ state: 'refunded', creditedCents: 0 });
  expect(await maria.balance()).toBe(100_00);
});

test('a refund that came before the report, at another rate, leaves nothing to credit', async () => {
  const maria = await person({ balanceCents: 100_00 });
  const till = { merchant: 'Gadget Hut', currency: 'PHP', merchantMinor: 1_692_00 };
  await maria.changePurchase(await maria.buy(30_00, till), 'clear');
  const [{ id: transactionId }] = await maria.activity();
  const refund = authorizationRequest(maria, 0, { ...till, merchantCurrency: 'PHP' });
  await postEvent(api.url, purchaseEvent(refund, { refundedCents: 29_90 }));
  await maria.post('/v1/cases', { accountId: maria.accountId, transactionId, kind: 'not_mine' });
  await world.runDue();
  expect(await maria.balance()).toBe(99_90);
});

test('the outcome is found the next day if its webhook is lost', async () => {
  const maria = await person({ balanceCents: 100_00 });
  const { read, decide } = await dispute(maria, 30_00);
  await world.behave({ events: 'lose' });
  await decide('won');
  expect((await read()).state).toBe('filed');
  await world.advance(DAY);
  expect((await read()).state).toBe('won');
  expect(await maria.noticeKinds()).toContain('dispute_won');
});

test('an account cannot close while a credit may still be taken back', async () => {
  const maria = await person({ balanceCents: 100_00 });
  const { id } = await dispute(maria, 30_00);
  await maria.post('/dev/cases/answer', { caseId: id, answer: 'We have asked the shop.' });
  expect((await maria.get('/v1/me/deletion')).waitingFor).toEqual(['dispute']);
});

test('above $500 in open disputes, the credit waits ten business days, even with the issuer down', async () => {
  const maria = await person({ balanceCents: 1_000_00 });
  await dispute(maria, 400_00);
  const { read } = await dispute(maria, 100_01);
  expect(await read()).toMatchObject({ state: 'filed', creditedCents: 0 });
  await world.behave({ cards: 'fail' });
  await world.advance(13 * DAY);
  expect((await read()).creditedCents).toBe(0);
  await world.advance(DAY);
  expect((await read()).creditedCents).toBe(100_01);
});

test("a member's own claim frees her limit only after ten business days, and both she and the owner are told", async () => {
  const { maria, nanay } = await family();
  await setTerms(maria, nanay, { monthlyLimit: pesos(10_000_00) });
  const told = [await watchNotices(api, nanay), await watchNotices(api, maria)];
  await dispute(nanay, 50_00);
  expect((await nanay.spending()).spentCents).toBe(50_00);
  await world.advance(15 * DAY);
  expect(
    await Promise.all(
      told.map(
        async (read) => (await read()).pushes.find(({ title }) => title.includes('is back')).title,
      ),
    ),
  ).toEqual(['₱2,820.00 is back while we look into it', '$50.00 is back while we look into it']);
});

test('a released hold for the same amount is not taken for a refund', async () => {
  const maria = await person({ balanceCents: 100_00 });
  const { read } = await dispute(maria, 30_00);
  await maria.changePurchase(await maria.buy(30_00, { merchant: 'Gadget Hut' }), 'expire');
  await world.advance(DAY);

  expect(await read()).toMatchObject({ state: 'filed', creditedCents: 30_00 });
  expect(await maria.balance()).toBe(100_00);
});
