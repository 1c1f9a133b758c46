import { deepStrictEqual } from 'node:assert';
import { once } from 'node:events';
import { audit } from '@family/server';
import { testWorld, throwawayDatabase } from '../../support/test-world';

const stopped = Promise.race([once(process, 'disconnect'), once(process, 'SIGINT')]);
const database = await throwawayDatabase();
try {
  // Every test file shares this server, so its clock stands still and no test may move it.
  const world = await testWorld({ databaseUrl: database.url, stoppedAt: new Date(), settings: {} });
  process.send({ url: await world.listen() });
  await stopped;

  const faults = [...world.errors, ...(await audit(world.services.db))];
  await world.close();
  deepStrictEqual(faults, []);
} finally {
  await database.drop();
}
