import { sql } from 'kysely';
import { audit } from '../../ledger/audit';
import { runDaily } from '../../platform/daily-tasks';
import type { Database } from '../../platform/database';
import type { Services } from '../../services';

/** Each day, audits what has changed since the day before. */
export const auditIfDue = (services: Services, now: Date) =>
  runDaily(services, { task: 'audit', now }, async ({ since }) =>
    recordFaults(services.db, await audit(services.db, since), now),
  );

/** Audits all history. What it finds replaces the recorded faults, so a clean audit clears them. */
export async function auditEverything({ db, clock }: Services): Promise<string[]> {
  const faults = await audit(db);
  await db
    .deleteFrom('auditFaults')
    .where('fault', '<>', sql<string>`all(${faults})`)
    .execute();
  await recordFaults(db, faults, clock.now());
  return faults;
}

const recordFaults = (db: Database, faults: string[], now: Date) =>
  sql`insert into audit_faults select unnest(${faults}::text[]), ${now} on conflict do nothing`.execute(
    db,
  );
