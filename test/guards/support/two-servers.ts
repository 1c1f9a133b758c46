import { afterAll, afterEach, expect } from 'vitest';
import { caller } from '../../support/callers';
import { testWorld, throwawayDatabase } from '../../support/test-world';

/** Two servers that share nothing but a database, with their clocks stopped at the same moment. */
export async function twoServers(settings?) {
  const database = await throwawayDatabase();
  const options = {
    databaseUrl: database.url,
    stoppedAt: new Date('2027-03-10T12:00:00Z'),
    settings,
  };
  const worlds = [await testWorld(options), await testWorld(options)];
  const urls = await Promise.all(worlds.map((world) => world.listen()));

  afterEach(() => expect(worlds.flatMap(({ errors }) => errors.splice(0))).toEqual([]));
  afterAll(async () => {
    await Promise.all(worlds.map((world) => world.close()));
    await database.drop();
  });

  return {
    world: worlds[0],
    url: urls[0],
    /** Calls the first server on even turns, and the second on odd ones. */
    alternately: (turn, who?) => caller(urls[turn % 2], who?.token),
    aMinuteOn: () => Promise.all(worlds.map(({ outside }) => outside.clock.moveBy(60_000))),
  };
}
