import { localMinorOf, refuse, roundingMicrosOf, type StatedAmount } from '@family/core';
import { sql, type Insertable } from 'kysely';
import type { Tx } from '../../platform/database';
import type { MemberMonths } from '../../platform/tables';
import type { Actor, Services } from '../../services';
import { requireAccess } from '../membership/access';
import { memberById, ownerOf, withManagedMember } from '../membership/members';
import { monthOf } from '../membership/monthly-spending';
import { notify } from '../notifications/notify';
import { localRateOf } from '../rates/recent-rates';
import { centsOf } from './monthly-limit';

/** Adds to a member's limit for this month, without their having asked. */
export async function giveExtra(
  services: Services,
  actor: Actor,
  { id, extraId, minor, currency }: StatedAmount & { id: string; extraId: string },
): Promise<void> {
  const seen = await memberById(services.db, id, services.clock.now());
  await requireAccess(services.db, actor, seen.accountId, 'manage');
  const cents = await centsOf(services, { minor, currency }, seen.country);
  if (cents === 0) refuse({ code: 'invalid_input', fields: { minor: 'empty' } });

  await withManagedMember(services, actor, id, async (tx, member, now) => {
    const { userId, accountId, monthlyLimit, timeZone } = member;
    if (!userId || !monthlyLimit) refuse('not_allowed');
    const given = tx
      .selectFrom('memberMonths')
      .select('month')
      .where('membershipId', '=', id)
      .where(sql<boolean>`${extraId} = any(extra_ids)`);
    if (await given.executeTakeFirst()) return;

    const local = localRateOf(member);
    const price = { cents, minor, currency };
    await raiseMonth(tx, {
      membershipId: id,
      month: monthOf(now, timeZone),
      extraCents: cents,
      extraRoundingMicros: roundingMicrosOf(price, local),
      extraIds: [extraId],
    });

    const { name } = await ownerOf(tx, accountId);
    const amount = local && { minor: localMinorOf(price, local), currency: local.currency };
    const notice = {
      kind: 'more_granted',
      name,
      names: actor.userId,
      cents,
      ...amount,
      at: now,
    } as const;
    await notify(tx, {
      about: 'member',
      id,
      userId,
      accountId,
      notices: userId === actor.userId ? [] : [notice],
    });
  });
}

export const raiseMonth = (tx: Tx, extra: Insertable<MemberMonths>) =>
  tx
    .insertInto('memberMonths')
    .values(extra)
    .onConflict((conflict) =>
      conflict.columns(['membershipId', 'month']).doUpdateSet({
        extraCents: sql`member_months.extra_cents + excluded.extra_cents`,
        extraRoundingMicros: sql`member_months.extra_rounding_micros + excluded.extra_rounding_micros`,
        extraIds: sql`member_months.extra_ids || excluded.extra_ids`,
      }),
    )
    .execute();
