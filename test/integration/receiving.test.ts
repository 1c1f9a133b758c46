import { expect, test } from 'vitest';
import { startSystem } from './system';

const { grid, advance, person, mailTo, subjectsTo, ops } = await startSystem();

const sender = 'Harbor Clinic';

test("each rail's receiving details are those that Grid holds for the customer", async () => {
  const maria = await person();
  const path = `/v1/accounts/${maria.accountId}/receiving-details`;
  for (const rail of ['ach_wire', 'sepa', 'usdc']) await maria.post(path, { rail });
  await advance();

  const { items } = await maria.get(path);
  expect(Object.fromEntries(items.map((details) => [details.rail, details]))).toMatchObject({
    ach_wire: {
      state: 'active',
      holderName: 'Maria Santos Reyes',
      bankName: 'Sample Partner Bank',
      accountType: 'checking',
      accountNumber: '400012345678',
      routingNumber: '990000013',
    },
    sepa: {
      state: 'active',
      iban: 'ES8999990001410000007310',
      bic: 'SMPLESM0XXX',
      reference: 'GRID4821',
    },
    usdc: { state: 'active', walletAddress: `0x${'b2'.repeat(20)}`, network: 'Base' },
  });
});

test('receiving details requested during an outage at Grid are issued afterwards', async () => {
  const maria = await person();
  const path = `/v1/accounts/${maria.accountId}/receiving-details`;
  grid.failNext('GET /customers/internal-accounts', 500);
  await maria.post(path, { rail: 'ach_wire' });
  await advance();
  expect((await maria.get(path)).items).toMatchObject([{ state: 'failed', accountNumber: null }]);

  await maria.post(path, { rail: 'ach_wire' });
  await advance();
  expect((await maria.get(path)).items).toMatchObject([
    { state: 'active', accountNumber: '400012345678' },
  ]);
});

test('a wire is credited with its sender and memo, and the mail links to it', async () => {
  const maria = await person();
  await maria.receive({ rail: 'wire', amountMinor: 740_00, sender, memo: 'March pay' });
  await advance();

  const [{ id }] = await maria.activity();
  expect(await maria.get(`/v1/transactions/${id}`)).toMatchObject({
    state: 'posted',
    rail: 'wire',
    counterparty: sender,
    deposit: { state: 'completed', memo: 'March pay' },
  });
  expect(await maria.balance()).toBe(740_00);
  expect(await mailTo(maria)).toContainEqual({
    subject: 'You received $740.00',
    text: expect.stringContaining(`https://app.example.com/transactions/${id}`),
  });
});

test('a credited deposit that Grid then holds is shown, mailed and listed as held, until Grid releases it', async () => {
  const maria = await person();
  const atGrid = await maria.receive({ amountMinor: 300_00, sender });
  await advance();
  const [{ id }] = await maria.activity();
  expect(await maria.balance()).toBe(300_00);

  await grid.changeDeposit(atGrid, 'PENDING', { pendingReason: 'COMPLIANCE_REVIEW' });
  expect(await maria.balance()).toBe(0);
  expect(await maria.activity()).toMatchObject([
    { amountCents: -300_00, depositState: 'held' },
    { amountCents: 300_00, depositState: 'held' },
  ]);
  expect((await subjectsTo(maria)).filter((subject) => subject.startsWith('A payment'))).toEqual([
    'A payment of $300.00 is held',
  ]);
  expect(await ops('held-deposits')).toEqual({ code: 0, output: expect.stringContaining(id) });

  await grid.changeDeposit(atGrid, 'COMPLETED');
  expect(await maria.balance()).toBe(300_00);
  expect(await maria.get(`/v1/transactions/${id}`)).toMatchObject({ depositState: 'completed' });
});

test('a reversed deposit keeps its original currency and amount', async () => {
  const maria = await person();
  const atGrid = await maria.receive({ rail: 'sepa', amountMinor: 100_00, sender });
  await advance();
  expect(await maria.balance()).toBe(108_00);

  await grid.changeDeposit(atGrid, 'FAILED');
  const inEuros = { originalMinor: 100_00, originalCurrency: 'EUR', depositState: 'reversed' };
  expect(await maria.activity()).toMatchObject([
    { type: 'reversal', amountCents: -108_00, ...inEuros },
    { type: 'receive', amountCents: 108_00, ...inEuros },
  ]);
  expect(await maria.balance()).toBe(0);
  expect(await subjectsTo(maria)).toContain('A payment of $108.00 was taken back');
});
