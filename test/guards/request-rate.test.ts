import { beforeEach, expect, test } from 'vitest';
import { person } from '../support/callers';
import { openSocket } from '../support/live-socket';
import { atOnce, inTurn, outcome, tally } from '../support/outcomes';
import { depositEvent, postEvent } from '../support/partners';
import { twoServers } from './support/two-servers';

const { world, url, alternately, aMinuteOn } = await twoServers({
  requestsPerMinute: { user: 200, address: 100 },
});
const [maria, other] = [await person(url), await person(url)];

beforeEach(aMinuteOn);

const getMe = (who) => who.try('GET', '/v1/me');

test('past the limit a person is refused until the next minute, and nobody else is', async () => {
  expect(tally(await atOnce(220, () => getMe(maria)))).toEqual({ ok: 200, too_many_requests: 20 });
  const { status, body } = await getMe(maria);
  expect(status).toBe(429);
  expect(Date.parse(body.data.until) - world.outside.clock.now().getTime()).toBe(60_000);
  expect(outcome(await getMe(other))).toBe('ok');

  await aMinuteOn();
  expect(outcome(await getMe(maria))).toBe('ok');
});

test('two servers share one limit', async () => {
  const replies = await atOnce(400, (turn) => alternately(turn, maria).try('GET', '/v1/cases'));
  expect(tally(replies)).toEqual({ ok: 200, too_many_requests: 200 });
});

test("callers without a session share their address's limit, which spares people and partners", async () => {
  const [anyone, guesser] = [alternately(0), alternately(0, { token: 'a guess' })];
  expect(tally(await atOnce(50, () => anyone.try('GET', '/v1/terms')))).toEqual({ ok: 50 });
  expect(tally(await inTurn(51, () => getMe(guesser)))).toEqual({
    session_expired: 50,
    too_many_requests: 1,
  });
  await expect(openSocket(url, '{}')).rejects.toThrow('429');

  expect(outcome(await getMe(maria))).toBe('ok');
  expect(outcome(await postEvent(url, depositEvent(maria)))).toBe('ok');
  expect(outcome(await anyone.try('GET', '/health'))).toBe('ok');
});
