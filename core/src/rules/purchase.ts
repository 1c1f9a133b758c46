import { roomCents, type Allowance } from './family';
import type { AccountStatus } from './send';

export const cardStates = ['ordered', 'active', 'frozen', 'cancelled'] as const;
export type CardState = (typeof cardStates)[number];

/** `network` is for a decline that was not our decision. */
export const declineReasons = ['frozen', 'limit', 'balance', 'network'] as const;
export type DeclineReason = (typeof declineReasons)[number];

interface CardPosition extends Allowance {
  cardState: CardState;
  accountStatus: AccountStatus;
  balanceCents: number;
}

/** The first reason to decline a purchase, or null to approve it. */
export function declineReasonFor(
  amountCents: number,
  position: CardPosition,
): DeclineReason | null {
  if (position.cardState !== 'active' || position.accountStatus !== 'active') return 'frozen';
  if (amountCents > roomCents(position)) return 'limit';
  return amountCents > position.balanceCents ? 'balance' : null;
}

export interface PurchaseAmounts {
  heldCents: number;
  clearedCents: number;
  refundedCents: number;
}

/** What a purchase takes from its month's limit. A refund gives back no more than was taken. */
export const countedCents = ({ heldCents, clearedCents, refundedCents }: PurchaseAmounts) =>
  Math.max(0, heldCents + clearedCents - refundedCents);

/** The state of a purchase's first row, which it has once any money was held or taken. */
export type FirstRowState = 'pending' | 'posted' | null;

/**
 * How a change to a purchase shows in Activity. Its first row follows the hold, and posts when the
 * hold ends. From then on each difference is a row of its own, of signed cents.
 */
export function purchaseRows(
  before: PurchaseAmounts & { firstRow: FirstRowState },
  after: PurchaseAmounts,
) {
  const was = before.heldCents + before.clearedCents;
  const is = after.heldCents + after.clearedCents;
  const refund = after.refundedCents - before.refundedCents;
  const later = (cents: number) => [cents, refund].filter((each) => each !== 0);

  if (before.firstRow === 'posted' || was + is === 0)
    return { first: null, later: later(was - is) };
  // Released in full, it posts as it stood, beside the reversal that undoes it.
  if (is === 0) return { first: { state: 'posted', cents: was, was } as const, later: later(was) };
  return {
    first: { state: after.heldCents > 0 ? 'pending' : 'posted', cents: is, was } as const,
    later: later(0),
  };
}
