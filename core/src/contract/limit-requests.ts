import type { InferType } from 'yup';
import { payoutCurrencies } from '../money/currency';
import { confirmation, group, id, line, minorUnits } from './fields';
import * as reply from './reply-fields';
import { route } from './route';
import { byAccount, byId, checked, nothing, stripped } from './schema';
import { statedAmount } from './stated-amounts';

const limitRequest = reply.record({
  id: reply.id(),
  userId: reply.id(),
  name: reply.text(),
  /** Made by a purchase that was declined for the limit, or by the member. */
  kind: reply.oneOf(['decline', 'ask']),
  state: reply.oneOf(['open', 'granted', 'declined']),
  /** The shortfall, or what was asked for, or what was granted. */
  amountCents: reply.integer(),
  /** The same amount in the member's own currency, if they have one. */
  local: reply
    .record({ minor: reply.integer(), currency: reply.oneOf(payoutCurrencies) })
    .nullable(),
  /** The purchase or the request, in its own currency. */
  originalMinor: reply.integer(),
  originalCurrency: reply.text(),
  /** To the owner: the balance would not cover it either. */
  balanceIsShort: reply.flag(),
  /** The limit was passed even before this purchase. */
  wasAlreadyOver: reply.flag(),
  /** The merchant, or the member's reason. */
  reason: reply.text(),
});

const asking = statedAmount.shape({ accountId: id(), reason: line(140).required() });

export type LimitRequest = InferType<typeof limitRequest>;
export type Asking = InferType<typeof asking>;

export const limitRequests = {
  list: route(
    'GET',
    '/v1/accounts/{accountId}/limit-requests',
    'session',
    'For the owner the open ones, for a member their own',
  )
    .input(byAccount)
    .output(stripped(reply.record({ items: reply.list(limitRequest) }))),

  ask: route(
    'POST',
    '/v1/accounts/{accountId}/limit-requests',
    'session',
    'Ask for more this month',
  )
    .input(checked(asking))
    .output(nothing),

  grant: route(
    'POST',
    '/v1/limit-requests/{id}/grant',
    'pin',
    'Add to their limit, for this month only',
  )
    .input(checked(group({ id: id(), amountCents: minorUnits().required(), confirmation })))
    .output(nothing),

  decline: route('POST', '/v1/limit-requests/{id}/decline', 'session', 'Say no')
    .input(byId)
    .output(nothing),

  dismiss: route(
    'DELETE',
    '/v1/limit-requests/{id}',
    'session',
    'Withdraw your own, or put its answer away',
  )
    .input(byId)
    .output(nothing),
};
