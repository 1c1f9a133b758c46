import { targetMinorFor } from '@family/core';
import type { Tx } from '../../platform/database';
import type { Notice } from '../notifications/notify';
import { localRateOf, recentRates } from '../rates/recent-rates';

/** A notification for each person. A member abroad gets it in their own currency, at the payment's own price if it is for all of it. */
export async function noticesInOwnCurrency(
  tx: Tx,
  {
    people,
    accountId,
    transactionId,
  }: { people: Set<string>; accountId: string; transactionId: string | null },
  notice: Notice,
): Promise<Notice[]> {
  const { cents = 0 } = notice;
  const members = await tx
    .selectFrom('memberships')
    .select(['userId', 'country', recentRates])
    .where((eb) => eb.and({ accountId, role: 'member' }))
    .execute();
  const whole = await tx
    .selectFrom('transactions')
    .select(['originalMinor', 'originalCurrency'])
    .where('id', '=', transactionId)
    .where('amountCents', '=', -cents)
    .executeTakeFirst();

  return Array.from(people, (to) => {
    const member = members.find(({ userId }) => userId === to);
    const local = member && localRateOf(member);
    if (!local) return { ...notice, to };
    const price = whole?.originalCurrency === local.currency ? whole.originalMinor : null;
    return {
      ...notice,
      to,
      minor: price ?? targetMinorFor(cents, local),
      currency: local.currency,
    };
  });
}
