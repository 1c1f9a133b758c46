import { refuse } from '@family/core';
import type { Actor, Services } from '../../services';
import { endSession } from '../sign-in/sessions';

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

export async function signOutDevice({ db }: Services, { userId }: Actor, { id }: { id: string }) {
  if (!(await endSession(db, { id, userId }))) refuse('not_found');
}
