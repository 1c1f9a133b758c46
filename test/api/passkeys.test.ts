import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { actingAs } from '../support/callers';
import { operatorOf } from '../support/operator';
import { outcome } from '../support/outcomes';
import { challengeFor, signInProof, withPasskey } from '../support/passkeys';
import { NEW_PIN, resetPin } from '../support/security';
import { signIn } from '../support/signing-in';

const { world, url, anyone, person } = await startApi(undefined, {
  androidCertificates: ['FB:FF:00'],
});

const signInWith = async (passkey, how?) =>
  anyone.try('POST', '/v1/passkey-sessions', { passkey: await signInProof(url, passkey, how) });
const confirmWith = async (who, passkey) =>
  outcome(await who.try('POST', '/v1/sessions/current/pin', { confirmation: { passkey } }));

test('a passkey signs in without an email, and sends without the PIN', async () => {
  const maria = await person({ balanceCents: 100_00 });
  const passkey = await withPasskey(maria);
  const laptop = actingAs(url, { ...maria, ...(await signInWith(passkey)).body });

  const order = laptop.order(await laptop.quote({ sourceCents: 10_00 }));
  await laptop.post('/v1/transfers', {
    ...order,
    confirmation: { passkey: passkey.prove(await challengeFor(laptop)) },
  });
  expect(await maria.balance()).toBe(88_01);
  expect(await maria.noticeKinds()).toEqual(
    expect.arrayContaining(['passkey_added', 'new_sign_in']),
  );
});

test('a proof works once, for five minutes, and only for its own session and person', async () => {
  const [maria, stranger] = [await person(), await person()];
  const passkey = await withPasskey(maria);
  const proof = passkey.prove(await challengeFor(maria));
  const late = passkey.prove(await challengeFor(maria));

  expect(await confirmWith(await signIn(url, maria.email), proof)).toBe('passkey_unknown');
  expect(outcome(await anyone.try('POST', '/v1/passkey-sessions', { passkey: proof }))).toBe(
    'passkey_unknown',
  );
  expect(await confirmWith(stranger, passkey.prove(await challengeFor(stranger)))).toBe(
    'passkey_unknown',
  );
  expect([await confirmWith(maria, proof), await confirmWith(maria, proof)]).toEqual([
    'ok',
    'passkey_unknown',
  ]);
  await world.advance(301);
  expect(await confirmWith(maria, late)).toBe('passkey_unknown');
});

test.for([
  [{ origin: 'android:apk-key-hash:-_8A' }, 'ok'],
  [{ origin: 'https://app.sample-provider.example.evil.example' }, 'passkey_unknown'],
  [{ isUserVerified: false }, 'passkey_unknown'],
])('a proof with %j gets %s', async ([how, expected]) => {
  expect(outcome(await signInWith(await withPasskey(await person()), how))).toBe(expected);
});

test("another key's signature is refused, and so is a passkey that was removed", async () => {
  const maria = await person();
  const [passkey, other] = [await withPasskey(maria), await withPasskey(await person())];
  const challenge = await challengeFor(maria);
  expect(
    await confirmWith(maria, { ...other.prove(challenge), id: passkey.prove(challenge).id }),
  ).toBe('passkey_unknown');

  await maria.confirm(`/v1/passkeys/${(await maria.get('/v1/me/passkeys')).items[0].id}/remove`);
  expect(outcome(await signInWith(passkey))).toBe('passkey_unknown');
});

test('a passkey cannot add another', async () => {
  const maria = await person();
  const passkey = await withPasskey(maria);
  const body = {
    credential: passkey.create(await challengeFor(maria)),
    confirmation: { passkey: passkey.prove(await challengeFor(maria)) },
  };
  expect(outcome(await maria.try('POST', '/v1/me/passkeys', body))).toBe('confirmation_required');
});

async function addedAfterReset() {
  const maria = await person();
  const hers = await withPasskey(maria);
  const other = await signIn(url, maria.email);
  await resetPin(url, other);
  return { maria, hers, added: await withPasskey(other, { pin: NEW_PIN }) };
}

test('a passkey added after a PIN reset works only once the hold has ended', async () => {
  const { hers, added } = await addedAfterReset();
  expect([await signInWith(hers), await signInWith(added)].map(outcome)).toEqual([
    'ok',
    'reset_hold',
  ]);
  await world.advance(86_400);
  expect(outcome(await signInWith(added))).toBe('ok');
});

test('undoing the reset removes that passkey, and restoring access removes them all', async () => {
  const { maria, hers, added } = await addedAfterReset();
  await maria.delete('/v1/me/pin-reset', { oldPin: maria.pin });
  expect([await signInWith(hers), await signInWith(added)].map(outcome)).toEqual([
    'ok',
    'passkey_unknown',
  ]);

  await operatorOf(world).act('restore-access', maria.userId, '--new-pin');
  expect(outcome(await signInWith(hers))).toBe('passkey_unknown');
});

test('a second reset during the hold removes the passkeys added since the first', async () => {
  const { maria, hers, added } = await addedAfterReset();
  await resetPin(url, maria, { newPin: '640281' });
  await world.advance(86_400);
  expect([await signInWith(hers), await signInWith(added)].map(outcome)).toEqual([
    'ok',
    'passkey_unknown',
  ]);
});
