import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { story, verdict } from '../support/outcomes';
import {
  authorizationRequest,
  postAuthorization,
  postEvent,
  purchaseEvent,
} from '../support/partners';

const { url, anyone, family, goTo } = await startApi();

const change = ({ purchaseId }, act, amountCents?) =>
  anyone.post('/dev/purchases/change', { purchaseId, act, amountCents });
const access = async (who) => ({
  balance: await who.balance(),
  spent: (await who.spending()).spentCents,
});
const pending = (cents) => ['card', -cents, 'pending'];
const charged = (cents) => ['card', -cents, 'posted'];
const givenBack = (cents) => ['reversal', cents, 'posted'];

test.each([
  { what: 'is held', acts: [], rows: [pending(40_00)], balance: 460_00, spent: 40_00 },
  {
    what: 'grows',
    acts: [['increment', 15_00]],
    rows: [pending(55_00)],
    balance: 445_00,
    spent: 55_00,
  },
  {
    what: 'may not grow past the limit',
    acts: [['increment', 160_01]],
    rows: [pending(40_00), ['card', -160_01, 'declined']],
    balance: 460_00,
    spent: 40_00,
  },
  {
    what: 'is partly reversed',
    acts: [['reverse', 15_00]],
    rows: [pending(25_00)],
    balance: 475_00,
    spent: 25_00,
  },
  {
    what: 'expires',
    acts: [['expire']],
    rows: [charged(40_00), givenBack(40_00)],
    balance: 500_00,
    spent: 0,
  },
  { what: 'clears', acts: [['clear']], rows: [charged(40_00)], balance: 460_00, spent: 40_00 },
  {
    what: 'clears for less',
    acts: [['clear', 31_00]],
    rows: [charged(31_00)],
    balance: 469_00,
    spent: 31_00,
  },
  {
    what: 'clears past the limit',
    acts: [['clear', 210_00]],
    rows: [charged(210_00)],
    balance: 290_00,
    spent: 210_00,
  },
  {
    what: 'clears in two parts',
    acts: [
      ['clear', 30_00],
      ['clear', 10_00],
    ],
    rows: [charged(30_00), charged(10_00)],
    balance: 460_00,
    spent: 40_00,
  },
  {
    what: 'clears after expiring',
    acts: [['expire'], ['clear', 42_00]],
    rows: [charged(40_00), givenBack(40_00), charged(42_00)],
    balance: 458_00,
    spent: 42_00,
  },
  {
    what: 'is partly refunded',
    acts: [['clear'], ['refund', 15_00]],
    rows: [charged(40_00), givenBack(15_00)],
    balance: 475_00,
    spent: 25_00,
  },
])('a purchase of forty dollars $what', async ({ acts, rows, balance, spent }) => {
  const { nanay } = await family();
  const purchase = await nanay.buy(40_00);
  for (const [act, cents] of acts) await change(purchase, act, cents);
  expect(await story(nanay)).toEqual(rows);
  expect(await access(nanay)).toEqual({ balance, spent });
});

test("a row keeps its id, and follows the merchant's own amount", async () => {
  const { nanay } = await family();
  const purchase = await nanay.buy(50_00, { currency: 'PHP' });
  const [held] = await nanay.activity();
  expect(held).toMatchObject({ originalMinor: 2_820_00, originalCurrency: 'PHP', rail: 'card' });
  await change(purchase, 'clear', 55_00);
  expect(await nanay.get(`/v1/transactions/${held.id}`)).toMatchObject({
    amountCents: -55_00,
    originalMinor: 3_102_00,
    state: 'posted',
  });
});

test('a forced clearing passes the freeze, the limit and the balance, and then nothing can be spent', async () => {
  const { maria, nanay } = await family();
  await nanay.post(`/v1/cards/${nanay.cardId}/freeze`);
  await nanay.buy(520_00, { forced: true });
  expect(await story(nanay)).toEqual([charged(520_00)]);
  expect(await access(nanay)).toEqual({ balance: -20_00, spent: 520_00 });
  expect(verdict(await maria.buy(1))).toBe('balance');
});

test('a refund that matches no purchase is credited, and frees none of the limit', async () => {
  const { nanay } = await family();
  await nanay.buy(40_00);
  await postEvent(
    url,
    purchaseEvent(authorizationRequest(nanay, 15_00), { requestIds: [], refundedCents: 15_00 }),
  );
  expect(await story(nanay)).toEqual([pending(40_00), givenBack(15_00)]);
  expect(await access(nanay)).toEqual({ balance: 475_00, spent: 40_00 });
});

test('an approval that the network then declines is given back', async () => {
  const { nanay } = await family();
  const request = authorizationRequest(nanay, 40_00);
  await postAuthorization(url, request);
  await postEvent(
    url,
    purchaseEvent(request, { declined: { reason: 'network', amountCents: 40_00 } }),
  );
  expect(await story(nanay)).toEqual([charged(40_00), givenBack(40_00)]);
  expect(await access(nanay)).toEqual({ balance: 500_00, spent: 0 });
});

test("what happens to last month's purchases counts in last month", async () => {
  await goTo('2027-03-31T15:00:00Z');
  const { nanay } = await family();
  const [refunded, expired, grown] = [
    await nanay.buy(60_00),
    await nanay.buy(50_00),
    await nanay.buy(80_00),
  ];
  await change(refunded, 'clear');
  await goTo('2027-03-31T17:00:00Z');
  await nanay.buy(30_00);

  expect(verdict(await change(grown, 'increment', 10_01))).toBe('limit');
  await change(refunded, 'refund');
  await change(expired, 'expire');
  expect(verdict(await change(grown, 'increment', 120_00))).toBe('approved');
  expect(await access(nanay)).toEqual({ balance: 270_00, spent: 30_00 });
});
