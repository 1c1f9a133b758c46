import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';

// The Wednesday before Thanksgiving.
const { world, person, goTo } = await startApi('2027-11-24T20:00:00Z');

const open = (who, report) => who.post('/v1/cases', { accountId: who.accountId, ...report });

test('a case is a conversation that keeps line breaks, and a reply sent twice is one message', async () => {
  const maria = await person();
  const { id } = await open(maria, { kind: 'other', message: 'Two things:\r\n1. A charge' });
  await maria.post('/dev/cases/answer', { caseId: id, answer: 'Which purchase do you mean?' });

  const reply = { messageId: randomUUID(), text: 'The bakery.' };
  await maria.post(`/v1/cases/${id}/messages`, reply);
  expect(await maria.post(`/v1/cases/${id}/messages`, reply)).toMatchObject({
    state: 'open',
    messages: [
      { fromSupport: false, text: 'Two things:\n1. A charge' },
      { fromSupport: true, text: 'Which purchase do you mean?' },
      { fromSupport: false, text: 'The bakery.' },
    ],
  });
});

test('a request to stop a transfer says whether it was cancelled', async () => {
  const maria = await person({ balanceCents: 500_00 });
  const delivered = await maria.send({ sourceCents: 20_00 });
  await world.advance(15);
  const pending = await maria.send({ sourceCents: 30_00 });

  const stop = async ({ id }) =>
    (await open(maria, { kind: 'stop', transactionId: id })).cancelledTransfer;
  expect([await stop(delivered), await stop(pending)]).toEqual([false, true]);
});

test('a deadline of ten business days leaves out Thanksgiving', async () => {
  const maria = await person({ balanceCents: 500_00 });
  await maria.buy(10_00);
  const [{ id: transactionId }] = await maria.activity();
  expect((await open(maria, { kind: 'not_mine', transactionId })).dueOn).toBe('2027-12-09');
});

test('a purchase can be reported as something else, and says when it is too late to report', async () => {
  const { email, ...maria } = await person({ balanceCents: 500_00 });
  await maria.buy(10_00);
  const [{ id }] = await maria.activity();
  const report = { kind: 'other', transactionId: id, message: 'It was cold.' };
  expect(await open(maria, report)).toMatchObject(report);
  expect((await maria.get(`/v1/transactions/${id}`)).reportable).toBe(true);

  await goTo('2028-04-24T20:00:00Z');
  const later = await person({ email });
  expect((await later.get(`/v1/transactions/${id}`)).reportable).toBe(false);
});
