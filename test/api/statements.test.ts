import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { pagesOf, rowsOf, statementOf } from '../support/documents';
import { inTurn, outcome } from '../support/outcomes';
import { bdo } from '../support/recipients';

const { url, anyone, person, member, family, setStatus } = await startApi();

const march = (who, format?) => statementOf(url, who, '2027-03', format);

/** It ends at $2,043.51. The decline and the held deposit move no money. */
async function busyMonth() {
  const maria = await person();
  const nanay = await member(maria, { monthlyLimitCents: 50_00 });
  await maria.receive({ rail: 'ach', amountMinor: 2_000_00, sender: 'Harbor Clinic', memo: 'Pay' });
  await maria.receive({ rail: 'sepa', amountMinor: 100_00, sender: 'Jürgen Weiß' });
  await maria.send({ sourceCents: 50_00, note: 'Books, "new"' }, bdo);
  await nanay.buy(12_50, { merchant: 'Panadería Muñoz', currency: 'PHP' });
  const references = [];
  for (const { id } of (await maria.activity()).toReversed())
    references.push((await maria.get(`/v1/transactions/${id}`)).reference);
  await nanay.buy(90_00);
  await maria.receive({ rail: 'ach', amountMinor: 70_00, state: 'held' });
  return { maria, references };
}

test('the CSV has every movement between the opening and the closing balance', async () => {
  const { maria, references } = await busyMonth();
  const [pay, gift, fee, send, bread] = references;
  const file = await march(maria, 'csv');

  expect(file).toMatchObject({ type: 'text/csv; charset=utf-8', name: 'statement-2027-03.csv' });
  // Excel reads the accents only after a byte order mark.
  expect(file.bytes.toString().split('\r\n')).toEqual([
    "\uFEFFDate,Type,From or to,Member,Reference,Note,Original amount,Original currency,Rate,Amount,Balance,Your name for the payer,Sender's reference",
    '2027-03-01,Opening balance,,,,,,,,,0.00,,',
    `2027-03-10,Received (ACH),Harbor Clinic,Maria Santos Reyes,${pay},Pay,,,,2000.00,2000.00,,Pay`,
    `2027-03-10,Received (SEPA),Jürgen Weiß,Maria Santos Reyes,${gift},,100.00,EUR,0.9259,108.00,2108.00,,`,
    `2027-03-10,Fee (InstaPay),Niño Peña,Maria Santos Reyes,${fee},"Books, ""new""",,,,-1.99,2106.01,,`,
    `2027-03-10,Sent (InstaPay),Niño Peña,Maria Santos Reyes,${send},"Books, ""new""",2820.00,PHP,56.4000,-50.00,2056.01,,`,
    `2027-03-10,Purchase,Panadería Muñoz,Luzviminda Santos,${bread},,705.00,PHP,56.4000,-12.50,2043.51,,`,
    '2027-03-10,Closing balance,,,,,,,,,2043.51,,',
    '',
  ]);
  expect(await maria.balance()).toBe(2_043_51);
});

test('the PDF reads back with the same lines, the fee totals and where to ask', async () => {
  const { maria, references } = await busyMonth();
  const [pay, gift, fee, send, bread] = references;
  const file = await march(maria);

  expect(file).toMatchObject({ type: 'application/pdf', name: 'statement-2027-03.pdf' });
  expect((await pagesOf(file)).map((lines) => lines.join(' '))).toEqual([
    [
      'Sample Provider, Inc.',
      'Statement for March 2027',
      'Maria Santos Reyes',
      `Consumer prepaid account ending in ${maria.accountId.slice(-4).toUpperCase()}`,
      'March 1, 2027 to March 10, 2027, in U.S. dollars. Time zone: America/Los Angeles.',
      'This period has not ended, so more may be added.',
      'Opening balance $0.00',
      'Closing balance $2,043.51',
      'Total fees this month $1.99',
      'Total fees for the year to date $1.99',
      'Questions or errors? Tap Report a problem in the app, write to support@sample-provider.example, or call 800-555-0100.',
      '* In case of errors or questions about your electronic transfers, telephone 800-555-0150 or write to 200 Sample Street, Los Angeles, CA 90012 as soon as you can.',
      'We must hear from you within 60 days of sending the first statement that showed the problem.',
      'Give your name and account number, the transfer, its dollar amount, and why you think that it is wrong.',
      'We will investigate and correct any error promptly. If that takes more than 10 business days, we will credit you the amount meanwhile.',
      'This sample account is held at Sample Partner Bank.',
      'Date From or to Amount Balance',
      `Mar 10 ${pay} * Harbor Clinic Received (ACH) · Maria Santos Reyes Pay $2,000.00 $2,000.00`,
      `Mar 10 ${gift} * Jürgen Weiß Received (SEPA) · €100.00 at 0.9259 · Maria Santos Reyes $108.00 $2,108.00`,
      `Mar 10 ${fee} * Niño Peña Fee (InstaPay) · Maria Santos Reyes −$1.99 $2,106.01`,
      `Mar 10 ${send} * Niño Peña Sent (InstaPay) · ₱2,820.00 at 56.4000 · Maria Santos Reyes −$50.00 $2,056.01`,
      `Mar 10 ${bread} * Panadería Muñoz Purchase · ₱705.00 at 56.4000 · Luzviminda Santos −$12.50 $2,043.51`,
    ].join(' '),
  ]);
});

test('a line with the longest name and memo stays on one page with its amounts', async () => {
  const maria = await person({ balanceCents: 1_00 });
  const payment = {
    rail: 'ach',
    amountMinor: 7_00,
    sender: 'Ŵ'.repeat(200),
    memo: 'Ŵ'.repeat(200),
  };
  await inTurn(6, () => maria.receive(payment));

  const pages = (await pagesOf(await march(maria))).map((lines) => lines.join(' '));
  expect(pages.map((text) => [text.match(/Ŵ/g).length, text.match(/\$7\.00 /g).length])).toEqual([
    [400, 1],
    [1_200, 3],
    [800, 2],
  ]);
  expect(pages[2]).toMatch(/^Statement for March 2027 3 Date/);
});

test('USDC keeps its exact amount, at one for one', async () => {
  const maria = await person();
  await maria.receive({ rail: 'usdc', amountMinor: 12_345_678 });
  expect(rowsOf(await march(maria, 'csv'))[1]).toMatchObject({
    'Original amount': '12.345678',
    Rate: '1.0000',
    Amount: '12.34',
  });
});

test('names and notes stay text in a spreadsheet, and negative amounts stay numbers', async () => {
  const maria = await person();
  await maria.buy(7_00, { merchant: '-2+3', forced: true });
  await maria.receive({ rail: 'ach', amountMinor: 1_00, sender: '=1+1', memo: '@SUM(A1)' });
  await maria.receive({ rail: 'ach', amountMinor: 2_00, sender: '+Tienda', memo: 'a,=1+1' });

  const rows = rowsOf(await march(maria, 'csv')).slice(1, -1);
  expect(rows.map((row) => [row['From or to'], row.Note, row.Amount, row.Balance])).toEqual([
    ["'-2+3", '', '-7.00', '-7.00'],
    ["'=1+1", "'@SUM(A1)", '1.00', '-6.00'],
    ["'+Tienda", 'a,=1+1', '2.00', '-4.00'],
  ]);
});

test('where the decimal mark is a comma, the CSV has it, between semicolons', async () => {
  const maria = await person({ balanceCents: 2_000_00 });
  await maria.put('/v1/me/language', { language: 'en', locale: 'es-ES' });
  await maria.send({ sourceCents: 50_00 });
  expect(rowsOf(await march(maria, 'csv'), ';').at(-2)).toMatchObject({
    'Original amount': '2820,00',
    Rate: '56,4000',
    Amount: '-50,00',
    Balance: '1948,01',
  });
});

test('a refund and a credit from support are named for what they are', async () => {
  const maria = await person({ balanceCents: 50_00 });
  const { purchaseId } = await maria.buy(20_00);
  for (const act of ['clear', 'refund'])
    await anyone.post('/dev/purchases/change', { purchaseId, act });
  const { accountId } = maria;
  const { id } = await maria.post('/v1/cases', { accountId, kind: 'other', message: 'Hello' });
  await anyone.post('/dev/cases/answer', { caseId: id, answer: 'Sorry.', creditCents: 5_00 });

  const rows = rowsOf(await march(maria, 'csv')).slice(2, -1);
  expect(rows.map((row) => [row.Type, row['From or to'], row.Amount])).toEqual([
    ['Purchase', 'Corner Market', '-20.00'],
    ['Reversal', 'Corner Market', '20.00'],
    ['Reversal', 'Credit from support', '5.00'],
  ]);
});

test.each(['allowance', 'balance'])(
  'a member at the level of %s gets neither statements nor fee totals',
  async (visibility) => {
    const { nanay } = await family({ visibility });
    for (const rest of ['', '/2027-03', '/2027?format=csv']) {
      const reply = await nanay.try('GET', `/v1/accounts/${nanay.accountId}/statements${rest}`);
      expect(outcome(reply)).toBe('not_allowed');
    }
  },
);

test("a member who sees everything gets the owner's statement, even of a frozen account", async () => {
  const { maria, nanay } = await family({ visibility: 'everything' });
  const owners = await march(maria, 'csv');
  await setStatus(maria, 'frozen');
  expect(await march(nanay, 'csv')).toEqual(owners);
});

test('a period is a month or a year, and one before the account opened is empty', async () => {
  const maria = await person({ balanceCents: 50_00 });
  for (const period of ['2027-13', '2027-3', '2027-03-10', '0027'])
    await expect(statementOf(url, maria, period)).rejects.toThrow('"period":"invalid"');
  expect(rowsOf(await statementOf(url, maria, '2024-02', 'csv'))).toMatchObject([
    { Date: '2024-02-01', Balance: '0.00' },
    { Date: '2024-02-29', Balance: '0.00' },
  ]);
});
