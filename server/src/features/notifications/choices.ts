import {
  isChosen,
  mutedTopicsOf,
  noticeTopics,
  type NoticeChannel,
  type NoticeTopic,
} from '@family/core';
import { sql } from 'kysely';
import { lockUser } from '../../ledger/locks';
import type { Database } from '../../platform/database';
import type { Actor, Services } from '../../services';
import { notify } from './notify';

async function choicesOf(db: Database, userId: string) {
  const user = await db
    .selectFrom('users')
    .select('noticeChoices')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return user.noticeChoices;
}

export async function listChoices({ db }: Services, { userId }: Actor) {
  const noticeChoices = await choicesOf(db, userId);
  return {
    items: noticeTopics.map((topic) => ({
      topic,
      push: isChosen(noticeChoices, topic, 'push'),
      email: isChosen(noticeChoices, topic, 'email'),
    })),
  };
}

export async function choose(
  { db }: Services,
  { userId }: Actor,
  { topic, channel, on }: { topic: NoticeTopic; channel: NoticeChannel; on: boolean },
) {
  await db.transaction().execute(async (tx) => {
    await lockUser(tx, userId);
    const noticeChoices = { ...(await choicesOf(tx, userId)), [`${topic}.${channel}`]: on };
    await tx
      .updateTable('users')
      .set({ noticeChoices, mutedTopics: mutedTopicsOf(noticeChoices) })
      .where('id', '=', userId)
      .execute();
    await notify(tx, { about: 'identity', id: userId, userId });
  });
}

/** Registers a push token, and removes it from earlier sessions, which may be someone else's. */
export async function setPushToken(
  { db }: Services,
  { sessionId }: Actor,
  { pushToken }: { pushToken: string },
) {
  await db
    .updateTable('sessions')
    .set({ pushToken: sql`case when id = ${sessionId} then ${pushToken} end` })
    .where((eb) => eb.or([eb('id', '=', sessionId), eb('pushToken', '=', pushToken)]))
    .execute();
}
