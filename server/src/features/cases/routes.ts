import { by, guarded } from '../sign-in/guards';
import { openCase, replyToCase } from './open-case';
import { getCase, listCases } from './own-cases';

export const caseRoutes = {
  open: guarded.cases.open.handler(by(openCase)),
  reply: guarded.cases.reply.handler(by(replyToCase)),
  list: guarded.cases.list.handler(by(listCases)),
  get: guarded.cases.get.handler(by(getCase)),
};
