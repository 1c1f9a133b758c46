import type { Refusal } from '../refusals';
import type { AccountStatus } from './access';

/** We pay a bank account this much, with a code in the description, so that its owner can prove it is theirs. */
export const PROOF_CENTS = 1_00;
export const PROOF_TRIES = 5;
export const MAX_BANKS_A_YEAR = 3;
const MIN_DEBIT_CENTS = 1_00;

/** A bank can return a debit as unauthorized for this long. */
export const DEBIT_DISPUTE_DAYS = 60;

/** Why a debit added no money, or was taken back. */
export const debitReturnReasons = [
  'insufficient_funds',
  'account_closed',
  'account_invalid',
  'stopped',
  'unauthorized',
  'cancelled',
  'not_started',
  'other',
] as const;

export type DebitReturnReason = (typeof debitReturnReasons)[number];

/** After these, the partner takes nothing more from that bank account. */
export const accountEndingReturns = ['account_closed', 'account_invalid'] as const;

/** These debits never reached the bank. */
export const unsentDebitReasons = ['cancelled', 'not_started'] as const;

export interface DebitContext {
  status: AccountStatus;
  /** True after a return as unauthorized, until an operator allows debits again. */
  isStopped: boolean;
  /** What is left of the limit for the last 24 hours. */
  leftCents: number;
  dailyLimitCents: number;
}

export function debitRefusal(
  amountCents: number,
  { status, isStopped, leftCents, dailyLimitCents }: DebitContext,
): Refusal | null {
  if (status !== 'active') return { code: 'account_frozen' };
  if (isStopped) return { code: 'debits_stopped' };
  if (amountCents < MIN_DEBIT_CENTS) return { code: 'amount_too_small', minCents: MIN_DEBIT_CENTS };
  return amountCents > leftCents ? { code: 'debit_limit', leftCents, dailyLimitCents } : null;
}

/** `Chase •••• 6789`. */
export const bankLabelOf = ({ name, accountNumber }: { name: string; accountNumber: string }) =>
  `${name} •••• ${accountNumber.slice(-4)}`;
