import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { catchUp, listenAs } from '../support/live-socket';
import { outcome, secondsOn } from '../support/outcomes';
import { signIn } from '../support/signing-in';

const { world, url, person } = await startApi();

const DAY_MS = 24 * 60 * 60 * 1_000;

const devices = async (who) => (await who.get('/v1/sessions')).items;
const idOf = async (who) => (await devices(who)).find(({ current }) => current).id;

test('devices are listed by when they were last seen, with this one marked', async () => {
  const maria = await person();
  await world.outside.clock.moveBy(60_000);
  await signIn(url, maria.email, 'Firefox on Windows');
  await world.outside.clock.moveBy(60_000);

  const id = expect.any(String);
  expect(await devices(maria)).toEqual([
    { id, deviceName: null, current: true, lastSeenAt: secondsOn(world, 0) },
    { id, deviceName: 'Firefox on Windows', current: false, lastSeenAt: secondsOn(world, -60) },
  ]);
});

test('a device idle for 30 days drops off the list', async () => {
  const maria = await person();
  await signIn(url, maria.email);
  await world.outside.clock.moveBy(29 * DAY_MS);
  expect(await devices(maria)).toHaveLength(2);
  await world.outside.clock.moveBy(DAY_MS);
  expect(await devices(maria)).toMatchObject([{ current: true }]);
});

test("signing another device out ends its token and socket at once, and no other's", async () => {
  const maria = await person();
  const lost = await signIn(url, maria.email);
  const [here, there] = [await listenAs(url, maria), await listenAs(url, lost)];
  await maria.confirm(`/v1/sessions/${await idOf(lost)}/sign-out`);

  expect(await there.closeCode).toBe(4401);
  expect(outcome(await lost.try('GET', '/v1/me'))).toBe('session_expired');
  expect(await devices(maria)).toMatchObject([{ current: true }]);
  await catchUp(maria, here);
});

test("nobody signs out another person's device", async () => {
  const [maria, jose] = [await person(), await person()];
  expect(outcome(await jose.confirm(`/v1/sessions/${await idOf(maria)}/sign-out`))).toBe(
    'not_found',
  );
  expect(await devices(maria)).toHaveLength(1);
});
