import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';

const { world, person } = await startApi();

test('₱10,000 reaches a GCash wallet, and the balance falls by $179.29', async () => {
  const maria = await person({ balanceCents: 500_00 });
  const { id } = await maria.send({ targetMinor: 10_000_00 });
  await world.advance(15);

  expect(await maria.get(`/v1/transfers/${id}`)).toMatchObject({
    state: 'completed',
    sourceCents: 177_30,
    feeCents: 1_99,
    targetMinor: 10_000_00,
    rate: '56.400000',
  });
  expect(await maria.balance()).toBe(320_71);
});
