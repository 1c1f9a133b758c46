import { expect, test } from 'vitest';
import { outcome } from '../../support/outcomes';
import { bdo, spanishBank } from '../../support/recipients';
import { startServerOnGrid } from './server-on-grid';

const { grid, advance, person, watchBooks, post } = await startServerOnGrid();

async function withFiveHundred() {
  const maria = await person();
  await maria.receive({ amountMinor: 500_00 });
  await advance();
  return maria;
}

// It costs $177.30 and our fee of $1.99. We bear $2.00 and 1% more than that, which is $3.77.
const tenThousandPesos = { targetMinor: 10_000_00 };

test.each([
  [{ feeCents: 3_77 }, 181_07, -3_77],
  [{ minorPerCent: { ...grid.conditions.minorPerCent, PHP: 57 } }, 175_44, 1_86],
])(
  'given %j, we keep to our quote and book the difference, until a return undoes it',
  async (conditions, cost, exchange) => {
    const maria = await withFiveHundred();
    const moved = await watchBooks(maria);
    const id = await maria.send(tenThousandPesos);
    Object.assign(grid.conditions, conditions);
    await advance(10);
    await grid.completePayout(id);
    expect(await maria.transfer(id)).toMatchObject({ state: 'completed' });
    expect(await maria.balance()).toBe(320_71);
    expect(await moved()).toEqual({ atGrid: -cost, inBooks: -cost, exchange });

    await grid.returnPayout(id);
    expect(await maria.balance()).toBe(500_00);
    expect(await moved()).toEqual({ atGrid: 0, inBooks: 0, exchange: 0 });
  },
);

test('a cent past the tolerance, the transfer fails and is refunded', async () => {
  const maria = await withFiveHundred();
  const moved = await watchBooks(maria);
  const id = await maria.send(tenThousandPesos);
  grid.conditions.feeCents = 3_78;
  await advance(10);
  await grid.expireQuotes();
  expect(await maria.transfer(id)).toMatchObject({ state: 'failed', failureReason: 'price_moved' });
  expect(await maria.balance()).toBe(500_00);
  expect(await moved()).toEqual({ atGrid: 0, inBooks: 0, exchange: 0 });
});

test.each([
  [spanishBank, { code: 'amount_too_small', minCents: 21_60 }],
  [{ ...bdo, bankCode: 'AUBKPHMMXXX' }, { code: 'institution_unlisted' }],
])(
  'what Grid cannot pay is said on the quote, and cannot be confirmed (%#)',
  async (recipient, refusal) => {
    const maria = await withFiveHundred();
    const quote = await maria.quote({ sourceCents: 10_00 }, recipient);
    expect(quote.refusal).toEqual(refusal);
    expect(outcome(await maria.confirm(quote))).toBe(refusal.code);
  },
);

test('with the answer lost and no webhook, nothing is refunded, and asking finds it delivered', async () => {
  const maria = await withFiveHundred();
  const moved = await watchBooks(maria);
  const id = await maria.send(tenThousandPesos);
  grid.webhooks.postTo(undefined);
  grid.failNext('POST /quotes/:id/execute', 'drop_after');
  await advance(10);
  expect(await maria.post(`/v1/transfers/${id}/cancel`)).toMatchObject({ state: 'pending' });

  await grid.completePayout(id);
  await advance(5);
  expect(await maria.transfer(id)).toMatchObject({ state: 'completed' });
  expect(await moved()).toEqual({ atGrid: -177_30, inBooks: -177_30, exchange: 0 });
});

test("the recipient's bank's refusal brings a refund, with its reason", async () => {
  const maria = await withFiveHundred();
  const id = await maria.send(tenThousandPesos);
  await advance(10);
  await grid.failPayout(id, 'ACCOUNT_INVALID');
  expect(await maria.transfer(id)).toMatchObject({
    state: 'failed',
    failureReason: 'account_not_found',
  });
  expect(await maria.balance()).toBe(500_00);
});

test('a payout whose webhooks come backwards, and twice, is refunded once', async () => {
  const maria = await withFiveHundred();
  const id = await maria.send(tenThousandPesos);
  grid.webhooks.postTo(undefined);
  await advance(10);
  await grid.completePayout(id);
  await grid.returnPayout(id);
  const webhooks = grid.webhooks.take();
  for (const webhook of [...webhooks.toReversed(), ...webhooks])
    expect(await post(webhook)).toBe(200);
  expect(await maria.transfer(id)).toMatchObject({ state: 'returned' });
  expect(await maria.balance()).toBe(500_00);
});

test('a cancel after dispatch ends when the quote has expired, even if Grid never lists that quote', async () => {
  const maria = await withFiveHundred();
  const id = await maria.send(tenThousandPesos);
  grid.conditions.listsUnexecuted = false;
  grid.failNext('POST /quotes/:id/execute', 500);
  await advance(10);
  await maria.post(`/v1/transfers/${id}/cancel`);

  // The quote lasts five minutes, and we allow ten more.
  await advance(15 * 60 - 5);
  expect(await maria.transfer(id)).toMatchObject({ state: 'pending', cancelRequested: true });
  await advance(10);
  expect(await maria.transfer(id)).toMatchObject({ state: 'cancelled' });
  expect([await maria.balance(), grid.cashCents(maria.userId)]).toEqual([500_00, 500_00]);
});

test("the whole balance can be sent at a price above ours, because the platform first adds to the family's cash", async () => {
  const maria = await withFiveHundred();
  const id = await maria.send({ sourceCents: 498_01 });
  grid.conditions.feeCents = 5_00;
  await advance(10);
  await grid.completePayout(id);
  expect(await maria.transfer(id)).toMatchObject({ state: 'completed' });
  await advance(24 * 60 * 60);
  expect(grid.cashCents(maria.userId)).toBe(0);
});

test('an executed payout that Grid keeps as pending is not refunded when its quote would have expired', async () => {
  const maria = await withFiveHundred();
  const id = await maria.send(tenThousandPesos);
  grid.webhooks.postTo(undefined);
  grid.failNext('POST /quotes/:id/execute', 'drop_after');
  await advance(10);
  grid.reviewPayout(id);
  await advance(3_600);
  expect(await maria.transfer(id)).toMatchObject({ state: 'processing' });
});
