import { fromUseCase, guarded } from '../../guards';
import { getAccountLetter } from './account-letter';
import { getDepositReceipt } from './deposit-receipts';
import { getIncome } from './income-csv';
import { getYear } from './read-year';
import { getReceipt } from './receipts';
import { getStatement, listStatements } from './statements';
import { getSupportRecord, getYearSummary } from './year-pdfs';

export const documentRoutes = {
  statements: guarded.documents.statements.handler(fromUseCase(listStatements)),
  statement: guarded.documents.statement.handler(fromUseCase(getStatement)),
  year: guarded.documents.year.handler(fromUseCase(getYear)),
  yearSummary: guarded.documents.yearSummary.handler(fromUseCase(getYearSummary)),
  supportRecord: guarded.documents.supportRecord.handler(fromUseCase(getSupportRecord)),
  income: guarded.documents.income.handler(fromUseCase(getIncome)),
  receipt: guarded.documents.receipt.handler(fromUseCase(getReceipt)),
  accountLetter: guarded.documents.accountLetter.handler(fromUseCase(getAccountLetter)),
  depositReceipt: guarded.documents.depositReceipt.handler(fromUseCase(getDepositReceipt)),
};
