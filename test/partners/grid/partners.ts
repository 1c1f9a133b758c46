import { decideIdentity, deliverEvents, payIn, returnPayout, settleDuePayouts } from '@family/dev';
import { gridPartner } from '@family/server';
import { testWorld, throwawayDatabase } from '../../support/test-world';
import { startFakeGrid } from './fake-grid';

// Each gives the three ports, and the same controls of the world behind them.

export async function gridAdapter() {
  const grid = await startFakeGrid();
  Object.assign(grid.conditions, { needOwnCustomer: [], challengesPayouts: true });
  let offsetMs = 0;
  grid.useClock(() => Date.now() + offsetMs);
  await grid.payInCapital(10_000_00);
  return {
    ...gridPartner(grid.settings),
    violations: grid.violations,
    approve: ({ userId }) => grid.approveIdentity(userId),
    rejectAsExpired: ({ userId }) => grid.askForMore(userId, [{ type: 'EXPIRED_DOCUMENT' }]),
    payIn: ({ userId }, payment) => grid.payIn(userId, payment),
    completePayout: grid.completePayout,
    returnPayout: grid.returnPayout,
    now: () => new Date(Date.now() + offsetMs),
    letTimeRunOut() {
      offsetMs += 600_000;
      grid.expireCodes();
      return grid.expireQuotes();
    },
    lastCodeTo: async (address) => grid.codesSentTo(address).at(-1),
    takeWebhooks: async () => grid.webhooks.take(),
    close: () => grid.close(),
  };
}

export async function standIns() {
  const database = await throwawayDatabase();
  const world = await testWorld({ databaseUrl: database.url, stoppedAt: new Date() });
  const { outside, services } = world;
  async function wait(seconds) {
    await outside.clock.moveBy(seconds * 1_000);
    await settleDuePayouts(outside);
  }

  return {
    bankRails: services.payments,
    verification: services.verification,
    rates: services.rates,
    violations: [],
    approve: ({ customerId }) => decideIdentity(outside, customerId, null),
    rejectAsExpired: ({ customerId }) => decideIdentity(outside, customerId, 'document_expired'),
    payIn: ({ customerId }, payment) => payIn(outside, customerId, payment),
    completePayout: () => wait(3),
    returnPayout: (transferId) => returnPayout(outside, transferId),
    now: outside.clock.now,
    letTimeRunOut: () => wait(600),
    async lastCodeTo(address) {
      const inbox = await world.http.inject(`/dev/mail?to=${encodeURIComponent(address)}`);
      return inbox.json()[0].subject.slice(-6);
    },
    async takeWebhooks() {
      const taken = [];
      await deliverEvents(outside, async (_source, webhook) => String(taken.push(webhook)));
      return taken;
    },
    close: () => world.close().then(database.drop),
  };
}
