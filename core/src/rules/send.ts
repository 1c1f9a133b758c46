import type { Refusal } from '../refusals';
import { roomCents, type Allowance } from './family';
import { sumOfTotals, type Figures } from './quote';

export const MIN_SEND_CENTS = 1_00;
export const MAX_SEND_CENTS = 5_000_00;
export const DAILY_CAP_CENTS = 10_000_00;
export const DAILY_CAP_HOURS = 24;
export const LONGEST_NOTE = 140;

export const accountStatuses = ['active', 'frozen', 'closed'] as const;
export type AccountStatus = (typeof accountStatuses)[number];

/** All that decides how much one person can send from one account now. */
export interface SendingPosition {
  status: AccountStatus;
  allowance: Allowance;
  balanceCents: number;
  feeCents: number;
  /** Where it is not $1: the partner's minimum is higher, or this is a closing payout. */
  minCents?: number;
  /** Sent from all their accounts within the cap's window, without fees and reversed sends. */
  sentCents: number;
  /** When the oldest of those sends leaves the window. */
  freesAt: Date;
}

export function sizeRefusal(sourceCents: number, minCents = MIN_SEND_CENTS): Refusal | null {
  if (sourceCents < minCents) return { code: 'amount_too_small', minCents };
  return sourceCents > MAX_SEND_CENTS
    ? { code: 'amount_too_large', maxCents: MAX_SEND_CENTS }
    : null;
}

/** Why this send may not go, or null when it may. */
export function sendRefusal(sourceCents: number, position: SendingPosition): Refusal | null {
  const { status, balanceCents, feeCents, sentCents, freesAt, minCents } = position;
  const leftCents = DAILY_CAP_CENTS - sentCents;
  const room = roomCents(position.allowance);

  if (status !== 'active') return { code: 'account_frozen' };
  const wrongSize = sizeRefusal(sourceCents, minCents);
  if (wrongSize) return wrongSize;
  if (sourceCents + feeCents > room) return { code: 'monthly_limit', leftCents: Math.max(room, 0) };
  if (sourceCents + feeCents > balanceCents) return { code: 'insufficient_balance', feeCents };
  if (sourceCents > leftCents) {
    return { code: 'daily_cap', leftCents, freesAt: freesAt.toISOString() };
  }
  return null;
}

/** The position once these sends have gone. */
export function positionAfter(position: SendingPosition, sends: Figures[]): SendingPosition {
  const cents = sumOfTotals(sends);
  return {
    ...position,
    allowance: { ...position.allowance, spentCents: position.allowance.spentCents + cents },
    balanceCents: position.balanceCents - cents,
    sentCents: sends.reduce((sent, { sourceCents }) => sent + sourceCents, position.sentCents),
  };
}

/** The most that may go in one send, or null when nothing may. */
export function maxSourceCents(position: SendingPosition): number | null {
  const { balanceCents, feeCents, sentCents } = position;
  const spendable = Math.min(balanceCents, roomCents(position.allowance));
  const most = Math.min(MAX_SEND_CENTS, spendable - feeCents, DAILY_CAP_CENTS - sentCents);
  return sendRefusal(most, position) ? null : most;
}
