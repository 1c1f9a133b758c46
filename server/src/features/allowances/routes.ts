import { fromUseCase, guarded } from '../../guards';
import { coverLimitRequest, declineLimitRequest, grantLimitRequest } from './answer-limit-request';
import { withdrawCover } from './covers';
import { listGifts } from './gifts';
import { giveExtra } from './give-extra';
import { askForMore, dismissLimitRequest, listLimitRequests } from './limit-requests';

export const limitRequestRoutes = {
  list: guarded.limitRequests.list.handler(fromUseCase(listLimitRequests)),
  ask: guarded.limitRequests.ask.handler(fromUseCase(askForMore)),
  grant: guarded.limitRequests.grant.handler(fromUseCase(grantLimitRequest)),
  decline: guarded.limitRequests.decline.handler(fromUseCase(declineLimitRequest)),
  cover: guarded.limitRequests.cover.handler(fromUseCase(coverLimitRequest)),
  gifts: guarded.limitRequests.gifts.handler(fromUseCase(listGifts)),
  withdrawCover: guarded.limitRequests.withdrawCover.handler(fromUseCase(withdrawCover)),
  giveExtra: guarded.limitRequests.giveExtra.handler(fromUseCase(giveExtra)),
  dismiss: guarded.limitRequests.dismiss.handler(fromUseCase(dismissLimitRequest)),
};
