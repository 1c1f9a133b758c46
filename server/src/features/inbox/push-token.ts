import { sql } from 'kysely';
import type { Actor, Services } from '../../services';

/**
 * Registers a push token, and removes it from any earlier session on that phone, which may be
 * someone else's.
 */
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
