import { may, type LiveMessage, type LiveSubject, type Standing } from '@family/core';
import type { Services } from '../../services';
import { activeMembers, maySeeActivityOf } from '../membership/access';
import type { Change } from '../notifications/notify';

const movesMoney = new Set<LiveSubject>(['deposit', 'transfer', 'purchase', 'reward']);

/** Of other people's doings a member hears no more than that the balance or the family changed. */
function heardBy(
  member: Standing & { userId: string },
  { about, id, userId, accountId }: Change,
): LiveMessage | undefined {
  if (maySeeActivityOf(member, userId)) return { about, id, accountId };
  if (movesMoney.has(about) && may(member, 'view_balance')) return { about: 'balance', accountId };
  return about === 'family' && may(member, 'view_own') ? { about, accountId } : undefined;
}

/**
 * The sessions that may hear of a change, and what each hears. It is worked out afresh each time,
 * so a sign-out, an expiry or a removal silences a socket at once, on every server.
 */
export async function audienceOf({ db, clock }: Services, change: Change) {
  const { about, id, userId, accountId } = change;
  const members =
    accountId && (await activeMembers(db).where('accountId', '=', accountId).execute());
  const messages = new Map<string, LiveMessage | undefined>(
    members
      ? members.map((member) => [member.userId, heardBy(member, change)])
      : [[userId, { about, id }]],
  );
  if (messages.size === 0) return [];

  const sessions = await db
    .selectFrom('sessions')
    .select(['id', 'userId'])
    .where('userId', 'in', [...messages.keys()])
    .where('expiresAt', '>', clock.now())
    // A sign-in is news to every device but its own.
    .where('id', '<>', id)
    .execute();
  return sessions.flatMap((session) => {
    const hears = messages.get(session.userId);
    return hears ? [{ sessionId: session.id, hears }] : [];
  });
}
