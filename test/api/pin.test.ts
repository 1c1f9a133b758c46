import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { contractRoutes } from '../support/contract-routes';
import { everythingStored } from '../support/database-rows';
import { atOnce, inTurn, outcome, secondsOn, tally } from '../support/outcomes';
import { signIn } from '../support/signing-in';

const { world, url, person } = await startApi();

const BIOMETRICS = '/v1/sessions/current/biometrics';
const confirm = (who, confirmation) => who.try('PUT', BIOMETRICS, { confirmation });
const miss = (who) => confirm(who, { pin: '135790' });
const hit = (who) => confirm(who, { pin: '482916' });

const guardedRoutes = contractRoutes.filter(({ guard }) => guard.startsWith('pin'));

test('whatever moves money or widens access is guarded, and nothing else', () => {
  expect(guardedRoutes.map(({ name }) => name)).toEqual([
    'POST /v1/sessions/current/pin',
    'PUT /v1/sessions/current/biometrics',
    'POST /v1/identity',
    'POST /v1/identity/additions',
    'PUT /v1/me/contact-details',
    'POST /v1/deposits/{id}/declaration',
    'POST /v1/accounts/{accountId}/banks',
    'POST /v1/bank-debits',
    'POST /v1/jars/{id}/withdrawals',
    'PUT /v1/recipients/{id}',
    'POST /v1/transfers',
    'PUT /v1/plans/{id}',
    'POST /v1/plans/{id}/transfers',
    'POST /v1/accounts/{accountId}/cards',
    'POST /v1/cards/{id}/replace',
    'POST /v1/cards/{id}/unfreeze',
    'POST /v1/accounts/{accountId}/plastic-cards',
    'POST /v1/cards/{id}/activate',
    'POST /v1/cards/{id}/page',
    'POST /v1/cards/{id}/unblock-pin',
    'POST /v1/purchase-approvals/{id}/approve',
    'POST /v1/cards/{id}/wallet',
    'POST /v1/accounts/{accountId}/members',
    'POST /v1/invitations/{id}/resend',
    'PUT /v1/members/{id}',
    'PUT /v1/members/{id}/recipient',
    'POST /v1/members/{id}/remove',
    'POST /v1/limit-requests/{id}/grant',
    'POST /v1/limit-requests/{id}/cover',
    'POST /v1/members/{id}/extras',
    'POST /v1/sessions/{id}/sign-out',
    'PUT /v1/me/pin',
    'PUT /v1/me/email',
    'POST /v1/me/passkeys',
    'POST /v1/passkeys/{id}/remove',
    'POST /v1/me/deletion',
    'POST /v1/me/export',
  ]);
});

test('someone who has yet to choose a PIN is let through only to join, export or leave', () => {
  expect(guardedRoutes.filter(({ guard }) => guard !== 'pin').map(({ name }) => name)).toEqual([
    'POST /v1/identity',
    'POST /v1/me/deletion',
    'POST /v1/me/export',
  ]);
});

test.each(guardedRoutes)(
  '$name refuses without the PIN or the device secret',
  async ({ method, pathWith }) => {
    const maria = await person();
    const giving = async (confirmation) =>
      outcome(await maria.try(method, pathWith(randomUUID()), { confirmation }));

    expect(await giving(undefined)).toBe('confirmation_required');
    expect(await giving({ pin: '', biometrics: true })).toBe('confirmation_required');
    expect(await giving({ pin: '135790' })).toBe('pin_wrong');
    expect(await giving({ deviceSecret: 'made-up' })).toBe('biometrics_unknown');
  },
);

test('misses count down, and the right PIN starts the count afresh', async () => {
  const maria = await person();
  const misses = await inTurn(4, () => miss(maria));
  expect(misses.map(({ body }) => body.data.triesLeft)).toEqual([4, 3, 2, 1]);
  await hit(maria);
  expect((await miss(maria)).body.data).toEqual({ code: 'pin_wrong', triesLeft: 4 });
});

test('the lock grows with each further miss, and holds against the right PIN', async () => {
  const maria = await person();
  await inTurn(4, () => miss(maria));
  for (const seconds of [60, 300, 1_500]) {
    expect((await miss(maria)).body.data).toEqual({
      code: 'pin_locked',
      until: secondsOn(world, seconds),
    });
    await world.outside.clock.moveBy(seconds * 1_000 - 1);
    expect(outcome(await hit(maria))).toBe('pin_locked');
    await world.outside.clock.moveBy(1);
  }
  expect(outcome(await hit(maria))).toBe('ok');
});

test('twenty guesses at once get five tries', async () => {
  const maria = await person();
  expect(tally(await atOnce(20, () => miss(maria)))).toEqual({ pin_wrong: 4, pin_locked: 16 });
  expect((await hit(maria)).body.data.until).toBe(secondsOn(world, 60));
});

test('a thief with the mailbox gains no tries by signing in again, and cannot lock the owner out', async () => {
  const maria = await person();
  const thief = await signIn(url, maria.email);
  await inTurn(4, () => miss(thief));
  const again = await signIn(url, maria.email);

  expect(outcome(await miss(again))).toBe('pin_locked');
  expect(outcome(await hit(maria))).toBe('ok');
  expect(outcome(await hit(thief))).toBe('pin_locked');
});

test('a second device keeps its own count once it has given the PIN', async () => {
  const maria = await person();
  const [laptop, thief] = await inTurn(2, () => signIn(url, maria.email));
  await hit(laptop);
  await inTurn(5, () => Promise.all([miss(thief), miss(maria)]));
  expect(outcome(await hit(laptop))).toBe('ok');
});

test('no PIN passes for someone who has not chosen one', async () => {
  expect(outcome(await hit(await signIn(url)))).toBe('pin_wrong');
});

test('a device secret confirms a send, and is stored only as a hash', async () => {
  const maria = await person({ balanceCents: 50_00 });
  const { deviceSecret } = (await hit(maria)).body;
  const order = maria.order(await maria.quote({ sourceCents: 10_00 }));
  await maria.post('/v1/transfers', { ...order, confirmation: { deviceSecret } });

  expect(await maria.balance()).toBe(38_01);
  expect((await maria.get('/v1/me')).hasBiometrics).toBe(true);
  expect(await everythingStored(world)).not.toContain(deviceSecret);
});

test('a device secret is no good on another session, once replaced, or once revoked', async () => {
  const maria = await person();
  const { body: first } = await hit(maria);
  expect(outcome(await confirm(await signIn(url, maria.email), first))).toBe('biometrics_unknown');

  const { body: second } = await hit(maria);
  expect(outcome(await confirm(maria, first))).toBe('biometrics_unknown');

  await maria.delete(BIOMETRICS);
  expect(outcome(await confirm(maria, second))).toBe('biometrics_unknown');
  expect((await maria.get('/v1/me')).hasBiometrics).toBe(false);
});
