import { isDeepStrictEqual } from 'node:util';
import { refuse, type Agreement, type AgreementKind } from '@family/core';
import { sql } from 'kysely';
import { runDaily } from '../../platform/daily-tasks';
import type { Database } from '../../platform/database';
import { warnOf } from '../../platform/log';
import type { AgreementDocument } from '../../ports/customer';
import type { Actor, Caller, Services, Settings } from '../../services';
import { scheduleCustomerUpdates } from './schedule-updates';

function ownAgreements(settings: Settings): AgreementDocument[] {
  const own = (kind: AgreementKind, url: string, party = settings.providerName) => ({
    id: kind,
    kind,
    party,
    url,
    version: url,
  });
  return [
    own('terms', settings.termsUrl),
    own('privacy', settings.privacyUrl),
    own('card', settings.cardholderAgreementUrl, settings.partnerBank),
  ];
}

/** Saves the current agreements: our own, and those that the partner lists. */
async function refreshAgreements({ db, payments, settings, timeLimit }: Services): Promise<void> {
  const listed = [...ownAgreements(settings), ...(await payments.listAgreements(timeLimit()))];
  const current = listed.map((agreement, position) => ({ ...agreement, position }));
  if (
    isDeepStrictEqual(
      await db.selectFrom('agreements').selectAll().orderBy('position').execute(),
      current,
    )
  )
    return;

  await db.transaction().execute(async (tx) => {
    await sql`lock table agreements in exclusive mode`.execute(tx);
    await tx.deleteFrom('agreements').execute();
    await tx.insertInto('agreements').values(current).execute();
  });
}

export const refreshAgreementsIfDue = (services: Services, now: Date) =>
  runDaily(services, { task: 'agreements', now }, () => refreshAgreements(services));

/** The current agreements, each with when this person accepted it. */
export const agreementsOf = (db: Database, userId: string) =>
  db
    .selectFrom('agreements')
    .leftJoin('consents', (join) =>
      join
        .on('userId', '=', userId)
        .onRef('agreementId', '=', 'agreements.id')
        .onRef('consents.version', '=', 'agreements.version'),
    )
    .selectAll('agreements')
    .select('acceptedAt')
    .orderBy('position');

async function showAgreements(db: Database, userId: string) {
  const rows = await agreementsOf(db, userId).execute();
  return {
    items: rows.map((row) => ({ ...row, acceptedAt: row.acceptedAt?.toISOString() ?? null })),
  };
}

/** While the partner does not answer, this gives the agreements as they were last listed. */
export async function listAgreements(services: Services, { userId }: Actor) {
  await refreshAgreements(services).catch(warnOf(services.log, 'Could not list the agreements'));
  const shown = await showAgreements(services.db, userId);
  return shown.items.length > 0 ? shown : refuse('partner_unavailable');
}

/** Records one consent for each agreement. A repeat keeps the time of the first. */
export function acceptAgreements(
  { db, clock }: Services,
  { userId, ip }: Actor & Caller,
  { items }: { items: Pick<Agreement, 'id' | 'version'>[] },
) {
  return db.transaction().execute(async (tx) => {
    const current = await agreementsOf(tx, userId).execute();
    const acceptedAt = clock.now();
    const consents = items.map(({ id, version }) => {
      const { url } =
        current.find((each) => each.id === id && each.version === version) ??
        refuse('agreements_changed');
      return { userId, agreementId: id, version, url, acceptedAt, ip };
    });
    const added = await tx
      .insertInto('consents')
      .values(consents)
      .onConflict((conflict) => conflict.doNothing())
      .returning('agreementId')
      .execute();
    if (added.some(({ agreementId }) => agreementId !== 'card'))
      await scheduleCustomerUpdates(tx, [userId], acceptedAt);
    return showAgreements(tx, userId);
  });
}

export const consentsOf = (db: Database, userId: string) =>
  db
    .selectFrom('consents')
    .select(['agreementId', 'version', 'url', 'acceptedAt', 'ip'])
    .where('userId', '=', userId)
    .orderBy('acceptedAt')
    .orderBy('agreementId')
    .execute();

export async function requireCardholderAgreement(
  { db, settings }: Services,
  userId: string,
): Promise<void> {
  const consents = await consentsOf(db, userId);
  if (
    !consents.some(
      ({ agreementId, url }) => agreementId === 'card' && url === settings.cardholderAgreementUrl,
    )
  )
    refuse('agreements_needed');
}
