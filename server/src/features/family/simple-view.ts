import { refuse } from '@family/core';
import type { Actor, Services } from '../../services';
import { requireMembership } from '../membership/access';
import { memberChanged } from '../membership/members';
import { notify } from '../notifications/notify';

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
