import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { operatorOf } from '../support/operator';
import { story } from '../support/outcomes';
import { depositEvent, postEvent } from '../support/partners';

const { world, url, person, anyone } = await startApi();
const { db } = world.services;
const { look, act } = operatorOf(world);

test('a deposit that the partner holds can be returned once', async () => {
  const maria = await person();
  for (const amountMinor of [25_000_000, 40_000_000])
    await maria.receive({ rail: 'usdc', amountMinor, state: 'held' });
  const [returned, held] = await maria.activity();

  expect([
    await act('return-deposit', returned.id),
    await act('return-deposit', returned.id),
  ]).toEqual(['Done.', 'Failed: not_in_that_state']);
  expect(await story(maria)).toEqual([
    ['receive', 25_00, 'held'],
    ['receive', 40_00, 'declined'],
  ]);
  const queue = await look('held-deposits');
  expect(queue).toContain(held.id);
  expect(queue).not.toContain(returned.id);
});

test('a case is answered, and credited, once', async () => {
  const maria = await person();
  const { id } = await maria.post('/v1/cases', {
    accountId: maria.accountId,
    kind: 'other',
    message: 'Why the fee?',
  });
  expect(await look('open-cases')).toContain('Why the fee?');

  const answer = (credit) => act('answer-case', id, '--answer', 'Our mistake.', '--credit', credit);
  expect(await answer('1e3')).toContain('Write the amount out in full');
  expect([await answer('$1.99'), await answer('$1.99')]).toEqual([
    'Done.',
    'Failed: case_answered',
  ]);
  expect(await maria.get(`/v1/cases/${id}`)).toMatchObject({
    answer: 'Our mistake.',
    creditCents: 1_99,
  });
  expect(await maria.balance()).toBe(1_99);
});

test('no payment is made good twice', async () => {
  const maria = await person({ balanceCents: 500_00 });
  const { id: transactionId } = await maria.send({ sourceCents: 400_00 });
  const report = (kind) =>
    maria.post('/v1/cases', { accountId: maria.accountId, transactionId, kind });
  const [first, second] = [await report('not_received'), await report('wrong_amount')];
  const answer = ({ id }, credit) =>
    act('answer-case', id, '--answer', 'Sorry.', '--credit', credit);
  expect(await answer(first, '401.99')).toBe('Failed: credit_too_large');

  await world.advance(20);
  expect(await answer(first, '402')).toBe('Failed: credit_too_large');
  const proposalId = (await answer(first, '401.99')).split(' ').at(-1);
  expect(await operatorOf(world, 'ana').act('approve-credit', proposalId)).toBe('Done.');
  expect(await answer(second, '0.01')).toBe('Failed: credit_too_large');

  await anyone.post('/dev/payouts/return', { transferId: transactionId });
  expect(await look('double-credits')).toContain("excess: '$401.99'");
  await act('take-back-credit', first.id);
  expect(await maria.balance()).toBe(500_00);
  expect(await look('double-credits')).toBe('None.');
});

test('a stuck transfer is listed, and a retry asks after it at once', async () => {
  const maria = await person({ balanceCents: 50_00 });
  await world.behave({ payouts: 'stall', events: 'hold' });
  const { id } = await maria.send({ sourceCents: 10_00 });
  await world.advance(1_000);
  await world.behave({ payouts: 'deliver' });
  await world.runDue();
  expect(await look('stuck-transfers')).toContain(id);

  await act('retry-transfer', id);
  await world.runDue();
  expect(await maria.get(`/v1/transfers/${id}`)).toMatchObject({ state: 'completed' });
});

test('an unmatched event is retried, or dismissed', async () => {
  const maria = await person();
  const [late, stray] = [randomUUID(), randomUUID()];
  for (const id of [late, stray]) await postEvent(url, depositEvent(maria, { customerId: id }), id);
  await db.updateTable('users').set({ customerId: late }).where('id', '=', maria.userId).execute();
  expect(await look('unmatched-events')).toContain(`payments:${late}`);

  await act('retry-event', `payments:${late}`);
  await act('dismiss-event', `payments:${stray}`);
  await world.runDue();
  expect(await maria.balance()).toBe(100_00);
  expect(await look('unmatched-events')).toBe('None.');
});

test('money owed to someone who left is listed until its repayment is recorded', async () => {
  const maria = await person({ balanceCents: 30 });
  await maria.confirm('/v1/me/deletion', { leaveRemainder: true });
  await world.advance(300);
  await maria.receive({ rail: 'ach', amountMinor: 5_00 });
  expect((await look('money-owed')).match(/\$[\d.]+/g).toSorted()).toEqual(['$0.30', '$5.00']);

  expect(await act('record-repayment', maria.accountId)).toBe('Recorded $5.30.');
  expect(await look('money-owed')).toBe('None.');
});
