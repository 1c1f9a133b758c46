import { sql } from 'kysely';
import type { Actor, Services } from '../../services';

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
