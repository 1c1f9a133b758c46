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
