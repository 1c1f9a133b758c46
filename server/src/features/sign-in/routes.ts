import { enrolBiometrics, removeBiometrics } from './biometrics';
import { by, guarded, unguarded } from './guards';
import { signOut, signOutByKey } from './sessions';
import { requestSignInCode, signIn } from './sign-in';

export const signInRoutes = {
  requestCode: unguarded.signIn.requestCode.handler(by(requestSignInCode)),
  createSession: unguarded.signIn.createSession.handler(by(signIn)),
  signOut: guarded.signIn.signOut.handler(by(signOut)),
  signOutByKey: unguarded.signIn.signOutByKey.handler(by(signOutByKey)),
  // No handler is needed, because the guard marks a session that gives the right PIN.
  givePin: guarded.signIn.givePin.handler(() => {}),
  enrolBiometrics: guarded.signIn.enrolBiometrics.handler(by(enrolBiometrics)),
  removeBiometrics: guarded.signIn.removeBiometrics.handler(by(removeBiometrics)),
};
