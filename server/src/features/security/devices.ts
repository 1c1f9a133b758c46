import { refuse } from '@family/core';
import type { Actor, Services } from '../../services';
import { notify } from '../notifications/notify';

export async function listDevices({ db, clock }: Services, actor: Actor) {
  const sessions = await db
    .selectFrom('sessions')
    .select(['id', 'deviceName', 'lastSeenAt'])
    .where('userId', '=', actor.userId)
    .where('expiresAt', '>', clock.now())
    .orderBy('lastSeenAt', 'desc')
    .execute();
  return {
    items: sessions.map((session) => ({
      ...session,
      current: session.id === actor.sessionId,
      lastSeenAt: session.lastSeenAt.toISOString(),
    })),
  };
}

export function signOutDevice({ db }: Services, { userId }: Actor, { id }: { id: string }) {
  return db.transaction().execute(async (tx) => {
    const { numDeletedRows } = await tx
      .deleteFrom('sessions')
      .where('id', '=', id)
      .where('userId', '=', userId)
      .executeTakeFirst();
    if (numDeletedRows === 0n) refuse('not_found');
    await notify(tx, { about: 'sign_out', id, userId });
  });
}
