import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';

const { url } = await startApi(undefined, { minAppVersion: '1.10.0' });

test.for([
  ['1.9.9', 426],
  ['1.10.0', 200],
  ['2.0.0', 200],
  [undefined, 200],
])('an app of version %s gets %d', async ([version, status]) => {
  const reply = await fetch(`${url}/v1/terms`, {
    headers: version && { 'x-app-version': version },
  });
  expect(reply.status).toBe(status);
});
