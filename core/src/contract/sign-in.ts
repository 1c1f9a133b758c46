import { parseEmail, parseSixDigits } from '../input/credentials';
import { languages } from '../translations/languages';
import { choice, confirmation, group, line, typed } from './fields';
import * as reply from './reply-fields';
import { route } from './route';
import { checked, nothing, stripped } from './schema';

export const codeRequest = group({ email: typed(parseEmail).required() });

const sessionRequest = codeRequest.shape({
  code: typed(parseSixDigits).required(),
  deviceName: line(100),
});

export const signIn = {
  requestCode: route('POST', '/v1/sign-in/codes', 'public', 'Email a one-time code')
    .input(checked(codeRequest.shape({ language: choice(languages) })))
    .output(nothing),

  createSession: route('POST', '/v1/sessions', 'public', 'Trade the code for a session')
    .input(checked(sessionRequest))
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
