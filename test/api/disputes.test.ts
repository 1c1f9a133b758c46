import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { pesos, setTerms } from '../support/invitations';
import { watchNotices } from '../support/notices';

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

test("the credit frees a member's limit, and she is told in pesos", async () => {
  const { maria, nanay } = await family();
  await setTerms(maria, nanay, { monthlyLimit: pesos(10_000_00) });
  const told = await watchNotices(api, nanay);
  await dispute(nanay, 50_00);
  expect((await nanay.spending()).spentCents).toBe(0);
  expect((await told()).pushes.at(-1).title).toContain('₱2,820.00');
});

test('a pending purchase is disputed once it clears, and not at all if it is released', async () => {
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
