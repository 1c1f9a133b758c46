import type { Reader } from '@family/core';
import type { Actor, Services } from '../../services';

export async function setLanguage(
  { db }: Services,
  { userId, sessionId }: Actor,
  { language, locale }: Reader,
) {
  await db.updateTable('users').set({ language, locale }).where('id', '=', userId).execute();
  await db.updateTable('sessions').set({ language, locale }).where('id', '=', sessionId).execute();
}
