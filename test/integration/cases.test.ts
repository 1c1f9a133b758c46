import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startSystem } from './system';

const { lithic, personWith, orderCard, mailTo, ops } = await startSystem();

const REPORT = 'I was charged more than the bill';
const QUESTION = 'Please tell us the total on your receipt';
const REPLY = 'The receipt says 40 dollars';
const DECISION = 'We have paid back the difference';

const done = { code: 0, output: 'Done.' };

const answerCase = (id, answer, ...options) =>
  ops('answer-case', id, '--answer', answer, ...options, '--reason', 'Ticket 7');

test("a disputed purchase is discussed and then credited through the operator's tool", async () => {
  const maria = await personWith(100_00);
  const card = await orderCard(maria);
  await lithic.clear((await card.swipe(40_00)).purchaseId, 48_00);
  const [{ id: transactionId }] = await maria.activity();
  const { id } = await maria.post('/v1/cases', {
    accountId: maria.accountId,
    transactionId,
    kind: 'wrong_amount',
    message: REPORT,
  });
  expect((await ops('open-cases')).output).toMatch(new RegExp(`${id}.*${REPORT}`, 's'));

  expect(await answerCase(id, QUESTION)).toEqual(done);
  expect(await maria.get(`/v1/cases/${id}`)).toMatchObject({ state: 'answered', answer: QUESTION });
  expect(await mailTo(maria)).toContainEqual({
    subject: 'Support has answered you',
    text: expect.stringContaining(`/help/${id}`),
  });

  await maria.post(`/v1/cases/${id}/messages`, { messageId: randomUUID(), text: REPLY });
  const [queue, conversation] = await Promise.all([ops('open-cases'), ops('read-case', id)]);
  expect(queue.output).toMatch(new RegExp(`${id}.*${REPLY}`, 's'));
  expect(conversation.output).toMatch(new RegExp(`${REPORT}.*${QUESTION}.*${REPLY}`, 's'));

  expect(await answerCase(id, DECISION, '--credit', '8.00')).toEqual(done);
  expect(await maria.get(`/v1/cases/${id}`)).toMatchObject({
    state: 'answered',
    creditCents: 8_00,
    messages: [
      { fromSupport: false, text: REPORT },
      { fromSupport: true, text: QUESTION },
      { fromSupport: false, text: REPLY },
      { fromSupport: true, text: DECISION },
    ],
  });
  expect((await maria.activity())[0]).toMatchObject({
    rail: 'support',
    amountCents: 8_00,
    original: { id: transactionId },
  });
  expect(await maria.balance()).toBe(60_00);
});
