import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { movements, outcome } from '../support/outcomes';
import { partnerPayout } from '../support/partners';

const { world, anyone, person } = await startApi();

const debited = [
  ['send', -100_00],
  ['fee', -1_99],
  ['receive', 500_00],
];
const refunded = [['reversal', 101_99], ...debited];

/** Someone with $500 has just sent $100. */
async function sending() {
  const maria = await person({ balanceCents: 500_00 });
  const { id } = await maria.send({ sourceCents: 100_00 });
  const transfer = () => maria.get(`/v1/transfers/${id}`);
  return {
    id,
    maria,
    transfer,
    cancel: () => maria.try('POST', `/v1/transfers/${id}/cancel`),
    states: async () => ({
      ours: (await transfer()).state,
      partners: (await partnerPayout(world, id))?.state,
    }),
  };
}

test('₱10,000 reaches a GCash wallet, and the balance falls by $179.29', async () => {
  const maria = await person({ balanceCents: 500_00 });
  const { id } = await maria.send({ targetMinor: 10_000_00 });
  await world.advance(15);

  expect(await maria.get(`/v1/transfers/${id}`)).toMatchObject({
    state: 'completed',
    sourceCents: 177_30,
    feeCents: 1_99,
    targetMinor: 10_000_00,
    rate: '56.400000',
  });
  expect(await maria.balance()).toBe(320_71);
});

test('a transfer is debited at once, waits ten seconds, and is then paid as quoted', async () => {
  const { id, maria, transfer, states } = await sending();
  expect(await movements(maria)).toEqual(debited);
  await world.advance(9);
  expect(await states()).toEqual({ ours: 'pending' });
  await world.advance(1);
  expect(await states()).toEqual({ ours: 'processing', partners: 'pending' });
  await world.advance(3);

  expect((await transfer()).timeline.map(({ state }) => state)).toEqual([
    'pending',
    'processing',
    'completed',
  ]);
  expect(await partnerPayout(world, id)).toMatchObject({
    paidTo: `Luzviminda Santos · GCash · 0917 555 4567 · ${(await transfer()).reference}`,
    currency: 'PHP',
    amountMinor: 5_640_00,
  });
});

test('Cancel restores the amount and the fee in one reversal, and the partner hears nothing', async () => {
  const { maria, cancel, states } = await sending();
  expect((await cancel()).body.state).toBe('cancelled');
  await world.advance(60);
  expect(await states()).toEqual({ ours: 'cancelled' });
  expect(await movements(maria)).toEqual(refunded);
  expect(await maria.balance()).toBe(500_00);
});

test.each([10, 15])('%i seconds on, a transfer can no longer be cancelled', async (seconds) => {
  const { maria, cancel } = await sending();
  await world.advance(seconds);
  expect(outcome(await cancel())).toBe('not_cancellable');
  expect(await movements(maria)).toEqual(debited);
});

test.each(['deliver', 'repeat', 'hold'])(
  'a failure is refunded once, with its reason, when events %s',
  async (events) => {
    const { maria, transfer } = await sending();
    await world.behave({ payouts: 'refuse', events });
    await world.advance(20);
    expect(await transfer()).toMatchObject({ state: 'failed', failureReason: 'account_not_found' });
    expect(await movements(maria)).toEqual(refunded);
  },
);

test('a delivered transfer that comes back days later is refunded in full', async () => {
  const { id, maria, transfer } = await sending();
  await world.advance(3 * 86_400);
  await anyone.post('/dev/payouts/return', { transferId: id });
  expect(await transfer()).toMatchObject({ state: 'returned', failureReason: 'account_closed' });
  expect(await movements(maria)).toEqual(refunded);
});

test('a return that overtakes its delivery is not undone by it', async () => {
  const { id, maria, states } = await sending();
  await world.behave({ events: 'hold' });
  await world.advance(13);
  await anyone.post('/dev/payouts/return', { transferId: id });
  await anyone.post('/dev/behaviour', { events: 'reorder' });
  expect(await states()).toEqual({ ours: 'returned', partners: 'returned' });
  expect(await movements(maria)).toEqual(refunded);
});

test.each([
  ['hang_before', 'unstarted'],
  ['hang_after', 'pending'],
  ['fail', undefined],
])(
  'a payout told to %s stays pending, and polling alone completes it',
  async (payouts, partners) => {
    const { maria, states } = await sending();
    await world.behave({ payouts, events: 'hold' });
    await world.advance(10);
    expect(await states()).toEqual({ ours: 'pending', partners });

    await world.behave({ payouts: 'deliver' });
    await world.advance(40);
    expect(await states()).toEqual({ ours: 'completed', partners: 'completed' });
    expect(await movements(maria)).toEqual(debited);
  },
);

test('a payout that never starts is refunded once the partner has given it up', async () => {
  const { maria, transfer } = await sending();
  await world.behave({ payouts: 'hang_before' });
  await world.advance(160);
  expect(await transfer()).toMatchObject({ state: 'failed', failureReason: 'not_started' });
  expect(await movements(maria)).toEqual(refunded);
});

test('no length of silence after dispatch brings a refund', async () => {
  const { maria, cancel, states } = await sending();
  await world.behave({ payouts: 'hang_after', events: 'hold' });
  await world.advance(10);
  await world.behave({ payouts: 'fail' });
  await cancel();
  await world.advance(7 * 86_400);
  expect(await states()).toEqual({ ours: 'pending', partners: 'completed' });
  expect(await movements(maria)).toEqual(debited);
});

test.each([
  ['hang_before', { ours: 'cancelled', partners: 'failed' }, refunded],
  ['hang_after', { ours: 'completed', partners: 'completed' }, debited],
])(
  "Cancel after a dispatch told to %s waits for the partner's word: %j",
  async (payouts, end, rows) => {
    const { maria, cancel, states } = await sending();
    await world.behave({ payouts, events: 'hold' });
    await world.advance(10);
    expect((await cancel()).body).toMatchObject({ state: 'pending', cancelRequested: true });
    expect(await movements(maria)).toEqual(debited);

    await world.behave({ payouts: 'deliver' });
    await world.advance(600);
    expect(await states()).toEqual(end);
    expect(await movements(maria)).toEqual(rows);
  },
);
