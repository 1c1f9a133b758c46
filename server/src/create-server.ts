import type { FastifyBaseLogger } from 'fastify';
import { sql } from 'kysely';
import { accountRoutes } from './features/accounts/routes';
import { cardRoutes } from './features/cards/routes';
import { syncDueCards } from './features/cards/sync-due-cards';
import { mailInvitation } from './features/family/mail-invitation';
import { convertDueLimits } from './features/family/monthly-limit';
import { familyRoutes, limitRequestRoutes } from './features/family/routes';
import { identityRoutes } from './features/identity/routes';
import { serveLive } from './features/live/serve-live';
import { refreshDueRates } from './features/membership/recent-rates';
import { mailNotice } from './features/notifications/mail-notice';
import { serveWebhooks } from './features/partner-events/serve-webhooks';
import { retryDueEvents } from './features/partner-events/take-event';
import { issueDueDetails } from './features/receiving/issue-due-details';
import { receivingRoutes } from './features/receiving/routes';
import { recipientRoutes } from './features/recipients/routes';
import { forgetExpired } from './features/sign-in/forget-expired';
import { signInRoutes } from './features/sign-in/routes';
import { advanceDueTransfers } from './features/transfers/advance-due-transfers';
import { discardUnusedQuotes } from './features/transfers/create-quote';
import { transferRoutes } from './features/transfers/routes';
import { openPool, queryBuilder } from './platform/database';
import { createScheduler } from './platform/due-work';
import { createHttp } from './platform/http';
import { startJobs } from './platform/jobs';
import { migrate } from './platform/migrate';
import { keyedHash } from './platform/secrets';
import { serveApi } from './platform/serve-api';
import type { Ports, Services, Settings } from './services';

const router = {
  signIn: signInRoutes,
  identity: identityRoutes,
  accounts: accountRoutes,
  receiving: receivingRoutes,
  recipients: recipientRoutes,
  transfers: transferRoutes,
  cards: cardRoutes,
  family: familyRoutes,
  limitRequests: limitRequestRoutes,
};

/** Each can be repeated, run late, or run on several servers at once. */
const dueWork = [
  advanceDueTransfers,
  issueDueDetails,
  syncDueCards,
  refreshDueRates,
  convertDueLimits,
  retryDueEvents,
  discardUnusedQuotes,
  forgetExpired,
];

interface ServerOptions {
  databaseUrl: string;
  ports: Ports;
  settings: Settings;
  log: FastifyBaseLogger;
}

/**
 * Migrates the database and assembles the server. The entry point then starts `scheduler` and has
 * `http` listen. Closing `http` stops everything.
 */
export async function createServer({ databaseUrl, ports, settings, log }: ServerOptions) {
  const pool = openPool(databaseUrl, log);
  const db = queryBuilder(pool);
  const services: Services = {
    ...ports,
    db,
    settings,
    log,
    hash: keyedHash(settings.secret),
    timeLimit: () => AbortSignal.timeout(settings.partnerTimeLimitMs),
  };

  await migrate(db);
  const jobs = await startJobs(
    pool,
    {
      mailNotice: (job) => mailNotice(services, job),
      mailInvitation: (job) => mailInvitation(services, job),
    },
    log,
  );
  const scheduler = createScheduler(
    dueWork.map((work) => () => work(services, ports.clock.now())),
    log,
  );

  const http = await createHttp(log, settings);
  http.addHook('onClose', async () => {
    await Promise.all([scheduler.stop(), jobs.stop()]);
    await db.destroy();
  });
  http.get('/health', async () => {
    await sql`select 1`.execute(db);
    return { ready: true };
  });
  serveApi(http, router, ({ ip, headers }) => ({
    services,
    ip,
    authorization: headers.authorization,
  }));
  await serveWebhooks(http, services);
  await serveLive(http, services, databaseUrl);

  return { http, router, services, scheduler };
}
