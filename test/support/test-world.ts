import { randomUUID } from 'node:crypto';
import {
  createDatabase,
  createWorld,
  databaseUrlFor,
  dropDatabase,
  ensureDatabase,
  serveDevRoutes,
  skipDiskSync,
} from '@family/dev';
import { defaultSettings, warmUp } from '@family/server';
import { pino } from 'pino';

/** A copy of the run's migrated database, if it has one and an `empty` one is not wanted. */
export async function throwawayDatabase({ empty = false } = {}) {
  const url = databaseUrlFor(`family_test_${randomUUID().replaceAll('-', '')}`);
  const template = process.env.TEST_TEMPLATE_DATABASE;
  await (template && !empty ? createDatabase(url, template) : ensureDatabase(url));
  await skipDiskSync(url);
  return { url, drop: () => dropDatabase(url) };
}

let warmedUp;

/**
 * The real server with its stand-ins and dev routes, not yet listening. Card decisions have the same
 * deadline as in production. It keeps the errors and warnings that it logs.
 */
export async function testWorld(options) {
  const errors = [];
  const warnings = [];
  const log = pino(
    { level: 'warn' },
    { write: (line) => (JSON.parse(line).level > log.levelVal ? errors : warnings).push(line) },
  );
  const settings = {
    authorizationDeadlineMs: defaultSettings.authorizationDeadlineMs,
    ...(options.settings ?? { partnerTimeLimitMs: 150 }),
  };
  await (warmedUp ??= warmUp(new Date()));
  const world = await createWorld({ log, ...options, settings });
  serveDevRoutes(world);
  return Object.assign(world, {
    errors,
    warnings,
    listen: () => world.http.listen({ host: '127.0.0.1', port: 0 }),
  });
}
