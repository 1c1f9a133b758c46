import { sampleIdentity, sampleSettings, softwarePasskey } from '@family/dev';
import { person } from '../../support/callers';
import { challengeFor, signInProof, withPasskey } from '../../support/passkeys';
import { NEW_PIN, resetPin } from '../../support/security';
import { inbox, latestCode, mailedCode, newEmail, signIn } from '../../support/signing-in';
import { SPANISH_PHONE } from '../support/family';
import { anyone, privateTo, signedIn, withPin } from './audiences';

/** The code that `path` mails, or any code for someone whom it turns away. */
async function codeFrom(url, who, path, email) {
  const { status } = await who.try('POST', path, { email });
  return status === 200 ? latestCode(url, email) : '583016';
}

async function newSession({ url }) {
  const email = newEmail();
  return { email, code: await mailedCode(url, email), deviceName: 'Pixel' };
}

async function newAddress({ url }, who) {
  const email = newEmail();
  return { email, code: await codeFrom(url, who, '/v1/me/email/codes', email) };
}

async function proof({ url }, who) {
  const code = await codeFrom(url, who, '/v1/me/pin-reset/codes', who.email);
  const dob = who.memberId ? '1961-09-03' : sampleIdentity.dob;
  return { code, dob, documentNumber: sampleIdentity.documentNumber, newPin: NEW_PIN };
}

async function afterOwnersReset({ url, callers: { owner } }) {
  if (!(await owner.get('/v1/me')).pinReset) await resetPin(url, await signIn(url, owner.email));
  return { oldPin: owner.pin };
}

async function loginCode({ url, callers: { owner } }, who) {
  if (who === owner) await owner.post('/v1/partner-login/codes');
  return { code: (await inbox(url, SPANISH_PHONE))[0].subject.slice(-6) };
}

async function newPasskey({ callers: { owner } }, who) {
  const challenge = await challengeFor(who).catch(() => challengeFor(owner));
  return {
    credential: softwarePasskey(sampleSettings.appUrl).create(challenge),
    deviceName: 'Pixel',
  };
}

async function ownersPasskey({ callers: { owner } }) {
  const first = async () => (await owner.get('/v1/me/passkeys')).items[0];
  if (!(await first())) await withPasskey(owner);
  return { id: (await first()).id };
}

const euOwners = { ...signedIn('challenge_over'), owner: 'ok' };
const applicants = { ...signedIn(), newcomer: 'verification_required' };

export const personRows = [
  ['GET /v1/terms', anyone],
  ['POST /v1/sign-in/codes', anyone, () => ({ email: newEmail(), language: 'es' })],
  ['POST /v1/sessions', anyone, newSession],
  ['GET /v1/sessions', signedIn()],
  ['DELETE /v1/sessions/current', signedIn()],
  [
    'POST /v1/sessions/{id}/sign-out',
    withPin(privateTo('owner')),
    ({ device }) => ({ id: device.id }),
  ],
  ['POST /v1/session-renewals/checks', anyone, ({ callers }) => ({ token: callers.expired.token })],
  // That session never gave the PIN.
  [
    'POST /v1/session-renewals',
    signedIn('session_expired'),
    ({
      callers: {
        expired: { token, pin },
      },
    }) => ({ token, pin }),
  ],
  ['POST /v1/sign-outs', anyone, ({ device }) => ({ key: `${device.id}.a-guess` })],
  ['POST /v1/sessions/current/pin', withPin(signedIn())],
  ['PUT /v1/sessions/current/biometrics', withPin(signedIn())],
  ['DELETE /v1/sessions/current/biometrics', signedIn()],
  [
    'PUT /v1/sessions/current/push-token',
    signedIn(),
    () => ({ pushToken: 'ExponentPushToken[a]' }),
  ],

  ['POST /v1/sign-in/passkey-challenges', anyone],
  [
    'POST /v1/passkey-sessions',
    anyone,
    async ({ url }) => ({
      passkey: await signInProof(url, await withPasskey(await person(url))),
      deviceName: 'Pixel',
    }),
  ],
  ['POST /v1/me/passkey-challenges', signedIn()],
  ['POST /v1/me/passkeys', withPin(signedIn()), newPasskey],
  ['GET /v1/me/passkeys', signedIn()],
  ['POST /v1/passkeys/{id}/remove', withPin(privateTo('owner')), ownersPasskey],
  ['GET /v1/me', signedIn()],
  ['PUT /v1/me/language', signedIn(), () => ({ language: 'es', locale: 'es-MX' })],
  [
    'POST /v1/identity',
    { ...signedIn('identity_already_submitted'), newcomer: 'ok' },
    () => sampleIdentity,
  ],
  [
    'POST /v1/identity/additions',
    withPin(signedIn('identity_already_submitted')),
    () => ({ sourceOfFunds: 'salary' }),
  ],
  // Only the owner lives in Spain.
  [
    'PUT /v1/me/contact-details',
    withPin({ ...signedIn('invalid_input'), unverified: 'verification_required', owner: 'ok' }),
    () => ({
      country: 'ES',
      phone: SPANISH_PHONE,
      address: { line1: 'Calle Nueva 9', city: 'Sevilla', postalCode: '41001' },
    }),
  ],
  ['GET /v1/agreements', signedIn()],
  ['POST /v1/consents', signedIn(), () => ({ items: [{ id: 'sample-0', version: '1' }] })],
  ['POST /v1/partner-login/codes', euOwners],
  ['POST /v1/partner-login', euOwners, loginCode],
  ['POST /v1/identity/contact-codes', applicants],
  // The partner has confirmed the contacts of everyone who is approved, and sent no code to the rest.
  [
    'POST /v1/identity/contacts',
    { ...applicants, unverified: 'code_wrong' },
    () => ({ contact: 'email', code: '583016' }),
  ],

  ['PUT /v1/me/pin', withPin(signedIn()), () => ({ newPin: NEW_PIN })],
  ['POST /v1/me/pin-reset/codes', signedIn()],
  ['POST /v1/me/pin-reset', { ...signedIn(), newcomer: 'proof_wrong' }, proof],
  ['DELETE /v1/me/pin-reset', privateTo('owner'), afterOwnersReset],
  ['POST /v1/me/email/codes', signedIn(), () => ({ email: newEmail() })],
  ['PUT /v1/me/email', withPin(signedIn()), newAddress],

  ['GET /v1/notifications', signedIn(), () => ({ cursor: '999' })],
  ['POST /v1/notifications/read', signedIn(), () => ({ through: '999' })],
  ['GET /v1/me/notification-choices', signedIn()],
  [
    'PATCH /v1/me/notification-choices',
    signedIn(),
    () => ({ topic: 'purchases', channel: 'email', on: true }),
  ],

  ['POST /v1/me/export', signedIn()],
  ['GET /v1/me/deletion', signedIn()],
  ['DELETE /v1/me/deletion', signedIn()],
  ['POST /v1/me/deletion/quotes', privateTo('owner'), ({ recipientId }) => ({ recipientId })],
  // The quote is the owner's. It is looked at only for someone who has money left.
  [
    'POST /v1/me/deletion',
    { ...signedIn(), neighbour: 'not_found' },
    async ({ callers, recipientId }) => ({
      quoteId: (await callers.owner.post('/v1/me/deletion/quotes', { recipientId })).id,
      leaveRemainder: false,
    }),
  ],
];
