import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { isReversed, stateAfterReport, transferStates } from './transfer-states';

test.each([
  ['pending', 'pending', 'processing'],
  ['pending', 'completed', 'completed'],
  ['processing', 'failed', 'failed'],
  ['completed', 'pending', 'stale'],
  ['completed', 'failed', 'conflict'],
  ['completed', 'returned', 'returned'],
  ['returned', 'completed', 'stale'],
  ['cancelled', 'completed', 'paid_late'],
  ['failed', 'completed', 'paid_late'],
])('a %s transfer reported %s is %s', (state, report, next) => {
  expect(stateAfterReport({ state, cancelRequested: false }, report)).toBe(next);
});

test('after Cancel, a failure is a cancellation and a delivery is still a delivery', () => {
  const cancelling = { state: 'pending', cancelRequested: true };
  expect(stateAfterReport(cancelling, 'failed')).toBe('cancelled');
  expect(stateAfterReport(cancelling, 'completed')).toBe('completed');
});

test('no order of reports repeats a state or moves a refunded transfer', () => {
  const reports = fc.array(fc.constantFrom('pending', 'completed', 'failed', 'returned'));
  fc.assert(
    fc.property(reports, fc.boolean(), (sequence, cancelRequested) => {
      const states = ['pending'];
      for (const report of sequence) {
        const next = stateAfterReport({ state: states.at(-1), cancelRequested }, report);
        if (transferStates.includes(next)) states.push(next);
      }
      expect([...new Set(states)]).toEqual(states);
      expect(states.slice(0, -1).filter(isReversed)).toEqual([]);
    }),
    { seed: 20_270_314, numRuns: 1_000 },
  );
});
