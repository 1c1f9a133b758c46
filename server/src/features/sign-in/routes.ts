import { enrolBiometrics, removeBiometrics } from './biometrics';
import { by, guarded, unguarded } from './guards';
import { signOut } from './sessions';
import { requestSignInCode, signIn } from './sign-in';

export const signInRoutes = {
  requestCode: unguarded.signIn.requestCode.handler(by(requestSignInCode)),
  createSession: unguarded.signIn.createSession.handler(by(signIn)),
  signOut: guarded.signIn.signOut.handler(by(signOut)),
  enrolBiometrics: guarded.signIn.enrolBiometrics.handler(by(enrolBiometrics)),
  removeBiometrics: guarded.signIn.removeBiometrics.handler(by(removeBiometrics)),
};
