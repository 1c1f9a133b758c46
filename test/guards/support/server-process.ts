import { defaultSettings } from '@family/server';
import { testWorld } from '../../support/test-world';

// A server with production's limits, to be forked. It tells its parent where it listens.

const world = await testWorld({
  databaseUrl: process.argv[2],
  stoppedAt: new Date('2027-03-10T12:00:00Z'),
  settings: defaultSettings,
});
process.once('disconnect', () => process.exit());
process.send(await world.listen());
