import { approvedPerson } from '@family/dev';
import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { gcash } from '../support/callers';
import { orderPlastic } from '../support/cards';
import { link } from '../support/deputies';
import { download, pagesOf, rowsOf, statementOf } from '../support/documents';
import { jarWith } from '../support/jars';
import { bbva, usBank } from '../support/recipients';

const { world, url, person, member, goTo } = await startApi('2027-01-10T12:00:00Z');
const landlord = { ...usBank, name: 'Sunset Apartments', purpose: 'goods_or_services' };

// A year with something of every kind in it. Sessions do not last a year, so each month signs in again.
let maria = await person();
const nanay = await member(maria, { nickname: 'Nanay' });
const { legalName: herName } = await nanay.get('/v1/me');
const hers = await maria.post('/v1/recipients', { ...gcash, name: 'Luz C. Santos' });
await link(maria, nanay, hers.id);
await maria.receive({
  rail: 'sepa',
  amountMinor: 900_00,
  sender: 'ACME GMBH 4471',
  memo: 'Invoice 41',
});
await maria.put(`/v1/transactions/${(await maria.activity())[0].id}/payer-name`, { name: 'Acme' });
await world.advance(20);
await orderPlastic(nanay);
await jarWith(maria, 150_00);
await maria.post(`/v1/transfers/${(await maria.send({ sourceCents: 55_00 }, bbva)).id}/cancel`);
const lost = await maria.send({ sourceCents: 30_00 }, bbva);
await world.advance(20);
const { id: caseId } = await maria.post('/v1/cases', {
  accountId: maria.accountId,
  transactionId: lost.id,
  kind: 'not_received',
});
await maria.post('/dev/cases/answer', { caseId, answer: 'Sorry', creditCents: 31_99 });

const months = Array.from(
  { length: 12 },
  (_, index) => `2027-${String(index + 1).padStart(2, '0')}`,
);
for (const month of months) {
  await goTo(`${month}-20T12:00:00Z`);
  maria = await person({ email: maria.email });
  await maria.receive({ rail: 'ach', amountMinor: 2_000_00, sender: 'Harbor Clinic' });
  await maria.send({ sourceCents: 100_00 }, hers);
  await maria.send({ sourceCents: 900_00 }, landlord);
  await maria.buy(12_34);
  await maria.buy(40_00, { cardId: nanay.cardId });
  await world.advance(20);
}
await goTo('2028-01-05T12:00:00Z');
maria = await person({ email: maria.email });
const yearOf = ({ accountId }, year = 2027) => `/v1/accounts/${accountId}/years/${year}`;
const summary = await maria.get(yearOf(maria));

const centsOf = (text) => Math.round(Number(text) * 100);
const sumOf = (rows, column = 'Amount') =>
  rows.reduce((total, row) => total + centsOf(row[column]), 0);

test('a year is summed by payer and by person, and a landlord is not a relative', () => {
  expect(summary).toMatchObject({
    openingCents: 0,
    payers: [
      { name: 'Harbor Clinic', cents: 24_000_00 },
      { name: 'Acme', cents: 972_00 },
    ],
    relatives: [{ name: herName, cents: 1_680_00 }],
    others: [{ name: 'Sunset Apartments', cents: 10_800_00 }],
    ownCardCents: 148_08,
    feeCents: 30_87,
    otherCents: 1_99,
    savedCents: 150_00,
    closingCents: 12_165_04 + summary.rewardCents,
  });
});

test('it agrees with its twelve statements to the cent', async () => {
  const statements = [];
  for (const month of months) statements.push(rowsOf(await statementOf(url, maria, month, 'csv')));
  const lines = (isWanted) => statements.flat().filter(isWanted);

  expect(centsOf(statements[11].find(({ Type }) => Type === 'Closing balance').Balance)).toBe(
    summary.closingCents,
  );
  expect(sumOf(lines(({ Type }) => Type.startsWith('Received')))).toBe(24_972_00);
  expect(sumOf(lines(({ Type }) => Type.startsWith('Reward')))).toBe(summary.rewardCents);
  expect(summary.rewardCents).toBeGreaterThan(100_00);
  const totalOf = (type) => sumOf(lines(({ Type }) => Type.startsWith(type)));
  // A send of $55 was cancelled, with its fee, and support paid back another of $30.
  expect(-totalOf('Fee') - 1_99).toBe(summary.feeCents);
  expect(-totalOf('Sent') - totalOf('Purchase') - 85_00).toBe(
    summary.relatives[0].cents + summary.others[0].cents + summary.ownCardCents,
  );
  const income = rowsOf(await download(url, maria, `${yearOf(maria)}/income`));
  expect(sumOf(income)).toBe(24_972_00 + summary.rewardCents);
});

test("a relative's record of support is one page, month by month", async () => {
  const pages = await pagesOf(
    await download(url, maria, `${yearOf(maria)}/support?name=${herName}`),
  );
  expect(pages).toEqual([
    expect.arrayContaining([
      herName,
      'March $40.00 $100.00 $140.00',
      'Total $480.00 $1,200.00 $1,680.00',
    ]),
  ]);
});

test('the summary stays on one page, however many payers and recipients there are', async () => {
  const busy = await person();
  for (const letter of 'ABCDEF') {
    const name = `${letter} ${'Wwwwwwwww '.repeat(6).trim()}`;
    await busy.receive({ rail: 'ach', amountMinor: 100_00, sender: name });
    await busy.send({ sourceCents: 5_00 }, { ...gcash, name });
    await busy.send({ sourceCents: 5_00 }, { ...landlord, name: `${name} Inc` });
  }
  await busy.buy(1_00);
  await jarWith(busy, 1_00);
  await goTo('2028-02-02T12:00:00Z');
  const pages = await pagesOf(await download(url, busy, `${yearOf(busy, 2028)}/summary`));
  expect(pages).toEqual([expect.arrayContaining(['Summary of 2028', '3 others $300.00'])]);
});

test("income has its value in the owner's home currency, only for days whose rate we recorded", async () => {
  const { email } = await approvedPerson(world, {
    identity: { country: 'MX', phone: '+525512345678' },
  });
  const lupe = await person({ email });
  await lupe.post('/dev/rates', { currency: 'MXN', rate: '18' });
  await lupe.receive({ rail: 'ach', amountMinor: 100_00, sender: 'Acme' });
  await world.behave({ rates: 'fail' });
  await world.advance(2 * 86_400);
  await lupe.receive({ rail: 'ach', amountMinor: 50_00, sender: 'Acme' });
  expect(rowsOf(await download(url, lupe, `${yearOf(lupe, 2028)}/income`))).toMatchObject([
    { Amount: '100.00', 'Value in home currency': '1800.00', 'Home currency': 'MXN' },
    { Amount: '50.00', 'Value in home currency': '' },
  ]);
});
