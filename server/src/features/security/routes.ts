import { by, guarded } from '../sign-in/guards';
import { changeEmail, requestEmailCode } from './change-email';
import { changePin } from './change-pin';
import { listDevices, signOutDevice } from './devices';
import { requestResetCode, resetPin, undoReset } from './reset-pin';

export const securityRoutes = {
  devices: guarded.security.devices.handler(by(listDevices)),
  signOutDevice: guarded.security.signOutDevice.handler(by(signOutDevice)),
  changePin: guarded.security.changePin.handler(by(changePin)),
  requestResetCode: guarded.security.requestResetCode.handler(by(requestResetCode)),
  resetPin: guarded.security.resetPin.handler(by(resetPin)),
  undoReset: guarded.security.undoReset.handler(by(undoReset)),
  requestEmailCode: guarded.security.requestEmailCode.handler(by(requestEmailCode)),
  changeEmail: guarded.security.changeEmail.handler(by(changeEmail)),
};
