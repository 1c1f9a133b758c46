import { fromUseCase, guarded, unguarded } from '../../guards';
import { cancelTransfer } from './cancel-transfer';
import { createQuote } from './create-quote';
import { createTransfer } from './create-transfer';
import { getTransfer } from './get-transfer';
import { getPrice } from './prices';
import { listRecentSends } from './recent-sends';
import { getMaximumSend } from './send-context';
import { createTrackingLink, removeTrackingLink } from './tracking-links';

export const transferRoutes = {
  price: unguarded.transfers.price.handler(({ context, input }) =>
    getPrice(context.services, input),
  ),
  maximum: guarded.transfers.maximum.handler(fromUseCase(getMaximumSend)),
  recent: guarded.transfers.recent.handler(fromUseCase(listRecentSends)),
  quote: guarded.transfers.quote.handler(fromUseCase(createQuote)),
  create: guarded.transfers.create.handler(fromUseCase(createTransfer)),
  get: guarded.transfers.get.handler(fromUseCase(getTransfer)),
  track: guarded.transfers.track.handler(fromUseCase(createTrackingLink)),
  untrack: guarded.transfers.untrack.handler(fromUseCase(removeTrackingLink)),
  cancel: guarded.transfers.cancel.handler(fromUseCase(cancelTransfer)),
};
