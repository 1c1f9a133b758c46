import { normalBehaviour } from '@family/dev';
import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { inTurn, verdict } from '../support/outcomes';
import { partnerFaults } from '../support/partner-faults';
import { authorizationRequest, postAuthorization } from '../support/partners';

const { world, url, person } = await startApi();
const { db } = world.services;

test('after a day without the partners, each send has been paid once or refunded, and cards never stopped', async () => {
  const maria = await person({ balanceCents: 500_00 });
  await world.behave({ payouts: 'hang_after', events: 'hold' });
  const inDoubt = await maria.send({ sourceCents: 10_00 });
  await world.advance(10);
  const [waiting, cancelled] = [
    await maria.send({ sourceCents: 20_00 }),
    await maria.send({ sourceCents: 40_00 }),
  ];
  const states = () =>
    Promise.all(
      [inDoubt, waiting, cancelled].map(
        async ({ id }) => (await maria.get(`/v1/transfers/${id}`)).state,
      ),
    );

  await world.behave({
    payouts: 'fail',
    rates: 'fail',
    cards: 'fail',
    details: 'fail',
    identity: 'fail',
  });
  await inTurn(24, async () => {
    await world.outside.clock.moveBy(3_600_000);
    await world.runDue();
  });
  expect(verdict((await postAuthorization(url, authorizationRequest(maria, 5_00))).body)).toBe(
    'approved',
  );
  await maria.post(`/v1/transfers/${cancelled.id}/cancel`);
  expect(await states()).toEqual(['pending', 'pending', 'cancelled']);
  expect((await maria.noticeKinds()).filter((kind) => kind === 'transfer_delayed')).toHaveLength(3);

  await world.behave(normalBehaviour);
  await world.advance(2 * 3_600);
  await world.advance(10);
  expect(await states()).toEqual(['completed', 'completed', 'cancelled']);
  expect(await maria.balance()).toBe(461_02);
  expect(await partnerFaults(db)).toEqual([]);
});
