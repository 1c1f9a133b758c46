import { normalBehaviour } from '@family/dev';
import { audit } from '@family/server';
import { afterAll, afterEach, expect } from 'vitest';
import { caller, person } from './callers';
import { testWorld, throwawayDatabase } from './test-world';

/**
 * A server and database for one test file, on a clock that moves only when told to. After every
 * test the books must pass the audit, and the server must have logged no error.
 */
export async function startApi() {
  const database = await throwawayDatabase();
  const world = await testWorld({
    databaseUrl: database.url,
    stoppedAt: new Date('2027-03-10T12:00:00Z'),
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
  };
}
