import { expect, test } from 'vitest';
import { operatorOf } from '../../support/operator';
import { newSigner } from './fake/webhooks';
import { startServerOnGrid } from './server-on-grid';

const { grid, services, advance, person, watchBooks, post } = await startServerOnGrid();

const stuckDeposits = () => operatorOf({ services }).look('stuck-deposits');

async function withUsdcAddress() {
  const maria = await person();
  await maria.post(`/v1/accounts/${maria.accountId}/receiving-details`, { rail: 'usdc' });
  await advance();
  return maria;
}

test("dollars are credited at once, and stay in the owner's account", async () => {
  const maria = await person();
  const moved = await watchBooks(maria);
  await maria.receive({ amountMinor: 740_00, sender: 'Harbor Clinic' });
  expect(await maria.balance()).toBe(740_00);
  await advance();
  expect(await maria.activity()).toMatchObject([
    { amountCents: 740_00, counterparty: 'Harbor Clinic' },
  ]);
  expect(await moved()).toEqual({ atGrid: 740_00, inBooks: 740_00, exchange: 0 });
});

test('euros are pending until converted, and are then worth what they fetched', async () => {
  const maria = await person();
  await maria.receive({ rail: 'sepa', amountMinor: 100_00, memo: 'Translation work' });
  const [pending] = await maria.activity();
  expect(pending).toMatchObject({ state: 'pending', amountCents: 108_00 });
  expect(await maria.balance()).toBe(0);

  grid.conditions.minorPerCent.EUR = 1 / 1.07;
  await advance();
  expect(await maria.get(`/v1/transactions/${pending.id}`)).toMatchObject({
    state: 'posted',
    originalMinor: 100_00,
    deposit: { memo: 'Translation work' },
  });
  expect(await maria.balance()).toBe(107_00);
});

test.each([
  ['a rule-based account converts it', {}],
  ['Grid also reports its arrival in the rule-based account', { reportsArrivalToo: true }],
  ['we must convert it', { hasRuleBasedAccounts: false }],
])(
  'when %s, USDC is credited one for one, and what it fetches less is our loss',
  async (_how, conditions) => {
    Object.assign(grid.conditions, conditions);
    const maria = await withUsdcAddress();
    const moved = await watchBooks(maria);
    grid.conditions.minorPerCent.USDC = 10_010;
    await maria.receive({ rail: 'usdc', amountMinor: 100_000_000 });
    await advance();
    expect(await maria.balance()).toBe(100_00);
    expect(await moved()).toEqual({ atGrid: 99_90, inBooks: 99_90, exchange: -10 });
  },
);

test('USDC that the rule-based account finds too small to forward is credited only once we have converted it', async () => {
  const maria = await withUsdcAddress();
  const moved = await watchBooks(maria);
  await maria.receive({ rail: 'usdc', amountMinor: 750_000 });
  expect(await maria.balance()).toBe(0);
  await advance();
  expect(await maria.balance()).toBe(75);
  expect(await moved()).toEqual({ atGrid: 75, inBooks: 75, exchange: 0 });
});

test('a conversion whose answer is lost happens once', async () => {
  const maria = await person();
  const moved = await watchBooks(maria);
  await maria.receive({ rail: 'sepa', amountMinor: 100_00 });
  grid.failNext('POST /quotes/:id/execute', 'drop_after');
  await advance();
  expect(await maria.balance()).toBe(0);
  await advance(5);
  expect(await maria.balance()).toBe(108_00);
  expect(await moved()).toEqual({ atGrid: 108_00, inBooks: 108_00, exchange: 0 });
});

test('a conversion whose quote ran out is quoted afresh', async () => {
  const maria = await person();
  await maria.receive({ rail: 'sepa', amountMinor: 100_00 });
  grid.failNext('POST /quotes/:id/execute', 500);
  await advance();
  await grid.expireQuotes();
  await advance(5);
  await advance(10);
  expect(await maria.balance()).toBe(108_00);
});

test('a deposit under review is held, outside the balance and the cash', async () => {
  const maria = await person();
  const moved = await watchBooks(maria);
  await maria.receive({
    amountMinor: 50_00,
    status: 'PENDING',
    pendingReason: 'COMPLIANCE_REVIEW',
  });
  await advance();
  expect(await maria.activity()).toMatchObject([{ state: 'held' }]);
  expect(await moved()).toEqual({ atGrid: 0, inBooks: 0, exchange: 0 });
});

test('a return after conversion is debited and listed, and reinstating it converts nothing more', async () => {
  const maria = await person();
  const moved = await watchBooks(maria);
  const id = await maria.receive({ rail: 'sepa', amountMinor: 100_00 });
  await advance();

  await grid.changeDeposit(id, 'FAILED');
  expect(await maria.balance()).toBe(0);
  expect(await stuckDeposits()).toContain(id);

  await grid.changeDeposit(id, 'COMPLETED');
  await advance();
  expect(await maria.balance()).toBe(108_00);
  expect(await moved()).toEqual({ atGrid: 108_00, inBooks: 108_00, exchange: 0 });
  expect(await stuckDeposits()).toBe('None.');
});

test('a return that is undone without a webhook is found by polling', async () => {
  const maria = await person();
  const id = await maria.receive({ amountMinor: 100_00 });
  await grid.changeDeposit(id, 'FAILED');
  await services.db.updateTable('dailyTasks').set({ dueAt: 'infinity' }).execute();
  grid.webhooks.postTo(undefined);
  await advance(5 * 86_400);
  await grid.changeDeposit(id, 'COMPLETED');
  await advance(86_400);
  expect(await maria.balance()).toBe(100_00);
});

test('a pending deposit whose confirmation is lost is found by polling', async () => {
  const maria = await person();
  const id = await maria.receive({ amountMinor: 100_00, status: 'PENDING' });
  grid.webhooks.postTo(undefined);
  await advance(5);
  await grid.changeDeposit(id, 'COMPLETED');
  await advance(10);
  expect(await maria.balance()).toBe(100_00);
});

test.each([
  [[0, 0, 1, 1], 100_00],
  [[1, 0], 100_00],
  [[2, 1, 0], 0],
  [[1, 2, 1, 0], 0],
])(
  'with pending, completed and returned arriving as %j, the balance is %i',
  async (order, cents) => {
    const maria = await person();
    grid.webhooks.postTo(undefined);
    const updatedAt = '2027-03-10T12:00:00Z';
    const id = await maria.receive({ amountMinor: 100_00, status: 'PENDING', updatedAt });
    await grid.changeDeposit(id, 'COMPLETED', { updatedAt });
    if (order.includes(2)) await grid.changeDeposit(id, 'FAILED', { updatedAt });

    const webhooks = grid.webhooks.take();
    for (const place of order) expect(await post(webhooks[place])).toBe(200);
    expect(await maria.balance()).toBe(cents);
  },
);

test('a forged deposit is refused, and the true one is credited once however many come at once', async () => {
  const maria = await person();
  grid.webhooks.postTo(undefined);
  await maria.receive({ amountMinor: 100_00 });
  const [webhook] = grid.webhooks.take();
  expect(await post({ ...webhook, body: String(webhook.body).replace(':10000', ':90000') })).toBe(
    401,
  );
  expect(await post(newSigner().sign(JSON.parse(webhook.body)))).toBe(401);
  expect(await maria.balance()).toBe(0);

  const underAnotherId = grid.webhooks.sign({ ...JSON.parse(webhook.body), id: 'Webhook:again' });
  await Promise.all([webhook, webhook, underAnotherId].map(post));
  expect(await maria.balance()).toBe(100_00);
});

test("a biller's debit is no deposit, and is kept for an operator", async () => {
  const maria = await person();
  await maria.receive({ amountMinor: 60_00, direction: 'DEBIT' });
  expect(await maria.activity()).toEqual([]);
  const kept = services.db
    .selectFrom('partnerEvents')
    .select('event')
    .where('appliedAt', 'is', null);
  expect(await kept.execute()).toMatchObject([{ event: { what: 'account_debited' } }]);
});

test('a rail that Grid does not give us is said to be unavailable', async () => {
  grid.conditions.currencies = ['USD'];
  const maria = await person();
  const path = `/v1/accounts/${maria.accountId}/receiving-details`;
  for (const rail of ['ach_wire', 'spei']) await maria.post(path, { rail });
  await advance();
  expect((await maria.get(path)).items).toMatchObject([
    {
      state: 'active',
      holderName: 'Maria Santos Reyes',
      accountNumber: '400012345678',
      reference: null,
    },
    { state: 'unavailable' },
  ]);
});

test('a return that Grid leaves as completed is kept for an operator', async () => {
  const maria = await person();
  const id = await maria.receive({ amountMinor: 100_00 });
  const railDetails = { paymentRail: 'ACH', status: 'RETURNED' };
  await grid.changeDeposit(id, 'COMPLETED', {
    source: { sourceType: 'REALTIME_FUNDING', currency: 'USD', railDetails },
  });
  expect(await operatorOf({ services }).look('unmatched-events')).toContain(
    'returned_after_conversion',
  );
});
