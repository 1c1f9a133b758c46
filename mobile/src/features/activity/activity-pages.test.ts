import type { Transaction } from '@family/core';
import { expect, test } from 'vitest';
import { heldPage, pageAfter, type Page } from './activity-pages';

const row = (id: string, more?: Partial<Transaction>): Transaction => ({
  id,
  refId: id,
  accountId: '',
  userId: '',
  type: 'card',
  rail: 'card',
  state: 'posted',
  amountCents: -1_00,
  originalMinor: null,
  originalCurrency: null,
  counterparty: '',
  declineReason: null,
  memberName: null,
  occurredAt: '',
  transfer: null,
  ...more,
});

const page = (...items: Transaction[]): Page => ({
  items,
  nextCursor: `after ${items.at(-1)?.id}`,
});

/** The second page, once `newest` has arrived above the two pages that are held. */
function secondPage(newest: Transaction, third: Transaction) {
  const first = page(newest, row('a'));
  const next = pageAfter(first, [first]);
  return next && heldPage([page(row('a'), row('b')), page(third, row('d'))], next);
}

test('a settled page is kept, and takes in the rows that were pushed down', () => {
  expect(secondPage(row('new'), row('c'))).toEqual(page(row('b'), row('c'), row('d')));
});

test('a page with a pending row is read again', () => {
  expect(secondPage(row('new'), row('c', { state: 'pending' }))).toBeUndefined();
});

test('a page with a send that has just been returned is read again', () => {
  const transfer = { state: 'completed', nickname: null, institution: null } as const;
  const reversal = row('new', { type: 'reversal', refId: 'c' });
  expect(secondPage(reversal, row('c', { type: 'send', transfer }))).toBeUndefined();
});
