import type { Transaction } from '@family/core';
import { expect, test } from 'vitest';
import { cachedPage, pageAfter, type Page } from './activity-pages';

const row = (id: string, more?: Partial<Transaction>): Transaction => ({
  id,
  refId: id,
  reference: '',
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
  category: null,
  note: null,
  memo: null,
  payerName: null,
  memberName: null,
  occurredAt: '',
  transfer: null,
  depositState: null,
  depositNeeds: null,
  depositCancelled: false,
  undone: null,
  original: null,
  ...more,
});

const page = (items: Transaction[], historyVersion = '1'): Page => ({
  items,
  nextCursor: `after ${items.at(-1)?.id}`,
  historyVersion,
});

/** The second page, after a new row has arrived above two cached pages. */
function secondPage(third: Transaction, historyVersion?: string) {
  const next = pageAfter(page([row('new'), row('a')], historyVersion));
  return next && cachedPage([page([row('a'), row('b')]), page([third, row('d')])], next);
}

test('a settled page is kept, and takes in the rows that were pushed down', () => {
  expect(secondPage(row('c'))).toEqual(page([row('b'), row('c'), row('d')]));
});

test('a page with a pending row is read again', () => {
  expect(secondPage(row('c', { state: 'pending' }))).toBeUndefined();
});

test('every page is read again once an old row has changed', () => {
  expect(secondPage(row('c'), '2')).toBeUndefined();
});
