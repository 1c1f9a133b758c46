import type { Tx } from '../../platform/database';
import type { Clock } from '../../ports/clock';
import type { PartnerEvent } from '../../ports/partner-events';
import { applyCardEvent } from '../cards/apply-card-event';
import { applyCollection } from '../cards/apply-collection';
import { applyPurchaseEvent } from '../cards/apply-purchase-event';
import { applyApprovalEvent } from '../cards/purchase-approvals';
import { applyDisputeEvent } from '../cases/advance-due-disputes';
import { followPurchase } from '../cases/dispute-credits';
import { applyIdentityEvent } from '../identity/apply-identity-event';
import { applyAccountEvent } from '../receiving/apply-account-event';
import { applyDepositEvent } from '../receiving/apply-deposit-event';
import { applyPayoutReport } from '../transfers/apply-payout-report';

const payoutStates = {
  'payout.pending': 'pending',
  'payout.completed': 'completed',
  'payout.failed': 'failed',
  'payout.returned': 'returned',
} as const;

/** Passes an event to the feature that it concerns. Returns false if it could not be applied. */
export async function applyEvent(tx: Tx, clock: Clock, event: PartnerEvent): Promise<boolean> {
  if (event.type === 'anomaly' || event.type === 'unknown') return false;
  if (event.type === 'identity.decided') return applyIdentityEvent(tx, clock, event);
  if (event.type === 'account.changed') return applyAccountEvent(tx, clock, event);
  if (event.type === 'deposit.landed') return applyDepositEvent(tx, clock, event);
  if (event.type === 'issuer.collected') return applyCollection(tx, clock, event);
  if (event.type === 'card.changed') return applyCardEvent(tx, clock, event);
  if (event.type === 'approval.requested') return applyApprovalEvent(tx, clock, event);
  if (event.type === 'dispute.changed') return applyDisputeEvent(tx, clock, event);
  if (event.type === 'purchase.updated') {
    const isApplied = await applyPurchaseEvent(tx, clock, event);
    if (isApplied) await followPurchase(tx, clock, event);
    return isApplied;
  }
  return applyPayoutReport(tx, clock, { ...event, state: payoutStates[event.type] });
}
