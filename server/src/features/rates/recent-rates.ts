import {
  fixedRateOf,
  localCurrencyOf,
  payoutCurrencies,
  type LocalRate,
  type PayoutCurrency,
  type Rate,
} from '@family/core';
import { addMinutes } from 'date-fns';
import { sql } from 'kysely';
import type { Database } from '../../platform/database';
import { forEachDue } from '../../platform/due-work';
import { warnOf } from '../../platform/log';
import { isRefusedForGood } from '../../ports/partner-error';
import type { Services } from '../../services';
import { sendRateAlerts } from './rate-alerts';
import { recordRate } from './rate-history';

const FRESH_MINUTES = 15;

export type RecentRates = Partial<Record<PayoutCurrency, Rate | null>>;

export const recentRates =
  sql<RecentRates>`(select json_object_agg(id, rate::text) from recent_rates)`.as('rates');

export function localRateOf({
  country,
  rates,
}: {
  country: string;
  rates: RecentRates;
}): LocalRate | null {
  const currency = localCurrencyOf(country);
  const rate = currency && rates[currency];
  return currency && rate ? { currency, rate } : null;
}

/** Gives each currency in the corridor table its row, which is then due for a rate. */
export const addMissingRates = (db: Database) =>
  db
    .insertInto('recentRates')
    .values(payoutCurrencies.filter((id) => !fixedRateOf(id)).map((id) => ({ id })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();

/** Refreshes and records the rates that estimates and alerts use. If the partner is down, they stay. */
export function refreshDueRates(services: Services): Promise<void> {
  const { db, log, rates, timeLimit } = services;
  return forEachDue(services, 'recentRates', async (currency) => {
    const rate = await rates
      .getRate('USD', currency, timeLimit())
      // A currency that the partner does not offer is no outage, so it is not logged or retried early.
      .catch((error: unknown) =>
        isRefusedForGood(error) ? undefined : warnOf(log, 'Could not refresh a rate')(error),
      );
    if (rate === null) return;
    const now = services.clock.now();
    if (rate) {
      await recordRate(db, { currency, rate }, now);
      await sendRateAlerts(db, { currency, rate }, now);
    }
    await db
      .updateTable('recentRates')
      .set({ rate, dueAt: addMinutes(now, FRESH_MINUTES) })
      .where('id', '=', currency)
      .execute();
  });
}
