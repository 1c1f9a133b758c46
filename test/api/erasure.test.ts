import { audit } from '@family/server';
import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { storedRows } from '../support/database-rows';
import { jobsRetried, jobsTried } from '../support/notices';
import { operatorOf } from '../support/operator';
import { outcome } from '../support/outcomes';
import { useEveryFeature } from '../support/use-every-feature';

const api = await startApi();
const { world, goTo } = api;

/** For each detail, the tables that hold it. */
async function search(details) {
  const rows = await storedRows(world);
  const holding = (detail) =>
    rows
      .filter(({ line }) => line.toLowerCase().includes(detail.toLowerCase()))
      .map(({ source }) => source);
  return Object.fromEntries(
    Object.keys(details).map((detail) => [
      detail,
      [...new Set(holding(detail).toSorted((a, b) => a.localeCompare(b)))],
    ]),
  );
}

const foundNowhere = (found) => Object.keys(found).filter((detail) => found[detail].length === 0);

test('of someone who used every feature, only identity and money records outlast deletion, and nothing the purge', async () => {
  const { her, details } = await useEveryFeature(api);
  // The search finds every detail but the four that are not kept: the tax ID, the ID's number, the
  // wallet's device and the device secret.
  expect(foundNowhere(await search(details))).toEqual([
    '529713846',
    'QZ7741905',

    'wallet-of-the-pixel',
    expect.stringMatching(/^[\w-]{40,}$/),
  ]);

  // So that jobs about her are still in the queue.
  await world.behave({ mail: 'fail', push: 'fail' });
  const { items } = await her.get('/v1/recipients');
  const recipientId = items.find(({ nickname }) => nickname === 'Tito Pilo').id;
  const quote = await her.post('/v1/me/deletion/quotes', { recipientId });
  expect(outcome(await her.confirm('/v1/me/deletion', { quoteId: quote.id }))).toBe('ok');
  // It is all of her money, soon after a new device gave a PIN, so an operator has to release it.
  await world.advance(20);
  const [payout] = await her.activity('?type=send');
  expect(await operatorOf(world).act('release-transfer', payout.id)).toBe('Done.');
  await world.advance(160);
  await jobsTried(world);

  expect(outcome(await her.try('GET', '/v1/me'))).toBe('session_expired');
  expect(await search(details)).toEqual(details);
  expect(await audit(world.services.db)).toEqual([]);

  await world.behave({ mail: 'work', push: 'work' });
  await jobsRetried(world);
  await goTo('2032-04-07T12:00:00Z');
  expect(await search(details)).toEqual(details);

  await goTo('2032-04-07T12:05:00Z');
  expect(foundNowhere(await search(details))).toEqual(Object.keys(details));
  expect(await audit(world.services.db)).toEqual([]);
}, 120_000);
