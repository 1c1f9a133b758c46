import { sampleSettings } from '@family/dev';
import {
  audit,
  createServer,
  gridPartner,
  reconcileNow,
  recordCapital,
  startSession,
} from '@family/server';
import { sql } from 'kysely';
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
  const now = () => time() + offsetMs;
  grid.useClock(now);

  const { http, services, scheduler } = await createServer({
    databaseUrl,
    log: pino({ level: 'warn' }, { write: (line) => logged.push(line) }),
    settings: { ...settings, partnerTimeLimitMs: 30_000 },
    ports: { ...ports, clock: { now: () => new Date(now()) } },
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
  const capital = { cents: 10_000_00, reference: await grid.payInCapital(10_000_00) };
  await services.db.transaction().execute((tx) => recordCapital(tx, services.clock, capital));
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
  /** Lets the partners' statements become final, reconciles, and gives the differences. */
  async function reconcile() {
    offsetMs += 10 * 60_000;
    return reconcileNow(services);
  }

  return { url, webhookUrl, services, now, advance, reconcile };
}

const withoutCards = {
  registerCardHolder: async ({ userId }) => userId,
  updateCardHolder: async () => {},
  listCardEvents: () => [],
  readIssuerStatement: async ({ now }) => ({ lines: [], closingCents: 0, cursor: '', asOf: now }),
};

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
    settings: sampleSettings,
    ports: {
      mail: { send: async () => {} },
      push: { send: async () => [], findGone: async () => [] },
      payments: { ...bankRails, ...withoutCards },
      verification,
      rates,
    },
  };
  const { url, webhookUrl, services, advance, reconcile } = await serveOnGrid(
    grid,
    surroundings,
    () => Date.parse('2027-03-10T12:00:00Z'),
  );
  const people = peopleOnGrid(grid, url, (email) => startSession(services, email));

  /** Gives a function that says how far a family's cash, at Grid and in our books, has moved since. */
  async function watchBooks({ userId, accountId }) {
    async function read() {
      const {
        rows: [booked],
      } = await sql`
        select coalesce(-sum(amount_cents) filter (where ledger_account = 'family_cash' and account_id = ${accountId}), 0)::bigint as in_books,
          coalesce(sum(amount_cents) filter (where ledger_account = 'exchange'), 0)::bigint as exchange
        from entries`.execute(services.db);
      return { atGrid: grid.cashCents(userId), ...booked };
    }
    const before = await read();
    return async () =>
      Object.fromEntries(
        Object.entries(await read()).map(([name, cents]) => [name, cents - before[name]]),
      );
  }

  const post = async (webhook) => (await fetch(webhookUrl, { method: 'POST', ...webhook })).status;
  return { grid, services, advance, reconcile, ...people, watchBooks, post };
}
