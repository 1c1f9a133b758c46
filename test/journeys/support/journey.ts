import { fileURLToPath } from 'node:url';
import { seedSampleAccount } from '@family/dev';
import { audit } from '@family/server';
import serveFiles from '@fastify/static';
import { test as base, expect } from '@playwright/test';
import { caller, person } from '../../support/callers';
import { testWorld, throwawayDatabase } from '../../support/test-world';
import { phoneOf } from './phone';

export { expect };

/** Serves what `npm run build` exported, beside the API. */
async function serveWebApp(http) {
  const root = fileURLToPath(new URL('../../../mobile/dist', import.meta.url));
  await http.register(serveFiles, { root, wildcard: false });
  http.get('/*', (_request, reply) => reply.sendFile('index.html'));
}

/** Each journey has the production web bundle, and a server and a database of its own. */
export const test = base.extend({
  withSampleAccount: [false, { option: true }],

  async world({ withSampleAccount }, provide) {
    const database = await throwawayDatabase();
    if (withSampleAccount) await seedSampleAccount(database.url);
    const world = await testWorld({ databaseUrl: database.url });
    await serveWebApp(world.http);
    await provide(Object.assign(world, { url: await world.listen() }));

    const faults = [...world.errors, ...(await audit(world.services.db))];
    await world.close();
    await database.drop();
    expect(faults).toEqual([]);
  },

  baseURL: ({ world }, provide) => provide(world.url),

  /** The dev routes. */
  outside: ({ world }, provide) => provide(caller(world.url)),

  async phone({ page }, provide) {
    const crashes = [];
    page.on('pageerror', (error) => crashes.push(error.message));
    await provide(phoneOf(page));
    expect(crashes).toEqual([]);
  },

  /** Makes an approved person, and opens the app as them. */
  signedIn: ({ world, phone }, provide) =>
    provide(async (wanted = {}) => {
      const who = await person(world.url, wanted);
      await phone.openAs(who);
      return who;
    }),
});
