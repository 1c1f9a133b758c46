import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { contractRoutes } from '../support/contract-routes';
import { outcome } from '../support/outcomes';
import { isSurprise, send } from './support/requests';

const { url, person } = await startApi();
const maria = await person({ balanceCents: 500_00 });

const post = (path, body, type?) => send(url, maria, { method: 'POST', path, body, type });

const oddIds = ['1', '%00', '%zz', '%E0%A4', '%ED%A0%80', 'a'.repeat(500)];
const oddQueries = [
  '=%00',
  '=%ED%A0%80',
  '=-1',
  '=1e999',
  `=${'9'.repeat(15)}`,
  '[]=1',
  '[4294967294]=1',
  '[toString]=1',
  '[constructor][prototype]=1',
  '[__proto__][a]=1',
  `${'[a]'.repeat(4_000)}=1`,
  `${'[]'.repeat(6_000)}=1`,
];

test.each(contractRoutes)('$name is not surprised by odd queries and ids', async (route) => {
  const { method, pathWith, fields } = route;
  const names = method === 'GET' ? [...fields, 'constructor', '__proto__'] : [];
  const paths = [
    ...names.flatMap((name) =>
      oddQueries.map((odd) => `${pathWith(maria.accountId)}?${name}${odd}`),
    ),
    ...oddIds.map(pathWith).filter((path) => path !== route.path),
  ];
  const replies = await Promise.all(paths.map((path) => send(url, maria, { method, path })));
  expect(replies.filter(isSurprise)).toEqual([]);
  expect({}).not.toHaveProperty('a');
});

const oddBodies = [
  'null',
  'true',
  '-1.5',
  '"a\\u0000\\ud800"',
  '[]',
  '[{"toString":1}]',
  '{"toString":1}',
  '{"constructor":1}',
];

test.each(contractRoutes.filter(({ method, fields }) => method !== 'GET' && fields.length > 0))(
  '$name is not surprised by a body that is no plain object',
  async ({ method, pathWith }) => {
    const path = pathWith(maria.accountId);
    const replies = await Promise.all(
      oddBodies.map((body) => send(url, maria, { method, path, body })),
    );
    expect(replies.filter(isSurprise)).toEqual([]);
  },
);

test.each([
  ['broken JSON', 'not_json', '{"name":', undefined],
  ['a __proto__ key', 'not_json', '{"__proto__":{"name":"A"}}', undefined],
  ['plain text', 'not_json', 'hello', 'text/plain'],
  ['a form', 'not_json', 'name=A', 'application/x-www-form-urlencoded'],
  ['an empty body', 'invalid_input', '', undefined],
  ['16 KiB without a field', 'invalid_input', '{}'.padEnd(16 * 1024), undefined],
  ['a byte more', 'too_large', '{}'.padEnd(16 * 1024 + 1), undefined],
])('%s is refused as %s', async (_what, code, body, type) => {
  expect(outcome(await post('/v1/recipients', body, type))).toBe(code);
});

test('a route that needs no body takes an empty one labelled as JSON', async () => {
  const { id } = await maria.send({ sourceCents: 5_00 });
  expect((await post(`/v1/transfers/${id}/cancel`, '')).body.state).toBe('cancelled');
});

test("fields that are not the caller's to set are ignored", async () => {
  const quote = await maria.quote({
    sourceCents: 5_00,
    feeCents: 0,
    rate: '99.000000',
    userId: randomUUID(),
  });
  expect(quote).toMatchObject({ feeCents: 1_99, rate: '56.400000' });
  expect(quote).not.toHaveProperty('destinationKey');
});

test.each([
  ['GET', '/v1/nothing'],
  ['GET', '/nothing'],
  ['DELETE', '/v1/me'],
])('%s %s is not found', async (method, path) => {
  expect(await maria.try(method, path)).toMatchObject({ status: 404, body: { code: 'not_found' } });
});
