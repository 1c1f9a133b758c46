import { isDeepStrictEqual } from 'node:util';
import { refuse, widens, type TermsChange } from '@family/core';
import { refuseIfStale } from '../../platform/version';
import type { Actor, Services } from '../../services';
import { withdrawCovers } from '../allowances/covers';
import { centsOf, changeLimit, nextConversion } from '../allowances/monthly-limit';
import { requireAccess } from '../membership/access';
import { memberById, versionOfTerms, withManagedMember } from '../membership/members';
import { notify } from '../notifications/notify';
import { endAuthorizationsOf } from '../plans/authorization';
import { deletePlansOf } from '../plans/manage-plan';
import { showMember } from './list-members';

const changeTerms =
  ({ confirmed }: { confirmed: boolean }) =>
  async (services: Services, actor: Actor, { id, version, ...terms }: TermsChange) => {
    const { monthlyLimit, canSend, visibility, nickname = null } = terms;
    const seen = await memberById(services.db, id, services.clock.now());
    await requireAccess(services.db, actor, seen.accountId, 'manage');
    // An unchanged limit keeps its dollar value, so no exchange rate is needed.
    const monthlyLimitCents = isDeepStrictEqual(monthlyLimit, seen.monthlyLimit)
      ? seen.monthlyLimitCents
      : monthlyLimit && (await centsOf(services, monthlyLimit, seen.country));

    return withManagedMember(services, actor, id, async (tx, member, now) => {
      const { simpleView, blockedCategories = member.blockedCategories } = terms;
      const mayBeDeputy = visibility === 'everything' && member.role === 'member';
      if (terms.isDeputy && !mayBeDeputy)
        refuse({ code: 'invalid_input', fields: { isDeputy: 'deputy_sees_everything' } });
      const isDeputy = mayBeDeputy && (terms.isDeputy ?? member.isDeputy);
      refuseIfStale({
        seen: version,
        stored: versionOfTerms(member),
        wanted: versionOfTerms({ ...terms, blockedCategories, isDeputy }),
      });
      if (!confirmed && widens(member, terms)) refuse('confirmation_required');
      // At a new rate, fewer pesos can be more dollars. Without the PIN, dollars must not rise.
      const mostCents = confirmed ? Infinity : (member.monthlyLimitCents ?? Infinity);
      const newLimit = {
        monthlyLimit,
        monthlyLimitCents: monthlyLimitCents && Math.min(monthlyLimitCents, mostCents),
        dueAt: nextConversion({ ...member, monthlyLimit }, now),
      };
      // Leave an unchanged limit alone, because its monthly conversion may be running or overdue.
      if (!isDeepStrictEqual(monthlyLimit, member.monthlyLimit))
        await changeLimit(tx, member, newLimit, now);
      await tx
        .updateTable('memberships')
        .set({
          nickname,
          ...(member.role === 'member' && {
            canSend,
            visibility,
            blockedCategories,
            simpleView,
            isDeputy,
          }),
        })
        .where('id', '=', id)
        .execute();
      if (member.isDeputy && !isDeputy) await withdrawCovers(tx, { giverId: id }, now);
      if (member.userId && member.role === 'member' && !canSend)
        await endAuthorizationsOf(tx, member.account, member.userId, now);
      // Delete the member's payday plans, which would reveal deposits that they may no longer see.
      if (member.userId && member.role === 'member' && visibility !== 'everything')
        await deletePlansOf(tx, {
          userId: member.userId,
          accountId: member.accountId,
          repeat: 'payday',
        });
      await notify(tx, {
        about: 'member',
        id,
        userId: member.userId ?? actor.userId,
        accountId: member.accountId,
        notices:
          member.userId && isDeputy && !member.isDeputy ? [{ kind: 'made_deputy', at: now }] : [],
      });
      return showMember(services, await memberById(tx, id, now), now);
    });
  };

export const setTerms = changeTerms({ confirmed: true });
export const narrowTerms = changeTerms({ confirmed: false });
