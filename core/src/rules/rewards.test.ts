import { expect, test } from 'vitest';
import { dailyRewardMicros } from './rewards';

test.each([
  [10_000_00, 821_917],
  [3_650_00, 300_000],
  [1, 0],
  [-500_00, 0],
])('a balance of %i cents earns %i micros a day at 3%', (balanceCents, micros) => {
  expect(dailyRewardMicros(balanceCents, '0.030000')).toBe(micros);
});
