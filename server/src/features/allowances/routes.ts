import { fromUseCase, guarded } from '../../guards';
import { answerLimitRequest } from './answer-limit-request';
import { giveExtra } from './give-extra';
import { askForMore, dismissLimitRequest, listLimitRequests } from './limit-requests';

export const limitRequestRoutes = {
  list: guarded.limitRequests.list.handler(fromUseCase(listLimitRequests)),
  ask: guarded.limitRequests.ask.handler(fromUseCase(askForMore)),
  grant: guarded.limitRequests.grant.handler(fromUseCase(answerLimitRequest)),
  decline: guarded.limitRequests.decline.handler(
    fromUseCase((services, actor, { id }) => answerLimitRequest(services, actor, { id })),
  ),
  giveExtra: guarded.limitRequests.giveExtra.handler(fromUseCase(giveExtra)),
  dismiss: guarded.limitRequests.dismiss.handler(fromUseCase(dismissLimitRequest)),
};
