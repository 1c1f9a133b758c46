import { fromUseCase, guarded } from '../../guards';
import { openCase, replyToCase } from './open-case';
import { getCase, listCases } from './own-cases';

export const caseRoutes = {
  open: guarded.cases.open.handler(fromUseCase(openCase)),
  reply: guarded.cases.reply.handler(fromUseCase(replyToCase)),
  list: guarded.cases.list.handler(fromUseCase(listCases)),
  get: guarded.cases.get.handler(fromUseCase(getCase)),
};
