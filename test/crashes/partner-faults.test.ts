import { randomUUID } from 'node:crypto';
import { customerIdOf } from '@family/dev';
import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { partnerFaults } from '../support/partner-faults';

const { world, person } = await startApi();
const { db, payments, timeLimit } = world.services;

/** Does what a faulty server might. */
async function payUnderKey(transferId, transfer) {
  const quote = { ...transfer, transferId, customerId: customerIdOf(transfer.userId) };
  await payments.preparePayout(quote, transfer.recipient, timeLimit());
  await payments.createPayout(quote, transfer.recipient, timeLimit());
  await world.advance(5);
}

test('a payout that is made twice shows', async () => {
  const maria = await person({ balanceCents: 500_00 });
  const transfer = await maria.send({ sourceCents: 100_00 });
  await world.advance(20);
  expect(await partnerFaults(db)).toEqual([]);

  const newKey = randomUUID();
  await payUnderKey(newKey, transfer);
  expect(await partnerFaults(db)).toEqual(
    expect.arrayContaining([
      `The partner made a payout that no transfer accounts for: ${newKey}`,
      `A partner holds another amount than our books say: ${customerIdOf(maria.userId)}`,
    ]),
  );
});

test('a send that is both refunded and paid shows', async () => {
  const maria = await person({ balanceCents: 500_00 });
  const transfer = await maria.send({ sourceCents: 100_00 });
  await maria.post(`/v1/transfers/${transfer.id}/cancel`);

  await payUnderKey(transfer.id, transfer);
  expect(await partnerFaults(db)).toContain(
    `We and the partner disagree on whether a transfer was paid: ${transfer.id}`,
  );
});
