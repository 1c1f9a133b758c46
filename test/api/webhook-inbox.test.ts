import { randomUUID } from 'node:crypto';
import { sign } from '@family/dev';
import { expect, test, vi } from 'vitest';
import { startApi } from '../support/api-test';
import { operatorOf } from '../support/operator';
import { depositEvent, keptEvent, postEvent } from '../support/partners';

const { world, url, person } = await startApi();
const { db, payments, clock } = world.services;
const { look, act } = operatorOf(world);

const takeErrors = () => new Set(world.errors.splice(0).map((line) => JSON.parse(line).msg));
const couldNotApply = new Set(['An event could not be applied']);

test('a webhook that cannot be read is kept, and an operator replays it after the fix', async () => {
  const maria = await person();
  const id = randomUUID();
  const bug = vi.spyOn(payments, 'readEvent').mockImplementation(() => {
    throw new Error('A bug in the adapter');
  });
  expect((await postEvent(url, depositEvent(maria), id)).status).toBe(200);
  for (let hours = 0; hours < 32; hours += 1) {
    await world.outside.clock.moveBy(3_600_000);
    await world.runDue();
  }
  expect(await keptEvent(world, id)).toMatchObject({ failed: true, attempts: 32, dueAt: null });
  expect(takeErrors()).toEqual(couldNotApply);
  expect(await look('unmatched-events')).toContain(id);
  expect(await act('read-event', `payments:${id}`)).toContain('Harbor Clinic');

  bug.mockRestore();
  await act('retry-event', `payments:${id}`);
  await world.advance(10);
  expect(await maria.balance()).toBe(100_00);
  expect(await keptEvent(world, id)).toMatchObject({ failed: false, body: null, event: null });
  expect(await act('retry-event', `payments:${id}`)).toBe('Failed: not_in_that_state');
});

test('an event that PostgreSQL rejects is kept, and does not hold up the next', async () => {
  const maria = await person();
  const id = randomUUID();
  expect((await postEvent(url, depositEvent(maria, { revision: 1.5 }), id)).status).toBe(200);
  await postEvent(url, depositEvent(maria, { originalMinor: 7_00 }));
  await world.runDue();
  expect(await maria.activity()).toMatchObject([{ amountCents: 7_00 }]);
  expect(await keptEvent(world, id)).toMatchObject({ failed: true, appliedAt: null });
  expect(takeErrors()).toEqual(couldNotApply);

  await act('dismiss-event', `payments:${id}`);
  expect(await keptEvent(world, id)).toMatchObject({ body: null, event: null, dueAt: null });
});

test('an event of an unknown type waits for an operator', async () => {
  const id = randomUUID();
  await postEvent(url, { type: 'unknown', partnerType: 'CHARGEBACK.OPENED' }, id);
  expect(await look('unmatched-events')).toContain('CHARGEBACK.OPENED');
  await act('dismiss-event', `payments:${id}`);
  expect(await look('unmatched-events')).toBe('None.');
});

test('a webhook that was stored just before a crash is applied without being sent again', async () => {
  const maria = await person();
  const { body } = sign({ event: depositEvent(maria) });
  await db
    .insertInto('partnerEvents')
    .values({ id: `payments:${randomUUID()}`, body, receivedAt: clock.now(), dueAt: clock.now() })
    .execute();
  await world.advance(10);
  expect(await maria.balance()).toBe(100_00);
});
