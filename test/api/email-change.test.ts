import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { jobsRetried, jobsTried } from '../support/notices';
import { outcome, tally } from '../support/outcomes';
import { changeEmail } from '../support/security';
import { expectMail, latestCode, mailedCode, newEmail, signIn } from '../support/signing-in';
import { invite } from '../support/invitations';

const { world, url, person } = await startApi();

const emailOf = async (who) => (await who.get('/v1/me')).email;
const change = (who, email, code) =>
  who.try('PUT', '/v1/me/email', { email, code, confirmation: { pin: who.pin } });

async function codeFor(who, email) {
  await who.post('/v1/me/email/codes', { email });
  return latestCode(url, email);
}

test('the new address signs in to the account, the old one no longer does, and both are told', async () => {
  const [maria, email] = [await person(), newEmail()];
  await changeEmail(url, maria, ` ${email.toUpperCase()} `);

  expect(await emailOf(maria)).toBe(email);
  await expectMail(url, maria, 'Your email address was changed');
  await expectMail(url, { email }, 'Your email address was changed');
  expect((await signIn(url, email)).userId).toBe(maria.userId);
  expect(await (await signIn(url, maria.email)).get('/v1/me')).toMatchObject({
    kycState: 'none',
    accounts: [],
  });
});

test('each former address is warned, even of two changes made while mail was behind', async () => {
  const [maria, second, third] = [await person(), newEmail(), newEmail()];
  const codes = [await codeFor(maria, second), await codeFor(maria, third)];
  await world.behave({ mail: 'fail' });
  await change(maria, second, codes[0]);
  await change(maria, third, codes[1]);
  await jobsTried(world);
  await world.behave({ mail: 'work' });
  await jobsRetried(world);

  expect(await emailOf(maria)).toBe(third);
  for (const email of [maria.email, second, third])
    await expectMail(url, { email }, 'Your email address was changed');
});

test('neither a sign-in code nor a code for another address changes it', async () => {
  const [maria, email] = [await person(), newEmail()];
  for (const code of [await mailedCode(url, email), await codeFor(maria, newEmail())])
    expect(outcome(await change(maria, email, code))).toBe('code_wrong');
  expect(await emailOf(maria)).toBe(maria.email);
});

test('that an address is taken is said only to someone with its code', async () => {
  const [maria, jose] = [await person(), await person()];
  const code = await codeFor(maria, jose.email);
  const wrong = code === '000000' ? '000001' : '000000';

  expect(outcome(await change(maria, jose.email, wrong))).toBe('code_wrong');
  expect(outcome(await change(maria, jose.email, code))).toBe('email_taken');
  expect([await emailOf(maria), await emailOf(jose)]).toEqual([maria.email, jose.email]);
});

test('of two people who take one address at once, one gets it', async () => {
  const [maria, jose, email] = [await person(), await person(), newEmail()];
  const code = await codeFor(maria, email);
  const replies = await Promise.all([maria, jose].map((who) => change(who, email, code)));
  expect(tally(replies)).toEqual({ ok: 1, code_wrong: 1 });
});

test('a change sent again after a lost reply succeeds, and an open invitation comes along', async () => {
  const [maria, email] = [await person(), newEmail()];
  const { body: invitation } = await invite(await person(), { email: maria.email });
  const code = await codeFor(maria, email);
  await change(maria, email, code);

  expect(outcome(await change(maria, email, code))).toBe('ok');
  expect(await maria.get('/v1/me')).toMatchObject({ email, invitations: [{ id: invitation.id }] });
});
