import { expect, test } from 'vitest';
import { person } from '../support/callers';
import { atOnce, inTurn, outcome, tally } from '../support/outcomes';
import { NEW_PIN, tryPin } from '../support/security';
import { inbox, mailedCode, newEmail, signIn } from '../support/signing-in';
import { twoServers } from './support/two-servers';

const { url, alternately } = await twoServers();

const tryCode = (turn, email, code) =>
  alternately(turn).try('POST', '/v1/sessions', { email, code });
const otherThan = (code, turn) => String((Number(code) + turn + 1) % 1e6).padStart(6, '0');

test('of forty guesses at a code, five are looked at, and then the right one is too late', async () => {
  const email = newEmail();
  const code = await mailedCode(url, email);
  const replies = await atOnce(40, (turn) => tryCode(turn, email, otherThan(code, turn)));

  expect(tally(replies)).toEqual({ code_wrong: 40 });
  // From the fifth on, each is told that a new code is needed.
  expect(replies.filter(({ body }) => body.data.usedUp)).toHaveLength(36);
  expect(outcome(await tryCode(1, email, code))).toBe('code_wrong');
});

test('the right code, given ten times at once, makes one session', async () => {
  const email = newEmail();
  const code = await mailedCode(url, email);
  expect(tally(await atOnce(10, (turn) => tryCode(turn, email, code)))).toEqual({
    ok: 1,
    code_wrong: 9,
  });
});

test('of twenty requests for a code, five are mailed', async () => {
  const email = newEmail();
  const replies = await atOnce(20, (turn) =>
    alternately(turn).try('POST', '/v1/sign-in/codes', { email }),
  );
  expect(tally(replies)).toEqual({ ok: 5, too_many_requests: 15 });
  expect(await inbox(url, email)).toHaveLength(5);
});

test("a thief's sessions get five guesses at the PIN between them, and the owner's still works", async () => {
  const maria = await person(url);
  const stolen = await inTurn(3, () => signIn(url, maria.email));
  const replies = await atOnce(36, (turn) =>
    alternately(turn, stolen[turn % 3]).try('POST', '/v1/me/export', {
      confirmation: { pin: otherThan(maria.pin, turn) },
    }),
  );

  expect(tally(replies)).toEqual({ pin_wrong: 4, pin_locked: 32 });
  expect(await tryPin(alternately(1, stolen[0]), maria.pin)).toBe('pin_locked');
  expect(await tryPin(maria, maria.pin)).toBe('ok');
});

test('a stolen phone gets five guesses at the PIN', async () => {
  const maria = await person(url);
  const outcomes = await atOnce(30, (turn) =>
    tryPin(alternately(turn, maria), otherThan(maria.pin, turn)),
  );
  expect(outcomes.filter((each) => each !== 'pin_locked')).toEqual(Array(4).fill('pin_wrong'));
});

test('of twenty guesses at the proof that resets a PIN, five are looked at', async () => {
  const maria = await person(url);
  const replies = await atOnce(20, (turn) =>
    alternately(turn, maria).try('POST', '/v1/me/pin-reset', {
      code: '583016',
      dob: '1988-04-12',
      documentNumber: `GUESS${turn}`,
      newPin: NEW_PIN,
    }),
  );
  expect(tally(replies)).toEqual({ proof_wrong: 5, too_many_requests: 15 });
});
