import { sql } from 'kysely';
import type { Tx } from '../../platform/database';

/** Queues an update of these users' details and status at both partners. */
export async function scheduleCustomerUpdates(tx: Tx, userIds: string[], now: Date): Promise<void> {
  await sql`
    insert into customer_updates (id, due_at)
    select id, ${now}::timestamptz from users where id = any(${userIds}) and customer_id is not null order by 1
    on conflict (id) do update set due_at = excluded.due_at, attempts = 0, revision = customer_updates.revision + 1`.execute(
    tx,
  );
}
