import { NewCaseScreen } from '../cases/new-case-screen';
import { TransactionRow } from './transaction-row';

export const ReportScreen = () => (
  <NewCaseScreen rowOf={(transaction) => <TransactionRow transaction={transaction} dated />} />
);
