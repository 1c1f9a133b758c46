import { centsForMicros, monthsThrough, plusMonths, type Rewards } from '@family/core';
import { subHours } from 'date-fns';
import { sql } from 'kysely';
import type { Actor, Services } from '../../services';
import { requireAccess } from '../membership/access';
import { memberById } from '../membership/members';
import { monthOf } from '../membership/monthly-spending';
import { unpaidRewards } from './pay-rewards';
import { PAID_AFTER_HOURS } from './run-due-rewards';

export async function getRewards(
  { db, clock }: Services,
  actor: Actor,
  { accountId }: { accountId: string },
): Promise<Rewards> {
  const { membershipId } = await requireAccess(db, actor, accountId, 'view_all');
  const now = clock.now();
  // Reward months are UTC, but "this month" is the one that the reader's own calendar shows.
  const thisMonth = monthOf(now, (await memberById(db, membershipId, now)).timeZone);

  const [account, unpaid, accrued] = await Promise.all([
    db
      .selectFrom('accounts')
      .select(['rewardRate', 'createdAt'])
      .select(
        sql<number>`(
        select coalesce(sum(amount_cents), 0)::bigint from transactions
        where account_id = accounts.id and user_id = owner_id and type = 'reward'
      )`.as('paidCents'),
      )
      .where('id', '=', accountId)
      .executeTakeFirstOrThrow(),
    unpaidRewards(db, accountId),
    db
      .selectFrom('rewardAccruals')
      .select([
        sql<string>`to_char(date, 'YYYY-MM')`.as('month'),
        sql<number>`sum(accrued_micros)::bigint`.as('micros'),
      ])
      .where('accountId', '=', accountId)
      .where('date', '>=', `${plusMonths(thisMonth, -11)}-01`)
      .groupBy('month')
      .execute(),
  ]);

  const months = monthsThrough(monthOf(account.createdAt, 'UTC'), thisMonth).slice(-12);
  return {
    rate: account.rewardRate,
    totalCents: account.paidCents + centsForMicros(unpaid.micros),
    nextPayoutOn: `${plusMonths(monthOf(subHours(now, PAID_AFTER_HOURS), 'UTC'), 1)}-01`,
    months: months.map((month) => ({
      month,
      cents: centsForMicros(accrued.find((each) => each.month === month)?.micros ?? 0),
    })),
  };
}
