import type { ReceivingDetail, ReceivingRail } from '@family/core';
import type { NotNull } from 'kysely';
import type { Database } from '../../platform/database';
import { forEachDue } from '../../platform/due-work';
import type { IssuedDetails } from '../../ports/payments';
import type { Actor, Services } from '../../services';
import { requireAccess } from '../membership/access';
import { notify } from '../notifications/notify';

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

/** Requests receiving details, for a scheduled task to issue. A repeat only retries a failure. */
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

export const issueDueDetails = (services: Services, now: Date) =>
  forEachDue(services, { table: 'receivingDetails', now }, (id) => issue(services, id));

async function issue({ db, payments, timeLimit, log }: Services, id: string): Promise<void> {
  const { rail, accountId, ownerId, legalName, customerId } = await db
    .selectFrom('receivingDetails')
    .innerJoin('accounts', 'accounts.id', 'accountId')
    .innerJoin('users', 'users.id', 'ownerId')
    .select(['rail', 'accountId', 'ownerId', 'legalName', 'customerId'])
    .where('receivingDetails.id', '=', id)
    .$narrowType<{ customerId: NotNull }>()
    .executeTakeFirstOrThrow();

  const issued = await payments
    .issueDetails(rail, customerId, timeLimit())
    .catch((error: unknown) => {
      log.warn({ err: error, id }, 'The partner did not issue receiving details');
      return 'failed' as const;
    });

  const { forwardingAccountId, ...outcome } = outcomeOf(issued);
  await db.transaction().execute(async (tx) => {
    if (forwardingAccountId)
      await tx
        .insertInto('forwardingAccounts')
        .values({ id: forwardingAccountId })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    await tx
      .updateTable('receivingDetails')
      .set({ holderName: legalName, ...outcome, dueAt: null })
      .where('id', '=', id)
      .where('state', '=', 'issuing')
      .execute();
    await notify(tx, { about: 'receiving_detail', id, accountId, userId: ownerId });
  });
}

const outcomeOf = (
  issued: IssuedDetails | 'unavailable' | 'failed',
): IssuedDetails & Pick<ReceivingDetail, 'state'> =>
  typeof issued === 'string' ? { state: issued } : { ...issued, state: 'active' };
