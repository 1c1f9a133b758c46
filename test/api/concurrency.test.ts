import { afterAll, expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { caller } from '../support/callers';
import { atOnce, inTurn, tally } from '../support/outcomes';
import { partnerPayout } from '../support/partners';
import { testWorld } from '../support/test-world';

const { world, databaseUrl, person } = await startApi();
const other = await testWorld({ databaseUrl, stoppedAt: world.outside.clock.now() });
const otherUrl = await other.listen();
afterAll(() => other.close());

/** Sends them all at once, every second one through the other server. */
async function confirmAll(who, orders) {
  await other.outside.clock.moveBy(world.outside.clock.now() - other.outside.clock.now());
  const servers = [who, caller(otherUrl, who.token)];
  return atOnce(orders.length, (index) =>
    servers[index % 2].try('POST', '/v1/transfers', orders[index]),
  );
}

test('20 simultaneous sends never overdraw', async () => {
  const maria = await person({ balanceCents: 500_00 });
  const quotes = await atOnce(20, () => maria.quote({ sourceCents: 100_00 }));
  expect(tally(await confirmAll(maria, quotes.map(maria.order)))).toEqual({
    ok: 4,
    insufficient_balance: 16,
  });
  expect(await maria.balance()).toBe(92_04);
});

test('20 simultaneous sends by two people never overdraw the account that they share', async () => {
  const [maria, jose] = [await person({ balanceCents: 500_00 }), await person()];
  await person({ email: jose.email, memberOf: { accountId: maria.accountId, canSend: true } });
  const ordersOf = (who) =>
    atOnce(10, async () =>
      who.order(await who.quote({ accountId: maria.accountId, sourceCents: 100_00 })),
    );
  const [hers, his] = [await ordersOf(maria), await ordersOf(jose)];

  const replies = await Promise.all([confirmAll(maria, hers), confirmAll(jose, his)]);
  expect(tally(replies.flat())).toEqual({ ok: 4, insufficient_balance: 16 });
  expect(await maria.balance()).toBe(92_04);
});

test('20 simultaneous sends from two accounts never pass the daily cap', async () => {
  const [maria, jose] = await inTurn(2, () => person({ balanceCents: 50_000_00 }));
  await person({ email: maria.email, memberOf: { accountId: jose.accountId, canSend: true } });
  const quotes = await atOnce(20, (index) =>
    maria.quote({ accountId: (index % 4 < 2 ? maria : jose).accountId, sourceCents: 2_000_00 }),
  );
  expect(tally(await confirmAll(maria, quotes.map(maria.order)))).toEqual({ ok: 5, daily_cap: 15 });
  expect((await maria.balance()) + (await jose.balance())).toBe(89_990_05);
});

test('one request made ten times at once is one transfer', async () => {
  const maria = await person({ balanceCents: 500_00 });
  const order = maria.order(await maria.quote({ sourceCents: 100_00 }));
  const replies = await confirmAll(maria, Array(10).fill(order));
  expect(tally(replies)).toEqual({ ok: 10 });
  expect(new Set(replies.map(({ body }) => body.reference)).size).toBe(1);
  expect(await maria.balance()).toBe(398_01);
});

test('one quote confirmed under ten ids at once pays once', async () => {
  const maria = await person({ balanceCents: 500_00 });
  const quote = await maria.quote({ sourceCents: 10_00 });
  const orders = Array.from({ length: 10 }, () => maria.order(quote));
  expect(tally(await confirmAll(maria, orders))).toEqual({ ok: 1, quote_used: 9 });
});

test('a known id returns its transfer, with an expired quote or a new one', async () => {
  const maria = await person({ balanceCents: 500_00 });
  const order = maria.order(await maria.quote({ sourceCents: 100_00 }));
  await maria.post('/v1/transfers', order);
  await world.advance(40);

  for (const quoteId of [order.quoteId, (await maria.quote({ sourceCents: 7_00 })).id]) {
    expect(await maria.post('/v1/transfers', { ...order, quoteId })).toMatchObject({
      state: 'completed',
      sourceCents: 100_00,
    });
  }
  expect(await maria.balance()).toBe(398_01);
});

test('ten cancels at once refund once', async () => {
  const maria = await person({ balanceCents: 500_00 });
  const { id } = await maria.send({ sourceCents: 100_00 });
  expect(tally(await atOnce(10, () => maria.try('POST', `/v1/transfers/${id}/cancel`)))).toEqual({
    ok: 10,
  });
  expect(await maria.balance()).toBe(500_00);
});

test('a cancel racing a dispatch never both pays and refunds', async () => {
  const maria = await person({ balanceCents: 1_000_00 });
  const ids = await inTurn(20, async (round) => {
    const { id } = await maria.send({ sourceCents: 10_00 });
    await world.outside.clock.moveBy(10_000);
    // Each side is held back by some round trips, so that the cancel lands at every stage.
    const after = (trips) => inTurn(trips, () => partnerPayout(world, id));
    const dispatch = () => after(8 - round).then(world.runDue);
    const cancel = () =>
      after(round - 8).then(() => maria.try('POST', `/v1/transfers/${id}/cancel`));
    // In the first and last rounds one side has finished before the other starts.
    if (round === 0) await cancel().then(dispatch);
    else if (round === 19) await dispatch().then(cancel);
    else await Promise.all([dispatch(), cancel()]);
    return id;
  });
  await world.advance(600);

  let paidCount = 0;
  for (const id of ids) {
    const paid = (await partnerPayout(world, id))?.state === 'completed';
    expect((await maria.get(`/v1/transfers/${id}`)).state).toBe(paid ? 'completed' : 'cancelled');
    paidCount += Number(paid);
  }
  expect(paidCount).toBeGreaterThan(0);
  expect(paidCount).toBeLessThan(ids.length);
  expect(await maria.balance()).toBe(1_000_00 - paidCount * 11_99);
});

test('a cancel that lands while the partner is starting the payout is too late, and refunds nothing', async () => {
  const maria = await person({ balanceCents: 500_00 });
  const { id } = await maria.send({ sourceCents: 100_00 });
  const { payments } = world.services;
  const standIn = { ...payments };
  payments.createPayout = async (...call) => {
    Object.assign(payments, standIn);
    await maria.post(`/v1/transfers/${id}/cancel`);
    return standIn.createPayout(...call);
  };
  await world.advance(60);

  expect(await maria.get(`/v1/transfers/${id}`)).toMatchObject({
    state: 'completed',
    cancelRequested: true,
  });
  expect(await maria.balance()).toBe(398_01);
});

test('a cancel that lands while the partner is preparing the payout stops it', async () => {
  const maria = await person({ balanceCents: 500_00 });
  const { id } = await maria.send({ sourceCents: 100_00 });
  const { payments } = world.services;
  const standIn = { ...payments };
  payments.preparePayout = async (...call) => {
    Object.assign(payments, standIn);
    await maria.post(`/v1/transfers/${id}/cancel`);
    return standIn.preparePayout(...call);
  };
  await world.advance(600);

  expect(await partnerPayout(world, id)).toMatchObject({ state: 'failed', reason: 'not_started' });
  expect(await maria.balance()).toBe(500_00);
});
