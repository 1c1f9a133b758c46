import type { InferType } from 'yup';
import { payoutCurrencies } from '../corridors/corridors';
import { confirmation, group, id, line, minorUnits } from './fields';
import { route } from './route';
import { byAccount, byId, byIdConfirmed, checked, nothing, stripped } from './schema';
import { statedAmount } from './stated-amounts';
import * as reply from './reply-fields';

const limitRequest = reply.record({
  id: reply.id(),
  userId: reply.id(),
  name: reply.text(),
  /** `decline` was created by a purchase that went over the limit. `ask` was made by the member. */
  kind: reply.oneOf(['decline', 'ask']),
  state: reply.oneOf(['open', 'granted', 'covered', 'declined']),
  /** The name of the owner or deputy who answered it. */
  answeredBy: reply.text().nullable(),
  /** The whole purchase or request, in dollars. */
  billCents: reply.integer(),
  /** The amount needed or asked for. Once the request is granted, the amount granted. */
  amountCents: reply.integer(),
  /** The same amount in the member's own currency, if they have one. */
  local: reply
    .record({ minor: reply.integer(), currency: reply.oneOf(payoutCurrencies) })
    .nullable(),
  /** The full amount of the purchase or the request, in its original currency. */
  originalMinor: reply.integer(),
  originalCurrency: reply.text(),
  /** True if the balance is also too low for it. Always false for the caller's own requests as a member. */
  balanceIsShort: reply.flag(),
  /** True if the member was over the limit even before this purchase. */
  wasAlreadyOver: reply.flag(),
  /** The merchant, or the member's reason. */
  reason: reply.text(),
});

const gift = reply.record({
  id: reply.id(),
  giverId: reply.id(),
  giverName: reply.text(),
  cents: reply.integer(),
  /** The same amount in the member's currency, or the merchant's. */
  minor: reply.integer().nullable(),
  currency: reply.text().nullable(),
  createdAt: reply.instant(),
  /** Set if it covers one bill. Otherwise it was extra for the month. */
  cover: reply
    .record({
      merchant: reply.text(),
      state: reply.oneOf(['open', 'used', 'ended']),
      expiresAt: reply.instant(),
    })
    .nullable(),
});
export type Gift = InferType<typeof gift>;

const asking = statedAmount.shape({ accountId: id(), reason: line(140).required() });

export type LimitRequest = InferType<typeof limitRequest>;
export type LimitRequestInput = InferType<typeof asking>;

export const limitRequests = {
  list: route(
    'GET',
    '/v1/accounts/{accountId}/limit-requests',
    'session',
    'Your own, and for the owner or a deputy the open ones to answer',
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

  cover: route(
    'POST',
    '/v1/limit-requests/{id}/cover',
    'pin',
    'Approve the declined purchase once, outside their limit',
  )
    .input(byIdConfirmed)
    .output(nothing),

  gifts: route(
    'GET',
    '/v1/members/{id}/gifts',
    'session',
    'The latest extras and covers that a member was given',
  )
    .input(byId)
    .output(stripped(reply.record({ items: reply.list(gift) }))),

  withdrawCover: route(
    'DELETE',
    '/v1/covers/{id}',
    'session',
    'Withdraw a cover that has not been used',
  )
    .input(byId)
    .output(nothing),

  giveExtra: route(
    'POST',
    '/v1/members/{id}/extras',
    'pin',
    "Add to a member's limit for this month, unasked. An extraId sent again adds nothing",
  )
    .input(checked(statedAmount.shape({ id: id(), extraId: id(), confirmation })))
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
