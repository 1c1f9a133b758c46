import { localCurrencyOf, type LocalRate, type Rate } from '@family/core';
import { addMinutes } from 'date-fns';
import { sql } from 'kysely';
import { forEachDue } from '../../platform/due-work';
import { warnOf } from '../../platform/log';
import type { PayoutCurrency } from '../../platform/tables';
import type { Services } from '../../services';

const FRESH_MINUTES = 15;

export type RecentRates = Record<PayoutCurrency, Rate | null>;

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

/** Refreshes the cached rates used to show allowances. If the partner is down, they stay. */
export function refreshDueRates(services: Services, now: Date): Promise<void> {
  const { db, log, rates, timeLimit } = services;
  return forEachDue(services, { table: 'recentRates', now }, async (currency) => {
    const rate = await rates
      .getRate('USD', currency, timeLimit())
      .catch(warnOf(log, 'Could not refresh a rate'));
    if (!rate) return;
    await db
      .updateTable('recentRates')
      .set({ rate, dueAt: addMinutes(now, FRESH_MINUTES) })
      .where('id', '=', currency)
      .execute();
  });
}
