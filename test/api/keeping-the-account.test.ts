import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { DELETION, leave, stateOf } from '../support/leaving';
import { bdo } from '../support/recipients';
import { expectMail } from '../support/signing-in';

// Between asking for deletion and being erased, and afterwards, nobody loses sight of their money.

const { world, url, anyone, person, family } = await startApi();

const HOUR = 60 * 60;

async function closeWith(balanceCents) {
  const maria = await person({ balanceCents });
  const { id: recipientId } = await maria.post('/v1/recipients', bdo);
  const { id: quoteId } = await maria.post(`${DELETION}/quotes`, { recipientId });
  const transferId = randomUUID();
  await leave(maria, { quoteId, transferId });
  return { maria, transferId, payout: () => maria.get(`/v1/transfers/${transferId}`) };
}

test('cancelling the closing payout withdraws the request, and the account earns as before', async () => {
  const { maria, transferId } = await closeWith(3_650_00);
  await maria.post(`/v1/transfers/${transferId}/cancel`);

  expect(await stateOf(maria)).toBeNull();
  expect(await maria.noticeKinds()).toContain('deletion_withdrawn');
  await world.advance(24 * HOUR);
  expect((await maria.get(`/v1/accounts/${maria.accountId}/rewards`)).totalCents).toBe(30);
});

test('a closing payout above $5,000 waits 48 hours, and is announced', async () => {
  const { maria, payout } = await closeWith(12_000_00);
  expect(await maria.noticeKinds()).toContain('closing_payout_waiting');

  await world.advance(48 * HOUR - 5);
  expect(await payout()).toMatchObject({ state: 'pending', delayed: false });
  await world.advance(10);
  expect(await payout()).toMatchObject({ state: 'completed', sourceCents: 12_000_00 });
});

test('withdrawing the request brings back a payout that has not left', async () => {
  const { maria, payout } = await closeWith(7_000_00);
  await world.advance(HOUR);
  await maria.delete(DELETION);

  expect([await stateOf(maria), (await payout()).state]).toEqual([null, 'cancelled']);
  expect(await maria.balance()).toBe(7_000_00);
});

test('money that reaches a closed account is mailed to its owner, each time', async () => {
  const { maria, transferId } = await closeWith(300_00);
  await world.advance(300);
  expect(await stateOf(maria)).toBe('session_expired');

  await anyone.post('/dev/payouts/return', { transferId });
  await world.advance(5);
  await expectMail(url, maria, 'We are holding $300.00 for you');
  await maria.receive({ rail: 'ach', amountMinor: 1_500_00 });
  await world.advance(5);
  await expectMail(url, maria, 'We are holding $1,800.00 for you');
});

test('an account does not close while a dispute is open', async () => {
  const maria = await person({ balanceCents: 250_00 });
  await maria.changePurchase(await maria.buy(250_00), 'clear');
  const [{ id: transactionId }] = await maria.activity();
  const { accountId } = maria;
  const { id } = await maria.post('/v1/cases', { accountId, transactionId, kind: 'not_mine' });
  await leave(maria);
  await world.advance(300);
  await anyone.post('/dev/cases/answer', { caseId: id, answer: 'Which purchase do you mean?' });
  await world.advance(300);
  expect(await maria.get(DELETION)).toMatchObject({ state: 'requested', waitingFor: ['dispute'] });

  await anyone.post('/dev/cases/answer', { caseId: id, answer: 'Sorry.', creditCents: 250_00 });
  await world.advance(30);
  expect(await maria.get(DELETION)).toMatchObject({ state: 'requested', leftCents: 250_00 });
});

test.for([
  ['maria', 'nanay', 'shared_account_closed'],
  ['nanay', 'maria', 'former_member_left'],
])('once %s is erased, %s still has the notice that explains it', async ([goes, stays, kind]) => {
  const people = await family();
  await people.maria.changePurchase(await people.maria.buy(500_00), 'clear');
  await leave(people[goes]);
  await world.advance(300);

  expect(await stateOf(people[goes])).toBe('session_expired');
  expect((await people[stays].noticeKinds())[0]).toBe(kind);
});
