import { openOwnAccount } from '../membership/open-account';
import { by, guarded } from '../sign-in/guards';
import { getAccount } from './get-account';
import { getTransaction } from './get-transaction';
import { listTransactions } from './list-transactions';

export const accountRoutes = {
  open: guarded.accounts.open.handler(by(openOwnAccount)),
  get: guarded.accounts.get.handler(by(getAccount)),
  transactions: guarded.accounts.transactions.handler(by(listTransactions)),
  transaction: guarded.accounts.transaction.handler(by(getTransaction)),
};
