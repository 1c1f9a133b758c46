import { randomUUID } from 'node:crypto';
import {
  createDatabase,
  createWorld,
  databaseUrlFor,
  dropDatabase,
  ensureDatabase,
  serveDevRoutes,
} from '@family/dev';
import { pino } from 'pino';

/** A copy of the run's migrated database, if it has one and an `empty` one is not wanted. */
export async function throwawayDatabase({ empty = false } = {}) {
  const url = databaseUrlFor(`family_test_${randomUUID().replaceAll('-', '')}`);
  const template = process.env.TEST_TEMPLATE_DATABASE;
  await (template && !empty ? createDatabase(url, template) : ensureDatabase(url));
  return { url, drop: () => dropDatabase(url) };
}

/** The real server with its stand-ins and dev routes, not yet listening. It keeps the errors and warnings that it logs. */
export async function testWorld(options) {
  const [errors, warnings] = [[], []];
  const log = pino(
    { level: 'warn' },
    { write: (line) => (JSON.parse(line).level > log.levelVal ? errors : warnings).push(line) },
  );
  const settings = {
    authorizationDeadlineMs: 60_000,
    ...(options.settings ?? { partnerTimeLimitMs: 150 }),
  };
  const world = await createWorld({ log, ...options, settings });
  serveDevRoutes(world);
  return Object.assign(world, {
    errors,
    warnings,
    listen: () => world.http.listen({ host: '127.0.0.1', port: 0 }),
  });
}
