import { approvedPerson, sign } from '@family/dev';
import { expect, test } from 'vitest';
import { forBursts, startApi } from '../support/api-test';
import { gcash } from '../support/callers';
import { pagesOf, rowsOf, statementOf } from '../support/documents';
import { atOnce, inTurn } from '../support/outcomes';
import { authorizationRequest } from '../support/partners';
import { bbva, bdo } from '../support/recipients';

// The accounts are in Los Angeles.
const { world, url, anyone, person, member, goTo } = await startApi(undefined, forBursts);

const csv = async (who, period) => rowsOf(await statementOf(url, who, period, 'csv'));
const lines = async (who, period) =>
  (await csv(who, period)).map((row) => [row.Date, row.Type, row.Amount, row.Balance]);
const indexOf = (who) => who.get(`/v1/accounts/${who.accountId}/statements`);
const centsOf = (figure) => Number(figure.replace('.', ''));

test("a month ends at midnight in the account's zone, for every reader", async () => {
  await goTo('2027-04-01T06:59:59.999Z');
  const maria = await person({ balanceCents: 11_00 });
  const inManila = await member(maria, { visibility: 'everything' });
  await goTo('2027-04-01T07:00:00Z');
  await maria.receive({ rail: 'ach', amountMinor: 12_00 });

  expect(await lines(inManila, '2027-03')).toEqual([
    ['2027-03-01', 'Opening balance', '', '0.00'],
    ['2027-03-31', 'Received (ACH)', '11.00', '11.00'],
    ['2027-03-31', 'Closing balance', '', '11.00'],
  ]);
  expect(await lines(inManila, '2027-04')).toEqual([
    ['2027-04-01', 'Opening balance', '', '11.00'],
    ['2027-04-01', 'Received (ACH)', '12.00', '23.00'],
    ['2027-04-01', 'Closing balance', '', '23.00'],
  ]);
  expect((await indexOf(inManila)).months).toEqual(['2027-04', '2027-03']);
});

test('a closed month keeps every byte when a hold clears for more, a payout returns or a deposit is taken back', async () => {
  await goTo('2027-05-01T06:00:00Z');
  const maria = await person({ balanceCents: 500_00 });
  const { depositId } = await maria.receive({ rail: 'ach', amountMinor: 30_00, memo: 'Gift' });
  const held = await maria.receive({ rail: 'wire', amountMinor: 9_00, state: 'held' });
  const { purchaseId } = await maria.buy(40_00, { currency: 'PHP' });
  const sent = await maria.send({ sourceCents: 100_00 });
  await world.advance(15);
  await goTo('2027-05-01T07:00:00Z');
  const april = () =>
    Promise.all(
      ['pdf', 'csv'].map(async (format) =>
        (await statementOf(url, maria, '2027-04', format)).bytes.toString('latin1'),
      ),
    );
  const closed = await april();

  await goTo('2027-05-01T20:00:00Z');
  await anyone.post('/dev/purchases/change', { purchaseId, act: 'clear', amountCents: 46_00 });
  await anyone.post('/dev/payouts/return', { transferId: sent.id });
  await anyone.post('/dev/deposits/change', { depositId, state: 'reversed' });
  await anyone.post('/dev/deposits/change', { ...held, state: 'completed' });
  await maria.delete(`/v1/recipients/${sent.recipientId}`);

  expect(await april()).toEqual(closed);
  expect(await lines(maria, '2027-05')).toEqual([
    ['2027-05-01', 'Opening balance', '', '388.01'],
    ['2027-05-01', 'Received (Wire)', '9.00', '397.01'],
    ['2027-05-01', 'Change to purchase of Apr 30', '-6.00', '391.01'],
    ['2027-05-01', 'Reversal (InstaPay)', '101.99', '493.00'],
    ['2027-05-01', 'Reversal (ACH)', '-30.00', '463.00'],
    ['2027-05-01', 'Closing balance', '', '463.00'],
  ]);
  expect(await maria.balance()).toBe(463_00);
});

test('over a thousand lines of one instant each come once, under headings on every page', async () => {
  const maria = await person({ balanceCents: 20_00 });
  const buy = () => world.postWebhook('authorizations', sign(authorizationRequest(maria, 1)));
  await inTurn(7, () => atOnce(150, buy));
  const balances = Array.from({ length: 1_050 }, (_, index) => 19_99 - index);

  const rows = (await csv(maria, '2027-05')).slice(2, -1);
  expect(rows.map((row) => centsOf(row.Balance))).toEqual(balances);

  const pages = await pagesOf(await statementOf(url, maria, '2027-05'));
  const drawn = pages.flat().flatMap((line) => /−\$0\.01 \$(.*)/.exec(line)?.[1] ?? []);
  expect(drawn.map(centsOf)).toEqual(balances);
  for (const page of pages) expect(page).toContain('Date From or to Amount Balance');
});

test('the year adds what went to each person, less fees and what came back', async () => {
  await goTo('2027-11-30T20:00:00Z');
  const maria = await person({ balanceCents: 1_000_00 });
  const nanay = await member(maria);
  await nanay.buy(30_00);
  await maria.buy(99_00);
  await maria.send({ sourceCents: 100_00 }, { ...gcash, name: 'LUZVIMINDA SANTOS' });
  await maria.send({ sourceCents: 50_00 }, bbva);
  const returned = await maria.send({ sourceCents: 70_00 }, bdo);
  await world.advance(15);

  await goTo('2027-12-20T20:00:00Z');
  await anyone.post('/dev/payouts/return', { transferId: returned.id });
  const { purchaseId } = await nanay.buy(20_00);
  await anyone.post('/dev/purchases/change', { purchaseId, act: 'clear', amountCents: 24_00 });
  await anyone.post('/dev/purchases/change', { purchaseId, act: 'refund', amountCents: 5_00 });
  await maria.send({ targetMinor: 10_000_00 });
  await world.advance(15);
  await goTo('2028-01-01T08:00:00Z');
  await maria.send({ sourceCents: 8_00 });

  const rows = await csv(maria, '2027');
  expect(rows.slice(-3)).toMatchObject([
    // With 5 cents of rewards, for November 30.
    { Date: '2027-12-31', Type: 'Closing balance', Balance: '518.78' },
    { 'From or to': 'Guadalupe Reyes', 'By card': '0.00', 'By transfer': '50.00' },
    { 'From or to': 'Luzviminda Santos', 'By card': '49.00', 'By transfer': '277.30' },
  ]);
  expect(rows.reduce((cents, row) => cents + centsOf(row.Amount), 0)).toBe(518_78);
  expect(await maria.balance()).toBe(508_79);

  const drawn = (await pagesOf(await statementOf(url, maria, '2027'))).flat();
  expect(drawn).toEqual(
    expect.arrayContaining([
      'Statement for 2027',
      'Closing balance $518.78',
      'Total fees for the year to date $5.97',
      'Guadalupe Reyes $0.00 $50.00 $50.00',
      'Luzviminda Santos $49.00 $277.30 $326.30',
    ]),
  );
});

test("a daughter with the owner's very name is still a relative", async () => {
  const maria = await person({ balanceCents: 50_00 });
  const { cardId } = await approvedPerson(world, {
    identity: { givenName: 'Maria', familyName: 'Santos Reyes' },
    memberOf: { accountId: maria.accountId },
  });
  await maria.buy(9_00);
  await maria.buy(4_00, { cardId });
  expect((await csv(maria, '2028')).at(-1)).toMatchObject({
    'From or to': 'Maria Santos Reyes',
    'By card': '4.00',
  });
});

test('fee totals are for the previous month and the year to date, less refunded fees', async () => {
  await goTo('2028-12-01T07:59:00Z');
  const maria = await person({ balanceCents: 100_00 });
  async function send(times) {
    await inTurn(times, () => maria.send({ sourceCents: 1_00 }));
    await world.advance(15);
  }
  await send(1);
  await goTo('2028-12-15T20:00:00Z');
  await send(2);
  await maria.post(`/v1/transfers/${(await maria.send({ sourceCents: 1_00 })).id}/cancel`);
  expect(await indexOf(maria)).toEqual({
    months: ['2028-12', '2028-11'],
    previousMonth: '2028-11',
    previousMonthFeeCents: 1_99,
    yearFeeCents: 5_97,
  });

  await goTo('2029-01-01T08:00:00Z');
  await send(1);
  expect(await indexOf(maria)).toEqual({
    months: ['2029-01', '2028-12', '2028-11'],
    previousMonth: '2028-12',
    previousMonthFeeCents: 3_98,
    yearFeeCents: 1_99,
  });
});
