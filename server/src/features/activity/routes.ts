import { fromUseCase, guarded } from '../../guards';
import { getOverview } from './get-overview';
import { getTransaction } from './get-transaction';
import { listTransactions } from './list-transactions';

export const activityRoutes = {
  overview: guarded.accounts.overview.handler(fromUseCase(getOverview)),
  transactions: guarded.accounts.transactions.handler(fromUseCase(listTransactions)),
  transaction: guarded.accounts.transaction.handler(fromUseCase(getTransaction)),
};
