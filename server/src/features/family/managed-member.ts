import { refuse } from '@family/core';
import { lockAccount } from '../../ledger/locks';
import type { Tx } from '../../platform/database';
import type { Actor, Services } from '../../services';
import { requireAccess } from '../membership/access';
import { memberById, type MemberRow } from '../membership/members';

/** Runs an owner's action on one of their members or invitations, under the account's lock. */
export function withManagedMember<Result>(
  { db, clock }: Services,
  actor: Actor,
  id: string,
  act: (tx: Tx, member: MemberRow, now: Date) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (tx) => {
    const { accountId } = await memberById(tx, id, clock.now());
    await requireAccess(tx, actor, accountId, 'manage');
    await lockAccount(tx, accountId);
    const now = clock.now();
    const member = await memberById(tx, id, now);
    return member.state === 'removed' ? refuse('not_found') : act(tx, member, now);
  });
}
