import type { AccountStatus } from './access';
import { remainingLimitCents, type Allowance } from './allowances';
import type { BlockableCategory, Category } from './categories';

export const cardStates = ['ordered', 'active', 'frozen', 'cancelled'] as const;
export type CardState = (typeof cardStates)[number];

export const cardPinStates = ['unset', 'set', 'blocked'] as const;
export type CardPinState = (typeof cardPinStates)[number];

/** Our own reasons to decline, in the order that they are checked. */
const ownDeclineReasons = [
  'cancelled',
  'not_activated',
  'frozen',
  'blocked',
  'cash_limit',
  'limit',
  'balance',
] as const;
export type OwnDeclineReason = (typeof ownDeclineReasons)[number] | 'network';

/** The issuer declines for the others without asking us. `network` is any reason of its that has no name here. */
export const declineReasons = [
  ...ownDeclineReasons,
  'expired',
  'wrong_pin',
  'pin_blocked',
  'wrong_cvv',
  'wrong_expiry',
  'network',
] as const;
export type DeclineReason = (typeof declineReasons)[number];

export const CASH_LIMIT_HOURS = 24;

export interface Attempt {
  amountCents: number;
  /** The part that is drawn as cash, with the machine's surcharge. */
  cashCents: number;
  category: Category;
  isOnline?: boolean;
}

interface CardContext extends Allowance {
  cardState: CardState;
  accountStatus: AccountStatus;
  balanceCents: number;
  blockedCategories: BlockableCategory[];
  cashLeftCents: number;
}

/** Why a card cannot be used for anything, or null if it can. */
export function unusableReasonFor({
  cardState,
  accountStatus,
}: Pick<CardContext, 'cardState' | 'accountStatus'>) {
  if (cardState === 'cancelled') return 'cancelled';
  if (cardState === 'ordered') return 'not_activated';
  return cardState === 'frozen' || accountStatus !== 'active' ? 'frozen' : null;
}

function isOfKind({ category, cashCents, isOnline }: Attempt, kind: BlockableCategory) {
  if (kind === 'online') return isOnline;
  return kind === category || (kind === 'cash' && cashCents > 0);
}

/** The first reason to decline a purchase, or null to approve it. */
export function declineReasonFor(attempt: Attempt, context: CardContext): OwnDeclineReason | null {
  const { amountCents, cashCents } = attempt;
  const unusable = unusableReasonFor(context);
  if (unusable) return unusable;
  if (context.blockedCategories.some((kind) => isOfKind(attempt, kind))) return 'blocked';
  if (cashCents > Math.max(context.cashLeftCents, 0)) return 'cash_limit';
  if (amountCents > remainingLimitCents(context)) return 'limit';
  return amountCents > context.balanceCents ? 'balance' : null;
}

type Spender = Allowance & { balanceCents: number; seesBalance: boolean };

/** What a holder may be told that they can spend. Undefined if only a balance that is hidden from them limits it. */
export function availableCentsFor(holder: Spender): number | undefined {
  const cents = Math.min(
    remainingLimitCents(holder),
    holder.seesBalance ? holder.balanceCents : Infinity,
  );
  return cents === Infinity ? undefined : Math.max(cents, 0);
}

/** How much of a purchase that is too large can still be approved. It is 0 if that would reveal a hidden balance. */
export function partialCentsFor(holder: Spender): number {
  const cents = availableCentsFor(holder) ?? 0;
  return cents <= holder.balanceCents ? cents : 0;
}

export const disputeStates = ['waiting', 'filed', 'stalled', 'won', 'lost', 'refunded'] as const;
export type DisputeState = (typeof disputeStates)[number];

export const isUndecided = ({ state }: { state: DisputeState }) =>
  state === 'waiting' || state === 'filed' || state === 'stalled';

export interface PurchaseAmounts {
  heldCents: number;
  clearedCents: number;
  refundedCents: number;
}

export interface PurchaseStep extends PurchaseAmounts {
  at: string;
}

export interface PurchaseAnswer {
  requestId: string;
  amountCents: number;
  reason: OwnDeclineReason | null;
  /** Set if `amountCents` is only part of what was asked for. */
  isPartial?: boolean;
  /** Set when several requests share a `requestId`: this request's own webhook id. */
  messageId?: string;
  /** Its position among the requests that share its `requestId`. */
  ordinal?: number;
}

/** The total that the merchant has held or charged, before any refund. */
export const chargedCents = ({ heldCents, clearedCents }: PurchaseAmounts) =>
  heldCents + clearedCents;

/** How much of the monthly limit a purchase uses. Refunds, credits and a cover never take it below 0. */
export const countedCents = (
  purchase: PurchaseAmounts & { creditedCents?: number; coveredCents?: number },
) =>
  Math.max(
    0,
    chargedCents(purchase) -
      purchase.refundedCents -
      (purchase.creditedCents ?? 0) -
      (purchase.coveredCents ?? 0),
  );

/** The state of a purchase's main row in Activity. Null until money is held or charged. */
export type FirstRowState = 'pending' | 'posted' | null;

/**
 * Works out the Activity rows for a change to a purchase.
 * The first row is updated in place while it is pending and its month is open. Once the month has
 * ended, `closedCents` is the amount on that month's statement, and the row keeps it.
 * Any other difference becomes a later row: a change (`card`), or money back (`reversal`).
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
  // The first row keeps its amount if the hold was released in full, or its month has ended.
  const cents = closedCents ?? was;
  return { first: { state, cents, was: cents } as const, later: later(was - is) };
}

const untouched = { heldCents: 0, clearedCents: 0, refundedCents: 0 };

/** Names the change between two steps of a purchase's timeline, with the amount to show for it. */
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
