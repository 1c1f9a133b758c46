import { by, guarded } from '../sign-in/guards';
import { cancelTransfer } from './cancel-transfer';
import { createQuote } from './create-quote';
import { createTransfer } from './create-transfer';
import { getTransfer } from './get-transfer';
import { listRecentSends } from './recent-sends';
import { getMaximumSend } from './sending-position';

export const transferRoutes = {
  maximum: guarded.transfers.maximum.handler(by(getMaximumSend)),
  recent: guarded.transfers.recent.handler(by(listRecentSends)),
  quote: guarded.transfers.quote.handler(by(createQuote)),
  create: guarded.transfers.create.handler(by(createTransfer)),
  get: guarded.transfers.get.handler(by(getTransfer)),
  cancel: guarded.transfers.cancel.handler(by(cancelTransfer)),
};
