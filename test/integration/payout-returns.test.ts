import { expect, test } from 'vitest';
import { startSystem } from './system';

const { grid, advance, personWith, mailTo, subjectsTo, enablePush } = await startSystem();

const DELIVERED = 'Nanay has your money';
const RETURNED = "Your transfer to Nanay wasn't delivered";

test('a payout that is delivered and then returned is refunded with its fee, and announced by mail and push', async () => {
  const maria = await personWith(500_00);
  const pushes = await enablePush(maria);
  const id = await maria.send({ targetMinor: 10_000_00 });
  await advance(10);
  await grid.completePayout(id);
  expect(await maria.transfer(id)).toMatchObject({ state: 'completed' });
  expect(await maria.balance()).toBe(320_71);
  expect(await subjectsTo(maria)).toContain(DELIVERED);

  await grid.returnPayout(id);
  expect(await maria.transfer(id)).toMatchObject({ state: 'returned' });
  expect((await maria.activity())[0]).toMatchObject({
    type: 'reversal',
    amountCents: 179_29,
    refId: id,
  });
  expect(await maria.balance()).toBe(500_00);

  const refund = expect.stringContaining('$179.29, fee included, is back in your balance.');
  expect(await mailTo(maria)).toContainEqual({ subject: RETURNED, text: refund });
  expect(await pushes()).toMatchObject([
    { title: DELIVERED },
    { title: RETURNED, body: refund, data: { path: `/transfers/${id}` } },
  ]);
});
