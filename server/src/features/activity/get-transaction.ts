import { reportDaysFor, type TransactionDetail } from '@family/core';
import { differenceInDays } from 'date-fns';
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
    .select(['memo', 'network', 'deposits.timeline as depositSteps'])
    .where('row.id', '=', id)
    .executeTakeFirst();
  const row = await requireVisible(db, actor, found);
  const { depositState: state, depositSteps: timeline, memo, network } = row;
  const shown = showTransaction(row, actor);
  return {
    ...shown,
    reportable: differenceInDays(clock.now(), row.occurredAt) <= reportDaysFor(shown),
    caseId: row.caseOpener === actor.userId ? row.refId : null,
    purchaseSteps: (row.state !== 'declined' && row.purchaseSteps) || [],
    deposit: state && timeline && { state, timeline, memo, network },
  };
}
