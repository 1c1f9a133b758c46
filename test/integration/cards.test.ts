import { expect, test } from 'vitest';
import { startSystem } from './system';

const { lithic, personWith, orderCard } = await startSystem();

/** $30 held of $100, by a programme that gets no event tokens. Lithic's reports are held back. */
async function unreportedHold() {
  const maria = await personWith(100_00);
  const card = await orderCard(maria);
  lithic.behave({ eventTokens: false, events: 'hold' });
  const { purchaseId } = await card.swipe(30_00);
  expect(await maria.balance()).toBe(70_00);
  return { maria, card, purchaseId };
}

async function deliverReports() {
  lithic.behave({ events: 'deliver' });
  await lithic.webhooks.deliver();
  expect(lithic.webhooks.outbox).toEqual([]);
}

test.each([
  [48_00, 52_00],
  [35_00, 65_00],
])(
  'a hold of 4000 cents that clears for %i is one row in Activity',
  async (clearedCents, leftCents) => {
    const maria = await personWith(100_00);
    const card = await orderCard(maria);
    const { answer, purchaseId } = await card.swipe(40_00, { merchant: 'Harbor Diner' });
    const purchase = { type: 'card', counterparty: 'Harbor Diner' };
    expect(answer).toBe('APPROVED');
    expect(await maria.activity()).toMatchObject([
      { ...purchase, state: 'pending', amountCents: -40_00 },
      { type: 'receive' },
    ]);

    await lithic.clear(purchaseId, clearedCents);
    expect(await maria.activity()).toMatchObject([
      { ...purchase, state: 'posted', amountCents: -clearedCents },
      { type: 'receive' },
    ]);
    expect(await maria.balance()).toBe(leftCents);
  },
);

test('an increment equal to the first request is held at once, and not again when it is reported', async () => {
  const { maria, purchaseId } = await unreportedHold();
  expect(await lithic.increment(purchaseId, 30_00)).toMatchObject({ answer: 'APPROVED' });
  expect(await maria.balance()).toBe(40_00);

  await deliverReports();
  expect(await maria.balance()).toBe(40_00);
  await lithic.clear(purchaseId);
  expect(await maria.activity()).toMatchObject([
    { type: 'card', state: 'posted', amountCents: -60_00 },
    { type: 'receive' },
  ]);
});

test('an increment equal to the first request is declined on a frozen card that Lithic still has open', async () => {
  const { maria, card, purchaseId } = await unreportedHold();
  lithic.behave({ api: 503 });
  await maria.post(`/v1/cards/${card.id}/freeze`);
  expect(card.atLithic.state).toBe('OPEN');

  expect(await lithic.increment(purchaseId, 30_00)).toMatchObject({ answer: 'CARD_PAUSED' });
  await deliverReports();
  expect(await maria.balance()).toBe(70_00);
});

test('a message that Lithic repeats is held once, whether it is the first request or an equal increment', async () => {
  const { maria, purchaseId } = await unreportedHold();
  expect(await lithic.webhooks.askAgain()).toBe('APPROVED');
  expect(await maria.balance()).toBe(70_00);

  await lithic.increment(purchaseId, 30_00);
  expect(await lithic.webhooks.askAgain()).toBe('APPROVED');
  expect(await maria.balance()).toBe(40_00);

  await deliverReports();
  expect(await lithic.webhooks.askAgain()).toBe('APPROVED');
  expect(await maria.balance()).toBe(40_00);
});
