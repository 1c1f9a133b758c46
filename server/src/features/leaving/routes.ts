import { fromUseCase, guarded } from '../../guards';
import { getDeletion } from './deletion-status';
import { exportData } from './export-data';
import { keepAccount, quoteClosingPayout, requestDeletion } from './request-deletion';

export const leavingRoutes = {
  status: guarded.leaving.status.handler(fromUseCase(getDeletion)),
  quote: guarded.leaving.quote.handler(fromUseCase(quoteClosingPayout)),
  request: guarded.leaving.request.handler(fromUseCase(requestDeletion)),
  withdrawRequest: guarded.leaving.withdrawRequest.handler(fromUseCase(keepAccount)),
  exportData: guarded.leaving.exportData.handler(fromUseCase(exportData)),
};
