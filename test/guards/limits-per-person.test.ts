import { sampleIdentity } from '@family/dev';
import { startSession } from '@family/server';
import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { caller } from '../support/callers';
import { catchUp, listenAs, openSocket } from '../support/live-socket';
import { atOnce, inTurn, outcome, tally } from '../support/outcomes';
import { NEW_PIN, resetPin, tryPin } from '../support/security';
import { signIn } from '../support/signing-in';

const { world, url, person } = await startApi();

/** Without its code, since an address gets only twenty of those a day. */
const anotherDevice = async ({ email }) =>
  caller(url, (await startSession(world.services, email)).token);

test('a person keeps twenty sessions, and the idlest that never gave the PIN ends first', async () => {
  const maria = await person();
  const idlest = await anotherDevice(maria);
  await world.advance(1);
  await atOnce(25, () => anotherDevice(maria));

  expect((await maria.get('/v1/sessions')).items).toHaveLength(20);
  expect(outcome(await idlest.try('GET', '/v1/me'))).toBe('session_expired');
});

test('whoever reset the PIN cannot push out the device that could undo it', async () => {
  const maria = await person();
  await resetPin(url, await signIn(url, maria.email));
  await world.advance(1);
  await inTurn(21, async () => tryPin(await anotherDevice(maria), NEW_PIN));
  expect(outcome(await maria.try('DELETE', '/v1/me/pin-reset'))).toBe('ok');
});

test('a session gets ten sockets, which an eleventh does not disturb', async () => {
  const maria = await person();
  const [first] = await atOnce(10, () => listenAs(url, maria));
  const eleventh = await openSocket(url, JSON.stringify({ token: maria.token }));
  expect(await eleventh.closeCode).toBe(1008);
  await catchUp(maria, first);
});

test('a person has their identity sent for checking ten times an hour', async () => {
  const applicant = await signIn(url);
  const submit = () => applicant.try('POST', '/v1/identity', sampleIdentity);
  await world.behave({ identity: 'fail' });
  expect(tally(await inTurn(12, submit))).toEqual({
    verification_unavailable: 10,
    too_many_requests: 2,
  });

  await world.behave({ identity: 'approve' });
  await world.outside.clock.moveBy(3_600_000);
  expect(outcome(await submit())).toBe('ok');
});
