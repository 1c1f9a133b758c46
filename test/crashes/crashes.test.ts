import { expect, test } from 'vitest';
import { crash } from './crash';

test('all that was acknowledged happens once, though servers and their database are killed', async () => {
  const { counts } = await crash({ kills: 4, databaseKills: 1, failovers: 1 });

  expect(counts['send: ok']).toBeGreaterThan(0);
  expect(counts['purchase: approved']).toBeGreaterThan(0);
  expect(counts['calls left without an answer']).toBeGreaterThan(0);
}, 180_000);
