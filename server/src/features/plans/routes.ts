import { by, guarded } from '../sign-in/guards';
import { deletePlan, pausePlan, skipOccurrence, undoSkip } from './manage-plan';
import { listPlans } from './plan-rows';
import { savePlan } from './save-plan';
import { quotePlan, sendPlan } from './send-plan';

export const planRoutes = {
  list: guarded.plans.list.handler(by(listPlans)),
  save: guarded.plans.save.handler(by(savePlan)),
  pause: guarded.plans.pause.handler(by(pausePlan)),
  skip: guarded.plans.skip.handler(by(skipOccurrence)),
  undoSkip: guarded.plans.undoSkip.handler(by(undoSkip)),
  remove: guarded.plans.remove.handler(by(deletePlan)),
  quote: guarded.plans.quote.handler(by(quotePlan)),
  send: guarded.plans.send.handler(by(sendPlan)),
};
