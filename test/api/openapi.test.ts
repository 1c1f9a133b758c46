import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { contractRoutes } from '../support/contract-routes';

const { anyone } = await startApi();

test('the document lists every route of the contract, and whether it needs a session', async () => {
  const { paths } = await anyone.get('/openapi.json');
  const listed = Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { security }]) => [
      `${method.toUpperCase()} ${path}`,
      security.length > 0,
    ]),
  );
  expect(new Map(listed)).toEqual(
    new Map(contractRoutes.map(({ name, guard }) => [name, guard !== 'public'])),
  );
});

test('the document describes requests and replies field by field', async () => {
  const { paths } = await anyone.get('/openapi.json');
  const { requestBody, responses } = paths['/v1/quotes'].post;
  expect(requestBody.content['application/json'].schema).toMatchObject({
    required: ['accountId', 'recipientId'],
    properties: { sourceCents: { type: 'integer' } },
  });
  expect(responses[200].content['application/json'].schema.properties).toMatchObject({
    targetCurrency: {
      enum: ['PHP', 'MXN', 'USD', 'INR', 'GTQ', 'COP', 'VND', 'GBP', 'USDC', 'EUR'],
    },
    expiresAt: { format: 'date-time' },
  });
});
