import { expect, test } from 'vitest';
import { newSigner } from './fake/webhooks';
import { startServerOnGrid } from './server-on-grid';

const { grid, services, advance, person, watchBooks, post } = await startServerOnGrid();

const flags = () => services.db.selectFrom('operatorFlags').select(['flag', 'cents']).execute();

test('dollars are credited at once, and then pooled', async () => {
  const maria = await person();
  const moved = await watchBooks();
  await maria.receive({ amountMinor: 740_00, sender: 'Harbor Clinic' });
  expect(await maria.balance()).toBe(740_00);
  await advance();
  expect(await maria.activity()).toMatchObject([
    { amountCents: 740_00, counterparty: 'Harbor Clinic' },
  ]);
  expect(await moved()).toEqual({ atGrid: 740_00, bankPartner: -740_00, exchange: 0 });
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

test('USDC is credited one for one, and what it fetches less is our loss', async () => {
  const maria = await person();
  const moved = await watchBooks();
  grid.conditions.minorPerCent.USDC = 10_010;
  await maria.receive({ rail: 'usdc', amountMinor: 100_000_000 });
  await advance();
  expect(await maria.balance()).toBe(100_00);
  expect(await moved()).toEqual({ atGrid: 99_90, bankPartner: -99_90, exchange: -10 });
});

test('a sweep whose answer is lost happens once', async () => {
  const maria = await person();
  const moved = await watchBooks();
  await maria.receive({ rail: 'sepa', amountMinor: 100_00 });
  grid.failNext('POST /quotes/:id/execute', 'drop_after');
  await advance();
  expect(await maria.balance()).toBe(0);
  await advance(5);
  expect(await maria.balance()).toBe(108_00);
  expect(await moved()).toEqual({ atGrid: 108_00, bankPartner: -108_00, exchange: 0 });
});

test('a sweep whose quote ran out is quoted afresh', async () => {
  const maria = await person();
  await maria.receive({ rail: 'sepa', amountMinor: 100_00 });
  grid.failNext('POST /quotes/:id/execute', 500);
  await advance();
  await grid.expireQuotes();
  await advance(5);
  await advance(10);
  expect(await maria.balance()).toBe(108_00);
});

test('a deposit under review is held, outside the balance and the pool', async () => {
  const maria = await person();
  const moved = await watchBooks();
  await maria.receive({
    amountMinor: 50_00,
    status: 'PENDING',
    pendingReason: 'COMPLIANCE_REVIEW',
  });
  await advance();
  expect(await maria.activity()).toMatchObject([{ state: 'held' }]);
  expect(await moved()).toEqual({ atGrid: 0, bankPartner: 0, exchange: 0 });
});

test('a return after pooling is debited and flagged, and reinstating it pools nothing more', async () => {
  const maria = await person();
  const moved = await watchBooks();
  const id = await maria.receive({ amountMinor: 100_00 });
  await advance();
  await grid.changeDeposit(id, 'FAILED');
  expect(await maria.balance()).toBe(0);
  expect(await flags()).toEqual([{ flag: 'reversed_after_sweep', cents: 100_00 }]);

  await grid.changeDeposit(id, 'COMPLETED');
  await advance();
  expect(await maria.balance()).toBe(100_00);
  expect(await moved()).toEqual({ atGrid: 100_00, bankPartner: -100_00, exchange: 0 });
  expect(await flags()).toEqual([]);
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
