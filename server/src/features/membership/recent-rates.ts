import { addMinutes } from 'date-fns';
import { forEachDue } from '../../platform/due-work';
import type { Services } from '../../services';

const FRESH_MINUTES = 15;

/** Keeps the rates at which allowances are shown. While the source is down, the last ones stay. */
export function refreshDueRates(services: Services, now: Date): Promise<void> {
  const { db, rates, timeLimit } = services;
  return forEachDue(services, { table: 'recentRates', now }, async (currency) => {
    const rate = await rates.getRate('USD', currency, timeLimit()).catch(() => null);
    if (!rate) return;
    await db
      .updateTable('recentRates')
      .set({ rate, dueAt: addMinutes(now, FRESH_MINUTES) })
      .where('id', '=', currency)
      .execute();
  });
}
