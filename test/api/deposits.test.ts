import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { movements } from '../support/outcomes';

const { world, anyone, person } = await startApi();

const change = ({ depositId }, state) => anyone.post('/dev/deposits/change', { depositId, state });

test.each([
  ['ach', 640_00, 640_00, null],
  ['wire', 2_500_00, 2_500_00, null],
  ['sepa', 100_00, 108_00, 'EUR'],
  ['spei', 1_725_00, 100_00, 'MXN'],
  ['usdc', 12_349_999, 12_34, 'USDC'],
  ['usdc', 9_999, 0, 'USDC'],
])(
  'by %s, %i arrives as %i cents, free of charge',
  async (rail, amountMinor, amountCents, originalCurrency) => {
    const maria = await person();
    await maria.receive({ rail, amountMinor, sender: 'Clínica del Mar' });

    expect(await maria.balance()).toBe(amountCents);
    expect(await maria.activity()).toMatchObject([
      {
        type: 'receive',
        state: 'posted',
        counterparty: 'Clínica del Mar',
        rail,
        amountCents,
        originalCurrency,
        originalMinor: originalCurrency && amountMinor,
      },
    ]);
  },
);

test('USDC stays outside the balance until the network confirms it, in one row', async () => {
  const maria = await person();
  await maria.receive({ rail: 'usdc', amountMinor: 85_259_000, state: 'pending' });
  const [{ id, state }] = await maria.activity();
  expect([state, await maria.balance()]).toEqual(['pending', 0]);

  await world.advance(8);
  expect(await maria.balance()).toBe(85_25);
  expect(await maria.activity()).toMatchObject([{ id, state: 'posted' }]);
  expect((await maria.get(`/v1/transactions/${id}`)).deposit).toMatchObject({
    network: 'Base',
    timeline: [{ state: 'pending' }, { state: 'completed' }],
  });
});

test.each([
  ['completed', 'posted', 40_00],
  ['reversed', 'declined', 0],
])(
  'a held deposit stays outside the balance, and once %s its row is %s',
  async (next, state, cents) => {
    const maria = await person();
    const deposit = await maria.receive({ rail: 'usdc', amountMinor: 40_000_000, state: 'held' });
    await world.advance(60);
    expect(await maria.activity()).toMatchObject([{ state: 'held', amountCents: 40_00 }]);
    expect(await maria.balance()).toBe(0);

    await change(deposit, next);
    expect(await maria.activity()).toMatchObject([{ state }]);
    expect(await maria.balance()).toBe(cents);
  },
);

test('a deposit reversed after it was spent leaves a negative balance, and nothing can be sent', async () => {
  const maria = await person();
  const deposit = await maria.receive({ rail: 'ach', amountMinor: 100_00 });
  await maria.send({ sourceCents: 60_00 });
  await change(deposit, 'reversed');

  expect(await maria.balance()).toBe(-61_99);
  expect((await maria.quote({ sourceCents: 1_00 })).refusal.code).toBe('insufficient_balance');
  expect(await maria.get(`/v1/accounts/${maria.accountId}/maximum-send`)).toEqual({
    sourceCents: null,
  });
});

test('a reversed deposit can be reinstated, each step in a row of its own', async () => {
  const maria = await person();
  const deposit = await maria.receive({ rail: 'ach', amountMinor: 100_00 });
  for (const state of ['reversed', 'reversed', 'completed', 'completed'])
    await change(deposit, state);

  expect(await maria.balance()).toBe(100_00);
  expect(await movements(maria)).toEqual([
    ['receive', 100_00],
    ['reversal', -100_00],
    ['receive', 100_00],
  ]);
});

test('a credited deposit that is then held reads as held, and keeps its original amount throughout', async () => {
  const maria = await person();
  const deposit = await maria.receive({ rail: 'sepa', amountMinor: 100_00 });
  const euros = { originalMinor: 100_00, originalCurrency: 'EUR' };

  for (const [state, kind] of [
    ['held', 'deposit_held'],
    ['completed', 'money_arrived'],
    ['reversed', 'deposit_reversed'],
  ]) {
    await change(deposit, state);
    for (const row of await maria.activity())
      expect(row).toMatchObject({ depositState: state, ...euros });
    expect((await maria.noticeKinds())[0]).toBe(kind);
  }
});
