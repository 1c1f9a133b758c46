import { fromUseCase, guarded } from '../../guards';
import { getAccountLetter } from './account-letter';
import { getDepositReceipt } from './deposit-receipts';
import { getReceipt } from './receipts';
import { getStatement, listStatements } from './statements';

export const documentRoutes = {
  statements: guarded.documents.statements.handler(fromUseCase(listStatements)),
  statement: guarded.documents.statement.handler(fromUseCase(getStatement)),
  receipt: guarded.documents.receipt.handler(fromUseCase(getReceipt)),
  accountLetter: guarded.documents.accountLetter.handler(fromUseCase(getAccountLetter)),
  depositReceipt: guarded.documents.depositReceipt.handler(fromUseCase(getDepositReceipt)),
};
