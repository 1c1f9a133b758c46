import type { NotNull } from 'kysely';
import { forEachDue } from '../../platform/due-work';
import type { IssuedDetails } from '../../ports/payments';
import type { Services } from '../../services';
import { notify } from '../notifications/notify';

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

  await db.transaction().execute(async (tx) => {
    await tx
      .updateTable('receivingDetails')
      .set({ holderName: legalName, ...outcomeOf(issued), dueAt: null })
      .where('id', '=', id)
      .where('state', '=', 'issuing')
      .execute();
    await notify(tx, { about: 'receiving_detail', id, accountId, userId: ownerId });
  });
}

const outcomeOf = (issued: IssuedDetails | 'unavailable' | 'failed') =>
  typeof issued === 'string' ? { state: issued } : { ...issued, state: 'active' as const };
