import { fromUseCase, guarded } from '../../guards';
import { acceptAgreements, listAgreements } from './agreements';

export const agreementRoutes = {
  list: guarded.agreements.list.handler(fromUseCase(listAgreements)),
  accept: guarded.agreements.accept.handler(fromUseCase(acceptAgreements)),
};
