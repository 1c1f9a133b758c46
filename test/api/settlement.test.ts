import { customerIdOf } from '@family/dev';
import { expect, onTestFinished, test } from 'vitest';
import { startApi } from '../support/api-test';
import { operatorOf } from '../support/operator';
import { inTurn, verdict } from '../support/outcomes';
import { partnerFaults } from '../support/partner-faults';
import { authorizationRequest, cashOf, postAuthorization } from '../support/partners';
import { testWorld } from '../support/test-world';

const { world, url, anyone, person, member, databaseUrl } = await startApi('2027-03-20T12:00:00Z');
const { look } = operatorOf(world);
const DAY = 24 * 60 * 60;

const transferOf = (who, { id }) => who.get(`/v1/transfers/${id}`);
const payInCapital = (amountCents) => anyone.post('/dev/cash/capital', { amountCents });

/** Leaves the platform without cash until the test ends. */
async function emptyPlatform() {
  await world.advance(2 * DAY);
  await anyone.post('/dev/cash/issuer-funding', { amountCents: await cashOf(world, 'platform') });
  onTestFinished(() => payInCapital(10_000_00));
}

/** Someone whose $60 is a credit from us, so that none of it is at the partner yet. */
async function credited() {
  const maria = await person();
  const { id: caseId } = await maria.post('/v1/cases', {
    accountId: maria.accountId,
    kind: 'other',
    message: 'Hello',
  });
  await maria.post('/dev/cases/answer', { caseId, answer: 'Sorry.', creditCents: 60_00 });
  return maria;
}

const settlementsOf = async ({ userId }) =>
  (
    await world.outside.store
      .selectFrom('outside.cashLines')
      .select('cents')
      .where('account', '=', customerIdOf(userId))
      .where('reference', 'like', 'settlement:%')
      .orderBy('seq')
      .execute()
  ).map(({ cents }) => cents);

test("a member's payout leaves from the owner's cash, and one daily transfer nets the fee and purchases", async () => {
  const maria = await person({ balanceCents: 500_00 });
  const kuya = await member(maria, { canSend: true });
  await kuya.send({ sourceCents: 100_00 });
  await kuya.buy(30_00, { forced: true });
  await maria.changePurchase(await maria.buy(20_00, { forced: true }), 'refund', 5_00);
  await world.advance(20);
  expect([await cashOf(world, maria), await cashOf(world, kuya)]).toEqual([400_00, 0]);

  await world.advance(DAY);
  expect(await settlementsOf(maria)).toEqual([-46_99]);
  expect([await cashOf(world, maria), await maria.balance()]).toEqual([353_01, 353_01]);
});

test("money that is only held for a purchase stays in the family's cash", async () => {
  const maria = await person({ balanceCents: 100_00 });
  await postAuthorization(url, authorizationRequest(maria, 40_00));
  await world.advance(DAY);
  expect([await cashOf(world, maria), await maria.balance()]).toEqual([100_00, 60_00]);
});

test('a deposit that is reversed after it was sent on is made good by the platform', async () => {
  const maria = await person();
  const { depositId } = await maria.receive({ rail: 'ach', amountMinor: 100_00 });
  await maria.send({ sourceCents: 60_00 });
  await world.advance(20);
  await anyone.post('/dev/deposits/change', { depositId, state: 'reversed' });
  expect(await cashOf(world, maria)).toBe(-60_00);

  await world.advance(DAY);
  expect([await cashOf(world, maria), await maria.balance()]).toEqual([0, -61_99]);
});

test('a payout that would lack cash is settled for first, and is not delayed', async () => {
  const maria = await credited();
  const sent = await inTurn(2, () => maria.send({ sourceCents: 25_00 }));
  await world.advance(15);
  for (const transfer of sent)
    expect(await transferOf(maria, transfer)).toMatchObject({ state: 'completed' });
  // The balance of $6.02, and for each payout, $25 and the most that its price may rise.
  expect(await settlementsOf(maria)).toEqual([60_52]);
});

test('a settlement whose answer is lost is made once, even with two servers', async () => {
  const maria = await credited();
  const other = await testWorld({
    databaseUrl,
    stoppedAt: new Date('2027-03-21T12:00:00Z'),
    ports: ({ payments }) => ({
      payments: {
        ...payments,
        settle: (...request) =>
          payments.settle(...request).then(() => Promise.reject(new Error('Timeout'))),
      },
    }),
  });
  await other.runDue();
  await other.close();
  expect(await anyone.post('/dev/reconcile')).toEqual({ differences: [] });
  expect(await look('in-transit')).toContain("theirs: '−$60.00'");

  await world.advance(DAY + 60);
  expect(await settlementsOf(maria)).toEqual([60_00]);
  expect(await partnerFaults(world.services.db)).toEqual([]);
});

test('without platform cash a send is delayed at once, and goes as soon as capital is recorded', async () => {
  await emptyPlatform();
  const maria = await credited();
  const transfer = await maria.send({ sourceCents: 50_00 });
  await world.advance(10);
  expect(await transferOf(maria, transfer)).toMatchObject({ state: 'pending', delayed: true });
  expect(await look('unfunded-transfers')).toContain(transfer.id);

  await world.advance(3_600);
  expect((await maria.noticeKinds()).filter((kind) => kind === 'transfer_delayed')).toHaveLength(1);
  await payInCapital(1_000_00);
  await world.advance(10);
  expect(await transferOf(maria, transfer)).toMatchObject({ state: 'completed', delayed: false });
  expect(await look('unfunded-transfers')).toBe('None.');
});

test('a send that lacks cash can be cancelled at once, and is refunded after three days', async () => {
  await emptyPlatform();
  const maria = await credited();
  const [cancelled, left] = await inTurn(2, () => maria.send({ sourceCents: 25_00 }));
  await world.advance(60);
  expect(await maria.post(`/v1/transfers/${cancelled.id}/cancel`)).toMatchObject({
    state: 'cancelled',
  });

  await world.advance(3 * DAY - 3_600);
  expect(await transferOf(maria, left)).toMatchObject({ state: 'pending' });
  expect(await look('stuck-settlements')).toContain(maria.accountId);
  await world.advance(2 * 3_600);
  expect(await transferOf(maria, left)).toMatchObject({
    state: 'failed',
    failureReason: 'our_fault',
  });
  expect(await maria.balance()).toBe(60_00);
});

test('a family can send all of its own cash while the platform has none', async () => {
  await emptyPlatform();
  const maria = await person({ balanceCents: 500_00 });
  const transfer = await maria.send({ sourceCents: 498_01 });
  await world.advance(15);
  expect(await transferOf(maria, transfer)).toMatchObject({ state: 'completed' });
});

test('when the partner holds less than our books say, its refusal also delays the send', async () => {
  const maria = await person({ balanceCents: 100_00 });
  const plant = (amountCents) =>
    anyone.post('/dev/cash/plant', { cashAccount: maria.accountId, amountCents });
  await plant(-90_00);
  const transfer = await maria.send({ sourceCents: 50_00 });
  await world.advance(10);
  expect(await transferOf(maria, transfer)).toMatchObject({ state: 'pending', delayed: true });

  await plant(90_00);
  await world.advance(10);
  expect(await transferOf(maria, transfer)).toMatchObject({ state: 'completed' });
});

test("a month's rewards reach the family's cash", async () => {
  const { email } = await person({ balanceCents: 10_000_00 });
  await world.advance(32 * DAY);
  await world.advance(DAY);
  const maria = await person({ email });
  const [reward] = await maria.activity('?type=reward');
  expect(await settlementsOf(maria)).toContain(reward.amountCents);
  expect(await cashOf(world, maria)).toBe(await maria.balance());
});

test('the issuer declines a purchase that our cash there does not cover', async () => {
  const cents = (await cashOf(world, 'issuer')) + 1;
  const maria = await person({ balanceCents: cents });
  expect(verdict(await maria.buy(cents))).toBe('network');
  expect(await maria.balance()).toBe(cents);
});
