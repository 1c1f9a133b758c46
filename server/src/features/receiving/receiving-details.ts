import type { ReceivingRail } from '@family/core';
import type { Database } from '../../platform/database';
import type { Actor, Services } from '../../services';
import { requireAccess } from '../membership/access';

const detailsOf = (db: Database, accountId: string) =>
  db.selectFrom('receivingDetails').selectAll().where('accountId', '=', accountId);

export async function listDetails(
  { db }: Services,
  actor: Actor,
  { accountId }: { accountId: string },
) {
  await requireAccess(db, actor, accountId, 'view_all');
  return { items: await detailsOf(db, accountId).orderBy('rail').execute() };
}

/**
 * Records a request for receiving details, which a scheduled task then issues. Asking again has no
 * effect unless issuing failed.
 */
export async function requestDetails(
  { db, clock }: Services,
  actor: Actor,
  { accountId, rail }: { accountId: string; rail: ReceivingRail },
) {
  await requireAccess(db, actor, accountId, 'view_all');
  const issuing = { state: 'issuing', dueAt: clock.now() } as const;
  await db
    .insertInto('receivingDetails')
    .values({ accountId, rail, ...issuing })
    .onConflict((conflict) =>
      conflict
        .columns(['accountId', 'rail'])
        .doUpdateSet(issuing)
        .where('receivingDetails.state', '=', 'failed'),
    )
    .execute();
  return detailsOf(db, accountId).where('rail', '=', rail).executeTakeFirstOrThrow();
}
