import { behindTls, seedSampleFamily } from '@family/dev';
import { audit, serveWebApp } from '@family/server';
import { test as base, expect } from '@playwright/test';
import { caller, person } from '../../support/callers';
import { testWorld, throwawayDatabase } from '../../support/test-world';
import { releasedDatabase } from '../../upgrade/released-database';
import { phoneOf } from './phone';

export { expect };

/** Each journey has the production web bundle, and a server and a database of its own. */
export const test = base.extend({
  withSampleFamily: [false, { option: true }],
  /** Stops the server's clock at this moment, so that nothing falls due until the journey says. */
  stoppedAt: [undefined, { option: true }],

  /** Starts from the database that this release made. */
  releasedFormat: [undefined, { option: true }],

  async world({ withSampleFamily, stoppedAt, releasedFormat }, provide) {
    const database = await (releasedFormat
      ? releasedDatabase(releasedFormat)
      : throwawayDatabase());
    if (withSampleFamily) await seedSampleFamily(database.url);
    const world = await testWorld({ databaseUrl: database.url, stoppedAt });
    await serveWebApp(world.http);
    await provide(Object.assign(world, { url: await world.listen() }));

    const faults = [...world.errors, ...(await audit(world.services.db))];
    await world.close();
    await database.drop();
    expect(faults).toEqual([]);
  },

  async baseURL({ world }, provide) {
    const front = await behindTls(world.url);
    await provide(front.url);
    front.close();
  },

  /** The dev routes. */
  outside: ({ world }, provide) => provide(caller(world.url)),

  async phone({ page }, provide) {
    const crashes = [];
    page.on('pageerror', (error) => crashes.push(error.message));
    await provide(phoneOf(page));
    expect(crashes).toEqual([]);
  },

  /** Someone else's, with storage of its own. */
  async secondPhone({ browser }, provide) {
    const context = await browser.newContext({ timezoneId: 'Asia/Manila' });
    await provide(phoneOf(await context.newPage()));
    await context.close();
  },

  /** Makes an approved person, and opens the app as them. */
  signedIn: ({ world, phone }, provide) =>
    provide(async (wanted = {}) => {
      const who = await person(world.url, wanted);
      await phone.openAs(who);
      return who;
    }),
});
