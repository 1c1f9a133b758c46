import type { AccountStatus } from './access';
import { roomCents, type Allowance } from './allowance';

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

/** What a purchase amounted to after one change. */
export interface PurchaseStep extends PurchaseAmounts {
  at: string;
}

/** How we answered one of the card issuer's requests. */
export interface PurchaseAnswer {
  requestId: string;
  amountCents: number;
  reason: DeclineReason | null;
  /** Where several requests have one id: the id of this one's message, and which of them it was. */
  messageId?: string;
  ordinal?: number;
}

/** What the merchant has asked for, before any refund. */
export const chargedCents = ({ heldCents, clearedCents }: PurchaseAmounts) =>
  heldCents + clearedCents;

/** What a purchase takes from its month's limit. Refunds and credits free no more than it took. */
export const countedCents = (purchase: PurchaseAmounts & { creditedCents?: number }) =>
  Math.max(0, chargedCents(purchase) - purchase.refundedCents - (purchase.creditedCents ?? 0));

/** The state of a purchase's first row, which it has once any money was held or taken. */
export type FirstRowState = 'pending' | 'posted' | null;

/**
 * How a change to a purchase shows in Activity and on statements. The first row follows the hold
 * until the hold ends or the row's month does, when `closedCents` is what its statement shows. From
 * then on each difference is a row of its own: a change (`card`), or money back (`reversal`).
 */
export function purchaseRows(
  before: PurchaseAmounts & { firstRow: FirstRowState },
  after: PurchaseAmounts,
  closedCents?: number,
) {
  const [was, is] = [chargedCents(before), chargedCents(after)];
  const refund = after.refundedCents - before.refundedCents;
  const later = (cents: number) =>
    (
      [
        { type: is === 0 ? 'reversal' : 'card', cents },
        { type: refund > 0 ? 'reversal' : 'card', cents: refund },
      ] as const
    ).filter((row) => row.cents !== 0);
  if (before.firstRow === 'posted' || was + is === 0)
    return { first: null, later: later(was - is) };

  const state = after.heldCents > 0 ? 'pending' : 'posted';
  if (closedCents === undefined && is > 0)
    return { first: { state, cents: is, was } as const, later: later(0) };
  // Released in full, or on a closed statement, the first row keeps the amount that it has.
  const cents = closedCents ?? was;
  return { first: { state, cents, was: cents } as const, later: later(was - is) };
}

const untouched = { heldCents: 0, clearedCents: 0, refundedCents: 0 };

/** What one step of a purchase's timeline did, and the amount to name with it. */
export function purchaseChangeOf(step: PurchaseAmounts, before: PurchaseAmounts = untouched) {
  const refunded = step.refundedCents - before.refundedCents;
  if (refunded !== 0)
    return {
      change: refunded > 0 ? 'refunded' : 'refund_undone',
      cents: Math.abs(refunded),
    } as const;
  if (chargedCents(step) === 0) return { change: 'released', cents: chargedCents(before) } as const;
  if (step.clearedCents !== before.clearedCents)
    return { change: 'charged', cents: step.clearedCents } as const;
  return { change: before.heldCents > 0 ? 'hold_changed' : 'held', cents: step.heldCents } as const;
}
