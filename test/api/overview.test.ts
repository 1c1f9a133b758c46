import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { gcash } from '../support/callers';
import { jarWith, takeOut } from '../support/jars';
import { outcome } from '../support/outcomes';
import { bbva } from '../support/recipients';

const { world, family, goTo } = await startApi('2027-03-25T12:00:00Z');
const { maria, nanay } = await family({ canSend: true, visibility: 'balance' });
const { legalName } = await nanay.get('/v1/me');

await maria.receive({ rail: 'ach', amountMinor: 1_000_00 });
const { depositId } = await maria.receive({ rail: 'wire', amountMinor: 70_00 });
await maria.post('/dev/deposits/change', { depositId, state: 'reversed' });
await maria.send({ sourceCents: 100_00 }, { ...gcash, name: legalName.toUpperCase() });
await maria.post(`/v1/transfers/${(await maria.send({ sourceCents: 55_00 }, bbva)).id}/cancel`);
await nanay.send({ sourceCents: 20_00 }, bbva);
await takeOut(maria, await jarWith(maria, 200_00), 50_00);
await maria.buy(12_00);
const groceries = await nanay.buy(40_00);
await nanay.changePurchase(groceries, 'clear');
await nanay.changePurchase(groceries, 'refund', 5_00);
await nanay.buy(900_00);
const [{ id: transactionId }] = (await nanay.activity('?type=card')).filter(
  ({ state }) => state === 'posted',
);
const { id: caseId } = await nanay.post('/v1/cases', {
  accountId: maria.accountId,
  transactionId,
  kind: 'wrong_amount',
});
await maria.post('/dev/cases/answer', { caseId, answer: 'Sorry', creditCents: 3_00 });
await world.advance(20);
const closingCents = await maria.balance();
await goTo('2027-04-02T12:00:00Z');

const overviewFor = (who, month = '2027-03') =>
  who.get(`/v1/accounts/${who.accountId}/overview?month=${month}`);

async function sumBehind(who, { from, before }, figure) {
  const rows = await who.activity(`?${new URLSearchParams({ from, before, ...figure })}`);
  return rows.reduce((cents, { amountCents }) => cents + amountCents, 0);
}

test("a month's four figures count refunds against what they undo, and come to the change in the balance", async () => {
  const { cents, relatives } = await overviewFor(maria);
  expect(cents).toEqual({ in: 1_500_00, sent: 123_98, spent: 44_00, saved: 150_00 });
  expect(cents.in - cents.sent - cents.spent - cents.saved).toBe(closingCents);
  expect(relatives).toEqual([
    { name: legalName.toUpperCase(), nickname: 'Nanay', cardCents: 32_00, transferCents: 100_00 },
    { name: 'Guadalupe Reyes', nickname: null, cardCents: 0, transferCents: 20_00 },
  ]);
});

test('the rows behind each figure add up to it', async () => {
  const march = await overviewFor(maria);
  for (const [flow, cents] of Object.entries(march.cents))
    expect(await sumBehind(maria, march, { flow })).toBe(
      flow === 'in' ? cents : -march.cents[flow],
    );
  expect([
    await sumBehind(maria, march, { flow: 'spent', relative: legalName }),
    await sumBehind(maria, march, { flow: 'sent', relative: legalName }),
    await sumBehind(maria, march, { flow: 'sent', relative: 'Guadalupe Reyes' }),
  ]).toEqual([-32_00, -100_00, -20_00]);
  expect(
    outcome(await maria.try('GET', `/v1/accounts/${maria.accountId}/transactions?flow=in`)),
  ).toBe('invalid_input');
});

test('the months side by side begin when the account was opened', async () => {
  const { month, recent } = await overviewFor(maria, '');
  expect([month, recent]).toMatchObject([
    '2027-04',
    [
      { month: '2027-03', cents: { sent: 123_98 } },
      { month: '2027-04', cents: { sent: 0 } },
    ],
  ]);
});

test('a member who does not see everything gets only their own figures and rows', async () => {
  const march = await overviewFor(nanay);
  expect(march.cents).toEqual({ in: null, sent: 21_99, spent: 32_00, saved: null });
  expect(march.relatives).toEqual([
    { name: 'Guadalupe Reyes', nickname: null, cardCents: 0, transferCents: 20_00 },
  ]);
  for (const figure of [{ flow: 'in' }, { flow: 'saved' }, { flow: 'sent', relative: legalName }])
    expect(await sumBehind(nanay, march, figure)).toBe(0);
});
