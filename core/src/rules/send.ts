import type { Refusal } from '../refusals';
import type { AccountStatus } from './access';
import { remainingLimitCents, type Allowance } from './allowances';

export const MIN_SEND_CENTS = 1_00;
export const MAX_SEND_CENTS = 5_000_00;
export const DAILY_CAP_CENTS = 10_000_00;
export const DAILY_CAP_HOURS = 24;
export const MAX_NOTE_LENGTH = 140;

/** How long an unusually large closing payout waits, so the owner can cancel a fraudulent one. */
export const LARGE_CLOSING_WAIT_HOURS = 48;

/** Everything that decides how much one person can send from one account now. */
export interface SendContext {
  status: AccountStatus;
  allowance: Allowance;
  balanceCents: number;
  /** A closing payout has no maximum, and neither the monthly limit nor the daily cap applies. */
  closing?: boolean;

  /** The total sent from all their accounts in the last 24 hours, less fees and refunds. */
  sentCents: number;
  /** When the oldest of those sends stops counting toward the daily cap. */
  freesAt: Date;
}

export function sizeRefusal(
  sourceCents: number,
  { minCents = MIN_SEND_CENTS, closing }: { minCents?: number; closing?: boolean } = {},
): Refusal | null {
  if (sourceCents < minCents) return { code: 'amount_too_small', minCents };
  return sourceCents > MAX_SEND_CENTS && !closing
    ? { code: 'amount_too_large', maxCents: MAX_SEND_CENTS }
    : null;
}

interface Send {
  sourceCents: number;
  feeCents: number;
  /** The minimum, if it is not $1: the corridor's may be higher, and a closing payout's lower. */
  minCents?: number;
  /** A refusal that was decided elsewhere, such as for a bank that the partner cannot pay. */
  obstacle?: Refusal | null;
  recipientName?: string;
}

/**
 * Checks sends that must all go together, and gives a refusal or null for each. A refusal about one
 * send names its recipient. A refusal about the total is put on the last send.
 */
export function sendRefusals(sends: Send[], context: SendContext): (Refusal | null)[] {
  return sends.map(({ sourceCents, minCents, obstacle, recipientName }, index) => {
    if (!obstacle && context.status !== 'active') return { code: 'account_frozen' };
    const own = obstacle ?? sizeRefusal(sourceCents, { minCents, closing: context.closing });
    if (own) return sends.length > 1 ? { ...own, recipientName } : own;
    return index === sends.length - 1 ? totalRefusal(sends, context) : null;
  });
}

/** Why this send may not go, or null when it may. */
export const sendRefusal = (sourceCents: number, context: SendContext & { feeCents: number }) =>
  sendRefusals([{ sourceCents, feeCents: context.feeCents }], context)[0] ?? null;

function totalRefusal(sends: Send[], context: SendContext): Refusal | null {
  const { closing, balanceCents, sentCents, freesAt } = context;
  const sourceCents = sends.reduce((cents, send) => cents + send.sourceCents, 0);
  const feeCents = sends.reduce((cents, send) => cents + send.feeCents, 0);
  const room = closing ? Infinity : remainingLimitCents(context.allowance);
  const leftCents = closing ? Infinity : DAILY_CAP_CENTS - sentCents;

  if (sourceCents + feeCents > room) return { code: 'monthly_limit', leftCents: Math.max(room, 0) };
  if (sourceCents + feeCents > balanceCents) return { code: 'insufficient_balance', feeCents };
  if (sourceCents > leftCents)
    return { code: 'daily_cap', leftCents, freesAt: freesAt.toISOString() };
  return null;
}

/** The most that may go in one send, or null when nothing may. */
export function maxSourceCents(
  context: SendContext & { feeCents: number; maxCents?: number },
): number | null {
  const { balanceCents, feeCents, sentCents, maxCents = Infinity } = context;
  const spendable = Math.min(balanceCents, remainingLimitCents(context.allowance));
  const most = Math.min(
    MAX_SEND_CENTS,
    maxCents,
    spendable - feeCents,
    DAILY_CAP_CENTS - sentCents,
  );
  return sendRefusal(most, context) ? null : most;
}

export const isLargeClosingPayout = (send: { closing: boolean; sourceCents: number }) =>
  send.closing && send.sourceCents > MAX_SEND_CENTS;
