import { sampleIdentity } from '@family/dev';
import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { gcash } from '../support/callers';
import { everythingStored } from '../support/database-rows';
import { invite } from '../support/invitations';
import { catchUp, letNewsPass, listenAs, patiently } from '../support/live-socket';
import { atOnce, inTurn, outcome, tally } from '../support/outcomes';
import { expectMail, inbox, signIn } from '../support/signing-in';

const { world, url, person } = await startApi();

const WEEK = 7 * 24 * 60 * 60;
const subject = 'Maria Santos Reyes invited you to their Family Account';
const wait = (seconds) => world.outside.clock.moveBy(seconds * 1_000);
const answer = (who, id, how) =>
  who.try('POST', `/v1/invitations/${id}/${how}`, { timeZone: 'Asia/Manila' });
const roles = async (who) => (await who.get('/v1/me')).accounts.map(({ role }) => role);

async function invited(terms?) {
  const [maria, lola] = [await person({ balanceCents: 500_00 }), await signIn(url)];
  const { id } = (await invite(maria, { email: lola.email.toUpperCase(), ...terms })).body;
  return { maria, lola, id };
}

test('an invitation is mailed with its link, and shows to whoever signs in with that address', async () => {
  const { maria, lola, id } = await invited({ simpleView: true });
  await expectMail(url, lola, subject);
  expect((await inbox(url, lola.email))[0].text).toContain(
    `https://app.sample-provider.example/invitations/${id}\n`,
  );
  expect((await lola.get('/v1/me')).invitations).toMatchObject([
    { id, ownerName: 'Maria Santos Reyes' },
  ]);

  expect(tally(await atOnce(2, () => answer(lola, id, 'accept')))).toEqual({ ok: 2 });
  expect(await lola.get('/v1/me')).toMatchObject({
    invitations: [],
    accounts: [{ id: maria.accountId, role: 'member', simpleView: true }],
  });
  await expectMail(url, maria, 'Nanay joined your account');
});

test('it works only for the address invited', async () => {
  const { maria, id } = await invited();
  const other = await signIn(url);
  const replies = [
    await answer(other, id, 'accept'),
    await answer(other, id, 'decline'),
    await answer(maria, id, 'accept'),
  ];
  expect(tally(replies)).toEqual({ not_found: 3 });
  expect((await other.get('/v1/me')).invitations).toEqual([]);
});

test('it lasts seven days, and resending revives it', async () => {
  const { maria, lola, id } = await invited();
  await wait(WEEK - 1);
  expect((await lola.get('/v1/me')).invitations).toHaveLength(1);
  await wait(1);
  expect((await lola.get('/v1/me')).invitations).toEqual([]);
  expect(outcome(await answer(lola, id, 'accept'))).toBe('invitation_expired');
  expect((await maria.members())[1]).toMatchObject({
    invitedEmail: lola.email,
    invitationExpired: true,
  });

  await maria.confirm(`/v1/invitations/${id}/resend`);
  await expect
    .poll(
      async () => (await inbox(url, lola.email)).filter((mail) => mail.subject === subject),
      patiently,
    )
    .toHaveLength(2);
  await wait(WEEK - 1);
  expect(outcome(await answer(lola, id, 'accept'))).toBe('ok');
});

test('a revoked invitation is gone for both sides', async () => {
  const { maria, lola, id } = await invited();
  await maria.delete(`/v1/invitations/${id}`);
  expect(outcome(await answer(lola, id, 'accept'))).toBe('not_found');
  expect(await maria.members()).toMatchObject([{ role: 'owner' }]);
});

test('revoking, which asks no PIN, does not remove someone who has joined', async () => {
  const { maria, lola, id } = await invited();
  await answer(lola, id, 'accept');
  expect(outcome(await maria.try('DELETE', `/v1/invitations/${id}`))).toBe('not_found');
  expect(await roles(lola)).toEqual(['member']);
});

test('an invitee gets an account of their own by declining, and the owner is told', async () => {
  const { maria, lola, id } = await invited();
  await lola.post('/v1/identity', sampleIdentity);
  expect(await roles(lola)).toEqual([]);
  await answer(lola, id, 'decline');
  expect(await roles(lola)).toEqual(['owner']);
  expect(await maria.members()).toHaveLength(1);
  await expectMail(url, maria, 'Nanay declined your invitation');
});

test('a member gets one account of their own, by asking', async () => {
  const { lola, id } = await invited();
  const open = () => lola.try('POST', '/v1/accounts', { timeZone: 'Asia/Manila' });
  await answer(lola, id, 'accept');
  expect(outcome(await open())).toBe('verification_required');
  await lola.post('/v1/identity', sampleIdentity);
  await world.advance(3);
  expect(await roles(lola)).toEqual(['member']);
  expect(tally(await atOnce(3, open))).toEqual({ ok: 3 });
  expect(await roles(lola)).toEqual(['member', 'owner']);
});

test('a member sees, hears and spends nothing until approved', async () => {
  const { maria, lola, id } = await invited({ canSend: true, visibility: 'everything' });
  const { accountId } = maria;
  const account = `/v1/accounts/${accountId}`;
  const look = () =>
    Promise.all(
      [
        '',
        '/transactions',
        '/members',
        '/limit-requests',
        '/receiving-details',
        '/maximum-send',
      ].map((path) => lola.try('GET', account + path)),
    );
  expect(tally(await look())).toEqual({ not_found: 6 });
  await answer(lola, id, 'accept');
  expect(tally(await look())).toEqual({ verification_required: 6 });

  await lola.post('/v1/identity', sampleIdentity);
  const { id: recipientId } = await lola.post('/v1/recipients', gcash);
  const spend = [
    await lola.try('POST', `${account}/cards`, { confirmation: { pin: sampleIdentity.pin } }),
    await lola.try('POST', '/v1/quotes', { accountId, recipientId, sourceCents: 5_00 }),
  ];
  expect(tally([...spend, ...(await look())])).toEqual({ verification_pending: 8 });
  await letNewsPass(url, lola);
  const socket = await listenAs(url, lola);
  await maria.buy(5_00);
  await catchUp(lola, socket);
  expect(socket.subjects()).toEqual(['ready', 'recipient']);

  await world.advance(3);
  expect(tally(await look())).toEqual({ ok: 6 });
});

test("the owner hears when a member's identity is approved", async () => {
  const { maria, lola, id } = await invited();
  await answer(lola, id, 'accept');
  await lola.post('/v1/identity', sampleIdentity);
  expect((await maria.members())[1].verified).toBe(false);
  const socket = await listenAs(url, maria);
  await world.advance(3);
  await socket.hears({ accountId: maria.accountId });
  expect((await maria.members())[1].verified).toBe(true);
});

test('nobody is invited who is already invited or a member', async () => {
  const { maria, lola } = await invited();
  for (const { email } of [maria, lola]) {
    const { body } = await invite(maria, { email, canSend: true });
    expect(body.data.fields).toEqual({ email: 'already_member' });
  }
});

test('the same invitation again, as after a lost reply, returns the first', async () => {
  const { maria, lola, id } = await invited();
  expect((await invite(maria, { email: lola.email })).body.id).toBe(id);
  expect(await maria.members()).toHaveLength(2);
});

test('simultaneous invitations never make a sixth member', async () => {
  const maria = await person();
  expect(tally(await atOnce(10, () => invite(maria)))).toEqual({ ok: 4, family_full: 6 });
  expect(await maria.members()).toHaveLength(5);
});

test('an expired invitation gives up its place, and cannot be resent into a full family', async () => {
  const { maria, id } = await invited();
  await wait(WEEK);
  expect(tally(await inTurn(4, () => invite(maria)))).toEqual({ ok: 4 });
  expect(outcome(await maria.confirm(`/v1/invitations/${id}/resend`))).toBe('family_full');
});

test('an address that never answered is forgotten 30 days after its invitation ran out', async () => {
  await invite(await person(), { email: 'silent.tita@example.com' });
  await wait(WEEK + 30 * 86_400 - 3_600);
  await world.runDue();
  expect(await everythingStored(world)).toContain('silent.tita');
  await wait(2 * 3_600);
  await world.runDue();
  expect(await everythingStored(world)).not.toContain('silent.tita');
});
