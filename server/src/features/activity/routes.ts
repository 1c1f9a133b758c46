import { fromUseCase, guarded } from '../../guards';
import { getTransaction } from './get-transaction';
import { listTransactions } from './list-transactions';

export const activityRoutes = {
  transactions: guarded.accounts.transactions.handler(fromUseCase(listTransactions)),
  transaction: guarded.accounts.transaction.handler(fromUseCase(getTransaction)),
};
