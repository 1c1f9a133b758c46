import { by, guarded } from '../sign-in/guards';
import { getAccount } from './get-account';
import { getTransaction } from './get-transaction';
import { listTransactions } from './list-transactions';

export const accountRoutes = {
  get: guarded.accounts.get.handler(by(getAccount)),
  transactions: guarded.accounts.transactions.handler(by(listTransactions)),
  transaction: guarded.accounts.transaction.handler(by(getTransaction)),
};
