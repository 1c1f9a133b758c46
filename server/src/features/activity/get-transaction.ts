import { reportDaysFor, type TransactionDetail } from '@family/core';
import { differenceInDays } from 'date-fns';
import { sql } from 'kysely';
import type { Actor, Services } from '../../services';
import { requireVisible } from '../membership/access';
import { showTransaction, transactionRows } from './transaction-rows';

export async function getTransaction(
  { db, clock }: Services,
  actor: Actor,
  { id }: { id: string },
): Promise<TransactionDetail> {
  const found = await transactionRows(db)
    .leftJoin('purchases', 'purchases.id', 'row.refId')
    .select(['cases.userId as caseOpener', 'purchases.timeline as purchaseSteps'])
    .select(['memo', 'network', 'expectedOn', 'returnReason', 'deposits.timeline as depositSteps'])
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
    caseId: row.caseOpener === actor.userId ? row.refId : null,
    purchaseSteps: (row.state !== 'declined' && row.purchaseSteps) || [],
    deposit: state && timeline && { ...row, state, timeline },
  };
}
