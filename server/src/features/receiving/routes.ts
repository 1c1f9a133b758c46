import { fromUseCase, guarded } from '../../guards';
import { declareWallet } from './declare-wallet';
import { expectPayment } from './expect-payment';
import { logInAtPartner, sendLoginCode } from './partner-login';
import { listDetails, requestDetails } from './receiving-details';

export const receivingRoutes = {
  list: guarded.receiving.list.handler(fromUseCase(listDetails)),
  request: guarded.receiving.request.handler(fromUseCase(requestDetails)),
  expectPayment: guarded.receiving.expectPayment.handler(fromUseCase(expectPayment)),
  declareWallet: guarded.receiving.declareWallet.handler(fromUseCase(declareWallet)),
};

export const partnerLoginRoutes = {
  sendLoginCode: guarded.challenges.sendLoginCode.handler(fromUseCase(sendLoginCode)),
  logIn: guarded.challenges.logIn.handler(fromUseCase(logInAtPartner)),
};
