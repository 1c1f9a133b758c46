import { by, guarded } from '../sign-in/guards';
import { getReceipt } from './receipts';
import { getStatement, listStatements } from './statements';

export const documentRoutes = {
  statements: guarded.documents.statements.handler(by(listStatements)),
  statement: guarded.documents.statement.handler(by(getStatement)),
  receipt: guarded.documents.receipt.handler(by(getReceipt)),
};
