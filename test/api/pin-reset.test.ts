import { sampleIdentity } from '@family/dev';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { gcash } from '../support/callers';
import { contractRoutes } from '../support/contract-routes';
import { listenAs } from '../support/live-socket';
import { atOnce, inTurn, outcome, secondsOn, tally, verdict } from '../support/outcomes';
import { bbva, bdo } from '../support/recipients';
import { NEW_PIN, resetPin, tryPin } from '../support/security';
import { latestCode, mailedCode, signIn } from '../support/signing-in';

const { world, url, person } = await startApi();

const RESET = '/v1/me/pin-reset';
const DAY_MS = 24 * 60 * 60 * 1_000;
const proof = { dob: '1988-04-12', documentNumber: 'X1234567', newPin: NEW_PIN };

const undo = async (who, oldPin = who.pin) => outcome(await who.try('DELETE', RESET, { oldPin }));

/** The PIN is reset on a device other than Maria's usual one. */
async function resetElsewhere() {
  const maria = await person();
  const other = await signIn(url, maria.email);
  expect(outcome(await resetPin(url, other))).toBe('ok');
  return { maria, other };
}

test('a reset replaces the PIN, which opens guarded acts after exactly 24 hours', async () => {
  const { maria, other } = await resetElsewhere();
  expect(await tryPin(maria, maria.pin)).toBe('pin_wrong');
  await world.outside.clock.moveBy(DAY_MS - 1);
  expect(await tryPin(other, NEW_PIN)).toBe('reset_hold');
  await world.outside.clock.moveBy(1);
  expect(await tryPin(other, NEW_PIN)).toBe('ok');
  expect((await maria.get('/v1/me')).pinReset).toBeNull();
  expect(await undo(maria)).toBe('not_found');
});

test.each([{ dob: '1988-04-13' }, { documentNumber: 'X1234568' }])(
  'a reset with %j is refused without saying which part was wrong',
  async (wrong) => {
    const maria = await person();
    expect((await resetPin(url, maria, wrong)).body.data).toEqual({ code: 'proof_wrong' });
    expect(await tryPin(maria, maria.pin)).toBe('ok');
  },
);

test('a reset takes a code of its own, which sets one PIN however often it is sent', async () => {
  const maria = await person();
  const giving = async (code, newPin = NEW_PIN) =>
    outcome(await maria.try('POST', RESET, { ...proof, code, newPin }));
  expect(await giving(await mailedCode(url, maria.email))).toBe('code_wrong');

  await maria.post(`${RESET}/codes`);
  const code = await latestCode(url, maria.email);
  expect(await inTurn(2, () => giving(code))).toEqual(['ok', 'ok']);
  expect(await giving(code, '604827')).toBe('code_wrong');
});

test('there are five tries a day, over all devices', async () => {
  const maria = await person();
  const guess = () => maria.try('POST', RESET, { ...proof, code: '000000', dob: '1990-01-01' });
  expect(tally(await atOnce(8, guess))).toEqual({ proof_wrong: 5, too_many_requests: 3 });
  expect(outcome(await resetPin(url, await signIn(url, maria.email)))).toBe('too_many_requests');
  await world.outside.clock.moveBy(DAY_MS);
  expect(outcome(await resetPin(url, maria))).toBe('ok');
});

test('the hold refuses every guarded act but sending, and adding a passkey that it suspends', async () => {
  const { other } = await resetElsewhere();
  const held = { code: 'reset_hold', until: secondsOn(world, 86_400) };
  const allowed = ['POST /v1/me/passkeys', 'POST /v1/transfers', 'POST /v1/plans/{id}/transfers'];
  for (const { name, guard, method, pathWith } of contractRoutes) {
    if (!guard.startsWith('pin') || allowed.includes(name)) continue;
    const { body } = await other.try(method, pathWith(randomUUID()), {
      confirmation: { pin: NEW_PIN },
    });
    expect([name, body.data]).toEqual([name, held]);
  }
});

test('in the hold the card works, and money goes only where it has arrived before', async () => {
  const maria = await person({ balanceCents: 500_00 });
  await maria.send({ sourceCents: 10_00 }, gcash);
  await world.advance(15);
  await maria.send({ sourceCents: 10_00 }, bdo);
  const quotedBefore = await maria.quote({ sourceCents: 5_00 }, bbva);
  await resetPin(url, maria);

  const confirm = async (quote) =>
    outcome(
      await maria.try('POST', '/v1/transfers', {
        ...maria.order(quote),
        confirmation: { pin: NEW_PIN },
      }),
    );
  expect(await confirm(quotedBefore)).toBe('reset_hold');
  const undelivered = await maria.quote({ sourceCents: 5_00 }, bdo);
  expect(undelivered.refusal.code).toBe('reset_hold');
  expect(await confirm(undelivered)).toBe('reset_hold');
  expect(await confirm(await maria.quote({ sourceCents: 5_00 }, gcash))).toBe('ok');
  expect(verdict(await maria.buy(5_00))).toBe('approved');
});

test('a reset lifts the lock that guessing at the forgotten PIN brought on', async () => {
  const maria = await person({ balanceCents: 50_00 });
  await maria.send({ sourceCents: 10_00 });
  await world.advance(15);
  expect((await inTurn(5, () => tryPin(maria, '135790'))).at(-1)).toBe('pin_locked');
  await resetPin(url, maria);

  const order = maria.order(await maria.quote({ sourceCents: 5_00 }));
  expect(
    outcome(await maria.try('POST', '/v1/transfers', { ...order, confirmation: { pin: NEW_PIN } })),
  ).toBe('ok');
});

test('undoing brings the old PIN back, ends the hold and signs out whoever did not know it', async () => {
  const maria = await person();
  const [laptop, other] = await inTurn(2, () => signIn(url, maria.email));
  await tryPin(laptop, maria.pin);
  await resetPin(url, other);
  const socket = await listenAs(url, other);
  expect((await maria.get('/v1/me')).pinReset).toEqual({
    until: secondsOn(world, 86_400),
    canUndo: true,
  });

  expect(await undo(maria, '604827')).toBe('pin_wrong');
  expect(await undo(maria)).toBe('ok');
  expect(await socket.closeCode).toBe(4401);
  expect(await tryPin(other, NEW_PIN)).toBe('session_expired');
  expect(await tryPin(maria, NEW_PIN)).toBe('pin_wrong');
  expect([await tryPin(maria, maria.pin), await tryPin(laptop, maria.pin)]).toEqual(['ok', 'ok']);
  expect(await undo(maria)).toBe('not_found');
});

test('after a second reset, only the PIN from before the first undoes it', async () => {
  const { maria, other } = await resetElsewhere();
  const third = await signIn(url, maria.email);
  expect(outcome(await resetPin(url, third, { newPin: '604827' }))).toBe('ok');

  expect([await undo(other, NEW_PIN), await undo(third, '604827'), await undo(maria)]).toEqual([
    'pin_wrong',
    'pin_wrong',
    'ok',
  ]);
  expect(await tryPin(maria, maria.pin)).toBe('ok');
});

test('someone rejected for a mistyped ID number resets without repeating the typo, or waiting', async () => {
  const lola = await signIn(url);
  const reject = (rejection) => lola.post('/dev/identity', { userId: lola.userId, rejection });
  await lola.post('/v1/identity', { ...sampleIdentity, documentNumber: 'X1234568' });
  await reject('selfie_mismatch');
  expect(outcome(await resetPin(url, lola))).toBe('proof_wrong');
  await reject('details_mismatch');

  expect(outcome(await resetPin(url, lola, { dob: '1990-01-01' }))).toBe('proof_wrong');
  expect(outcome(await resetPin(url, lola))).toBe('ok');
  expect(await tryPin(lola, NEW_PIN)).toBe('ok');
});
