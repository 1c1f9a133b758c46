import type { TaskList } from 'graphile-worker';
import { activityRoutes } from './features/activity/routes';
import { deleteOldLimitRequests } from './features/allowances/limit-requests';
import { convertDueLimits } from './features/allowances/monthly-limit';
import { limitRequestRoutes } from './features/allowances/routes';
import { mailAuthorization } from './features/banks/authorize-debit';
import { dispatchDueDebits } from './features/banks/dispatch-debits';
import { payDueProofs } from './features/banks/pay-proofs';
import { bankRoutes } from './features/banks/routes';
import { auditIfDue } from './features/books/audits';
import { totalLedgerIfDue } from './features/books/reports';
import { checkDueHolds } from './features/cards/check-due-holds';
import { deleteOldApprovals } from './features/cards/purchase-approvals';
import { cardRoutes } from './features/cards/routes';
import { scheduleRenewalsIfDue, syncDueCards } from './features/cards/sync-due-cards';
import { advanceDueDisputes } from './features/cases/advance-due-disputes';
import { caseRoutes } from './features/cases/routes';
import { refreshAgreementsIfDue } from './features/customers/agreements';
import { remindOfDueLogins, reportSecurityEvent } from './features/customers/partner-logins';
import { agreementRoutes } from './features/customers/routes';
import { sendDueCustomerUpdates } from './features/customers/send-due-updates';
import { mailDepositReceipt } from './features/documents/deposit-receipts';
import { mailStatement, scheduleStatementsIfDue } from './features/documents/mail-statements';
import { mailFinalReceipt, mailReceipt } from './features/documents/receipts';
import { documentRoutes } from './features/documents/routes';
import { deleteOldInvitations, mailInvitation } from './features/family/invite';
import { familyRoutes } from './features/family/routes';
import { pollDueIdentities } from './features/identity/attempts';
import { identityRoutes } from './features/identity/routes';
import { jarRoutes } from './features/jars/routes';
import {
  advanceDueDeletions,
  mailClosedAccountBalance,
} from './features/leaving/advance-due-deletions';
import { leavingRoutes } from './features/leaving/routes';
import { accountRoutes } from './features/membership/routes';
import { deliverNotices, forgetGoneDevices } from './features/notifications/deliver-notices';
import { deleteOldNotifications } from './features/notifications/inbox';
import { enqueuePooledNotices } from './features/notifications/notify';
import { notificationRoutes } from './features/notifications/routes';
import { challengeRoutes } from './features/partner-codes/routes';
import { deleteOldEvents, retryDueEvents } from './features/partner-events/webhook-inbox';
import { advanceDuePlans } from './features/plans/advance-due-plans';
import { endOutdatedAuthorizations, mailPlanAuthorization } from './features/plans/authorization';
import { planRoutes } from './features/plans/routes';
import { refreshDueRates } from './features/rates/recent-rates';
import { rateRoutes } from './features/rates/routes';
import { advanceDueDeposits } from './features/receiving/advance-due-deposits';
import { issueDueDetails } from './features/receiving/receiving-details';
import { partnerLoginRoutes, receivingRoutes } from './features/receiving/routes';
import { recipientRoutes } from './features/recipients/routes';
import { reconcileBankIfDue, reconcileIssuerIfDue } from './features/reconciliation/reconcile';
import { mergeOldAccruals } from './features/rewards/merge-accruals';
import { rewardRoutes } from './features/rewards/routes';
import { runDueRewards } from './features/rewards/run-due-rewards';
import { scheduleSettlementsIfDue, settleDueAccounts } from './features/settlement/settle';
import { passkeyRoutes, securityRoutes, signInRoutes } from './features/sign-in/routes';
import { deleteExpired } from './features/sign-in/sign-in';
import { advanceDueTransfers } from './features/transfers/advance-due-transfers';
import { discardUnusedQuotes } from './features/transfers/create-quote';
import { transferRoutes } from './features/transfers/routes';
import type { Services } from './services';

export const router = {
  signIn: signInRoutes,
  agreements: agreementRoutes,
  identity: identityRoutes,
  accounts: { ...accountRoutes, ...activityRoutes },
  receiving: receivingRoutes,
  banks: bankRoutes,
  jars: jarRoutes,
  recipients: recipientRoutes,
  transfers: transferRoutes,
  plans: planRoutes,
  rates: rateRoutes,
  documents: documentRoutes,
  cases: caseRoutes,
  challenges: { ...challengeRoutes, ...partnerLoginRoutes },
  cards: cardRoutes,
  family: familyRoutes,
  limitRequests: limitRequestRoutes,
  rewards: rewardRoutes,
  notifications: notificationRoutes,
  security: securityRoutes,
  passkeys: passkeyRoutes,
  leaving: leavingRoutes,
};

interface ScheduledTask {
  run: (services: Services, now: Date) => Promise<void>;
  /** Its statements can be long. So it has connections of its own, and is checked less often. */
  isBulk?: boolean;
}

/** Each task is safe to repeat, run late, or run on several servers at once. */
export const dueWork: ScheduledTask[] = [
  { run: advanceDueTransfers },
  { run: issueDueDetails },
  { run: payDueProofs },
  { run: dispatchDueDebits },
  { run: advanceDueDeposits },
  { run: pollDueIdentities },
  { run: sendDueCustomerUpdates },
  { run: remindOfDueLogins },
  { run: scheduleRenewalsIfDue, isBulk: true },
  { run: syncDueCards },
  { run: checkDueHolds },
  { run: advanceDueDisputes },
  { run: refreshDueRates },
  { run: convertDueLimits },
  { run: advanceDuePlans },
  { run: runDueRewards, isBulk: true },
  { run: advanceDueDeletions, isBulk: true },
  { run: retryDueEvents },
  { run: reconcileBankIfDue, isBulk: true },
  { run: reconcileIssuerIfDue, isBulk: true },
  { run: scheduleSettlementsIfDue, isBulk: true },
  { run: settleDueAccounts },
  { run: totalLedgerIfDue, isBulk: true },
  { run: auditIfDue, isBulk: true },
  { run: refreshAgreementsIfDue, isBulk: true },
  { run: scheduleStatementsIfDue, isBulk: true },
  { run: enqueuePooledNotices },
  { run: discardUnusedQuotes, isBulk: true },
  { run: deleteExpired, isBulk: true },
  { run: deleteOldInvitations, isBulk: true },
  { run: deleteOldLimitRequests, isBulk: true },
  { run: deleteOldApprovals, isBulk: true },
  { run: deleteOldNotifications, isBulk: true },
  { run: deleteOldEvents, isBulk: true },
  { run: mergeOldAccruals, isBulk: true },
];

/** The jobs that send email or pushes. */
export const messageJobsOf = (services: Services): TaskList => ({
  deliverNotices: (job) => deliverNotices(services, job),
  mailReceipt: (job) => mailReceipt(services, job),
  mailFinalReceipt: (job) => mailFinalReceipt(services, job),
  mailDepositReceipt: (job) => mailDepositReceipt(services, job),
  mailAuthorization: (job) => mailAuthorization(services, job),
  mailPlanAuthorization: (job) => mailPlanAuthorization(services, job),
  mailStatement: (job) => mailStatement(services, job),
  mailClosedAccountBalance: (job) => mailClosedAccountBalance(services, job),
  mailInvitation: (job) => mailInvitation(services, job),
});

export const jobsOf = (services: Services): TaskList => ({
  ...messageJobsOf(services),
  forgetGoneDevices: (job) => forgetGoneDevices(services, job),
  endOutdatedAuthorizations: (job) => endOutdatedAuthorizations(services, job),
  reportSecurityEvent: (job) => reportSecurityEvent(services, job),
});
