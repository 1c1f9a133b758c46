import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { storedRows } from '../support/database-rows';
import { invite } from '../support/invitations';
import { DELETION, leave, stateOf } from '../support/leaving';
import { jobsTried } from '../support/notices';
import { movements, secondsOn, tally } from '../support/outcomes';
import { planFields, savePlan } from '../support/plans';
import { changeEmail } from '../support/security';
import { newEmail, signIn } from '../support/signing-in';

const { world, url, person, family, goTo } = await startApi();

test('an empty account closes at once, and a minute later its address can sign up afresh', async () => {
  const maria = await person();
  expect(await maria.get(DELETION)).toEqual({
    state: null,
    leftCents: 0,
    mayLeaveRemainder: false,
    waitingFor: [],
    payoutId: null,
    keptUntil: '2032-03-10',
  });
  await leave(maria);
  expect(await stateOf(maria)).toBe('requested');
  await world.runDue();
  await world.advance(59);
  expect(await stateOf(maria)).toBe('processing');
  await world.advance(1);
  expect(await stateOf(maria)).toBe('session_expired');

  const afresh = await signIn(url, maria.email);
  expect(afresh.userId).not.toBe(maria.userId);
  expect(await afresh.get('/v1/me')).toMatchObject({
    kycState: 'none',
    hasPin: false,
    accounts: [],
  });
});

test('a member leaves whatever the balance, and the owner keeps the history', async () => {
  const { maria, nanay } = await family();
  await nanay.buy(20_00);
  await leave(nanay);
  await world.advance(80);

  expect(await stateOf(nanay)).toBe('session_expired');
  expect(await movements(maria)).toEqual([
    ['card', -20_00],
    ['receive', 500_00],
  ]);
  expect(JSON.stringify([await maria.activity(), await maria.members()])).not.toMatch(
    /Nanay|Luzviminda/,
  );
});

test('someone who never chose a PIN can export and delete without one', async () => {
  const lola = await signIn(url);
  expect((await lola.post('/v1/me/export', {})).profile.email).toBe(lola.email);
  await lola.post(DELETION, {});
  await world.advance(80);
  expect(await stateOf(lola)).toBe('session_expired');
});

test('nothing new begins for someone who is leaving', async () => {
  const [{ nanay }, maria] = [await family(), await person()];
  const { body: invitation } = await invite(await person(), { email: maria.email });
  for (const who of [nanay, maria]) await leave(who);
  const here = { timeZone: 'Asia/Manila' };

  expect(
    tally([
      await nanay.try('POST', '/v1/accounts', here),
      await maria.try('POST', `/v1/invitations/${invitation.id}/accept`, here),
      await maria.confirm(`/v1/accounts/${maria.accountId}/cards`),
      await invite(maria),
      await savePlan(maria, await planFields(maria)),
    ]),
  ).toEqual({ leaving: 5 });
});

test('an invitation to a former address stays if someone else signs in with it now', async () => {
  const [maria, jose] = [await person(), await person()];
  await changeEmail(url, maria, newEmail());
  const successor = await signIn(url, maria.email);
  await invite(jose, { email: maria.email });
  await leave(maria);
  await world.advance(80);

  expect(await stateOf(maria)).toBe('session_expired');
  expect((await successor.get('/v1/me')).invitations).toHaveLength(1);
});

test('a former address, left only in an unanswered invitation, is forgotten with it', async () => {
  const maria = await person();
  await changeEmail(url, maria, newEmail());
  await invite(await person(), { email: maria.email });
  await leave(maria);
  await world.advance(80);
  await jobsTried(world);
  const holders = async () =>
    (await storedRows(world))
      .filter(({ line }) => line.includes(maria.email))
      .map(({ source }) => source);

  expect(await holders()).toEqual(['public.memberships']);
  await goTo(secondsOn(world, 37 * 86_400));
  expect(await holders()).toEqual([]);
});
