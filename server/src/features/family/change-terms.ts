import { refuse, widens, type NewTerms } from '@family/core';
import { isDeepStrictEqual } from 'node:util';
import type { Actor, Services } from '../../services';
import { requireAccess } from '../membership/access';
import { monthOf } from '../membership/allowance';
import { memberById } from '../membership/members';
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
      // A plan that waits for pay would go on telling them of deposits.
      if (member.role === 'member' && visibility !== 'everything') {
        await tx
          .deleteFrom('plans')
          .where('userId', '=', member.userId)
          .where('accountId', '=', member.accountId)
          .where('repeat', '=', 'payday')
          .execute();
      }
      // A lower limit is meant at once, so what was added for this month goes.
      if (
        newLimit.monthlyLimitCents !== null &&
        newLimit.monthlyLimitCents < (member.monthlyLimitCents ?? Infinity)
      ) {
        await tx
          .updateTable('memberMonths')
          .set({ extraCents: 0 })
          .where('membershipId', '=', id)
          .where('month', '=', monthOf(now, member.timeZone))
          .execute();
      }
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
