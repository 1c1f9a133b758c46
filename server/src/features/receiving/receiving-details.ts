import type { ReceivingDetail, ReceivingRail } from '@family/core';
import { differenceInSeconds } from 'date-fns';
import type { NotNull, Selectable } from 'kysely';
import type { Database } from '../../platform/database';
import { forEachDue } from '../../platform/due-work';
import type { ReceivingDetails } from '../../platform/tables';
import type { IssuedDetails } from '../../ports/payments';
import type { Actor, Services } from '../../services';
import { requireAccess } from '../membership/access';
import { notify } from '../notifications/notify';

const detailsOf = (db: Database, accountId: string) =>
  db.selectFrom('receivingDetails').selectAll().where('accountId', '=', accountId);

/** Details for one payment are shown only until their deadline. */
export function showDetail(
  { paymentMinor: minor, paymentCents: cents, expiresAt, ...detail }: Selectable<ReceivingDetails>,
  now: Date,
): ReceivingDetail {
  if (detail.state !== 'per_payment') return { ...detail, payment: null };
  if (!minor || cents === null || !expiresAt || expiresAt <= now)
    return { ...detail, clabe: null, reference: null, payment: null };
  return {
    ...detail,
    payment: {
      minor,
      cents,
      expiresAt: expiresAt.toISOString(),
      secondsLeft: differenceInSeconds(expiresAt, now),
    },
  };
}

export async function listDetails(
  { db, clock }: Services,
  actor: Actor,
  { accountId }: { accountId: string },
) {
  await requireAccess(db, actor, accountId, 'view_all');
  const details = await detailsOf(db, accountId).orderBy('rail').execute();
  return { items: details.map((detail) => showDetail(detail, clock.now())) };
}

/** Requests receiving details, for a scheduled task to issue. A repeat asks again if there were none. */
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
        .where('receivingDetails.state', 'in', ['failed', 'unavailable', 'needs_login']),
    )
    .execute();
  return showDetail(
    await detailsOf(db, accountId).where('rail', '=', rail).executeTakeFirstOrThrow(),
    clock.now(),
  );
}

export const issueDueDetails = (services: Services) =>
  forEachDue(services, 'receivingDetails', (id) => issue(services, id));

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
  issued: IssuedDetails | ReceivingDetail['state'],
): IssuedDetails & Pick<ReceivingDetail, 'state'> =>
  typeof issued === 'string' ? { state: issued } : { ...issued, state: 'active' };
