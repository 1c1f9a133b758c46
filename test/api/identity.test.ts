import { sampleIdentity } from '@family/dev';
import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { gcash, person } from '../support/callers';
import { atOnce, outcome, tally, verdict } from '../support/outcomes';
import { postEvent } from '../support/partners';
import { signIn } from '../support/signing-in';

const { world, url } = await startApi();

const submit = (who, changes?) =>
  who.try('POST', '/v1/identity', { ...sampleIdentity, ...changes });
const confirmation = { pin: '482916' };
const givePin = (who, pin) =>
  who.try('PUT', '/v1/sessions/current/biometrics', { confirmation: { pin } });

test('nothing can be sent while the check is pending, and approval opens the account', async () => {
  const lola = await signIn(url);
  const { body: me } = await submit(lola);
  expect(me).toMatchObject({ kycState: 'pending', hasPin: true, accounts: [{ role: 'owner' }] });

  const accountId = me.accounts[0].id;
  const { id: recipientId } = await lola.post('/v1/recipients', gcash);
  expect(
    await lola.try('POST', '/v1/quotes', { accountId, recipientId, sourceCents: 5_00 }),
  ).toMatchObject({
    status: 403,
    body: { code: 'verification_pending' },
  });

  await world.advance(3);
  expect((await lola.get('/v1/me')).kycState).toBe('approved');
  expect(await lola.get(`/v1/accounts/${accountId}`)).toEqual({
    id: accountId,
    ownerId: lola.userId,
    savedCents: 0,
    balanceCents: 0,
    currency: 'USD',
    rewardRate: '0.030000',
    createdAt: '2027-03-10T12:00:00.000Z',
    status: 'active',
    spending: {
      monthlyLimit: null,
      monthlyLimitCents: null,
      limitCents: null,
      spentCents: 0,
      resetsOn: '2027-04-01',
      local: null,
      extraCents: 0,
      balanceIsLow: false,
      version: expect.any(String),
      canSend: true,
      visibility: 'everything',
      card: null,
      plastic: null,
      isDeputy: false,
      ownRecipientId: null,
      blockedCategories: [],
      simpleView: false,
    },
  });
});

test('a rejection says what to fix, and a retry keeps the account and the PIN', async () => {
  const lola = await signIn(url);
  await world.behave({ identity: 'reject' });
  const { accounts } = (await submit(lola)).body;
  await world.advance(3);
  expect(await lola.get('/v1/me')).toMatchObject({
    kycState: 'rejected',
    kycRejection: 'document_unreadable',
  });
  expect(outcome(await lola.try('GET', `/v1/accounts/${accounts[0].id}`))).toBe(
    'verification_required',
  );

  await world.behave({ identity: 'approve' });
  await submit(lola, { givenName: 'Lola', familyName: 'Reyes', pin: '907153', confirmation });
  await world.advance(3);
  expect(await lola.get('/v1/me')).toMatchObject({
    kycState: 'approved',
    kycRejection: null,
    legalName: 'Lola Reyes',
    accounts: [{ id: accounts[0].id, ownerName: 'Lola Reyes' }],
  });
  expect(outcome(await givePin(lola, '907153'))).toBe('pin_wrong');
  expect(outcome(await givePin(lola, '482916'))).toBe('ok');
});

test("a repeated check needs the PIN, so a mailbox alone cannot replace the ID's details", async () => {
  const lola = await signIn(url);
  await world.behave({ identity: 'reject' });
  await submit(lola);
  await world.advance(3);

  const fresh = await signIn(url, lola.email);
  const own = { dob: '1990-01-01', documentNumber: 'Z7654321', pin: '907153' };
  expect(outcome(await submit(fresh, own))).toBe('confirmation_required');
  expect(outcome(await submit(fresh, { ...own, confirmation: own }))).toBe('pin_wrong');
  expect(await lola.get('/v1/me')).toMatchObject({ kycState: 'rejected', dob: '1988-04-12' });
});

test('a newer verdict replaces an approval, and stops the card until it is lifted', async () => {
  const maria = await person(url, { balanceCents: 50_00 });
  const { kycAttemptId: attemptId } = await world.services.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', maria.userId)
    .executeTakeFirstOrThrow();
  async function buyAfter(revision, rejection) {
    await postEvent(url, { type: 'identity.decided', attemptId, revision, rejection });
    return verdict(await maria.buy(1_00));
  }
  expect([await buyAfter(5, 'other'), await buyAfter(4, null), await buyAfter(6, null)]).toEqual([
    'frozen',
    'frozen',
    'approved',
  ]);
});

test('a late word on an earlier attempt decides nothing', async () => {
  const lola = await signIn(url);
  await world.behave({ identity: 'wait' });
  await submit(lola);
  const { kycAttemptId } = await world.services.db
    .selectFrom('users')
    .select('kycAttemptId')
    .where('id', '=', lola.userId)
    .executeTakeFirstOrThrow();
  const decide = (rejection) =>
    postEvent(url, { type: 'identity.decided', attemptId: kycAttemptId, revision: 1, rejection });

  await decide('selfie_mismatch');
  await decide(null);
  expect((await lola.get('/v1/me')).kycState).toBe('rejected');
  await submit(lola, { confirmation });
  await decide(null);
  expect((await lola.get('/v1/me')).kycState).toBe('pending');
});

test('submitting three times at once opens one account', async () => {
  const lola = await signIn(url);
  // With the PIN, which a straggler is asked for once the first has set it.
  expect(tally(await atOnce(3, () => submit(lola, { confirmation })))).toEqual({
    ok: 1,
    identity_already_submitted: 2,
  });
  await world.advance(3);
  expect(await lola.get('/v1/me')).toMatchObject({
    kycState: 'approved',
    accounts: [{ role: 'owner' }],
  });
});

test('a failed upload leaves nothing behind, and can be repeated', async () => {
  const lola = await signIn(url);
  await world.behave({ identity: 'fail' });
  expect(outcome(await submit(lola))).toBe('verification_unavailable');
  expect(await lola.get('/v1/me')).toMatchObject({ kycState: 'none', hasPin: false, accounts: [] });

  await world.behave({ identity: 'approve' });
  expect((await submit(lola)).body.kycState).toBe('pending');
});

test.each([
  ['approve', null],
  ['wait', null],
  ['reject', '1988-04-12'],
])('when the check is told to %s, the date of birth given back is %s', async (identity, dob) => {
  const lola = await signIn(url);
  await world.behave({ identity });
  await submit(lola);
  await world.advance(3);
  expect((await lola.get('/v1/me')).dob).toBe(dob);
});
