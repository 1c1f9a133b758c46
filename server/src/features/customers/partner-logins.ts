import { subDays } from 'date-fns';
import type { Updateable } from 'kysely';
import type { Database, Tx } from '../../platform/database';
import { forEachDue } from '../../platform/due-work';
import { enqueue } from '../../platform/jobs';
import { warnOf } from '../../platform/log';
import type { PartnerLogins } from '../../platform/tables';
import type { SecurityEvent } from '../../ports/challenger';
import type { Actor, Caller, Services } from '../../services';
import { notify } from '../notifications/notify';

// In the EU, the bank partner holds euros and USDC for a customer only while they are logged in
// there. A login takes a texted code, and lasts for months.

const REMIND_DAYS_BEFORE = 14;

export const savePartnerLogin = (
  db: Database,
  userId: string,
  login: Omit<Updateable<PartnerLogins>, 'id'>,
) =>
  db
    .insertInto('partnerLogins')
    .values({ id: userId, ...login })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(login))
    .execute();

export const usesPartnerCodes = async (db: Database, userId: string) =>
  Boolean(
    await db.selectFrom('partnerLogins').select('id').where('id', '=', userId).executeTakeFirst(),
  );

export const markLoggedIn = (db: Database, userId: string, until: Date) =>
  savePartnerLogin(db, userId, {
    step: null,
    needed: false,
    dueAt: subDays(until, REMIND_DAYS_BEFORE),
  });

/** Asks a person to log in, unless they have been asked already. */
export async function askToLogIn(tx: Tx, userId: string, at: Date): Promise<void> {
  const known = await tx
    .selectFrom('partnerLogins')
    .select('needed')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  await savePartnerLogin(tx, userId, { needed: true, dueAt: null });
  if (!known?.needed)
    await notify(tx, {
      about: 'identity',
      id: userId,
      userId,
      notices: [{ kind: 'partner_login_needed', at }],
    });
}

export const remindOfDueLogins = (services: Services) =>
  forEachDue(services, 'partnerLogins', (userId) =>
    services.db.transaction().execute((tx) => askToLogIn(tx, userId, services.clock.now())),
  );

declare global {
  namespace GraphileWorker {
    interface Tasks {
      reportSecurityEvent: { userId: string; event: SecurityEvent; ip: string };
    }
  }
}

/** The partner locks a customer out at the fifth report, however far apart, and a thief must not be able to cause that. */
const MOST_FAILURES_REPORTED = 4;

export async function reportFailedSignIn(tx: Tx, { userId, ip }: Actor & Caller): Promise<void> {
  const { numUpdatedRows } = await tx
    .updateTable('users')
    .set((eb) => ({ failuresReported: eb('failuresReported', '+', 1) }))
    .where('id', '=', userId)
    .where('failuresReported', '<', MOST_FAILURES_REPORTED)
    .executeTakeFirst();
  if (numUpdatedRows > 0n)
    await enqueue(tx, 'reportSecurityEvent', { userId, ip, event: 'failed_sign_in' });
}

/** This report also clears the partner's count of failures. */
export async function reportPinReset(tx: Tx, { userId, ip }: Actor & Caller): Promise<void> {
  await tx.updateTable('users').set({ failuresReported: 0 }).where('id', '=', userId).execute();
  await enqueue(tx, 'reportSecurityEvent', { userId, ip, event: 'pin_reset' });
}

export async function reportSecurityEvent(
  { db, clock, log, payments, timeLimit }: Services,
  { userId, ...report }: GraphileWorker.Tasks['reportSecurityEvent'],
): Promise<void> {
  const { customerId } = await db
    .selectFrom('users')
    .select('customerId')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  if (!customerId) return;

  const reporting = payments.reportSecurityEvent({ customerId, ...report }, timeLimit());
  // The partner counts failures toward a lockout, so a report that may have arrived is not repeated.
  if (report.event === 'failed_sign_in') {
    await reporting.catch(warnOf(log, 'Could not report a failed sign-in'));
    return;
  }

  await reporting;
  await db
    .updateTable('partnerLogins')
    .set({ dueAt: clock.now() })
    .where('id', '=', userId)
    .execute();
}
