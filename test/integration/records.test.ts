import { expect, test } from 'vitest';
import { jobsRetried, jobsTried } from '../support/notices';
import { startSystem } from './system';

const system = await startSystem();
const { grid, services, person, personWith, advance, mailTo } = system;

const requiredWording = [
  'Lightspark Payments, LLC, NMLS ID 2429193',
  '8605 Santa Monica Blvd, PMB 64461, West Hollywood, CA 90069',
  'www.lightspark.com, (855) 516-0103',
  'To report fraud or suspected fraud in connection with the money transmission services, please call customer services toll-free at (855) 516-0103.',
  'Refund policy: https://www.lightspark.com/legal/grid/enduserterms',
];

const mailsAbout = async (who, subject) =>
  (await mailTo(who)).filter((mail) => mail.subject === subject);
const confirmedOf = ({ userId }) =>
  grid
    .transactionsOf(userId)
    .filter((each) => each.receiptDeliveryConfirmedAt)
    .map(({ id }) => id);
const goTo = (moment) => advance((Date.parse(moment) - services.clock.now().getTime()) / 1_000);

test("a delivered transfer's receipt has Lightspark's wording and id, and its delivery is confirmed", async () => {
  const maria = await personWith(200_00);
  const id = await maria.send({ sourceCents: 100_00 });
  await advance(11);
  const atGrid = grid
    .transactionsOf(maria.userId)
    .find((each) => each.platformTransactionId === id);
  await jobsTried(system);
  expect(confirmedOf(maria)).not.toContain(atGrid.id);

  await grid.completePayout(id);
  const [{ text }] = await mailsAbout(maria, 'Nanay has your money');
  expect(text.split(/\r?\n/)).toEqual(
    expect.arrayContaining([
      ...requiredWording,
      `Transaction ID: ${atGrid.id}`,
      'Total: $101.99',
      'Total to Recipient: ₱5,640.00',
    ]),
  );
  expect(text).toContain(
    "Recipient may receive less due to fees charged by the recipient's bank and foreign taxes.",
  );
  expect(confirmedOf(maria)).toContain(atGrid.id);
});

test('a deposit gets a receipt even with its emails switched off, and its conversion is confirmed too', async () => {
  const maria = await person();
  await maria.patch('/v1/me/notification-choices', { topic: 'money', channel: 'email', on: false });
  await maria.receive({ rail: 'sepa', amountMinor: 100_00, sender: 'Clínica del Mar' });
  await advance();

  const [{ text }] = await mailsAbout(maria, 'You received $108.00');
  expect(text.split(/\r?\n/)).toEqual(
    expect.arrayContaining([
      ...requiredWording,
      'Sender: Clínica del Mar',
      'Transfer Amount: €100.00',
      'Exchange Rate: 1 USD = 0.925926 EUR',
    ]),
  );
  expect(confirmedOf(maria)).toHaveLength(2);
});

test("a USDC deposit's receipt names the chain's transaction", async () => {
  const maria = await person();
  await maria.receive({ rail: 'usdc', amountMinor: 25_000_000 });
  expect((await mailsAbout(maria, 'You received $25.00'))[0].text).toContain(
    'Transaction hash: 0x01',
  );
});

test('if Grid does not answer, the confirmation is retried and the receipt is not mailed again', async () => {
  const maria = await person();
  await jobsTried(system);
  grid.failNext('POST /transactions/:id/confirm', 503);
  const id = await maria.receive({ amountMinor: 5_00 });
  await jobsTried(system);
  expect(confirmedOf(maria)).toEqual([]);

  await jobsRetried(system);
  expect(await mailsAbout(maria, 'You received $5.00')).toHaveLength(1);
  expect(confirmedOf(maria)).toEqual([id]);
});

const monthsOf = async ({ userId }) =>
  jobsTried(system).then(() => grid.statementsOf(userId).map((each) => each.statementMonth));

test("statements go out on the 4th in Chicago: monthly if money moved, and at a quarter's end if not", async () => {
  const year = services.clock.now().getUTCFullYear() + 1;
  await goTo(`${year}-02-10T12:00:00Z`);
  const [active, idle] = [await personWith(10), await person()];

  await goTo(`${year}-03-04T01:00:01Z`);
  expect(await monthsOf(active)).toEqual([]);
  await goTo(`${year}-03-05T01:00:01Z`);
  await goTo(`${year}-03-06T01:00:01Z`);
  expect([await monthsOf(active), await monthsOf(idle)]).toEqual([[`${year}-02`], []]);
  expect(await mailsAbout(active, 'Your February statement')).toHaveLength(1);

  await goTo(`${year}-04-05T01:00:01Z`);
  expect(await monthsOf(idle)).toEqual([`${year}-03`]);
});
