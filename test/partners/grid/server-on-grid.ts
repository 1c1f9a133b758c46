import { audit, createServer, defaultSettings, gridPartner, startSession } from '@family/server';
import { pino } from 'pino';
import { afterAll, afterEach, expect } from 'vitest';
import { throwawayDatabase } from '../../support/test-world';
import { startFakeGrid, usualConditions } from './fake-grid';
import { peopleOnGrid } from './people';

/**
 * The real server, receiving the fake's webhooks. Its clock is `time` plus what `advance` has added.
 * Each test must leave clean books and a log without names.
 */
export async function serveOnGrid(grid, { databaseUrl, settings, ports }, time) {
  const logged = [];
  let offsetMs = 0;

  const { http, services, scheduler } = await createServer({
    databaseUrl,
    log: pino({ level: 'warn' }, { write: (line) => logged.push(line) }),
    settings: { ...settings, partnerTimeLimitMs: 30_000 },
    ports: { ...ports, clock: { now: () => new Date(time() + offsetMs) } },
  });
  const url = await http.listen({ host: '127.0.0.1', port: 0 });
  // Grid has one address for all its webhooks, and the card issuer has the other.
  const webhookUrl = `${url}/webhooks/verification`;
  grid.webhooks.postTo(webhookUrl);

  async function advance(seconds = 0) {
    // Grid posts its webhooks after it has replied, so some may still be on their way.
    await grid.webhooks.deliver();
    offsetMs += seconds * 1_000;
    await scheduler.runDue();
    await grid.webhooks.deliver();
  }
  await advance();

  afterEach(async () => {
    Object.assign(grid.conditions, usualConditions());
    grid.webhooks.postTo(webhookUrl);
    await advance();
    expect(grid.violations.splice(0)).toEqual([]);
    expect(logged.splice(0).filter((line) => /"level":50|Santos/.test(line))).toEqual([]);
    expect(await audit(services.db)).toEqual([]);
  });
  afterAll(() => http.close());
  return { url, webhookUrl, services, advance };
}

/** The real server with Grid's adapter alone, on a clock that moves only when told to. */
export async function startServerOnGrid() {
  const database = await throwawayDatabase();
  const grid = await startFakeGrid();
  afterAll(async () => {
    await grid.close();
    await database.drop();
  });

  const { bankRails, verification, rates } = gridPartner({ ...grid.settings, cacheSeconds: 0 });
  const surroundings = {
    databaseUrl: database.url,
    settings: { ...defaultSettings, secret: 'for tests', appUrl: 'https://app.example' },
    ports: {
      mail: { send: async () => {} },
      push: { send: async () => [], findGone: async () => [] },
      payments: { ...bankRails, registerCardHolder: async ({ userId }) => userId },
      verification,
      rates,
    },
  };
  const { url, webhookUrl, services, advance } = await serveOnGrid(grid, surroundings, () =>
    Date.parse('2027-03-10T12:00:00Z'),
  );
  const { applicant, person } = peopleOnGrid(grid, url, (email) => startSession(services, email));

  async function book(name) {
    const entries = await services.db
      .selectFrom('entries')
      .select('amountCents')
      .where('ledgerAccount', '=', name)
      .execute();
    return entries.reduce((sum, { amountCents }) => sum + amountCents, 0);
  }

  const readBooks = async () => [
    grid.pooledCents(),
    await book('platform_cash'),
    await book('exchange'),
  ];

  /** Gives a function that says how far our account at Grid, and our books, have moved since. */
  async function watchBooks() {
    const before = await readBooks();
    return async () => {
      const [atGrid, bankPartner, exchange] = (await readBooks()).map(
        (cents, place) => cents - before[place],
      );
      return { atGrid, bankPartner, exchange };
    };
  }

  const post = async (webhook) => (await fetch(webhookUrl, { method: 'POST', ...webhook })).status;
  return { grid, services, advance, applicant, person, watchBooks, post };
}
