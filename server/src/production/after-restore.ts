import { dueWork, messageJobsOf } from '../all-features';
import { enqueuePooledNotices } from '../features/notifications/notify';
import { advanceDuePlans } from '../features/plans/advance-due-plans';
import { checkDuePlans, skipDuePlans } from '../features/plans/after-restore';
import type { Difference } from '../features/reconciliation/differences';
import { reconcileNow } from '../features/reconciliation/reconcile';
import { settleDueAccounts } from '../features/settlement/settle';
import { advanceDueTransfers } from '../features/transfers/advance-due-transfers';
import { refundUnsentTransfers } from '../features/transfers/cancel-transfer';
import { isFamilyCash } from '../ledger/cash-accounts';
import { dropJobs } from '../platform/jobs';
import type { Services } from '../services';

/** These move cash, so they wait until an operator has booked the differences and started the servers. */
const leftToServers: unknown[] = [advanceDueTransfers, advanceDuePlans, settleDueAccounts];

/**
 * A backup lacks what happened after it was taken, so a server would do that work again. This does it first,
 * without sending anything. `lost` lists the movements of cash that only the partners now know of.
 */
export async function catchUpAfterRestore(services: Services) {
  const { db, clock } = services;
  const lost = await reconcileNow(services);
  for (const { run } of dueWork) if (!leftToServers.includes(run)) await run(services, clock.now());
  await checkDuePlans(services);
  await enqueuePooledNotices(services);
  const droppedJobs = await dropJobs(db, Object.keys(messageJobsOf(services)));

  // People have not been told of what follows, so its emails stay queued.
  const refundedTransfers = await refundUnsentTransfers(services);
  const skippedPlans = await skipDuePlans(services, new Set(lost.flatMap(familyThatPaid)));
  return { droppedJobs, refundedTransfers, skippedPlans, lost };
}

const familyThatPaid = ({ cashAccount, theirsCents }: Difference) =>
  cashAccount && isFamilyCash(cashAccount) && (theirsCents ?? 0) < 0 ? [cashAccount] : [];
