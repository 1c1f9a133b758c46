import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { rowsOf, statementOf } from '../support/documents';
import { operatorOf } from '../support/operator';
import { inTurn } from '../support/outcomes';

const { world, url, anyone, person } = await startApi();
const [sam, ana, lee] = ['sam', 'ana', 'lee'].map((login) => operatorOf(world, login));

/** A printed table, as cells. Empty cells are left out. */
const cellsOf = (text) => text.split('\n').map((line) => line.trim().split(/ {2,}/));
const credit = ({ accountId }, dollars) =>
  sam.act(
    'adjust',
    dollars,
    '--debit',
    'credits_and_losses',
    '--credit',
    'spendable',
    '--account',
    accountId,
  );
const idIn = (message) => message.split(' ').at(-1);

test('the trial balance and the daily report show where every dollar is', async () => {
  const maria = await person({ balanceCents: 500_00 });
  await maria.send({ sourceCents: 100_00 });
  await maria.buy(30_00, { forced: true });
  await world.advance(86_400);
  await maria.buy(20_00);
  await anyone.post('/dev/reconcile');

  expect(cellsOf(await sam.look('trial-balance')).filter((cells) => cells.length > 1)).toEqual([
    ['Debit', 'Credit'],
    ["Families' cash (family_cash)", '$368.01'],
    ['Platform cash (platform_cash)', '$10,000,031.99'],
    ['Cash at the card issuer (issuer_cash)', '$9,999,970.00'],
    ['Spendable balances (spendable)', '$348.01'],
    ['Card holds (card_holds)', '$20.00'],
    ['Capital paid in (capital)', '$20,000,000.00'],
    ['Fees (fees)', '$1.99'],
    ['Total', '$20,000,370.00', '$20,000,370.00'],
  ]);
  expect(cellsOf(await sam.look('daily-report', '--days', '2')).slice(1)).toEqual([
    ['2027-03-09', '$0.00', '$0.00', '$10,000,000.00', '$10,000,000.00', '$20,000,000.00'],
    ['2027-03-10', '$368.01', '$400.00', '$10,000,000.00', '$9,999,970.00', '$20,000,001.99'],
    ['Now', '$368.01', '$368.01', '$10,000,031.99', '$9,999,970.00', '$20,000,001.99'],
  ]);
});

test('capital and issuer funding are recorded once each, and then match the statements', async () => {
  const plant = (cashAccount, amountCents, reference?) =>
    anyone.post('/dev/cash/plant', { cashAccount, amountCents, reference });
  await plant('platform', 50_000_00, 'wire-1');
  await plant('platform', -20_000_00, 'wire-2');
  await plant('issuer', 20_000_00);
  expect((await anyone.post('/dev/reconcile')).differences).toHaveLength(3);
  expect(await sam.look('differences')).toMatch(/theirs: '\$50,000\.00',\s+since: 2027-03-11T/);
  expect(await sam.look('daily-report')).toMatch(/partners' records: 3\..*Failed/s);
  expect(await sam.act('record-issuer-funding', '20,000,000', '--reference', 'wire-2')).toContain(
    'more than',
  );

  expect(
    await inTurn(2, () => sam.act('record-capital', '$50,000', '--reference', ' wire-1 ')),
  ).toEqual(['Done.', 'Failed: Money with that reference has already been recorded.']);
  expect(await sam.act('record-issuer-funding', '20000.00', '--reference', 'wire-2')).toBe('Done.');
  expect(await sam.act('reconcile')).toBe('None.');
});

test('an adjustment of $100 takes effect at once, and shows in Activity, the inbox and the statement', async () => {
  const maria = await person();
  expect(await credit(maria, '100')).toBe("Done. The family's balance is now $100.00.");

  expect(await maria.activity('?search=correction')).toMatchObject([
    { rail: 'correction', amountCents: 100_00 },
  ]);
  expect((await maria.noticeKinds())[0]).toBe('balance_corrected_up');
  expect(rowsOf(await statementOf(url, maria, '2027-03', 'csv'))[1]).toMatchObject({
    Type: 'Correction',
    Amount: '100.00',
    Balance: '100.00',
  });
});

test('a cent more waits until another login approves it, and two approvals post it once', async () => {
  const maria = await person();
  const id = idIn(await credit(maria, '100.01'));
  expect(await ana.look('proposed-adjustments')).toContain(id);
  expect(await sam.act('approve-adjustment', id, '--operator', 'ana')).toBe(
    'Failed: needs_second_operator',
  );
  expect(await maria.activity()).toEqual([]);

  const outcomes = await Promise.all([ana, lee].map((each) => each.act('approve-adjustment', id)));
  expect(outcomes.toSorted()).toEqual([
    'Done.',
    expect.stringContaining('approved or rejected already'),
  ]);
  expect(await maria.balance()).toBe(100_01);
});

test("a day's adjustments to one account count together, and a rejected one cannot be approved", async () => {
  const maria = await person();
  await credit(maria, '60');
  const id = idIn(await credit(maria, '60'));
  expect(await ana.act('reject-adjustment', id)).toBe('Done.');
  expect(await lee.act('approve-adjustment', id)).toContain('approved or rejected already');
  expect(await maria.balance()).toBe(60_00);
});

test.each([
  [['5', '--debit', 'fees', '--credit', 'fees'], 'must differ'],
  [['5', '--debit', 'fees', '--credit', 'spendable'], 'give --account'],
  [['5', '--debit', 'fees', '--credit', 'capital', '--account', randomUUID()], 'give --account'],
  [
    ['5', '--debit', 'fees', '--credit', 'spendable', '--account', randomUUID()],
    "No family's account",
  ],
  [['5', '--debit', 'card_holds', '--credit', 'capital'], 'Allowed choices'],
  [['0', '--debit', 'fees', '--credit', 'capital'], 'zero'],
])('a faulty adjustment is refused (%#)', async (args, message) => {
  expect(await sam.act('adjust', ...args)).toContain(message);
});

test('the daily report fails when the cash is less than what we owe, not counting overdrafts', async () => {
  const [maria, jose] = await inTurn(2, () => person());
  await jose.buy(10_00, { forced: true });
  const [surplus] = cellsOf(await sam.look('daily-report'))
    .find(([day]) => day === 'Now')
    .slice(-1);
  await ana.act('approve-adjustment', idIn(await credit(maria, surplus)));
  expect(await sam.look('daily-report')).toMatch(/The cash is \$10\.00 short.*Failed/s);
});

test('the daily report has every day, even those on which no server ran', async () => {
  await world.outside.clock.moveBy(3 * 86_400_000);
  await world.runDue();
  const days = cellsOf(await sam.look('daily-report', '--days', '5')).map(([day]) => day);
  expect(days.filter((day) => day.startsWith('2027'))).toEqual(
    ['09', '10', '11', '12', '13'].map((day) => `2027-03-${day}`),
  );
});
