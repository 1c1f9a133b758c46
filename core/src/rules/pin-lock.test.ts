import { expect, test } from 'vitest';
import { pinLockMinutes } from './pin-lock';

test('the lock starts at the fifth miss and grows to a day', () => {
  expect([4, 5, 6, 7, 9, 10, 1_000].map(pinLockMinutes)).toEqual([0, 1, 5, 25, 625, 1_440, 1_440]);
});
