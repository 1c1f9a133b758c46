import { randomUUID } from 'node:crypto';
import { refusalStatus } from '@family/core';
import { sampleIdentity } from '@family/dev';
import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { gcash } from '../support/callers';
import { contractRoutes } from '../support/contract-routes';
import { outcome } from '../support/outcomes';

const { url, person } = await startApi();
const maria = await person({ balanceCents: 500_00 });
const { id: quoteId, recipientId } = await maria.quote({ sourceCents: 5_00 });

const oddValues = [
  null,
  true,
  -1.5,
  'a\u0000\uD800',
  [],
  [{ toString: 1 }],
  { toString: 1 },
  { constructor: 1, pin: {}, line1: [] },
];
const oddQueries = [
  '=%00',
  '[]=1',
  '[toString]=1',
  '[constructor][prototype]=1',
  '[__proto__][a]=1',
];

/** Good for every route, so that one odd field at a time gets as deep as it can. */
const good = {
  ...sampleIdentity,
  ...gcash,
  ...maria.order({ id: quoteId }),
  accountId: maria.accountId,
  email: maria.email,
  code: '000000',
  rail: 'sepa',
  recipientId,
  sourceCents: 5_00,
};

/** The replies that are neither a success nor one of our refusals. */
const surprises = (replies) =>
  replies.filter(({ status, body }) => status !== 200 && status !== refusalStatus[body.code]);

async function post(path, body, type = 'application/json') {
  const headers = { authorization: `Bearer ${maria.token}`, 'content-type': type };
  const response = await fetch(url + path, { method: 'POST', headers, body });
  return { status: response.status, body: await response.json() };
}

test.each(contractRoutes.filter(({ method, fields }) => method !== 'GET' && fields.length > 0))(
  '$name answers wrong types with a refusal',
  async ({ method, pathWith, fields }) => {
    const call = (body) => maria.try(method, pathWith(recipientId), body);
    expect(surprises(await Promise.all(oddValues.map(call)))).toEqual([]);
    for (const field of [...fields, 'constructor', 'toString']) {
      const replies = await Promise.all(
        oddValues.map((value) => call({ ...good, [field]: value })),
      );
      expect({ field, surprises: surprises(replies) }).toEqual({ field, surprises: [] });
    }
  },
);

test.each(contractRoutes.filter(({ method }) => method === 'GET'))(
  '$name answers odd queries and ids with a refusal',
  async ({ pathWith, fields }) => {
    const queries = [...fields, 'constructor', '__proto__'].flatMap((field) =>
      oddQueries.map((odd) => field + odd),
    );
    const paths = [
      ...queries.map((query) => `${pathWith(maria.accountId)}?${query}`),
      ...['1', '%00', '%zz', '%E0%A4', 'a'.repeat(500)].map(pathWith),
    ];
    expect(surprises(await Promise.all(paths.map((path) => maria.try('GET', path))))).toEqual([]);
  },
);

test.each([
  ['broken JSON', 'not_json', '{"name":', undefined],
  ['a __proto__ key', 'not_json', '{"__proto__":{"name":"A"}}', undefined],
  ['plain text', 'not_json', 'hello', 'text/plain'],
  ['a form', 'not_json', 'name=A', 'application/x-www-form-urlencoded'],
  ['an empty body', 'invalid_input', '', undefined],
  ['an oversized body', 'too_large', JSON.stringify({ name: 'a'.repeat(20_000) }), undefined],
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
