import { plusDays, RATE_HISTORY_DAYS, type PayoutCurrency, type Rate } from '@family/core';
import type { Database } from '../../platform/database';
import { dayOf } from '../../platform/days';
import type { Actor, Services } from '../../services';

export async function recordRate(
  db: Database,
  latest: { currency: PayoutCurrency; rate: Rate },
  now: Date,
): Promise<void> {
  await db
    .insertInto('dailyRates')
    .values({ ...latest, day: dayOf(now, 'UTC') })
    .onConflict((conflict) => conflict.columns(['currency', 'day']).doUpdateSet(latest))
    .execute();
}

export async function getRateHistory(
  { db, clock }: Services,
  _actor: Actor,
  { currency }: { currency: PayoutCurrency },
) {
  const today = dayOf(clock.now(), 'UTC');
  const items = await db
    .selectFrom('dailyRates')
    .select(['day', 'rate'])
    .where('currency', '=', currency)
    .where('day', '>', plusDays(today, -RATE_HISTORY_DAYS))
    .orderBy('day')
    .execute();
  return { today, items };
}
