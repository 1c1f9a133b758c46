import { isDeepStrictEqual } from 'node:util';
import { lowersLimit, refuse, widens, type TermsChange } from '@family/core';
import type { Tx } from '../../platform/database';
import { refuseIfStale } from '../../platform/version';
import type { Actor, Services } from '../../services';
import { requireAccess } from '../membership/access';
import { monthOf } from '../membership/allowance';
import { memberById, ownerOf, versionOfTerms, type MemberRow } from '../membership/members';
import { notify } from '../notifications/notify';
import { showMember } from './list-members';
import { withManagedMember } from './managed-member';
import { centsOf, nextConversion } from './monthly-limit';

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
      refuseIfStale({
        seen: version,
        stored: versionOfTerms(member),
        wanted: versionOfTerms(terms),
      });
      if (!confirmed && widens(member, terms)) refuse('confirmation_required');
      // Fewer pesos can be more dollars at a new rate. Without the PIN, the dollar limit must not
      // rise.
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
        .set({ nickname, ...(member.role === 'member' && { canSend, visibility }) })
        .where('id', '=', id)
        .execute();
      // Delete the member's payday plans, which would reveal deposits that they may no longer see.
      if (member.role === 'member' && visibility !== 'everything') {
        await tx
          .deleteFrom('plans')
          .where('userId', '=', member.userId)
          .where('accountId', '=', member.accountId)
          .where('repeat', '=', 'payday')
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

async function changeLimit(
  tx: Tx,
  member: MemberRow,
  limit: Pick<MemberRow, 'monthlyLimit' | 'monthlyLimitCents' | 'dueAt'>,
  now: Date,
) {
  const { id, userId, accountId } = member;
  await tx.updateTable('memberships').set(limit).where('id', '=', id).execute();

  // Lowering a limit also removes this month's extra, with the granted requests and the old
  // declines.
  if (lowersLimit(member, limit)) {
    await tx
      .updateTable('memberMonths')
      .set({ extraCents: 0, extraRoundingMicros: 0 })
      .where('membershipId', '=', id)
      .where('month', '=', monthOf(now, member.timeZone))
      .execute();
    await tx
      .deleteFrom('limitRequests')
      .where('membershipId', '=', id)
      .where((eb) => eb.or({ kind: 'decline', state: 'granted' }))
      .execute();
  }

  if (!userId || member.role === 'owner') return;
  const owner = await ownerOf(tx, accountId);
  await notify(tx, {
    about: 'member',
    id,
    userId,
    accountId,
    notices: [{ kind: 'limit_changed', name: owner.name, names: owner.id, at: now }],
  });
}
