import { by, guarded } from '../sign-in/guards';
import { listDetails, requestDetails } from './receiving-details';

export const receivingRoutes = {
  list: guarded.receiving.list.handler(by(listDetails)),
  request: guarded.receiving.request.handler(by(requestDetails)),
};
