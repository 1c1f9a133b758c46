import { by, guarded } from '../sign-in/guards';
import { getDeletion } from './deletion-status';
import { exportData } from './export-data';
import { keepAccount, quoteClosingPayout, requestDeletion } from './request-deletion';

export const leavingRoutes = {
  status: guarded.leaving.status.handler(by(getDeletion)),
  quote: guarded.leaving.quote.handler(by(quoteClosingPayout)),
  request: guarded.leaving.request.handler(by(requestDeletion)),
  withdrawRequest: guarded.leaving.withdrawRequest.handler(by(keepAccount)),
  exportData: guarded.leaving.exportData.handler(by(exportData)),
};
