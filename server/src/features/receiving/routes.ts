import { fromUseCase, guarded } from '../../guards';
import { listDetails, requestDetails } from './receiving-details';

export const receivingRoutes = {
  list: guarded.receiving.list.handler(fromUseCase(listDetails)),
  request: guarded.receiving.request.handler(fromUseCase(requestDetails)),
};
