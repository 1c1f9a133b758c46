import { enrolBiometrics, removeBiometrics } from './biometrics';
import { sendCode } from './email-codes';
import { by, guarded, unguarded } from './guards';
import { signOut } from './sessions';
import { signIn } from './sign-in';

export const signInRoutes = {
  requestCode: unguarded.signIn.requestCode.handler(by(sendCode)),
  createSession: unguarded.signIn.createSession.handler(by(signIn)),
  signOut: guarded.signIn.signOut.handler(by(signOut)),
  enrolBiometrics: guarded.signIn.enrolBiometrics.handler(by(enrolBiometrics)),
  removeBiometrics: guarded.signIn.removeBiometrics.handler(by(removeBiometrics)),
};
