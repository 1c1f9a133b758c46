import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';

const { url, person } = await startApi();

async function batch({ token }, calls) {
  const items = calls.map(({ path, ...rest }) => ({ url: url + path, ...rest }));
  const reply = await fetch(`${url}/v1/batch?batch=${encodeURIComponent(JSON.stringify(items))}`, {
    headers: { authorization: `Bearer ${token}`, 'x-orpc-batch': 'buffered' },
  });
  if (reply.status !== 207) return reply.status;
  return (await reply.json()).toSorted((a, b) => a.index - b.index).map(({ status }) => status);
}

test('each read in a batch passes its own guard', async () => {
  const [maria, stranger] = [await person(), await person()];
  const calls = [
    { path: `/v1/accounts/${maria.accountId}` },
    { path: `/v1/accounts/${stranger.accountId}` },
    { path: '/v1/terms' },
  ];
  expect(await batch(maria, calls)).toEqual([200, 404, 200]);
  expect(await batch({ token: 'stale' }, calls)).toEqual([401, 401, 200]);
});

test('a batch cannot write, whatever method it names', async () => {
  const maria = await person();
  const path = `/v1/cards/${maria.cardId}/freeze`;
  expect(
    await batch(maria, [
      { path, method: 'POST' },
      { path, method: { toString: 1 } },
    ]),
  ).toEqual([404, 404]);
  expect((await maria.spending()).card.state).toBe('active');
});

test('a batch of none, or of more than twenty, is refused', async () => {
  const maria = await person();
  expect(await batch(maria, [])).toBe(400);
  expect(
    await batch(
      maria,
      Array.from({ length: 21 }, () => ({ path: '/v1/me' })),
    ),
  ).toBe(413);
});

test('a batch gives no file', async () => {
  const maria = await person();
  const path = `/v1/accounts/${maria.accountId}/statements/2027`;
  expect(await batch(maria, [{ path }])).toEqual([404]);
});
