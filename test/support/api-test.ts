import { normalBehaviour } from '@family/dev';
import { audit } from '@family/server';
import { afterAll, afterEach, expect } from 'vitest';
import { caller, member, person } from './callers';
import { testWorld, throwawayDatabase } from './test-world';

/**
 * For tests that send dozens of purchases at once. The stand-in issuer shares the server's process,
 * so such a burst would mostly measure the stand-in against the one-second deadline.
 */
export const forBursts = { authorizationDeadlineMs: 30_000 };

/**
 * A server and database for one test file, on a clock that moves only when told to. After every
 * test the books must pass the audit, and the server must have logged no error.
 */
export async function startApi(stoppedAt = '2027-03-10T12:00:00Z', settings = {}, ports?) {
  const database = await throwawayDatabase();
  const world = await testWorld({
    databaseUrl: database.url,
    stoppedAt: new Date(stoppedAt),
    settings: { partnerTimeLimitMs: 150, ...settings },
    ports,
  });
  const url = await world.listen();

  afterEach(async () => {
    await world.behave(normalBehaviour);
    expect(world.errors.splice(0)).toEqual([]);
    expect(await audit(world.services.db)).toEqual([]);
  });
  afterAll(async () => {
    await world.close();
    await database.drop();
  });

  return {
    world,
    url,
    databaseUrl: database.url,
    anyone: caller(url),
    person: (wanted?) => person(url, wanted),
    member: (owner, terms?) => member(url, owner, terms),
    /** An owner with $500, and a member with a limit of $200 unless `terms` say otherwise. */
    family: async (terms?) => {
      const maria = await person(url, { balanceCents: 500_00 });
      return {
        maria,
        nanay: await member(url, maria, { nickname: 'Nanay', monthlyLimitCents: 200_00, ...terms }),
      };
    },
    /** As an operator would. */
    setStatus: ({ accountId }, status) =>
      world.services.db
        .updateTable('accounts')
        .set({ status })
        .where('id', '=', accountId)
        .execute(),
    /** Jumps to a later moment, and runs what has fallen due. */
    goTo: async (moment) => {
      await world.outside.clock.moveBy(Date.parse(moment) - world.outside.clock.now().getTime());
      await world.runDue();
    },
  };
}
