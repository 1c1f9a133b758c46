import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { gcash } from '../support/callers';
import { DELETION, leave } from '../support/leaving';

const { person, goTo } = await startApi('2027-03-30T12:00:00Z');

test('less than a cent of rewards is kept when a closing is withdrawn, and is paid with the month', async () => {
  // $73 earns 0.6 cents a day.
  const maria = await person({ balanceCents: 73_00 });
  await goTo('2027-03-31T12:00:00Z');
  const { id: recipientId } = await maria.post('/v1/recipients', gcash);
  const { id: quoteId } = await maria.post(`${DELETION}/quotes`, { recipientId });
  await leave(maria, { quoteId });
  await maria.delete(DELETION);

  await goTo('2027-04-01T13:00:00Z');
  expect(await maria.balance()).toBe(73_01);
});
