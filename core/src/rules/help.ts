import type { Transaction } from '../contract/accounts';
import { plusBusinessDays, plusDays } from './days';

export const caseKinds = [
  'not_received',
  'wrong_amount',
  'not_mine',
  'stop',
  'held_deposit',
  'frozen_account',
  'other',
] as const;
export type CaseKind = (typeof caseKinds)[number];

type Subject = Pick<Transaction, 'rail' | 'state' | 'transfer'>;

/** What can be reported of a transaction, or without one, of the account. */
export function caseKindsFor(subject: Subject | null): CaseKind[] {
  if (!subject) return ['frozen_account', 'other'];
  return subject.state === 'held'
    ? ['held_deposit']
    : ['not_received', 'wrong_amount', 'not_mine', 'stop'];
}

/** For how many days after a transaction a report of it is taken. */
export function reportDaysFor({ rail, transfer }: Subject): number {
  if (transfer) return 180;
  return rail === 'card' ? 120 : Infinity;
}

/** The day by which a case is answered. */
export function caseDeadline(kind: CaseKind, subject: Subject | null, openedOn: string): string {
  if (kind === 'stop') return plusBusinessDays(openedOn, 3);
  return subject?.transfer && kind !== 'not_mine'
    ? plusDays(openedOn, 90)
    : plusBusinessDays(openedOn, 10);
}
