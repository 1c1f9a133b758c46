import type { TaskList } from 'graphile-worker';
import { accountRoutes } from './features/accounts/routes';
import { cardRoutes } from './features/cards/routes';
import { syncDueCards } from './features/cards/sync-due-cards';
import { caseRoutes } from './features/cases/routes';
import { challengeRoutes } from './features/challenges/routes';
import { mailReceipt } from './features/documents/receipts';
import { documentRoutes } from './features/documents/routes';
import { forgetOldInvitations } from './features/family/invite';
import { forgetOldLimitRequests } from './features/family/limit-requests';
import { mailInvitation } from './features/family/mail-invitation';
import { convertDueLimits } from './features/family/monthly-limit';
import { familyRoutes, limitRequestRoutes } from './features/family/routes';
import { identityRoutes } from './features/identity/routes';
import { notificationRoutes } from './features/inbox/routes';
import { advanceDueDeletions } from './features/leaving/advance-due-deletions';
import { mailClosedAccountBalance } from './features/leaving/mail-closed-account-balance';
import { leavingRoutes } from './features/leaving/routes';
import { refreshDueRates } from './features/membership/recent-rates';
import { deliverNotices, forgetGoneDevices } from './features/notifications/deliver-notices';
import { enqueuePooledNotices } from './features/notifications/notify';
import { retryDueEvents } from './features/partner-events/take-event';
import { offerDuePlans } from './features/plans/offer-plans';
import { planRoutes } from './features/plans/routes';
import { issueDueDetails } from './features/receiving/issue-due-details';
import { receivingRoutes } from './features/receiving/routes';
import { sweepDueDeposits } from './features/receiving/sweep-due-deposits';
import { recipientRoutes } from './features/recipients/routes';
import { rewardRoutes } from './features/rewards/routes';
import { runDueRewards } from './features/rewards/run-due-rewards';
import { securityRoutes } from './features/security/routes';
import { forgetExpired } from './features/sign-in/forget-expired';
import { signInRoutes } from './features/sign-in/routes';
import { advanceDueTransfers } from './features/transfers/advance-due-transfers';
import { discardUnusedQuotes } from './features/transfers/create-quote';
import { transferRoutes } from './features/transfers/routes';
import type { Services } from './services';

export const router = {
  signIn: signInRoutes,
  identity: identityRoutes,
  accounts: accountRoutes,
  receiving: receivingRoutes,
  recipients: recipientRoutes,
  transfers: transferRoutes,
  plans: planRoutes,
  documents: documentRoutes,
  cases: caseRoutes,
  challenges: challengeRoutes,
  cards: cardRoutes,
  family: familyRoutes,
  limitRequests: limitRequestRoutes,
  rewards: rewardRoutes,
  notifications: notificationRoutes,
  security: securityRoutes,
  leaving: leavingRoutes,
};

/**
 * The scheduled tasks. Each is safe to repeat, to run late, and to run on several servers at once.
 */
export const dueWork = [
  advanceDueTransfers,
  issueDueDetails,
  sweepDueDeposits,
  syncDueCards,
  refreshDueRates,
  convertDueLimits,
  offerDuePlans,
  runDueRewards,
  advanceDueDeletions,
  retryDueEvents,
  enqueuePooledNotices,
  discardUnusedQuotes,
  forgetExpired,
  forgetOldInvitations,
  forgetOldLimitRequests,
];

export const jobsOf = (services: Services): TaskList => ({
  deliverNotices: (job) => deliverNotices(services, job),
  forgetGoneDevices: (job) => forgetGoneDevices(services, job),
  mailReceipt: (job) => mailReceipt(services, job),
  mailClosedAccountBalance: (job) => mailClosedAccountBalance(services, job),
  mailInvitation: (job) => mailInvitation(services, job),
});
