import type { InferType } from 'yup';
import * as reply from './reply-fields';
import { route } from './route';
import { byAccount, stripped } from './schema';

const summary = reply.record({
  rate: reply.text(),
  /** All rewards so far, both paid and accrued. */
  totalCents: reply.integer(),
  nextPayoutOn: reply.text(),
  /** Up to twelve, by UTC month. The last is the caller's current month, so far. */
  months: reply.list(reply.record({ month: reply.text(), cents: reply.integer() })),
});

export type Rewards = InferType<typeof summary>;

export const rewards = {
  get: route('GET', '/v1/accounts/{accountId}/rewards', 'session', 'What the balance has earned')
    .input(byAccount)
    .output(stripped(summary)),
};
