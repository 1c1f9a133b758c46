import { fromUseCase, guarded, unguarded } from '../../guards';
import { enrolBiometrics, removeBiometrics } from './biometrics';
import { changeEmail, requestEmailCode } from './change-email';
import {
  addPasskey,
  listPasskeys,
  removePasskey,
  sessionChallenge,
  signInChallenge,
  signInWithPasskey,
} from './passkeys';
import { changePin } from './pin';
import { checkRenewal, renewSession } from './renew-session';
import { requestResetCode, resetPin, undoReset } from './reset-pin';
import { listDevices, signOut, signOutByKey, signOutDevice } from './sessions';
import { requestSignInCode, signIn } from './sign-in';

export const signInRoutes = {
  requestCode: unguarded.signIn.requestCode.handler(fromUseCase(requestSignInCode)),
  createSession: unguarded.signIn.createSession.handler(fromUseCase(signIn)),
  checkRenewal: unguarded.signIn.checkRenewal.handler(fromUseCase(checkRenewal)),
  renewSession: unguarded.signIn.renewSession.handler(fromUseCase(renewSession)),
  signOut: guarded.signIn.signOut.handler(fromUseCase(signOut)),
  signOutByKey: unguarded.signIn.signOutByKey.handler(fromUseCase(signOutByKey)),
  // No handler is needed, because the guard marks a session that gives the right PIN.
  givePin: guarded.signIn.givePin.handler(() => {}),
  enrolBiometrics: guarded.signIn.enrolBiometrics.handler(fromUseCase(enrolBiometrics)),
  removeBiometrics: guarded.signIn.removeBiometrics.handler(fromUseCase(removeBiometrics)),
};

export const securityRoutes = {
  devices: guarded.security.devices.handler(fromUseCase(listDevices)),
  signOutDevice: guarded.security.signOutDevice.handler(fromUseCase(signOutDevice)),
  changePin: guarded.security.changePin.handler(fromUseCase(changePin)),
  requestResetCode: guarded.security.requestResetCode.handler(fromUseCase(requestResetCode)),
  resetPin: guarded.security.resetPin.handler(fromUseCase(resetPin)),
  undoReset: guarded.security.undoReset.handler(fromUseCase(undoReset)),
  requestEmailCode: guarded.security.requestEmailCode.handler(fromUseCase(requestEmailCode)),
  changeEmail: guarded.security.changeEmail.handler(fromUseCase(changeEmail)),
};

export const passkeyRoutes = {
  signInChallenge: unguarded.passkeys.signInChallenge.handler(fromUseCase(signInChallenge)),
  createSession: unguarded.passkeys.createSession.handler(fromUseCase(signInWithPasskey)),
  challenge: guarded.passkeys.challenge.handler(fromUseCase(sessionChallenge)),
  add: guarded.passkeys.add.handler(fromUseCase(addPasskey)),
  list: guarded.passkeys.list.handler(fromUseCase(listPasskeys)),
  remove: guarded.passkeys.remove.handler(fromUseCase(removePasskey)),
};
