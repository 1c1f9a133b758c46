import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { mailedReceipts, pagesOf, receiptOf } from '../support/documents';
import { jobsRetried, jobsTried } from '../support/notices';
import { bbva, bdo, spanishBank } from '../support/recipients';

// Thursday noon in Los Angeles, and already Friday in Manila.
const api = await startApi('2027-03-11T20:00:00Z');
const { world, url, person, member, family } = api;

const linesOf = async (who, transfer) =>
  (await pagesOf(await receiptOf(url, who, transfer))).flat();

test('a receipt is one page with the figures, the recipient, the rights and the contacts', async () => {
  const maria = await person({ balanceCents: 500_00 });
  const transfer = await maria.send({ sourceCents: 50_00, note: 'Panadería Muñoz' }, bdo);
  const file = await receiptOf(url, maria, transfer);
  const [lines, ...more] = await pagesOf(file);

  expect(file).toMatchObject({
    type: 'application/pdf',
    name: `receipt-${transfer.reference}.pdf`,
  });
  expect(more).toEqual([]);
  expect(lines.slice(0, 16)).toEqual([
    'Sample Provider, Inc.',
    'Receipt',
    'Pending. Not delivered yet.',
    'Transfer Amount $50.00',
    'Transfer Fees $1.99',
    'Total $51.99',
    'Exchange Rate 1 USD = 56.4000 PHP',
    'Total to Recipient ₱2,820.00',
    'Recipient Niño Peña, Philippines',
    'BDO 0000552086',
    'Date Available March 12, 2027',
    'Sender Maria Santos Reyes',
    'Sent March 11, 2027 at 12:00:00 PM PST',
    'Type Transfer abroad',
    `Reference ${transfer.reference}`,

    'Your rights',
  ]);
  for (const words of [
    'within 180 days',
    'full refund within 30 minutes',
    '800-555-0100',
    'support@sample-provider.example',
    'Sample State Regulator, 800-555-0199',
    'Consumer Financial Protection Bureau, 855-411-2372',
  ])
    expect(lines.join(' ')).toContain(words);
});

test.each([
  ['MX$1,725.00', 'March 11', 100_00, bbva],
  ['€92.59', 'March 11', 100_00, spanishBank],
  // Too much for InstaPay, so it waits for Monday.
  ['₱56,400.00', 'March 15', 1_000_00, bdo],
])('%s is available on %s where the recipient is', async (amount, day, sourceCents, recipient) => {
  const maria = await person({ balanceCents: 2_000_00 });
  const lines = await linesOf(maria, await maria.send({ sourceCents }, recipient));
  expect(lines).toContain(`Total to Recipient ${amount}`);
  expect(lines).toContain(`Date Available ${day}, 2027`);
});

test('the sender alone is mailed the same file, once, even after a mail outage and a double tap', async () => {
  const { maria, nanay } = await family({ canSend: true });
  await jobsTried(world);
  await world.behave({ mail: 'fail' });
  const order = nanay.order(await nanay.quote({ sourceCents: 50_00 }, bdo));
  await nanay.post('/v1/transfers', order);
  const transfer = await nanay.post('/v1/transfers', order);
  await jobsTried(world);
  await world.behave({ mail: 'work' });
  await jobsRetried(world);

  expect(await mailedReceipts(api, nanay)).toEqual([
    {
      subject: 'Receipt: ₱2,820.00 to Niño Peña',
      text: `Your receipt for sending ₱2,820.00 to Niño Peña is attached. Its reference is ${transfer.reference}.`,
      type: 'application/pdf',
      bytes: (await receiptOf(url, nanay, transfer)).bytes,
    },
  ]);
  expect(await mailedReceipts(api, maria)).toEqual([]);
});

test('the receipt of a cancelled transfer says that the money is back', async () => {
  const maria = await person({ balanceCents: 500_00 });
  const transfer = await maria.send({ sourceCents: 50_00 });
  await maria.post(`/v1/transfers/${transfer.id}/cancel`);
  expect((await linesOf(maria, transfer)).slice(2, 4)).toEqual([
    'Cancelled. Not delivered.',
    '$51.99, fee included, is back in your balance.',
  ]);
});

test("another person's receipt takes the level of everything, and leaves out the recipient's number", async () => {
  const { maria, nanay } = await family();
  const kuya = await member(maria, { visibility: 'everything' });
  const transfer = await maria.send({ sourceCents: 50_00 });

  await expect(receiptOf(url, nanay, transfer)).rejects.toThrow('not_found');
  expect(await linesOf(maria, transfer)).toContain('GCash 0917 555 4567');
  expect(await linesOf(kuya, transfer)).toContain('GCash ••••');
});
