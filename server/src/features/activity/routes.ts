import { fromUseCase, guarded } from '../../guards';
import { getOverview } from './get-overview';
import { getTransaction } from './get-transaction';
import { listTransactions } from './list-transactions';
import { namePayer, setNote } from './notes';

export const activityRoutes = {
  setNote: guarded.accounts.setNote.handler(fromUseCase(setNote)),
  namePayer: guarded.accounts.namePayer.handler(fromUseCase(namePayer)),
  overview: guarded.accounts.overview.handler(fromUseCase(getOverview)),
  transactions: guarded.accounts.transactions.handler(fromUseCase(listTransactions)),
  transaction: guarded.accounts.transaction.handler(fromUseCase(getTransaction)),
};
