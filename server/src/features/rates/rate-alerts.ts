import { refuse, type RateAlertFields } from '@family/core';
import { sql } from 'kysely';
import { lockUser } from '../../ledger/locks';
import type { Database } from '../../platform/database';
import type { Actor, Services } from '../../services';
import { notify, type Change, type Notice } from '../notifications/notify';

const MAX_ALERTS = 10;
const ALERTS_PER_TRANSACTION = 100;

export const rateAlertsOf = (db: Database, { userId }: { userId: string }) =>
  db
    .selectFrom('rateAlerts')
    .select(['id', 'currency', 'rate', 'reached'])
    .where('userId', '=', userId)
    .orderBy('currency')
    .orderBy('rate')
    .execute();

export const listRateAlerts = async ({ db }: Services, actor: Actor) => ({
  items: await rateAlertsOf(db, actor),
});

/** Adds an alert. If an identical one exists, as after a retry, returns that one. */
export function addRateAlert(
  { db }: Services,
  { userId }: Actor,
  { currency, rate }: RateAlertFields,
) {
  return db.transaction().execute(async (tx) => {
    await lockUser(tx, userId);
    const known = await rateAlertsOf(tx, { userId });
    const same = known.find((alert) => alert.currency === currency && alert.rate === rate);
    if (same) return same;
    if (known.length >= MAX_ALERTS) refuse({ code: 'too_many_alerts', most: MAX_ALERTS });

    const reached = sql<boolean>`exists (select from recent_rates where id = ${currency} and rate >= ${rate})`;
    const alert = await tx
      .insertInto('rateAlerts')
      .values({ userId, currency, rate, reached })
      .returningAll()
      .executeTakeFirstOrThrow();
    await notify(tx, { about: 'rate', id: alert.id, userId });
    return alert;
  });
}

export function removeRateAlert({ db }: Services, { userId }: Actor, { id }: { id: string }) {
  return db.transaction().execute(async (tx) => {
    const { numDeletedRows } = await tx
      .deleteFrom('rateAlerts')
      .where((eb) => eb.and({ id, userId }))
      .executeTakeFirst();
    if (numDeletedRows === 0n) refuse('not_found');
    await notify(tx, { about: 'rate', id, userId });
  });
}

/** Notifies everyone whose alert this rate has just reached, and resets the alerts that it has fallen below. */
export async function sendRateAlerts(
  db: Database,
  { currency, rate }: RateAlertFields,
  at: Date,
): Promise<void> {
  await db
    .updateTable('rateAlerts')
    .set({ reached: false })
    .where((eb) => eb.and({ currency, reached: true }))
    .where('rate', '>', rate)
    .execute();

  const crossed = db
    .selectFrom('rateAlerts')
    .select('id')
    .where((eb) => eb.and({ currency, reached: false }))
    .where('rate', '<=', rate)
    .limit(ALERTS_PER_TRANSACTION)
    .forNoKeyUpdate()
    .skipLocked();
  const sendSome = () =>
    db.transaction().execute(async (tx) => {
      const alerts = await tx
        .updateTable('rateAlerts')
        .set({ reached: true })
        .where('id', '=', sql<string>`any(array${crossed})`)
        .returning(['id', 'userId'])
        .execute();
      const notices: Notice[] = [{ kind: 'rate_reached', currency, rate, at }];
      if (alerts.length > 0)
        await notify(tx, ...alerts.map((alert): Change => ({ about: 'rate', ...alert, notices })));
      return alerts.length;
    });
  while ((await sendSome()) === ALERTS_PER_TRANSACTION);
}
