import { isDeepStrictEqual } from 'node:util';
import { refuse, widens, type NewTerms } from '@family/core';
import type { Actor, Services } from '../../services';
import { requireAccess, requireMembership } from '../membership/access';
import { memberById, memberChanged } from '../membership/members';
import { notify } from '../notifications/notify';
import { showMember } from './list-members';
import { withManagedMember } from './managed-member';
import { centsOf, nextConversion } from './monthly-limit';

const changeTerms =
  ({ confirmed }: { confirmed: boolean }) =>
  async (services: Services, actor: Actor, { id, ...terms }: NewTerms & { id: string }) => {
    const { monthlyLimit, canSend, visibility, nickname = null } = terms;
    const seen = await memberById(services.db, id, services.clock.now());
    await requireAccess(services.db, actor, seen.accountId, 'manage');
    // An unchanged limit keeps its dollars, and needs no rate.
    const monthlyLimitCents = isDeepStrictEqual(monthlyLimit, seen.monthlyLimit)
      ? seen.monthlyLimitCents
      : monthlyLimit && (await centsOf(services, monthlyLimit, seen.country));

    return withManagedMember(services, actor, id, async (tx, member, now) => {
      if (!confirmed && widens(member, terms)) refuse('confirmation_required');
      // Fewer pesos can be more dollars at a new rate, which without the PIN they may not become.
      const mostCents = confirmed ? Infinity : (member.monthlyLimitCents ?? Infinity);
      const newLimit = {
        monthlyLimit,
        monthlyLimitCents: monthlyLimitCents && Math.min(monthlyLimitCents, mostCents),
        dueAt: nextConversion({ ...member, monthlyLimit }, now),
      };
      await tx
        .updateTable('memberships')
        .set({
          nickname,
          // An unchanged limit may have a conversion under way or overdue.
          ...(!isDeepStrictEqual(monthlyLimit, member.monthlyLimit) && newLimit),
          ...(member.role === 'member' && { canSend, visibility }),
        })
        .where('id', '=', id)
        .execute();
      await notify(tx, {
        about: 'member',
        id,
        userId: member.userId ?? actor.userId,
        accountId: member.accountId,
      });
      return showMember(await memberById(tx, id, now), now);
    });
  };

export const setTerms = changeTerms({ confirmed: true });
export const narrowTerms = changeTerms({ confirmed: false });

export function setSimpleView(
  { db }: Services,
  actor: Actor,
  { accountId, on }: { accountId: string; on: boolean },
) {
  return db.transaction().execute(async (tx) => {
    const member = await requireMembership(tx, actor, accountId);
    if (member.role === 'owner') refuse('not_allowed');
    await tx
      .updateTable('memberships')
      .set({ simpleView: on })
      .where('id', '=', member.membershipId)
      .execute();
    await notify(tx, memberChanged(member));
  });
}
