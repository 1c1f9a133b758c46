import { expect, test } from 'vitest';
import { outcome } from '../support/outcomes';
import { startSystem } from './system';

const { grid, person, advance, reconcile } = await startSystem();

async function ownerWithSpei() {
  const maria = await person();
  const path = `/v1/accounts/${maria.accountId}/receiving-details`;
  await maria.post(path, { rail: 'spei' });
  await advance();
  return {
    ...maria,
    details: async () => (await maria.get(path)).items[0],
    expect: (amountMinor) => maria.try('POST', `${path}/payments`, { amountMinor }),
  };
}

test('where Grid gives a permanent CLABE, it is used', async () => {
  grid.conditions.needOwnCustomer = [];
  expect(await (await ownerWithSpei()).details()).toMatchObject({
    state: 'active',
    clabe: '012180000000048213',
    payment: null,
  });
});

test('without pesos on the platform, SPEI is unavailable', async () => {
  grid.conditions.currencies = ['USD'];
  expect(await (await ownerWithSpei()).details()).toMatchObject({ state: 'unavailable' });
});

test('otherwise a CLABE is for one payment, which is credited as promised, and reconciles', async () => {
  const maria = await ownerWithSpei();
  expect(await maria.details()).toMatchObject({ state: 'per_payment', clabe: null, payment: null });
  expect((await maria.expect(1_725_00)).body).toMatchObject({
    clabe: '012180000000048213',
    reference: 'GRID4821',
    payment: { minor: 1_725_00, cents: 100_00 },
  });
  await advance();
  expect(await maria.activity()).toEqual([]);

  await grid.payQuote(maria.userId);
  expect(await maria.activity()).toMatchObject([
    { rail: 'spei', state: 'posted', amountCents: 100_00, originalMinor: 1_725_00 },
  ]);
  expect(await maria.details()).toMatchObject({ clabe: null, payment: null });
  expect((await reconcile()).filter(({ cashAccount }) => cashAccount !== 'issuer')).toEqual([]);
});

test('a CLABE that nobody pays stops showing at its deadline, and leaves no trace', async () => {
  const maria = await ownerWithSpei();
  await maria.expect(500_00);
  await advance(301);
  await grid.expireQuotes();
  await reconcile();
  expect([await maria.details(), await maria.activity()]).toMatchObject([
    { clabe: null, reference: null, payment: null },
    [],
  ]);
});

test('an amount that Grid will not quote says so', async () => {
  expect(outcome(await (await ownerWithSpei()).expect(1))).toBe('amount_out_of_range');
});
