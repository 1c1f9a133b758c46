import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { dollars, narrowTerms, pesos, setTerms } from '../support/invitations';
import { listenAs } from '../support/live-socket';
import { atOnce, outcome, tally, verdict } from '../support/outcomes';
import { expectMail } from '../support/signing-in';

const { world, url, anyone, family, goTo } = await startApi();

const ask = (who, amount = pesos(2_820_00)) =>
  who.try('POST', `/v1/accounts/${who.accountId}/limit-requests`, {
    ...amount,
    reason: 'Medicine',
  });
const grant = (owner, { id, amountCents }) =>
  owner.confirm(`/v1/limit-requests/${id}/grant`, { amountCents });

test('a decline for the limit shows the owner its shortfall, and granting it twice adds it once', async () => {
  const { maria, nanay } = await family();
  await nanay.buy(150_00);
  await world.advance(1);
  const socket = await listenAs(url, maria);
  expect(verdict(await nanay.buy(60_00, { currency: 'PHP' }))).toBe('limit');
  await socket.hears({ about: 'member', id: nanay.memberId });
  await expectMail(url, maria, "Nanay's card was declined");
  const [request] = await maria.limitRequests();
  expect(request).toMatchObject({
    kind: 'decline',
    name: 'Nanay',
    amountCents: 10_00,
    originalMinor: 3_384_00,
    reason: 'Corner Market',
    balanceIsShort: false,
    wasAlreadyOver: false,
  });

  expect(tally(await atOnce(2, () => grant(maria, request)))).toEqual({ ok: 2 });
  expect(await maria.limitRequests()).toEqual([]);
  expect(await nanay.limitRequests()).toMatchObject([{ state: 'granted', amountCents: 10_00 }]);
  expect(await nanay.spending()).toMatchObject({ limitCents: 210_00, monthlyLimitCents: 200_00 });
  await expectMail(url, nanay, 'Maria Santos Reyes added ₱564.00 for this month');
  expect(verdict(await nanay.buy(60_00))).toBe('approved');
  expect(await nanay.limitRequests()).toEqual([]);
});

test('only the owner is told that the balance would not cover the purchase either', async () => {
  const { maria, nanay } = await family({ visibility: 'allowance' });
  await nanay.buy(500_00);
  expect(await maria.limitRequests()).toMatchObject([{ balanceIsShort: false }]);
  await nanay.buy(500_01);
  expect(await maria.limitRequests()).toMatchObject([
    { amountCents: 300_01, balanceIsShort: true },
  ]);
  expect(await nanay.limitRequests()).toMatchObject([{ balanceIsShort: false }]);
});

test('a shortfall larger than its purchase says that the limit was already passed', async () => {
  const { maria, nanay } = await family();
  await nanay.buy(230_00, { forced: true });
  await nanay.buy(5_00);
  expect(await maria.limitRequests()).toMatchObject([{ amountCents: 35_00, wasAlreadyOver: true }]);
});

test("raising a limit keeps this month's extra, and lowering it drops that and the old declines", async () => {
  const { maria, nanay } = await family();
  await ask(nanay);
  await grant(maria, (await maria.limitRequests())[0]);
  await setTerms(maria, nanay, { monthlyLimit: dollars(220_00) });
  expect((await nanay.spending()).limitCents).toBe(270_00);

  await nanay.buy(300_00);
  await narrowTerms(maria, nanay, { monthlyLimit: dollars(100_00) });
  expect((await nanay.spending()).limitCents).toBe(100_00);
  expect(await maria.limitRequests()).toEqual([]);
});

test('the shortfall follows what is spent and released after the decline', async () => {
  const { maria, nanay } = await family();
  const { purchaseId } = await nanay.buy(150_00);
  await nanay.buy(60_00);
  await nanay.buy(20_00);
  expect(await maria.limitRequests()).toMatchObject([{ amountCents: 30_00 }]);
  await anyone.post('/dev/purchases/change', { purchaseId, act: 'expire' });
  expect(await maria.limitRequests()).toEqual([]);
});

test('a member asks in pesos, and a refusal is final and changes nothing', async () => {
  const { maria, nanay } = await family();
  await ask(nanay);
  await expectMail(url, maria, 'Nanay asks for ₱2,820.00 more');
  const [request] = await maria.limitRequests();
  expect(request).toMatchObject({
    kind: 'ask',
    amountCents: 50_00,
    originalCurrency: 'PHP',
    reason: 'Medicine',
  });

  await maria.post(`/v1/limit-requests/${request.id}/decline`, { amountCents: 50_00 });
  expect(outcome(await grant(maria, request))).toBe('request_answered');
  expect(await nanay.limitRequests()).toMatchObject([{ state: 'declined' }]);
  expect((await nanay.spending()).limitCents).toBe(200_00);
  await nanay.delete(`/v1/limit-requests/${request.id}`);
  expect(await nanay.limitRequests()).toEqual([]);
});

test('a new request replaces the last, which can no longer be granted', async () => {
  const { maria, nanay } = await family();
  await ask(nanay);
  const [first] = await maria.limitRequests();
  await ask(nanay, pesos(5_640_00));
  expect(outcome(await grant(maria, first))).toBe('not_found');
  expect(await maria.limitRequests()).toMatchObject([{ amountCents: 100_00 }]);
});

test('neither the owner nor someone without a limit asks for more', async () => {
  const { maria, nanay } = await family({ monthlyLimitCents: null });
  expect(tally([await ask(maria), await ask(nanay)])).toEqual({ not_allowed: 2 });
});

test('what was added ends with the month, and an unanswered decline two days later at most', async () => {
  await goTo('2027-03-31T15:00:00Z');
  const { maria, nanay } = await family();
  await ask(nanay);
  await grant(maria, (await maria.limitRequests())[0]);
  await nanay.buy(260_00);
  const [unanswered] = await maria.limitRequests();
  expect(unanswered.amountCents).toBe(10_00);

  await goTo('2027-03-31T16:00:00Z');
  expect(await maria.limitRequests()).toMatchObject([{ amountCents: 60_00 }]);
  await goTo('2027-04-02T15:00:00Z');
  expect(await maria.limitRequests()).toEqual([]);
  expect(outcome(await grant(maria, unanswered))).toBe('request_answered');
  expect((await nanay.spending()).limitCents).toBe(200_00);
});

test("a declined increment of last month's hold does not displace this month's rescue", async () => {
  await goTo('2027-04-30T15:00:00Z');
  const { maria, nanay } = await family();
  const { purchaseId } = await nanay.buy(200_00);
  await goTo('2027-04-30T16:00:00Z');
  await nanay.buy(210_00);
  expect(
    verdict(
      await anyone.post('/dev/purchases/change', {
        purchaseId,
        act: 'increment',
        amountCents: 5_00,
      }),
    ),
  ).toBe('limit');
  expect(await maria.limitRequests()).toMatchObject([{ amountCents: 10_00 }]);
});
