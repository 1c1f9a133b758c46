import { approvedPerson } from '@family/dev';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { everythingStored } from '../support/database-rows';
import { jobsTried } from '../support/notices';
import { operatorOf } from '../support/operator';

const { world, anyone, person, goTo } = await startApi();

async function leaveAs(givenName, balanceCents) {
  const { email } = await approvedPerson(world, {
    identity: { givenName, familyName: undefined },
    balanceCents,
  });
  const who = await person({ email });
  await who.confirm('/v1/me/deletion', { leaveRemainder: true });
  return who;
}

test('money that comes after closing, or is left for an operator, is flagged, earns nothing and puts off the purge', async () => {
  const owed = await leaveAs('Perpetua Lim', 50);
  await leaveAs('Teofilo Cruz', 0);
  const maria = await person({ balanceCents: 51_99 });
  const { id: transferId } = await maria.send({ sourceCents: 50_00 });
  await maria.confirm('/v1/me/deletion');
  await world.advance(160);

  await anyone.post('/dev/payouts/return', { transferId });
  await maria.receive({ rail: 'ach', amountMinor: 100_00 });
  await goTo('2032-03-11T12:00:00Z');

  const { rows } = await sql`select * from operator_flags order by 1`.execute(world.services.db);
  expect(rows).toEqual([
    { flag: 'money_in_closed_account', id: maria.accountId, cents: 151_99 },
    { flag: 'owed_to_customer', id: owed.accountId, cents: 50 },
  ]);
  await jobsTried(world);
  const stored = await everythingStored(world);
  expect(stored).toContain('Maria Santos Reyes');
  expect(stored).toContain('Perpetua Lim');
  expect(stored).not.toMatch(/Teofilo Cruz|money_arrived|transfer_undelivered/);
});

test('a purge keeps the differences in a closed account in view', async () => {
  const { accountId: cashAccount } = await leaveAs('Anacleto Uy', 0);
  await anyone.post('/dev/cash/plant', { cashAccount, amountCents: 7_00, reference: 'in' });
  await anyone.post('/dev/cash/plant', { cashAccount, amountCents: -7_00, reference: 'out' });
  await anyone.post('/dev/reconcile');
  await world.advance(160);
  await goTo('2037-03-20T12:00:00Z');

  await jobsTried(world);
  expect(await everythingStored(world)).not.toContain('Anacleto Uy');
  const listed = await operatorOf(world).look('differences');
  expect(listed.match(/(?<=reference: ')\w+/g)).toEqual(['in', 'out']);
});
