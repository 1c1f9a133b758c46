import { screenOfNotice } from '@family/core';
import { subDays } from 'date-fns';
import { sql } from 'kysely';
import { runDaily } from '../../platform/daily-tasks';
import { deleteInBatches } from '../../platform/delete-in-batches';
import type { Actor, Services } from '../../services';

const PAGE_SIZE = 20;

export async function listNotifications(
  { db }: Services,
  { userId }: Actor,
  { cursor }: { cursor?: string },
) {
  const rows = await db
    .selectFrom('notifications')
    .selectAll()
    .select(
      sql<boolean>`muted or id <= (select inbox_read_through from users where users.id = ${userId})`.as(
        'read',
      ),
    )
    .where('userId', '=', userId)
    .where('id', '<', Number(cursor ?? Number.MAX_SAFE_INTEGER))
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const items = rows.slice(0, PAGE_SIZE).map((row) => ({
    ...row,
    path: screenOfNotice(row.kind, row.aboutId),
    createdAt: row.createdAt.toISOString(),
  }));
  return { items, nextCursor: rows.length > PAGE_SIZE ? String(items.at(-1)?.id) : null };
}

export async function markRead(
  { db }: Services,
  { userId }: Actor,
  { through }: { through: string },
) {
  const newest = sql`(select coalesce(max(id), 0) from notifications where user_id = ${userId})`;
  await db
    .updateTable('users')
    // Cap the position at the newest notification, or future ones would arrive already read.
    .set({
      inboxReadThrough: sql`greatest(inbox_read_through, least(${through}::bigint, ${newest}))`,
    })
    .where('id', '=', userId)
    .execute();
}

/** A little over a year, so that last year's notification about a yearly matter can still be found. */
const KEPT_DAYS = 400;

export const deleteOldNotifications = (services: Services, now: Date) =>
  runDaily(services, { task: 'old_notifications', now }, () =>
    deleteInBatches(services, 'notifications', sql`created_at < ${subDays(now, KEPT_DAYS)}`),
  );
