import { testWorld, throwawayDatabase } from './test-world';

/** Migrates one database for a whole run, since copying it costs a fraction as much. */
export default async function setUp() {
  const { url, drop } = await throwawayDatabase({ empty: true });
  const world = await testWorld({ databaseUrl: url, funded: false });
  // Each copy's server has secrets of its own.
  await world.services.db.deleteFrom('hashKey').execute();
  await world.close();
  process.env.TEST_TEMPLATE_DATABASE = new URL(url).pathname.slice(1);
  return drop;
}
