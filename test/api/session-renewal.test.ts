import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { caller } from '../support/callers';
import { inTurn, outcome } from '../support/outcomes';
import { NEW_PIN, resetPin } from '../support/security';
import { signIn } from '../support/signing-in';

const { world, url, anyone, person } = await startApi();
const passDays = async (days) => {
  await world.outside.clock.moveBy(days * 86_400_000);
  await world.runDue();
};
const renew = ({ token, pin }) => anyone.try('POST', '/v1/session-renewals', { token, pin });

async function trusted() {
  const nanay = await person();
  await nanay.confirm('/v1/sessions/current/pin');
  return nanay;
}

test('the PIN renews an expired session, under a new token that a retry gets too', async () => {
  const nanay = await trusted();
  expect(outcome(await renew(nanay))).toBe('session_expired');
  await passDays(91);
  const [first, second] = await inTurn(2, () => renew(nanay));
  expect(second.body).toEqual(first.body);
  expect((await caller(url, first.body.token).get('/v1/me')).id).toBe(nanay.userId);
  expect(outcome(await nanay.try('GET', '/v1/me'))).toBe('session_expired');
  await world.advance(600);
  expect(outcome(await renew(nanay))).toBe('session_expired');
});

test('wrong PINs lock it', async () => {
  const nanay = await trusted();
  await passDays(31);
  await inTurn(5, () => renew({ ...nanay, pin: '000001' }));
  expect(outcome(await renew(nanay))).toBe('pin_locked');
});

test('it does not work on a device that never gave the PIN, after signing out or a reset, or a year on', async () => {
  const [signedOut, reset, forgotten] = await inTurn(3, trusted);
  const stranger = { ...(await signIn(url, forgotten.email)), pin: forgotten.pin };
  await passDays(31);

  const laptop = { ...(await signIn(url, signedOut.email)), pin: signedOut.pin };

  for (const device of (await laptop.get('/v1/sessions')).items.filter(({ current }) => !current))
    await laptop.post(`/v1/sessions/${device.id}/sign-out`, { confirmation: { pin: laptop.pin } });
  await resetPin(url, await signIn(url, reset.email));
  for (const who of [stranger, signedOut, reset, { ...reset, pin: NEW_PIN }])
    expect(outcome(await renew(who))).toBe('session_expired');

  await passDays(363);
  expect(await anyone.post('/v1/session-renewals/checks', forgotten)).toEqual({
    isRenewable: true,
  });
  await passDays(3);
  expect(outcome(await renew(forgotten))).toBe('session_expired');
});
