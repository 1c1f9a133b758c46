import type { Transaction } from '../contract/activity';
import { plusBusinessDays, plusDays, type IsHoliday } from './days';

export const caseKinds = [
  'not_received',
  'wrong_amount',
  'not_mine',
  'stop',
  'held_deposit',
  'frozen_account',
  'urgent',
  'other',
] as const;
export type CaseKind = (typeof caseKinds)[number];

/** A case of these kinds about a card purchase becomes a dispute with the card's issuer. */
export const disputedKinds = ['not_received', 'wrong_amount', 'not_mine'] as const;
export type DisputedKind = (typeof disputedKinds)[number];

type Subject = Pick<Transaction, 'rail' | 'depositState' | 'transfer'>;

/** The kinds of support case allowed for a transaction, or for the account if given null. */
export function caseKindsFor(subject: Subject | null): CaseKind[] {
  if (!subject) return ['frozen_account', 'urgent', 'other'];
  if (subject.rail === 'jar') return ['other'];
  return subject.depositState === 'held'
    ? ['held_deposit']
    : ['not_received', 'wrong_amount', 'not_mine', 'stop', 'other'];
}

/** For how many days after a transaction a problem with it can be reported. */
export function reportDaysFor({ rail, transfer }: Subject): number {
  if (transfer) return 180;
  return rail === 'card' ? 120 : Infinity;
}

export function caseDeadline(
  { kind, aboutTransfer, openedOn }: { kind: CaseKind; aboutTransfer: boolean; openedOn: string },
  isHoliday: IsHoliday,
): string {
  if (kind === 'urgent') return openedOn;
  if (kind === 'stop') return plusBusinessDays(openedOn, 3, isHoliday);
  return aboutTransfer && (kind === 'not_received' || kind === 'wrong_amount')
    ? plusDays(openedOn, 90)
    : plusBusinessDays(openedOn, 10, isHoliday);
}

export const isDisputed = ({ type, state }: Pick<Transaction, 'type' | 'state'>, kind?: CaseKind) =>
  type === 'card' && state !== 'declined' && disputedKinds.some((each) => each === kind);
