import type { Services } from '../../services';
import { activeMembers, maySeeActivityOf } from '../membership/access';
import type { Change } from '../notifications/notify';

/**
 * The sessions that may hear of a change. It is worked out afresh each time, so a sign-out, an
 * expiry or a removal silences a socket at once, on every server.
 */
export async function audienceOf({ db, clock }: Services, change: Change): Promise<string[]> {
  const members =
    change.accountId &&
    (await activeMembers(db).where('accountId', '=', change.accountId).execute());
  const userIds = members
    ? members
        .filter((member) => maySeeActivityOf(member, change.userId))
        .map(({ userId }) => userId)
    : [change.userId];
  if (userIds.length === 0) return [];

  const sessions = await db
    .selectFrom('sessions')
    .select('id')
    .where('userId', 'in', userIds)
    .where('expiresAt', '>', clock.now())
    // A sign-in is news to every device but its own.
    .where('id', '<>', change.id)
    .execute();
  return sessions.map(({ id }) => id);
}
