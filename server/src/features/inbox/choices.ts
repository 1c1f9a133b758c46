import { isChosen, noticeTopics, type NoticeChannel, type NoticeTopic } from '@family/core';
import { sql } from 'kysely';
import type { Actor, Services } from '../../services';

export async function listChoices({ db }: Services, { userId }: Actor) {
  const { noticeChoices } = await db
    .selectFrom('users')
    .select('noticeChoices')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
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
  await db
    .updateTable('users')
    .set({ noticeChoices: sql`notice_choices || ${{ [`${topic}.${channel}`]: on }}::jsonb` })
    .where('id', '=', userId)
    .execute();
}

/** A token belongs to a phone, so it leaves any earlier session there, which may be someone else's. */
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
