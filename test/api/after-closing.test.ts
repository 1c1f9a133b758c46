import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { everythingStored } from '../support/database-rows';

const { world, anyone, person, goTo } = await startApi();

test('money that comes after closing posts, is flagged, earns nothing and puts off the purge', async () => {
  const maria = await person({ balanceCents: 51_99 });
  const { id: transferId } = await maria.send({ sourceCents: 50_00 });
  await maria.confirm('/v1/me/deletion');
  await world.advance(160);

  await anyone.post('/dev/payouts/return', { transferId });
  await maria.receive({ rail: 'ach', amountMinor: 100_00 });
  await goTo('2032-03-11T12:00:00Z');

  const { rows } = await sql`select * from operator_flags`.execute(world.services.db);
  expect(rows).toEqual([{ flag: 'money_in_closed_account', id: maria.accountId, cents: 151_99 }]);
  const stored = await everythingStored(world);
  expect(stored).toContain('Maria Santos Reyes');
  expect(stored).not.toMatch(/money_arrived|transfer_undelivered/);
});
