import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { caller } from '../support/callers';
import { contractRoutes } from '../support/contract-routes';
import { inTurn, outcome } from '../support/outcomes';
import { signIn } from '../support/signing-in';

const { world, url } = await startApi();

const DAY_MS = 24 * 60 * 60 * 1_000;

async function comeBack(who, afterMs) {
  await world.outside.clock.moveBy(afterMs);
  return outcome(await who.try('GET', '/v1/me'));
}

test('only signing in, finishing a sign-out, the terms, bank lists and prices are public', () => {
  const open = contractRoutes.filter(({ guard }) => guard === 'public').map(({ name }) => name);
  expect(open).toEqual([
    'POST /v1/sign-in/codes',
    'POST /v1/sessions',
    'POST /v1/session-renewals/checks',
    'POST /v1/session-renewals',
    'POST /v1/sign-outs',
    'GET /v1/terms',
    'GET /v1/institutions',
    'GET /v1/price',
    'POST /v1/sign-in/passkey-challenges',
    'POST /v1/passkey-sessions',
  ]);
});

test.each(contractRoutes.filter(({ guard }) => guard !== 'public'))(
  '$name refuses a missing or made-up token',
  async ({ method, pathWith }) => {
    for (const token of [undefined, 'made-up']) {
      const reply = await caller(url, token).try(method, pathWith(randomUUID()));
      expect(reply).toMatchObject({ status: 401, body: { code: 'session_expired' } });
    }
  },
);

test('a session ends after 30 idle days', async () => {
  const lola = await signIn(url);
  expect(await comeBack(lola, 30 * DAY_MS - 1)).toBe('ok');
  expect(await comeBack(lola, 30 * DAY_MS)).toBe('session_expired');
});

test('a session in use ends after 90 days', async () => {
  const lola = await signIn(url);
  expect(await inTurn(3, () => comeBack(lola, 30 * DAY_MS - 1))).toEqual(['ok', 'ok', 'ok']);
  expect(await comeBack(lola, 3)).toBe('session_expired');
});

test('signing out ends that session and no other', async () => {
  const phone = await signIn(url);
  const laptop = await signIn(url, phone.email);
  await phone.delete('/v1/sessions/current');
  expect(await comeBack(phone, 0)).toBe('session_expired');
  expect(await comeBack(laptop, 0)).toBe('ok');
});
