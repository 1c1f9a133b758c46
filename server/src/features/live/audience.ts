import { may, type LiveMessage, type LiveSubject, type MemberAccess } from '@family/core';
import { sql } from 'kysely';
import type { Services } from '../../services';
import { activeMembers, maySeeActivityOf } from '../membership/access';
import type { Change } from '../notifications/notify';

const movesMoney = new Set<LiveSubject>(['deposit', 'jar', 'transfer', 'purchase', 'reward']);

/** The socket message that a member gets about a change, limited to what they may see. */
function messageForMember(
  member: MemberAccess & { userId: string },
  { about, id, userId, accountId }: Change,
): LiveMessage | undefined {
  if (maySeeActivityOf(member, userId)) return { about, id, accountId };
  if (movesMoney.has(about) && may(member, 'view_balance')) return { about: 'balance', accountId };
  return about === 'family' && may(member, 'view_own') ? { about, accountId } : undefined;
}

/** Finds who to tell about each change. It is uncached, so lost access applies at once. */
export async function audienceOf({ db, clock }: Services, changes: Change[]) {
  const accountIds = changes.flatMap(({ accountId }) => accountId ?? []);
  const members =
    accountIds.length > 0
      ? await activeMembers(db)
          .where('accountId', '=', sql<string>`any(${accountIds})`)
          .execute()
      : [];
  const sessions = await db
    .selectFrom('sessions')
    .select(['id', 'userId'])
    .where('userId', '=', sql<string>`any(${[...changes, ...members].map(({ userId }) => userId)})`)
    .where('expiresAt', '>', clock.now())
    .execute();

  function messageFor(userId: string, change: Change): LiveMessage | undefined {
    if (!change.accountId)
      return userId === change.userId ? { about: change.about, id: change.id } : undefined;
    const member = members.find(
      (each) => each.userId === userId && each.accountId === change.accountId,
    );
    return member && messageForMember(member, change);
  }

  return changes.flatMap((change) =>
    sessions.flatMap(({ id: sessionId, userId }) => {
      // A new sign-in is announced to every device except the one that signed in.
      const hears = sessionId !== change.id && messageFor(userId, change);
      return hears ? [{ sessionId, hears }] : [];
    }),
  );
}
