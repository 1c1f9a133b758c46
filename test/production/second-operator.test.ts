import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { operatorOf } from '../support/operator';

const { world, person, anyone } = await startApi();
const [sam, ana, lee] = ['sam', 'ana', 'lee'].map((login) => operatorOf(world, login));

/** Maria has $98.01 left, and reports that her $400 transfer did not arrive. */
async function disputedSend() {
  const maria = await person({ balanceCents: 500_00 });
  const { id: transferId } = await maria.send({ sourceCents: 400_00 });
  await world.advance(20);
  const { id } = await maria.post('/v1/cases', {
    accountId: maria.accountId,
    transactionId: transferId,
    kind: 'not_received',
  });
  const credit = (dollars) => sam.act('answer-case', id, '--answer', 'Sorry.', '--credit', dollars);
  return {
    maria,
    transferId,
    credit,
    propose: async (dollars) => (await credit(dollars)).split(' ').at(-1),
    readCase: () => maria.get(`/v1/cases/${id}`),
  };
}

test('one operator can credit $100', async () => {
  const { maria, credit } = await disputedSend();
  expect(await credit('100')).toBe('Done.');
  expect(await maria.balance()).toBe(198_01);
});

test('credits on several cases about one payment count together', async () => {
  const { maria, transferId, credit } = await disputedSend();
  await credit('60');
  const { id } = await maria.post('/v1/cases', {
    accountId: maria.accountId,
    transactionId: transferId,
    kind: 'wrong_amount',
  });
  expect(await sam.act('answer-case', id, '--answer', 'Sorry.', '--credit', '60')).toContain(
    'approve-credit',
  );
  expect(await maria.balance()).toBe(158_01);
});

test('a cent more waits, unseen by the person, until another login approves it', async () => {
  const { maria, propose, readCase } = await disputedSend();
  const id = await propose('100.01');
  expect(await ana.look('proposed-credits')).toContain(id);
  expect(await sam.act('approve-credit', id)).toBe('Failed: needs_second_operator');
  expect(await sam.act('approve-credit', id, '--operator', 'ana')).toBe(
    'Failed: needs_second_operator',
  );
  expect(await readCase()).toMatchObject({ state: 'open', answer: null, creditCents: 0 });
  expect(await maria.balance()).toBe(98_01);

  expect(await ana.act('approve-credit', id)).toBe('Done.');
  expect(await readCase()).toMatchObject({ answer: 'Sorry.', creditCents: 100_01 });
  expect(await maria.balance()).toBe(198_02);
  expect(await ana.look('proposed-credits')).not.toContain(id);
});

test('the log says who approved which amount for which case', async () => {
  const { propose, readCase } = await disputedSend();
  await ana.act('approve-credit', await propose('250'));
  const line = await ana.look('log', '--last', '1');
  expect(line).toContain("operator: 'ana'");
  expect(line).toContain(`${(await readCase()).id} 25000 cents`);
});

test('two operators who approve at once give it once', async () => {
  const { maria, propose } = await disputedSend();
  const id = await propose('200');
  const outcomes = await Promise.all([ana, lee].map((each) => each.act('approve-credit', id)));
  expect(outcomes.filter((outcome) => outcome === 'Done.')).toHaveLength(1);
  expect(await maria.balance()).toBe(298_01);
});

test('a proposal that was changed or rejected cannot be approved', async () => {
  const { maria, propose } = await disputedSend();
  const [seen, changed] = [await propose('150'), await propose('400')];
  expect(await ana.act('approve-credit', seen)).toBe('Failed: not_found');
  expect(await ana.act('reject-credit', changed)).toBe('Done.');
  expect(await lee.act('approve-credit', changed)).toBe('Failed: not_found');
  expect(await maria.balance()).toBe(98_01);
});

test('a later answer withdraws the proposal', async () => {
  const { maria, propose, readCase } = await disputedSend();
  const id = await propose('333');
  expect(await lee.look('open-cases')).toContain("proposed: '$333.00'");
  await lee.act('answer-case', (await readCase()).id, '--answer', 'It did arrive.');
  expect(await ana.act('approve-credit', id)).toBe('Failed: not_found');
  expect(await maria.balance()).toBe(98_01);
});

test('a credit is refused if the payment came back while it waited', async () => {
  const { maria, transferId, propose } = await disputedSend();
  const id = await propose('400');
  await anyone.post('/dev/payouts/return', { transferId });
  expect(await ana.act('approve-credit', id)).toBe('Failed: credit_too_large');
  expect(await maria.balance()).toBe(500_00);
});
