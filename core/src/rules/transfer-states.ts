export const openTransferStates = ['pending', 'processing'] as const;
/** The states in which the amount and the fee have been refunded to the sender. */
export const reversedTransferStates = ['failed', 'cancelled', 'returned'] as const;
export const transferStates = [
  ...openTransferStates,
  'completed',
  ...reversedTransferStates,
] as const;

export type TransferState = (typeof transferStates)[number];

export const failureReasons = [
  'account_not_found',
  'account_closed',
  'name_mismatch',
  'recipient_limit',
  'not_started',
  'our_fault',
  'not_authorized',
  'price_moved',
  'declined',
  'agreements_needed',
  'sender_unverified',
  'stopped',
  'other',
] as const;

export type FailureReason = (typeof failureReasons)[number];

/** Whether sending again would fail the same way until the recipient's details are corrected. */
export const isCausedByWrongDetails = (reason: FailureReason | null) =>
  reason === 'account_not_found' || reason === 'account_closed' || reason === 'name_mismatch';

export const isOpen = (state: TransferState) => openTransferStates.some((open) => open === state);

export const isReversed = (state: TransferState) =>
  reversedTransferStates.some((reversed) => reversed === state);

export const payoutStates = ['pending', 'completed', 'failed', 'returned'] as const;
export type PayoutState = (typeof payoutStates)[number];

/**
 * A `stale` report came late or twice, and is ignored. A `conflict` needs an operator. `paid_late`
 * means that the partner delivered a transfer that we had already refunded.
 */
type Next = Exclude<TransferState, 'pending'> | 'stale' | 'conflict' | 'paid_late';

// prettier-ignore
const onReport: Record<TransferState, Record<PayoutState, Next>> = {
  pending:    { pending: 'processing', completed: 'completed', failed: 'failed',   returned: 'returned' },
  processing: { pending: 'stale',      completed: 'completed', failed: 'failed',   returned: 'returned' },
  completed:  { pending: 'stale',      completed: 'stale',     failed: 'conflict', returned: 'returned' },
  returned:   { pending: 'stale',      completed: 'stale',     failed: 'stale',    returned: 'stale' },
  failed:     { pending: 'stale',      completed: 'paid_late', failed: 'stale',    returned: 'stale' },
  cancelled:  { pending: 'stale',      completed: 'paid_late', failed: 'stale',    returned: 'stale' },
};

export function stateAfterReport(
  transfer: { state: TransferState; cancelRequested: boolean },
  report: PayoutState,
): Next {
  const next = onReport[transfer.state][report];
  const asWished = next === 'failed' && transfer.state === 'pending' && transfer.cancelRequested;
  return asWished ? 'cancelled' : next;
}

/** Whether a send failed for wrong details, and a new one to the same account would fail too. */
export const needsCorrection = (
  reason: FailureReason | null,
  { nameChanged }: { nameChanged: boolean },
) => isCausedByWrongDetails(reason) && !(reason === 'name_mismatch' && nameChanged);
