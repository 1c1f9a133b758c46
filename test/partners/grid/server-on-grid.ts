import { randomUUID } from 'node:crypto';
import { SAMPLE_PIN, sampleIdentity } from '@family/dev';
import { audit, createServer, defaultSettings, gridPartner, startSession } from '@family/server';
import { pino } from 'pino';
import { afterAll, afterEach, expect } from 'vitest';
import { caller, gcash } from '../../support/callers';
import { throwawayDatabase } from '../../support/test-world';
import { startFakeGrid, usualConditions } from './fake-grid';

const confirmation = { pin: SAMPLE_PIN };

/** The real server and adapter on the fake. Each test must leave clean books and a log without names. */
export async function startServerOnGrid() {
  const database = await throwawayDatabase();
  const grid = await startFakeGrid();
  const { bankRails, verification, rates } = gridPartner({ ...grid.settings, cacheSeconds: 0 });
  const logged = [];
  let nowMs = Date.parse('2027-03-10T12:00:00Z');

  const { http, services, scheduler } = await createServer({
    databaseUrl: database.url,
    log: pino({ level: 'warn' }, { write: (line) => logged.push(line) }),
    settings: {
      ...defaultSettings,
      secret: 'for tests',
      appUrl: 'https://app.example',
      partnerTimeLimitMs: 30_000,
    },
    ports: {
      clock: { now: () => new Date(nowMs) },
      mail: { send: async () => {} },
      push: { send: async () => [], findGone: async () => [] },
      payments: { ...bankRails, registerCardHolder: async ({ userId }) => userId },
      verification,
      rates,
    },
  });
  const url = await http.listen({ host: '127.0.0.1', port: 0 });
  // Grid has one address for all its webhooks, and the card issuer has the other.
  const webhookUrl = `${url}/webhooks/verification`;
  grid.webhooks.postTo(webhookUrl);

  async function advance(seconds = 0) {
    // Grid posts its webhooks after it has replied, so some may still be on their way.
    await grid.webhooks.deliver();
    nowMs += seconds * 1_000;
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
  afterAll(async () => {
    await http.close();
    await grid.close();
    await database.drop();
  });

  async function applicant(identity = {}) {
    const email = `${randomUUID()}@example.com`;
    const { token, userId } = await startSession(services, email);
    const api = caller(url, token);
    const submit = (changes?) =>
      api.try('POST', '/v1/identity', { ...sampleIdentity, ...identity, ...changes, confirmation });
    const confirmContact = (contact) =>
      api.post('/v1/identity/contacts', {
        contact,
        code: grid.codesSentTo({ email, ...identity }[contact]).at(-1),
      });
    return { ...api, userId, email, submit, confirmContact, me: () => api.get('/v1/me') };
  }

  async function person(identity?) {
    const who = await applicant(identity);
    if ((await who.submit()).status === 409) {
      for (const contact of ['email', 'phone']) await who.confirmContact(contact);
      await who.submit();
    }
    await grid.approveIdentity(who.userId);
    const accountId = (await who.me()).accounts[0].id;

    async function quote(amount, recipient = gcash) {
      const { id: recipientId } = await who.post('/v1/recipients', recipient);
      return who.post('/v1/quotes', { accountId, recipientId, ...amount });
    }
    const confirm = ({ id: quoteId }) =>
      who.try('POST', '/v1/transfers', { id: randomUUID(), quoteId, confirmation });
    return {
      ...who,
      accountId,
      quote,
      confirm,
      send: async (amount) => (await confirm(await quote(amount))).body.id,
      transfer: (id) => who.get(`/v1/transfers/${id}`),
      receive: (payment) => grid.payIn(who.userId, payment),
      balance: async () => (await who.get(`/v1/accounts/${accountId}`)).balanceCents,
      activity: async () => (await who.get(`/v1/accounts/${accountId}/transactions`)).items,
    };
  }

  async function book(name) {
    const entries = await services.db
      .selectFrom('entries')
      .select('amountCents')
      .where('book', '=', name)
      .execute();
    return entries.reduce((sum, { amountCents }) => sum + amountCents, 0);
  }

  const readBooks = async () => [
    grid.pooledCents(),
    await book('bank_partner'),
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
