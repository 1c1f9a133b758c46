import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { startApi } from '../support/api-test';
import { everythingStored } from '../support/database-rows';
import { atOnce, inTurn, outcome, secondsOn, tally } from '../support/outcomes';
import { mailedCode, newEmail, signIn } from '../support/signing-in';
import { testWorld } from '../support/test-world';

const { world, url, databaseUrl, anyone, person } = await startApi();

const ask = (email) => anyone.try('POST', '/v1/sign-in/codes', { email });
const guess = (email, code) => anyone.try('POST', '/v1/sessions', { email, code });
const otherThan = (code) => (code === '000000' ? '000001' : '000000');
// Nothing is swept away, so each expiry must hold by itself.
const wait = (seconds) => world.outside.clock.moveBy(seconds * 1_000);

async function askFrom(server, address) {
  const response = await fetch(`${server}/v1/sign-in/codes`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'x-forwarded-for': address },
    body: JSON.stringify({ email: newEmail() }),
  });
  return { status: response.status, body: await response.json() };
}

let email;
beforeEach(async () => {
  email = newEmail();
  await wait(15 * 60);
});

test('a new address signs in as a new person, who has no account yet', async () => {
  const lola = await signIn(url, email);
  expect(await lola.get('/v1/me')).toMatchObject({
    id: lola.userId,
    email,
    kycState: 'none',
    hasPin: false,
    accounts: [],
  });
});

test('an address is the same person in any case, and a code may be pasted with spaces', async () => {
  const { userId } = await signIn(url, email);
  const code = await mailedCode(url, email.toUpperCase());
  const { body } = await guess(` ${email} `, ` ${code.slice(0, 3)} ${code.slice(3)} `);
  expect(body.userId).toBe(userId);
});

test('codes and tokens are stored only as hashes', async () => {
  const { token } = await signIn(url, email);
  const code = await mailedCode(url, email);
  const stored = await everythingStored(world);
  expect(stored).toContain(email);
  expect(stored).not.toContain(token);
  expect(stored).not.toMatch(new RegExp(`[ ,("]${code}\\b`));
});

test('a code works for ten minutes', async () => {
  const late = newEmail();
  const [code, lateCode] = [await mailedCode(url, email), await mailedCode(url, late)];
  await wait(599);
  expect(outcome(await guess(email, code))).toBe('ok');
  await wait(1);
  expect(outcome(await guess(late, lateCode))).toBe('code_wrong');
});

test('a code works only for its own address', async () => {
  expect(outcome(await guess(newEmail(), await mailedCode(url, email)))).toBe('code_wrong');
});

test('the fifth attempt still counts, and a malformed code costs none', async () => {
  const code = await mailedCode(url, email);
  await inTurn(4, () => guess(email, otherThan(code)));
  expect((await guess(email, '12345')).body.data.fields).toEqual({ code: 'six_digits' });
  expect(outcome(await guess(email, code))).toBe('ok');
});

test.each([
  ['in turn', inTurn],
  ['at once', atOnce],
])('five wrong guesses %s spend the code, and a new one works', async (_how, repeat) => {
  const code = await mailedCode(url, email);
  await repeat(5, () => guess(email, otherThan(code)));
  expect(outcome(await guess(email, code))).toBe('code_wrong');
  expect(outcome(await guess(email, await mailedCode(url, email)))).toBe('ok');
});

test('replies are the same for a known address and an unknown one', async () => {
  const known = await person();
  expect(await guess(known.email, '000000')).toEqual(await guess(email, '000000'));
  expect(await ask(known.email)).toEqual(await ask(email));
});

test('an address gets five codes in a quarter of an hour, and twenty in a day', async () => {
  expect(tally(await atOnce(8, () => ask(email)))).toEqual({ ok: 5, too_many_requests: 3 });
  expect(await ask(email)).toMatchObject({
    status: 429,
    body: { data: { until: secondsOn(world, 900) } },
  });

  const later = await inTurn(4, async () => {
    await wait(900);
    return tally(await atOnce(5, () => ask(email)));
  });
  expect(later).toEqual([{ ok: 5 }, { ok: 5 }, { ok: 5 }, { too_many_requests: 5 }]);
});

test('one caller gets sixty codes, whoever they claim to forward for', async () => {
  const replies = await atOnce(62, (index) => askFrom(url, `192.0.2.${index}`));
  expect(tally(replies)).toEqual({ ok: 60, too_many_requests: 2 });
});

test('behind a trusted proxy, one caller does not use up the codes of all others', async () => {
  const proxied = await testWorld({
    databaseUrl,
    stoppedAt: new Date('2027-03-10T12:00:00Z'),
    settings: { trustedProxies: ['127.0.0.1'] },
  });
  onTestFinished(() => proxied.close());
  const server = await proxied.listen();

  expect(tally(await atOnce(61, () => askFrom(server, '192.0.2.1')))).toEqual({
    ok: 60,
    too_many_requests: 1,
  });
  expect(outcome(await askFrom(server, '192.0.2.2'))).toBe('ok');
  expect(outcome(await askFrom(server, '::ffff:192.0.2.1'))).toBe('too_many_requests');

  // One customer can hold all the IPv6 addresses of a /56.
  expect(
    tally(await atOnce(61, (index) => askFrom(server, `2001:db8:0:${index}::${index}`))),
  ).toEqual({ ok: 60, too_many_requests: 1 });
  expect(outcome(await askFrom(server, '2001:db8:0:100::1'))).toBe('ok');
});

test('one caller gets three hundred guesses over all addresses', async () => {
  const replies = await inTurn(7, () => atOnce(43, () => guess(newEmail(), '000000')));
  expect(tally(replies.flat())).toEqual({ code_wrong: 300, too_many_requests: 1 });
});

test('when mail is down, asking for a code says so', async () => {
  await world.behave({ mail: 'fail' });
  expect(await ask(email)).toMatchObject({ status: 424, body: { code: 'mail_unavailable' } });
});

test('a code that could not be mailed leaves the earlier one good, and costs the address nothing', async () => {
  const code = await mailedCode(url, email);
  await world.behave({ mail: 'fail' });
  expect(tally(await inTurn(20, () => ask(email)))).toEqual({ mail_unavailable: 20 });
  await world.behave({ mail: 'work' });
  expect(outcome(await guess(email, code))).toBe('ok');
  expect(tally(await inTurn(5, () => ask(email)))).toEqual({ ok: 4, too_many_requests: 1 });
});
