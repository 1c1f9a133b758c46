import type { TransferState } from '@family/core';
import { subDays } from 'date-fns';
import { sql } from 'kysely';
import { inPages } from '../../platform/in-pages';
import { warnOf } from '../../platform/log';
import type { PayoutStatus } from '../../ports/payments';
import type { Services } from '../../services';
import { applyPayoutReport } from '../transfers/move-transfer';
import { transferById } from '../transfers/transfer-rows';
import { withOperatorLog, type Operator } from './operator-log';

const agreeing: Record<TransferState, PayoutStatus['state'][]> = {
  pending: ['unstarted', 'challenged'],
  processing: ['pending'],
  completed: ['completed'],
  failed: ['failed', 'returned'],
  cancelled: ['failed', 'returned'],
  returned: ['failed', 'returned'],
};

/**
 * Asks the partner about each dispatched transfer that is open or changed in the last `days`, and
 * applies the answer as a webhook would. Returns the transfers that differed.
 */
export async function reconcile(services: Services, operator: Operator, days: number) {
  const { db, clock, payments, timeLimit } = services;
  await withOperatorLog(services, operator, { act: 'reconcile', subject: '' });
  const transfers = db
    .selectFrom('transfers')
    .select(['id', 'state'])
    .where('dispatchedAt', 'is not', null)
    .where((eb) =>
      eb.or([eb('dueAt', 'is not', null), eb('updatedAt', '>', subDays(clock.now(), days))]),
    )
    .orderBy('id');

  const differences = [];
  for await (const page of inPages(transfers, (last) => sql`id > ${last.id}`)) {
    for (const { id, state: ours } of page) {
      const status = await payments
        .getPayout(id, timeLimit())
        .catch(warnOf(services.log, 'No answer about a payout', { transferId: id }));
      if (status && agreeing[ours].includes(status.state)) continue;
      if (status && status.state !== 'unstarted' && status.state !== 'challenged') {
        const report = { ...status, state: status.state, transferId: id };
        await withOperatorLog(services, operator, { act: 'reconcile', subject: id }, (tx) =>
          applyPayoutReport(tx, clock, report),
        );
      }
      const { state } = await transferById(db, id).executeTakeFirstOrThrow();
      differences.push({
        id,
        ours,
        partners: status?.state ?? 'no answer',
        mended: status !== null && agreeing[state].includes(status.state),
      });
    }
  }
  return differences;
}
