import { v5 as derivedId } from 'uuid';
import { localMinorOf, refuse, roundingMicrosOf, type StatedAmount } from '@family/core';
import type { Actor, Services } from '../../services';
import { requireAccess } from '../membership/access';
import { requireCarer } from '../membership/deputies';
import { memberById, withManagedMember } from '../membership/members';
import { monthOf } from '../membership/monthly-spending';
import { notify } from '../notifications/notify';
import { localRateOf } from '../rates/recent-rates';
import { raiseMonth, recordGift } from './gifts';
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

    const local = localRateOf(member);
    const price = { cents, minor, currency };
    const amount = local && { minor: localMinorOf(price, local), currency: local.currency };
    const owner = await requireCarer(tx, actor, member, now);
    // The caller chooses `extraId`, so it must not be able to take the id of someone else's gift.
    const giftId = derivedId(extraId, id);
    if (await tx.selectFrom('gifts').select('id').where('id', '=', giftId).executeTakeFirst())
      return;
    await recordGift(tx, owner, { id: giftId, membershipId: id, cents, ...amount, createdAt: now });

    await raiseMonth(tx, {
      membershipId: id,
      month: monthOf(now, timeZone),
      extraCents: cents,
      extraRoundingMicros: roundingMicrosOf(price, local),
    });

    const { name } = owner;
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
