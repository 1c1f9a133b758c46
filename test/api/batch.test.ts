import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';

const { url, person } = await startApi();

const buffered = { 'x-orpc-batch': 'buffered' };
const asBatch = (json) => `/v1/batch?batch=${encodeURIComponent(json)}`;

async function batch({ token }, calls) {
  const items = calls.map(({ path, ...rest }) => ({ url: url + path, ...rest }));
  const reply = await fetch(url + asBatch(JSON.stringify(items)), {
    headers: { authorization: `Bearer ${token}`, ...buffered },
  });
  expect(reply.status).toBe(207);
  return (await reply.json())
    .toSorted((a, b) => a.index - b.index)
    .map(({ status, body }) => [status, body.code]);
}

const ok = [200, undefined];
const notFound = [404, 'not_found'];
const expired = [401, 'session_expired'];

test('each read in a batch passes its own guard', async () => {
  const [maria, stranger] = [await person(), await person()];
  const calls = [
    { path: `/v1/accounts/${maria.accountId}` },
    { path: `/v1/accounts/${stranger.accountId}` },
    { path: '/v1/terms' },
  ];
  expect(await batch(maria, calls)).toEqual([ok, notFound, ok]);
  expect(await batch({ token: 'stale' }, calls)).toEqual([expired, expired, ok]);
});

test('a batch cannot write, whatever method it names', async () => {
  const maria = await person();
  const path = `/v1/cards/${maria.cardId}/freeze`;
  expect(
    await batch(maria, [
      { path, method: 'POST' },
      { path, method: { toString: 1 } },
    ]),
  ).toEqual([notFound, notFound]);
  expect((await maria.spending()).card.state).toBe('active');
});

test('a batch gives no file', async () => {
  const maria = await person();
  const path = `/v1/accounts/${maria.accountId}/statements/2027`;
  expect(await batch(maria, [{ path }])).toEqual([notFound]);
});

test('a batch holds twenty reads', async () => {
  const calls = Array.from({ length: 20 }, () => ({ path: '/v1/me' }));
  expect(await batch(await person(), calls)).toEqual(calls.map(() => ok));
});

const read = JSON.stringify({ url: `${url}/v1/terms` });
const good = asBatch(`[${read}]`);
const invalid = (fields) => ({ code: 'invalid_input', fields });

async function refusalOf(path, request = {}) {
  const reply = await fetch(url + path, { headers: buffered, ...request });
  expect(reply.status).toBe(400);
  return (await reply.json()).data;
}

test.each([
  ['no list', 'required', '/v1/batch'],
  ['an empty list', 'required', asBatch('[]')],
  ['an empty list after a good one', 'required', `${good}&batch=[]`],
  ['a read outside a list', 'invalid', asBatch(read)],
  ['a read without an address', 'invalid', asBatch('[{}]')],
  ['a null among its reads', 'invalid', asBatch(`[${read},null]`)],
  ['a relative address', 'invalid', asBatch('[{"url":"/v1/terms"}]')],
  ['an address that is no text', 'invalid', asBatch('[{"url":{"toString":1}}]')],
  ['21 reads', 'too_many', asBatch(`[${Array(21).fill(read).join()}]`)],
])('a batch with %s is refused as %s', async (_what, problem, path) => {
  expect(await refusalOf(path)).toEqual(invalid({ batch: problem }));
});

test('a batch of broken JSON is refused as that', async () => {
  expect(await refusalOf(asBatch('[{'))).toEqual({ code: 'not_json' });
});

test('a batch needs its header, and no other request may have it', async () => {
  const misplaced = invalid({ 'x-orpc-batch': 'invalid' });
  expect(await refusalOf(good, { headers: {} })).toEqual(invalid({ 'x-orpc-batch': 'required' }));
  expect(await refusalOf(good, { method: 'POST' })).toEqual(misplaced);
  expect(await refusalOf(good.replace('/v1/batch', '/v1/terms'))).toEqual(misplaced);
});
