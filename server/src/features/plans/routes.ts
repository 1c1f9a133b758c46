import { fromUseCase, guarded } from '../../guards';
import { deletePlan, pausePlan, skipOccurrence, undoSkip } from './manage-plan';
import { savePlan } from './save-plan';
import { quotePlan, sendPlan } from './send-plan';
import { listPlans } from './show-plan';

export const planRoutes = {
  list: guarded.plans.list.handler(fromUseCase(listPlans)),
  save: guarded.plans.save.handler(fromUseCase(savePlan)),
  pause: guarded.plans.pause.handler(fromUseCase(pausePlan)),
  skip: guarded.plans.skip.handler(fromUseCase(skipOccurrence)),
  undoSkip: guarded.plans.undoSkip.handler(fromUseCase(undoSkip)),
  remove: guarded.plans.remove.handler(fromUseCase(deletePlan)),
  quote: guarded.plans.quote.handler(fromUseCase(quotePlan)),
  send: guarded.plans.send.handler(fromUseCase(sendPlan)),
};
