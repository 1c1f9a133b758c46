import type { InferType } from 'yup';
import { base64Url, confirmation, group, line, passkeyProof } from './fields';
import * as reply from './reply-fields';
import { route } from './route';
import { byIdConfirmed, checked, nothing, stripped } from './schema';

export type PasskeyProof = InferType<typeof passkeyProof>;

const newCredential = group({
  id: base64Url(),
  clientDataJSON: base64Url(),
  attestationObject: base64Url(),
});
export type NewCredential = InferType<typeof newCredential>;

const challenge = reply.record({
  challenge: reply.text(),
  /** WebAuthn's relying party id. */
  rpId: reply.text(),
  /** The person's passkeys. Empty for a sign-in, where the device offers those that it has. */
  credentialIds: reply.list(reply.text()),
});
export type PasskeyChallenge = InferType<typeof challenge>;

const passkey = reply.record({
  id: reply.id(),
  deviceName: reply.text().nullable(),
  createdAt: reply.instant(),
});

export const passkeys = {
  signInChallenge: route(
    'POST',
    '/v1/sign-in/passkey-challenges',
    'public',
    'Start signing in with a passkey',
  ).output(stripped(challenge)),
  createSession: route(
    'POST',
    '/v1/passkey-sessions',
    'public',
    "Trade a passkey's proof for a session",
  )
    .input(checked(group({ passkey: passkeyProof, deviceName: line(100) })))
    .output(stripped(reply.record({ token: reply.text(), userId: reply.id() }))),
  challenge: route(
    'POST',
    '/v1/me/passkey-challenges',
    'session',
    'Start adding a passkey, or confirming with one',
  ).output(stripped(challenge)),
  add: route('POST', '/v1/me/passkeys', 'pin', 'Add a passkey')
    .meta({ guard: 'pin', decidesResetHold: true })
    .input(checked(group({ credential: newCredential, deviceName: line(100), confirmation })))
    .output(nothing),
  list: route('GET', '/v1/me/passkeys', 'session', 'The passkeys that can sign in').output(
    stripped(reply.record({ items: reply.list(passkey) })),
  ),
  remove: route('POST', '/v1/passkeys/{id}/remove', 'pin', 'Remove a passkey')
    .input(byIdConfirmed)
    .output(nothing),
};
