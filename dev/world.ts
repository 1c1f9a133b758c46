import {
  convertNewDeposits,
  createScheduler,
  createServer,
  defaultSettings,
  type Ports,
  type Settings,
} from '@family/server';
import { createRouterClient } from '@orpc/server';
import type { Logger } from 'pino';
import { openBooks } from './funding';
import { openStandIns } from './stand-ins/all-stand-ins';
import type { Behaviour } from './stand-ins/behaviour';
import { shipDueCards } from './stand-ins/card-life';
import { confirmDueDeposits } from './stand-ins/deposits';
import { collectIfDue } from './stand-ins/issuer-cash';
import { makeApprovedPurchases } from './stand-ins/online-approvals';
import { settleDuePayouts } from './stand-ins/payouts';
import { clearDuePurchases } from './stand-ins/purchases';
import { decideDueIdentities } from './stand-ins/verification';
import { deliverEvents, type PostWebhook } from './stand-ins/webhooks';

export const sampleSettings: Settings = {
  ...defaultSettings,
  secret: 'a secret for development only',
  encryptionKey: 'a key for development only',
  providerName: 'Sample Provider, Inc.',
  partnerBank: 'Sample Partner Bank',
  supportEmail: 'support@sample-provider.example',
  supportPhone: '800-555-0100',
  supportPhoneAbroad: '+14155550100',
  fundsHolder: 'Sample Payments, LLC',
  regulator: 'Sample State Regulator, 800-555-0199, regulator.example',
  appUrl: 'https://app.sample-provider.example',
  termsUrl: 'https://sample-provider.example/terms',
  privacyUrl: 'https://sample-provider.example/privacy',
  cardholderAgreementUrl: 'https://sample-provider.example/cardholder-agreement',
  partnerTimeLimitMs: 2_000,
  // Tests run several servers at once, and PostgreSQL allows 100 connections by default.
  databaseConnections: 5,
  // A laptop that is also bundling the app can be slow to decide.
  authorizationDeadlineMs: 5_000,
  // On a stopped clock a minute never ends.
  requestsPerMinute: { user: Infinity, address: Infinity },
};

const FIRST_STEP_SECONDS = 5;

interface WorldOptions {
  databaseUrl: string;
  log: Logger;
  settings?: Partial<Settings>;
  /** Stops the clock at this moment. Then nothing falls due until `advance` or `runDue`. */
  stoppedAt?: Date;
  /** Milliseconds since 1970, for a clock that runs at another pace than the real one. */
  time?: () => number;
  /** Set to false to leave the ledger empty, without the sandbox's opening capital. */
  funded?: boolean;
  /** Gives ports to use instead of the stand-ins, or in front of them as a network is. */
  ports?: (standIns: Ports) => Partial<Ports>;
}

/** The real server, with stand-ins for all that is outside it. */
export async function createWorld({
  databaseUrl,
  log,
  settings,
  stoppedAt,
  time = () => stoppedAt?.getTime() ?? Date.now(),
  funded = true,
  ports,
}: WorldOptions) {
  const { outside, standIns } = await openStandIns(databaseUrl, log, time);
  const { store, clock } = outside;
  const { http, router, services, scheduler, jobs } = await createServer({
    databaseUrl,
    log,
    settings: { ...sampleSettings, ...settings },
    ports: { ...standIns, ...ports?.(standIns) },
  });

  if (funded) await openBooks({ outside, services });

  const postWebhook: PostWebhook = async (source, { headers, body }) => {
    const reply = await http.inject({
      method: 'POST',
      url: `/webhooks/${source}`,
      headers,
      body,
    });
    return reply.statusCode === 200 ? reply.body : null;
  };
  async function partnersAct() {
    await decideDueIdentities(outside);
    await confirmDueDeposits(outside);
    await settleDuePayouts(outside);
    await shipDueCards(outside);
    await makeApprovedPurchases(outside, postWebhook);
    await clearDuePurchases(outside);
    await collectIfDue(outside);
    await deliverEvents(outside, postWebhook);
  }
  const partners = createScheduler([{ run: partnersAct }], log);

  http.addHook('onListen', (done) => {
    if (!stoppedAt) for (const timer of [scheduler, partners]) timer.start();
    done();
  });

  async function runDue() {
    await partners.runDue();
    await scheduler.runDue();
    await partners.runDue();
  }

  return {
    http,
    services,
    outside,
    postWebhook,
    runDue,

    /** Has the stand-ins do what is due, without the server's own tasks. */
    runPartners: () => partners.runDue(),
    /** Leaves the queue to other servers. */
    stopJobs: () => jobs.stop(),

    /** Has the partners send their webhooks, and converts any deposit that they report. */
    deliverEvents: async () => {
      await partners.runDue();
      await convertNewDeposits(services);
    },

    /** Moves the clock in doubling steps, so that what one step sets off is finished by the next. */
    async advance(seconds: number) {
      let moved = 0;
      do {
        const step = Math.min(seconds - moved, Math.max(moved, FIRST_STEP_SECONDS));
        await clock.moveBy(Math.round(step * 1_000));
        await runDue();
        moved += step;
      } while (moved < seconds);
    },

    async behave(changes: Partial<Behaviour>) {
      const behaviour = Object.assign(outside.behaviour, changes);
      await store.updateTable('outside.world').set({ behaviour }).execute();
    },

    /** The API as one session sees it, guards and all, without the network. */
    apiFor: (token: string) =>
      createRouterClient(router, {
        context: { services, ip: '127.0.0.1', authorization: `Bearer ${token}` },
      }),

    async close() {
      await partners.stop();
      await http.close();
      await store.destroy();
    },
  };
}

export type World = Awaited<ReturnType<typeof createWorld>>;
