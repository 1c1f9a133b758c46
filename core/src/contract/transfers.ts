import type { InferType } from 'yup';
import { payoutCurrencies } from '../corridors/corridors';
import { payoutRails } from '../corridors/rails';
import { purposes } from '../rules/purpose';
import { sendWarnings } from '../rules/quote';
import { nameChecks } from '../rules/recipient-check';
import { MAX_NOTE_LENGTH } from '../rules/send';
import { failureReasons, transferStates } from '../rules/transfer-states';
import { choice, confirmation, group, id, line, matching, minorUnits, text } from './fields';
import { recipientDetails } from './recipients';
import * as reply from './reply-fields';
import { route } from './route';
import { byId, checked, nothing, stripped } from './schema';

const quoteRequest = group({
  accountId: id(),
  recipientId: id(),
  sourceCents: minorUnits(),
  targetMinor: minorUnits(),
  /** The currency that the caller saw. The quote is refused if the recipient now takes another. */
  targetCurrency: choice(payoutCurrencies),
});

const amountInQuery = () => matching(/^[1-9]\d{0,10}$/);

const priceRequest = group({
  currency: choice(payoutCurrencies).required(),
  sourceCents: amountInQuery(),
  targetMinor: amountInQuery(),
});

const figures = reply.record({
  sourceCents: reply.integer(),
  targetCurrency: reply.oneOf(payoutCurrencies),
  targetMinor: reply.integer(),
  rate: reply.text(),
  feeCents: reply.integer(),
});

const priced = figures.shape({
  id: reply.id(),
  accountId: reply.id(),
  recipientId: reply.id(),
  /** A copy of the recipient's details. Later edits to the saved recipient do not change it. */
  recipient: recipientDetails,
  /** Goes with the money, to the recipient's statement. In a quote, it is the one that was sent last time. */
  message: reply.text().nullable(),
  /** Which of the two amounts the person typed. The other was derived from it. */
  typedSide: reply.oneOf(['source', 'target']),
  rail: reply.oneOf(payoutRails),
  purpose: reply.oneOf(purposes),
  /** True for the payout that empties an account before it closes. */
  closing: reply.flag(),
});

export const quote = priced.shape({
  expiresAt: reply.instant(),
  /** Why the quote cannot be paid now, or null if it can. */
  refusal: reply
    .refusal()
    .defined()
    .nullable()
    .meta({ jsonSchema: { type: ['object', 'null'] } }),
  nameCheck: reply.oneOf(nameChecks),
  /** The name that the bank holds, if it differs and the bank reveals it. */
  nameAtBank: reply.text().nullable(),
  /** False if the recipient's bank takes no instant payment of any size. */
  takesInstant: reply.flag(),
  warnings: reply.list(reply.oneOf(sendWarnings)),
  /** With the warning `added_elsewhere`, the name of the device that added the recipient. */
  addedOnDevice: reply.text().nullable(),
});

export const transfer = priced.shape({
  userId: reply.id(),
  quoteId: reply.id(),
  reference: reply.text(),
  /** The number by which the recipient's bank can trace the payment, if the partner gives one. */
  bankReference: reply.text().nullable(),
  /** When the tracking link stops working. Null if none was made, or it was switched off. */
  trackingExpiresAt: reply.instant().nullable(),
  /** The sender's private note. Null for everyone else. */
  note: reply.text().nullable(),
  /** The plan occurrence that this transfer was sent for, if any. */
  occurrenceId: reply.id().nullable(),
  /** When the transfer goes to the partner. Until then it can be cancelled at once. */
  leavesAt: reply.instant(),
  /** True if the transfer is still open and has taken longer than promised. */
  delayed: reply.flag(),
  /** Set while a problem on our side delays the transfer: when it will be refunded at the latest. */
  heldByUsUntil: reply.instant().nullable(),
  /** Whether it waits for an operator to check that the sender really made it. */
  inReview: reply.flag(),
  /** The day by which the recipient has the money, in their own time zone. */
  dateAvailable: reply.text(),
  state: reply.oneOf(transferStates),
  failureReason: reply.oneOf(failureReasons).nullable(),
  /** True if the sender cancelled after dispatch. The partner then decides the outcome. */
  cancelRequested: reply.flag(),
  /** True if a member's transfer is waiting for the account's owner to enter the partner's code. */
  awaitsOwnersCode: reply.flag(),
  /** True if the partner delivered the money after we had refunded the transfer. */
  deliveredAfterRefund: reply.flag(),
  /** A member sent it to her own bank account or wallet, which the owner had approved. */
  isOwnMove: reply.flag(),
  timeline: reply.timeline(transferStates),
  createdAt: reply.instant(),
  updatedAt: reply.instant(),
});

/** Someone to send to, and exactly one of the two amounts. */
export const preparedSend = reply.record({
  recipientId: reply.id(),
  recipient: recipientDetails,
  sourceCents: reply.integer().optional(),
  targetMinor: reply.integer().optional(),
});

export type PreparedSend = InferType<typeof preparedSend>;
export type PriceRequest = InferType<typeof priceRequest>;
export type QuoteRequest = InferType<typeof quoteRequest>;
export type Quote = InferType<typeof quote>;
export type Transfer = InferType<typeof transfer>;

export const transfers = {
  price: route(
    'GET',
    '/v1/price',
    'public',
    "Today's price for a send, given exactly one of its amounts. It is not held.",
  )
    .input(checked(priceRequest))
    .output(stripped(figures.shape({ minCents: reply.integer() }))),

  maximum: route(
    'GET',
    '/v1/accounts/{accountId}/maximum-send',
    'session',
    "The most one send can be, with the given recipient's fee or the usual one",
  )
    .input(checked(group({ accountId: id(), recipientId: id().optional() })))
    .output(
      stripped(
        reply.record({
          sourceCents: reply.integer().nullable(),
          /** The same maximum in the given recipient's currency. */
          targetMinor: reply.integer().optional(),
          /** The smallest send, in that currency. */
          minTargetMinor: reply.integer().optional(),
        }),
      ),
    ),

  recent: route(
    'GET',
    '/v1/recent-sends',
    'session',
    'The last send to each of a few recipients',
  ).output(stripped(reply.record({ items: reply.list(preparedSend) }))),
  quote: route('POST', '/v1/quotes', 'session', 'Price a send, given exactly one of its amounts')
    .input(checked(quoteRequest))
    .output(stripped(quote)),

  create: route(
    'POST',
    '/v1/transfers',
    'pin',
    'Send a quote. An id sent again returns its transfer',
  )
    .meta({ guard: 'pin', decidesResetHold: true })
    .input(
      checked(
        group({
          id: id(),
          quoteId: id(),
          note: line(MAX_NOTE_LENGTH),
          /** If left out, the last message to this recipient is used. Empty text sends none. */
          message: text(),
          confirmation,
        }),
      ),
    )
    .output(stripped(transfer)),

  get: route('GET', '/v1/transfers/{id}', 'session', 'One transfer')
    .input(byId)
    .output(stripped(transfer)),

  track: route(
    'POST',
    '/v1/transfers/{id}/tracking-link',
    'session',
    'A link at which the recipient can follow a transfer',
  )
    .input(byId)
    .output(stripped(reply.record({ url: reply.text(), expiresAt: reply.instant() }))),

  untrack: route(
    'DELETE',
    '/v1/transfers/{id}/tracking-link',
    'session',
    'Switch the tracking link off',
  )
    .input(byId)
    .output(nothing),

  cancel: route('POST', '/v1/transfers/{id}/cancel', 'session', 'Cancel a pending transfer')
    .input(byId)
    .output(stripped(transfer)),
};
