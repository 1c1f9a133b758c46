import { dueWork, messageJobsOf } from '../all-features';
import { dispatchDueDebits, endUnsentDebits } from '../features/banks/dispatch-debits';
import { advanceDueDeletions } from '../features/leaving/advance-due-deletions';
import { withdrawOpenDeletions } from '../features/membership/deletion-requests';
import { enqueuePooledNotices } from '../features/notifications/notify';
import { advanceDuePlans } from '../features/plans/advance-due-plans';
import { checkDuePlans, pausePlansInDoubt } from '../features/plans/after-restore';
import type { Difference } from '../features/reconciliation/differences';
import { reconcileNow } from '../features/reconciliation/reconcile';
import { settleDueAccounts } from '../features/settlement/settle';
import { advanceDueTransfers } from '../features/transfers/advance-due-transfers';
import { refundUnsentTransfers } from '../features/transfers/cancel-transfer';
import { isFamilyCash } from '../ledger/cash-accounts';
import { dropJobs } from '../platform/jobs';
import type { Services } from '../services';

/** These move money or erase people, so they wait until an operator has started the servers. */
const leftToServers: unknown[] = [
  advanceDueTransfers,
  dispatchDueDebits,
  advanceDuePlans,
  advanceDueDeletions,
  settleDueAccounts,
];

/**
 * A backup lacks what happened between its making and `failedAt`, so a server would do that work again. This does
 * it first, without sending anything. `lost` lists the movements of cash that only the partners now know of.
 */
export async function catchUpAfterRestore(services: Services, failedAt: Date) {
  const atFailure = { ...services, clock: { now: () => failedAt } };
  for (const { run } of dueWork) if (!leftToServers.includes(run)) await run(atFailure, failedAt);
  await checkDuePlans(atFailure);
  const lost = await reconcileNow(services);
  await enqueuePooledNotices(services);

  const counts = {
    'Messages dropped': await dropJobs(services.db, Object.keys(messageJobsOf(services))),
    // People have not been told of what follows, so its emails stay queued.
    'Unsent transfers refunded': await refundUnsentTransfers(services),
    'Unsent bank debits ended': await endUnsentDebits(services),
    'Deletion requests withdrawn': await withdrawOpenDeletions(services),
    'Plans paused': await pausePlansInDoubt(services, new Set(lost.flatMap(familyThatMayHavePaid))),
  };
  return { counts, lost };
}

const familyThatMayHavePaid = ({ kind, cashAccount, theirsCents }: Difference) =>
  cashAccount &&
  isFamilyCash(cashAccount) &&
  (kind === 'statement_unread' || (theirsCents ?? 0) < 0)
    ? [cashAccount]
    : [];
