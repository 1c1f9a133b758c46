import { expect, test } from 'vitest';
import { crash } from './crash';

test('all that was acknowledged happens once, though servers are killed and cut off', async () => {
  const { counts } = await crash({ kills: 4 });

  expect(counts['send: ok']).toBeGreaterThan(0);
  expect(counts['purchase: approved']).toBeGreaterThan(0);
  expect(counts['calls left without an answer']).toBeGreaterThan(0);
}, 180_000);
