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
import { decryptReads, openPool, queryBuilder, type Database } from './platform/database';
import { createScheduler } from './platform/due-work';
import { encryptWrites } from './platform/encrypted-columns';
import { finishEncrypting, readKeyedHash } from './platform/hash-key';
import { createHttp, type Tls } from './platform/http';
import { startJobs } from './platform/jobs';
import { migrate } from './platform/migrate';
import { withOperatorErrorsRecorded } from './platform/partner-problems';
import { serveApi } from './platform/serve-api';
import type { Ports, Services, Settings } from './services';

interface ServerOptions {
  databaseUrl: string;
  ports: Ports;
  settings: Settings;
  log: FastifyBaseLogger;
}

function openDatabase({ databaseUrl, settings, log }: ServerOptions) {
  const cipher = createCipher(settings, fallbackOf(settings));
  const pool = openPool(databaseUrl, log, settings.databaseConnections, decryptReads(cipher));
  const db: Database = queryBuilder(pool, [encryptWrites(cipher)]);
  return { cipher, pool, db };
}

/** The database must have been migrated. */
export async function createServices(
  options: ServerOptions,
  { db, cipher } = openDatabase(options),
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
    timeLimit: () => AbortSignal.timeout(settings.partnerTimeLimitMs),
  };
}

/** Migrates the database and assembles the server. The caller starts `scheduler` and `http`. */
export async function createServer({ tls, ...options }: ServerOptions & { tls?: Tls }) {
  const { databaseUrl, ports, settings, log } = options;
  const { db, cipher, pool } = openDatabase(options);
  await migrate(db);
  await finishEncrypting(db, cipher, settings.secret);
  const services = await createServices(options, { db, cipher, pool });
  await addMissingRates(db);
  const jobs = await startJobs(pool, jobsOf(services), {
    log,
    timeLimitMs: settings.jobTimeLimitMs,
  });
  const scheduler = createScheduler(
    dueWork.map((work) => () => work(services, ports.clock.now())),
    log,
  );

  const http = await createHttp(log, { ...settings, tls });
  http.addHook('onClose', async () => {
    await Promise.all([scheduler.stop(), jobs.stop()]);
    await db.destroy();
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
