import type { InferType } from 'yup';
import { confirmation, flag, group, id } from './fields';
import * as reply from './reply-fields';
import { fileRoute, route } from './route';
import { checked, nothing, stripped } from './schema';
import { quote } from './transfers';

const deletion = reply.record({
  /** Null until it is asked for. */
  state: reply.oneOf(['requested', 'processing', 'done']).nullable(),
  /** What is in the person's own account, with the rewards accrued. It has to be zero. */
  leftCents: reply.integer(),
  /** It is too small for the partner to pay in every currency. */
  mayLeaveRemainder: reply.flag(),
  /** The day until which the law has us keep identity and money records. */
  keptUntil: reply.text(),
});

const request = group({ quoteId: id().optional(), leaveRemainder: flag() });

export type Deletion = InferType<typeof deletion>;
export type DeletionRequest = InferType<typeof request>;

export const leaving = {
  status: route('GET', '/v1/me/deletion', 'session', 'How deletion stands, or would').output(
    stripped(deletion),
  ),

  quote: route(
    'POST',
    '/v1/me/deletion/quotes',
    'session',
    'Price the closing payout: all that is left, with no fee',
  )
    .input(checked(group({ recipientId: id() })))
    .output(stripped(quote)),

  request: route(
    'POST',
    '/v1/me/deletion',
    'pin_if_set',
    'Ask for deletion, with a closing payout if money is left',
  )
    .input(checked(request.shape({ confirmation })))
    .output(nothing),

  exportData: fileRoute(
    'POST',
    '/v1/me/export',
    'pin_if_set',
    "The person's own data, as JSON",
  ).input(checked(group({ confirmation }))),
};
