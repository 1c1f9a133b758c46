import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { pesos, setTerms } from '../support/invitations';
import { watchNotices } from '../support/notices';
import { inTurn, outcome, verdict } from '../support/outcomes';

const api = await startApi();

async function withAllowance(minor) {
  const { maria, nanay } = await api.family();
  await api.world.runDue();
  await setTerms(maria, nanay, { monthlyLimit: pesos(minor), visibility: 'allowance' });
  return { maria, nanay };
}

const ask = (who, minor, reason) =>
  who.try('POST', `/v1/accounts/${who.accountId}/limit-requests`, { ...pesos(minor), reason });

const grant = (owner, { id, amountCents }) =>
  owner.confirm(`/v1/limit-requests/${id}/grant`, { amountCents });

test.for([
  [1_000_00, [500_00, 500_00]],
  [5_000_00, [2_000_00, 3_000_00]],
  [100_00, Array.from({ length: 10 }, () => 10_00)],
])('an allowance of %i centavos can be spent to the last one', async ([limitMinor, prices]) => {
  const { nanay } = await withAllowance(limitMinor);
  let spentMinor = 0;
  for (const price of prices) {
    expect(verdict(await nanay.buyInPesos(price))).toBe('approved');
    spentMinor += price;
    expect((await nanay.spending()).local).toMatchObject({ limitMinor, spentMinor });
  }
  expect(verdict(await nanay.buyInPesos(1_00))).toBe('limit');
});

test('a decline at the hospital can still be covered after one at the bakery', async () => {
  const { maria, nanay } = await withAllowance(0);
  await nanay.buyInPesos(5_000_00, 'Lipa Hospital');
  await nanay.buyInPesos(5_000_00, 'Lipa Hospital');
  await nanay.buyInPesos(50_00, 'Bakery');

  const requests = await maria.limitRequests();
  expect(requests).toMatchObject([
    { reason: 'Lipa Hospital', local: pesos(5_000_00) },
    { reason: 'Bakery', local: pesos(50_00) },
  ]);
  await grant(maria, requests[0]);
  expect(verdict(await nanay.buyInPesos(5_000_00, 'Lipa Hospital'))).toBe('approved');
  await grant(maria, (await maria.limitRequests())[0]);
  expect(verdict(await nanay.buyInPesos(50_00, 'Bakery'))).toBe('approved');
});

test('a shortfall matches its price to the cent, and a grant is shown only until it is used up', async () => {
  const { maria, nanay } = await withAllowance(1_000_00);
  await inTurn(2, () => nanay.buyInPesos(500_00));
  await nanay.buyInPesos(5_000_00, 'Lipa Hospital');
  const [request] = await maria.limitRequests();
  expect(request.amountCents).toBe(88_65);

  await grant(maria, request);
  await nanay.buyInPesos(50_00, 'Bakery');
  await nanay.buyInPesos(5_000_00, 'Lipa Hospital');
  expect(await nanay.limitRequests()).toMatchObject([{ state: 'open', local: pesos(50_00) }]);

  await ask(nanay, 50_00, 'The rest');
  await grant(maria, (await maria.limitRequests()).at(-1));
  expect(verdict(await nanay.buyInPesos(5_000_00, 'Lipa Hospital'))).toBe('approved');
  expect(await nanay.limitRequests()).toEqual([]);
});

test('up to five requests stay open, each answered on its own', async () => {
  const { maria, nanay } = await withAllowance(1_000_00);
  const asked = await inTurn(6, (index) => ask(nanay, 500_00, `Reason ${index}`));
  expect(asked.map(outcome)).toEqual(['ok', 'ok', 'ok', 'ok', 'ok', 'too_many_open_requests']);

  await grant(maria, (await maria.limitRequests())[0]);
  expect(await maria.limitRequests()).toHaveLength(4);
  expect((await nanay.spending()).local).toMatchObject({
    limitMinor: 1_500_00,
    extraMinor: 500_00,
  });
});

test('a member who cannot see the balance learns that it is low, and the owner hears of her decline', async () => {
  const { maria, nanay } = await withAllowance(5_640_00);
  expect((await nanay.spending()).balanceIsLow).toBe(false);
  await maria.buy(495_00);

  expect(await nanay.get(`/v1/accounts/${maria.accountId}`)).toMatchObject({
    balanceCents: null,
    spending: { balanceIsLow: true },
  });
  expect(verdict(await nanay.buyInPesos(1_000_00))).toBe('balance');
  expect((await maria.noticeKinds())[0]).toBe('balance_too_low');
});

test('a run of declines is one mail to the owner, and a later run is another', async () => {
  const { maria, nanay } = await withAllowance(0);
  const told = await watchNotices(api, maria);
  await inTurn(3, (index) => nanay.buyInPesos(100_00, `Shop ${index}`));
  await api.world.advance(1);
  expect((await told()).mails).toHaveLength(1);

  await api.world.advance(2 * 60 * 60);
  await nanay.buyInPesos(100_00);
  await api.world.advance(1);
  expect((await told()).mails).toHaveLength(2);
});

test("the owner is told of a member's send, and again if it comes back", async () => {
  const { maria, nanay } = await api.family({ canSend: true });
  const told = await watchNotices(api, maria);
  const { id } = await nanay.send({ sourceCents: 50_00 });
  await nanay.post(`/v1/transfers/${id}/cancel`);

  expect((await told()).pushes.map(({ title }) => title).toSorted()).toEqual([
    'Nanay sent $51.99',
    "Nanay's transfer was not delivered",
  ]);
});

test('a lower limit removes the extras together with the answer that announced them', async () => {
  const { maria, nanay } = await withAllowance(10_000_00);
  await ask(nanay, 2_000_00, 'Medicine');
  await grant(maria, (await maria.limitRequests())[0]);
  expect(await nanay.limitRequests()).toMatchObject([{ state: 'granted', local: pesos(2_000_00) }]);

  await setTerms(maria, nanay, { monthlyLimit: pesos(9_000_00) });
  expect((await nanay.spending()).local).toMatchObject({ limitMinor: 9_000_00, extraMinor: 0 });
  expect(await nanay.limitRequests()).toEqual([]);
});
