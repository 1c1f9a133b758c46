import { refuse, remainingLimitCents, type Gift } from '@family/core';
import { sql, type Insertable } from 'kysely';
import type { Tx } from '../../platform/database';
import type { Gifts, MemberMonths } from '../../platform/tables';
import type { Actor, Services } from '../../services';
import { requireVisible } from '../membership/access';
import { memberById, memberName, type MemberRow } from '../membership/members';
import { allowanceOf } from '../membership/monthly-spending';

const SHOWN_GIFTS = 10;

/** Records a gift. A deputy's must fit in their own limit.  */
export async function recordGift(
  tx: Tx,
  giver: MemberRow,
  gift: Omit<Insertable<Gifts>, 'giverId' | 'giverMonth'> & { createdAt: Date },
): Promise<void> {
  const allowance = giver.role === 'owner' ? undefined : allowanceOf(giver, gift.createdAt);
  if (allowance) {
    const leftCents = Math.max(remainingLimitCents(allowance), 0);
    if ((gift.maxCents ?? gift.cents) > leftCents) refuse({ code: 'over_own_limit', leftCents });
    await tx
      .insertInto('memberMonths')
      .values({ membershipId: giver.id, month: allowance.month, hasGiven: true })
      .onConflict((conflict) =>
        conflict.columns(['membershipId', 'month']).doUpdateSet({ hasGiven: true }),
      )
      .execute();
  }
  await tx
    .insertInto('gifts')
    .values({ ...gift, giverId: giver.id, giverMonth: allowance?.month })
    .execute();
}

export const raiseMonth = (tx: Tx, extra: Insertable<MemberMonths>) =>
  tx
    .insertInto('memberMonths')
    .values(extra)
    .onConflict((conflict) =>
      conflict.columns(['membershipId', 'month']).doUpdateSet({
        extraCents: sql`member_months.extra_cents + excluded.extra_cents`,
        extraRoundingMicros: sql`member_months.extra_rounding_micros + excluded.extra_rounding_micros`,
      }),
    )
    .execute();

export async function listGifts({ db, clock }: Services, actor: Actor, { id }: { id: string }) {
  const now = clock.now();
  const { accountId, userId } = await memberById(db, id, now);
  await requireVisible(db, actor, { accountId, userId: userId ?? '' });
  const rows = await db
    .selectFrom('gifts')
    .innerJoin('memberships', 'memberships.id', 'giverId')
    .innerJoin('users', 'users.id', 'userId')
    .leftJoin('purchases', 'purchases.id', 'purchaseId')
    .selectAll('gifts')
    .select(sql<number | null>`least(max_cents, held_cents + cleared_cents)`.as('paidCents'))
    .select(memberName.as('giverName'))
    .where('membershipId', '=', id)
    .orderBy('gifts.createdAt', 'desc')
    .limit(SHOWN_GIFTS)
    .execute();
  const items = rows.map(({ merchant, expiresAt, purchaseId, createdAt, ...gift }): Gift => {
    const unused = expiresAt && expiresAt > now ? 'open' : 'ended';
    return {
      ...gift,
      ...(purchaseId &&
        gift.paidCents !== gift.cents && { cents: gift.paidCents ?? 0, minor: null }),
      createdAt: createdAt.toISOString(),
      cover: expiresAt && {
        merchant: merchant ?? '',
        state: purchaseId ? 'used' : unused,
        expiresAt: expiresAt.toISOString(),
      },
    };
  });
  return { items };
}
