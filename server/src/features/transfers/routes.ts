import { fromUseCase, guarded } from '../../guards';
import { cancelTransfer } from './cancel-transfer';
import { createQuote } from './create-quote';
import { createTransfer } from './create-transfer';
import { getTransfer } from './get-transfer';
import { listRecentSends } from './recent-sends';
import { getMaximumSend } from './send-context';

export const transferRoutes = {
  maximum: guarded.transfers.maximum.handler(fromUseCase(getMaximumSend)),
  recent: guarded.transfers.recent.handler(fromUseCase(listRecentSends)),
  quote: guarded.transfers.quote.handler(fromUseCase(createQuote)),
  create: guarded.transfers.create.handler(fromUseCase(createTransfer)),
  get: guarded.transfers.get.handler(fromUseCase(getTransfer)),
  cancel: guarded.transfers.cancel.handler(fromUseCase(cancelTransfer)),
};
