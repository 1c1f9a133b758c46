import { fromUseCase, guarded } from '../../guards';
import { addRateAlert, listRateAlerts, removeRateAlert } from './rate-alerts';
import { getRateHistory } from './rate-history';

export const rateRoutes = {
  history: guarded.rates.history.handler(fromUseCase(getRateHistory)),
  alerts: guarded.rates.alerts.handler(fromUseCase(listRateAlerts)),
  addAlert: guarded.rates.addAlert.handler(fromUseCase(addRateAlert)),
  removeAlert: guarded.rates.removeAlert.handler(fromUseCase(removeRateAlert)),
};
