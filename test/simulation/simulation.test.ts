import { expect, test } from 'vitest';
import { simulate } from './simulate';

test('no cent is lost while partners time out, repeat themselves and run late', async () => {
  const { operations, faults, rewardsPaid } = await simulate({ seed: 1, steps: 2_000 });

  expect(rewardsPaid).toBeGreaterThan(0);
  expect(Object.keys({ ...operations.counts, ...faults.counts })).toEqual(
    expect.arrayContaining([
      'send: ok',
      'cancel: cancelled',
      'cancel: pending',
      'swipe: limit',
      'swipe: balance',
      'swipe: approved in part',
      'draw cash: approved',
      'pay a covered bill: approved',
      'deputy covers: over_own_limit',
      'draw cash: cash_limit',
      'end a dispute: won',
      'end a dispute: lost',
      'purchases raced for the last of the money',
      'close: ok',
      'move savings: ok',
      'automatic run: ok',
      'send a plan: ok',
      'give a code: ok',
      'spend the last pesos: approved',
      'credit from support: ok',
      'correct a balance: ok',
      'send to own wallet: ok',
      'debit returned after it was spent',
      'event: payout.returned',
      'createPayout timed out before acting',
      'createPayout timed out after acting',
      'event repeated',
      'event lost',
      'settle timed out after acting',
      'event: issuer.collected',
      'event overtaken by a later one',
    ]),
  );
}, 120_000);

test('a seed replays the same run, and another seed does not', async () => {
  const traces = [];
  for (const seed of [2, 2, 3]) traces.push((await simulate({ seed, steps: 300 })).trace);

  expect(traces[1]).toBe(traces[0]);
  expect(traces[2]).not.toBe(traces[0]);
});
