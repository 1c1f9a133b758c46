import { expect, test } from 'vitest';
import { startApiOnLithic } from './lithic-test';

const { world, person, lithic, cardOf } = await startApiOnLithic();

async function shopper(balanceCents = 100_00) {
  const who = await person({ balanceCents });
  const card = cardOf(who);
  return {
    ...who,
    swipe: (amountCents, more?) => lithic.swipe({ card, amountCents, ...more }),
    force: (amountCents, more?) => lithic.force({ card, amountCents, ...more }),
    freeze: () => who.post(`/v1/cards/${who.cardId}/freeze`),
  };
}

test.each([true, false])(
  'an increment is decided afresh (event tokens: %s)',
  async (eventTokens) => {
    lithic.behave({ eventTokens });
    const maria = await shopper();
    const { purchaseId } = await maria.swipe(60_00);
    expect(await lithic.increment(purchaseId, 30_00)).toMatchObject({ answer: 'APPROVED' });
    expect(await lithic.increment(purchaseId, 20_00)).toMatchObject({
      answer: 'INSUFFICIENT_FUNDS',
    });
    expect(await maria.balance()).toBe(10_00);
    await lithic.clear(purchaseId, 85_00);
    expect(await maria.balance()).toBe(15_00);
  },
);

test.each([
  ['with', true],
  ['without', false],
])(
  'an increment equal to the first request is decided afresh, %s event tokens',
  async (_how, eventTokens) => {
    lithic.behave({ eventTokens });
    const maria = await shopper();
    const { purchaseId } = await maria.swipe(60_00);
    await lithic.increment(purchaseId, 60_00);
    expect(await maria.balance()).toBe(40_00);
  },
);

test('an advice replaces the hold, and the price at the till', async () => {
  const maria = await shopper();
  const { purchaseId } = await maria.swipe(50_00, { currency: 'PHP', merchantMinor: 2_820_00 });
  await lithic.advise(purchaseId, 20_00);
  expect((await maria.activity())[0]).toMatchObject({
    amountCents: -20_00,
    originalMinor: 1_128_00,
  });
});

test('a single-message purchase posts at once, unless it is declined', async () => {
  const maria = await shopper();
  await maria.swipe(70_00, { type: 'FINANCIAL_AUTHORIZATION' });
  await maria.swipe(70_00, { type: 'FINANCIAL_AUTHORIZATION' });
  expect((await maria.activity()).slice(0, 2)).toMatchObject([
    { state: 'declined' },
    { state: 'posted' },
  ]);
  expect(await maria.balance()).toBe(30_00);
});

test('a balance inquiry costs nothing, and is declined on a frozen card', async () => {
  const maria = await shopper();
  expect(await maria.swipe(0, { type: 'BALANCE_INQUIRY' })).toMatchObject({ answer: 'APPROVED' });
  expect(await maria.activity()).toHaveLength(1);
  await maria.freeze();
  expect(await maria.swipe(0, { type: 'BALANCE_INQUIRY' })).toMatchObject({
    answer: 'CARD_PAUSED',
  });
  expect(await maria.balance()).toBe(100_00);
});

test('a refund to an overdrawn account is approved, and counts only once it settles', async () => {
  const maria = await shopper();
  await maria.force(120_00);
  const { approved, purchaseId } = await maria.swipe(50_00, { type: 'CREDIT_AUTHORIZATION' });
  expect(approved).toBe(true);
  expect(await maria.balance()).toBe(-20_00);
  await lithic.refund(purchaseId);
  expect(await maria.balance()).toBe(30_00);
  await maria.swipe(5_00, { type: 'FINANCIAL_CREDIT_AUTHORIZATION' });
  expect(await maria.balance()).toBe(35_00);
});

test('a refund that matches no purchase is credited, and can be taken back', async () => {
  const maria = await shopper();
  const { purchaseId } = await maria.force(25_00, { type: 'RETURN' });
  expect(await maria.balance()).toBe(125_00);
  await lithic.reverseRefund(purchaseId, 25_00);
  expect(await maria.balance()).toBe(100_00);
});

test('a purchase that Lithic itself declines for a paused card shows as frozen', async () => {
  const maria = await shopper();
  await maria.freeze();
  await world.runDue();
  expect(lithic.cards.at(-1).state).toBe('PAUSED');
  await maria.swipe(12_00);
  expect((await maria.activity())[0]).toMatchObject({
    amountCents: -12_00,
    declineReason: 'frozen',
  });
});
