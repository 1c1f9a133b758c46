import type { InferType } from 'yup';
import { parseEmail, parseNewPin, parseSignInCode, parseSixDigits } from '../input/credentials';
import { parseDay, parseOfficialNumber } from '../input/identity';
import { languages } from '../translations/languages';
import { choice, confirmation, flag, group, line, typed } from './fields';
import * as reply from './reply-fields';
import { route } from './route';
import { byIdConfirmed, checked, nothing, stripped } from './schema';

export const codeRequest = group({ email: typed(parseEmail).required() });

const sessionRequest = codeRequest.shape({
  code: typed(parseSignInCode).required(),
  deviceName: line(100),
});

export const signIn = {
  requestCode: route('POST', '/v1/sign-in/codes', 'public', 'Email a one-time code')
    .input(checked(codeRequest.shape({ language: choice(languages), long: flag() })))
    .output(nothing),

  createSession: route('POST', '/v1/sessions', 'public', 'Trade the code for a session')
    .input(checked(sessionRequest))
    .output(stripped(reply.record({ token: reply.text(), userId: reply.id() }))),

  checkRenewal: route(
    'POST',
    '/v1/session-renewals/checks',
    'public',
    'Whether the PIN can renew an expired session',
  )
    .input(checked(group({ token: line(200).required() })))
    .output(stripped(reply.record({ isRenewable: reply.flag() }))),

  renewSession: route(
    'POST',
    '/v1/session-renewals',
    'public',
    "Trade an expired session's token and the PIN for a new session",
  )
    .input(checked(group({ token: line(200).required(), pin: typed(parseSixDigits).required() })))
    .output(stripped(reply.record({ token: reply.text(), userId: reply.id() }))),

  signOut: route('DELETE', '/v1/sessions/current', 'session', 'Sign out').output(nothing),

  signOutByKey: route(
    'POST',
    '/v1/sign-outs',
    'public',
    'End a session whose token a device has already erased',
  )
    .input(checked(group({ key: line(200).required() })))
    .output(nothing),

  givePin: route(
    'POST',
    '/v1/sessions/current/pin',
    'pin',
    'Give the PIN, to be shown personal details',
  )
    .input(checked(group({ confirmation })))
    .output(nothing),

  enrolBiometrics: route('PUT', '/v1/sessions/current/biometrics', 'pin', 'Get a device secret')
    .input(checked(group({ confirmation })))
    .output(stripped(reply.record({ deviceSecret: reply.text() }))),

  removeBiometrics: route(
    'DELETE',
    '/v1/sessions/current/biometrics',
    'session',
    'Revoke the device secret',
  ).output(nothing),
};

const code = typed(parseSixDigits).required();
const newPin = typed(parseNewPin).required();

export const proofOfIdentity = group({
  code,
  dob: typed(parseDay).required(),
  documentNumber: typed(parseOfficialNumber).required(),
});

export type ProofOfIdentity = InferType<typeof proofOfIdentity>;

const device = reply.record({
  id: reply.id(),
  deviceName: reply.text().nullable(),
  current: reply.flag(),
  lastSeenAt: reply.instant(),
});

export const security = {
  devices: route('GET', '/v1/sessions', 'session', 'The devices that are signed in').output(
    stripped(reply.record({ items: reply.list(device) })),
  ),

  signOutDevice: route('POST', '/v1/sessions/{id}/sign-out', 'pin', 'Sign another device out')
    .input(byIdConfirmed)
    .output(nothing),

  changePin: route('PUT', '/v1/me/pin', 'pin', 'Change the PIN')
    .input(checked(group({ newPin, confirmation })))
    .output(nothing),

  requestResetCode: route(
    'POST',
    '/v1/me/pin-reset/codes',
    'session',
    'Email a code for resetting the PIN',
  ).output(nothing),

  resetPin: route(
    'POST',
    '/v1/me/pin-reset',
    'session',
    'Replace a forgotten PIN, which starts a 24-hour hold',
  )
    .input(checked(proofOfIdentity.shape({ newPin })))
    .output(nothing),

  undoReset: route('DELETE', '/v1/me/pin-reset', 'session', 'Undo a reset, by giving the old PIN')
    .input(checked(group({ oldPin: typed(parseSixDigits).required() })))
    .output(nothing),

  requestEmailCode: route('POST', '/v1/me/email/codes', 'session', 'Email a code to a new address')
    .input(checked(codeRequest))
    .output(nothing),

  changeEmail: route('PUT', '/v1/me/email', 'pin', 'Sign in with the new address from now on')
    .input(checked(codeRequest.shape({ code, confirmation })))
    .output(nothing),
};
