import { reportDaysFor, type Dispute, type TransactionDetail } from '@family/core';
import { differenceInDays } from 'date-fns';
import { sql } from 'kysely';
import type { Actor, Services } from '../../services';
import { requireVisible } from '../membership/access';
import { showTransaction, transactionRows } from './transaction-rows';

/** The dispute about the purchase whose id is in this column, if it has one. */
export const disputeAbout = (purchaseId: string) =>
  sql<Dispute | null>`(
    select json_build_object('state', state, 'creditedCents', credited_cents, 'creditAt', credit_at, 'takeBackAt', take_back_at)
    from disputes where purchase_id = ${sql.ref(purchaseId)}
  )`.as('dispute');

export async function getTransaction(
  { db, clock }: Services,
  actor: Actor,
  { id }: { id: string },
): Promise<TransactionDetail> {
  const found = await transactionRows(db, actor)
    .leftJoin('purchases', 'purchases.id', 'row.refId')
    .select([
      'cases.userId as caseOpener',
      'purchases.timeline as purchaseSteps',
      'surchargeCents',
      disputeAbout('row.refId'),
    ])
    .select(['network', 'expectedOn', 'deposits.timeline as depositSteps'])
    .select(
      sql<boolean>`exists (
      select from bank_debits where deposit_id = deposits.id and bank_debits.due_at is not null and bank_debits.dispatched_at is null
    )`.as('cancellable'),
    )
    .where('row.id', '=', id)
    .executeTakeFirst();
  const row = await requireVisible(db, actor, found);
  const { depositState: state, depositSteps: timeline } = row;
  const shown = showTransaction(row, actor);
  return {
    ...shown,
    reportable: differenceInDays(clock.now(), row.occurredAt) <= reportDaysFor(shown),
    surchargeCents: row.surchargeCents ?? 0,
    dispute: row.dispute,
    caseId: row.caseOpener === actor.userId ? row.refId : null,
    purchaseSteps: (row.state !== 'declined' && row.purchaseSteps) || [],
    deposit: state && timeline && { ...row, state, timeline },
  };
}
