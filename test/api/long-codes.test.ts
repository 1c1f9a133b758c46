import { normalBehaviour } from '@family/dev';
import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { atOnce, inTurn, outcome } from '../support/outcomes';
import { resetPin } from '../support/security';
import { inbox, newEmail } from '../support/signing-in';

const { world, url, anyone, person } = await startApi();

const ask = (email, long?) => anyone.try('POST', '/v1/sign-in/codes', { email, long });
const guess = async (email, code) =>
  outcome(await anyone.try('POST', '/v1/sessions', { email, code }));
const longCodesTo = async (email) =>
  (await inbox(url, email)).flatMap(({ subject }) => subject.match(/(?: \d{4}){4}$/) ?? []);

test("a stranger who uses up someone's codes and attempts keeps them neither out nor from resetting their PIN", async () => {
  const maria = await person();
  const { email } = maria;
  await inTurn(6, () => ask(email));
  expect(outcome(await ask(email))).toBe('too_many_requests');

  await ask(email, true);
  await atOnce(20, () => Promise.all([ask(email, true), guess(email, '1'.repeat(16))]));
  const codes = await longCodesTo(email);
  expect(codes).toHaveLength(1);
  expect([await guess(email, codes[0]), await guess(email, codes[0])]).toEqual([
    'ok',
    'code_wrong',
  ]);
  expect(outcome(await resetPin(url, maria))).toBe('ok');
});

test('a long code lasts 20 minutes, and one that could not be mailed does not block the next', async () => {
  const email = newEmail();
  await ask(email, true);
  await world.advance(20 * 60);
  expect(await guess(email, (await longCodesTo(email))[0])).toBe('code_wrong');

  await world.behave({ mail: 'fail' });
  expect(outcome(await ask(email, true))).toBe('mail_unavailable');
  await world.behave(normalBehaviour);
  await ask(email, true);
  expect(await guess(email, (await longCodesTo(email))[0])).toBe('ok');
});
