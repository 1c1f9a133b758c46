import type { FastifyBaseLogger } from 'fastify';
import { sql } from 'kysely';
import { dueWork, jobsOf, router } from './all-features';
import { serveCardPages } from './features/cards/card-page';
import { createUploadGate } from './features/identity/upload-gate';
import { serveLive } from './features/live/serve-live';
import { serveWebhooks } from './features/partner-events/serve-webhooks';
import { addMissingRates } from './features/rates/recent-rates';
import { serveTrackingPages } from './features/transfers/tracking-page';
import { refuseOutdatedApps } from './platform/app-version';
import { createCipher, fallbackOf } from './platform/cipher';
import {
  decryptReads,
  openPool,
  queryBuilder,
  statementsLimitedTo,
  type Database,
} from './platform/database';
import { encryptWrites } from './platform/encrypted-columns';
import { briefLockWaits } from './platform/fair-connections';
import { finishEncrypting, readKeyedHash } from './platform/hash-key';
import { createHttp, type Tls } from './platform/http';
import { startJobs } from './platform/jobs';
import { migrate } from './platform/migrate';
import { withOperatorErrorsRecorded } from './platform/partner-problems';
import { createScheduler } from './platform/scheduler';
import { serveApi } from './platform/serve-api';
import type { Ports, Services, Settings } from './services';

interface ServerOptions {
  databaseUrl: string;
  ports: Ports;
  settings: Settings;
  log: FastifyBaseLogger;
}

/** For work whose statements can cover every account. */
const BULK = { connections: 2, timeLimitMs: 10 * 60_000, everyMs: 5_000 };
/** Long enough to audit all history. */
const OPERATORS = { connections: 10, timeLimitMs: 12 * 60 * 60_000 };

/** Without `timeLimitMs`, statements and waits for locks can take any time. */
function openDatabase(
  { databaseUrl, settings, log }: ServerOptions,
  { connections, timeLimitMs }: { connections: number; timeLimitMs?: number },
) {
  const cipher = createCipher(settings, fallbackOf(settings));
  const limits = timeLimitMs ? { ...statementsLimitedTo(timeLimitMs), ...briefLockWaits } : {};
  const pool = openPool(databaseUrl, log, connections, { ...decryptReads(cipher), ...limits });
  const limitedTo = (share?: number): Database =>
    queryBuilder(pool, { plugins: [encryptWrites(cipher)], share });
  return { cipher, db: limitedTo(), limitedTo };
}

/** It has no time limits, since a migration can be long, or wait for another server's. */
async function upgradeDatabase(options: ServerOptions): Promise<void> {
  const { db, cipher } = openDatabase(options, { connections: 2 });
  try {
    await migrate(db);
    await finishEncrypting(db, cipher, options.settings.secret);
  } finally {
    await db.destroy();
  }
}

/** The database must have been migrated. By default, the services are those of the operator's tool. */
export async function createServices(
  options: ServerOptions,
  { db, cipher } = openDatabase(options, OPERATORS),
  stopping = new AbortController().signal,
): Promise<Services> {
  const { ports, settings, log } = options;
  const hash = await readKeyedHash(db).catch(async (error: unknown) => {
    await db.destroy();
    throw error;
  });
  return {
    ...ports,
    payments: withOperatorErrorsRecorded(ports.payments, { ...ports, db }),
    verification: withOperatorErrorsRecorded(ports.verification, { ...ports, db }),
    db,
    settings,
    log,
    hash,
    cipher,
    stopping,
    timeLimit: () => AbortSignal.timeout(settings.partnerTimeLimitMs),
  };
}

/** Migrates the database and assembles the server. The caller starts `scheduler` and `http`. */
export async function createServer({ tls, ...options }: ServerOptions & { tls?: Tls }) {
  const { databaseUrl, ports, settings, log } = options;
  await upgradeDatabase(options);
  const shutdown = new AbortController();
  const everyday = openDatabase(options, {
    connections: settings.databaseConnections,
    timeLimitMs: settings.databaseTimeLimitMs,
  });
  const services = await createServices(options, everyday, shutdown.signal);
  const { db } = services;
  await addMissingRates(db);

  // However much background work is waiting, requests keep half of the connections.
  const background = {
    ...services,
    db: everyday.limitedTo(Math.ceil(settings.databaseConnections / 2)),
  };
  const bulk = { ...services, db: openDatabase(options, BULK).limitedTo(BULK.connections) };

  const jobs = await startJobs(databaseUrl, jobsOf(background), { ...settings, log });
  const scheduler = createScheduler(
    dueWork.map(({ run, isBulk }) =>
      isBulk
        ? { run: () => run(bulk, ports.clock.now()), everyMs: BULK.everyMs }
        : { run: () => run(background, ports.clock.now()) },
    ),
    log,
  );

  const http = await createHttp(log, { ...settings, tls });
  http.addHook('onClose', async () => {
    shutdown.abort();
    await Promise.all([scheduler.stop(), jobs.stop()]);
    await Promise.all([db.destroy(), bulk.db.destroy()]);
  });
  http.get('/health', async () => {
    await sql`select 1`.execute(db);
    return { ready: true };
  });
  refuseOutdatedApps(http, settings.minAppVersion);
  serveApi(
    http,
    router,
    ({ ip, headers }) => ({ services, ip, authorization: headers.authorization }),
    createUploadGate(services),
  );
  serveTrackingPages(http, services);
  serveCardPages(http, services);
  await serveWebhooks(http, services, databaseUrl);
  await serveLive(http, services, databaseUrl);

  return { http, router, services, scheduler, jobs };
}
