import { refuse, type NoticeKind } from '@family/core';
import { sql } from 'kysely';
import type { Tx } from '../../platform/database';
import { prepared } from '../../platform/prepared';
import type { Actor } from '../../services';
import { notify, type Change, type Notice } from '../notifications/notify';
import { requireAccess } from './access';
import { memberById, type MemberRow } from './members';

/** The owner, or a deputy acting for another member. Refuses anyone else. Lock the account first. */
export async function requireCarer(
  tx: Tx,
  actor: Actor,
  member: Pick<MemberRow, 'id' | 'accountId' | 'role'>,
  now: Date,
): Promise<MemberRow> {
  const { membershipId, role } = await requireAccess(tx, actor, member.accountId, 'look_after');
  if (role !== 'owner' && (member.role === 'owner' || member.id === membershipId))
    refuse('not_allowed');
  return memberById(tx, membershipId, now);
}

/** Tells the owner what a deputy has done for a member. It does nothing if the owner acted. */
export async function reportToOwner(
  tx: Tx,
  { carer, member }: { carer: MemberRow; member: MemberRow },
  notice: Notice,
): Promise<void> {
  if (carer.role === 'owner' || !member.userId) return;
  const { id, userId, accountId, ownerId: to } = member;
  // A notification can name only one person, since it is deleted when that person is erased. This one names the deputy.
  await notify(tx, {
    about: 'member',
    id,
    userId,
    accountId,
    notices: [{ ...notice, to, name: carer.name, names: carer.userId ?? undefined }],
  });
}

const forDeputiesToo = new Set<NoticeKind>(['more_asked', 'limit_reached', 'balance_too_low']);
const sharedOf = ({ notices = [] }: Change) =>
  notices.filter(({ kind }) => forDeputiesToo.has(kind));

/** Copies the owner's notifications about members' requests and declines to the account's deputies. */
export async function copiedToDeputies(tx: Tx, changes: Change[]): Promise<Change[]> {
  const accountIds = changes
    .filter((change) => sharedOf(change).length > 0)
    .map(({ accountId }) => accountId);
  if (accountIds.length === 0) return changes;

  const { rows: deputies } = await sql<{ accountId: string; userId: string }>`
      select account_id, user_id from memberships join users on users.id = user_id
      where account_id = any(${accountIds}) and is_deputy and state = 'active' and kyc_state = 'approved' ${prepared}`.execute(
    tx,
  );
  return changes.map((change) => {
    const copies = deputies
      .filter(({ accountId, userId }) => accountId === change.accountId && userId !== change.userId)
      .flatMap(({ userId: to }) => sharedOf(change).map((notice) => ({ ...notice, to })));
    return { ...change, notices: [...(change.notices ?? []), ...copies] };
  });
}
