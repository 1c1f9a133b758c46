import type { InferType } from 'yup';
import type { Country } from '../translations/countries';
import type { Language } from '../translations/languages';
import { confirmation, flag, group, id } from './fields';
import type { Address } from './identity-submission';
import * as reply from './reply-fields';
import { fileRoute, route } from './route';
import { checked, nothing, stripped } from './schema';
import { quote } from './transfers';

const deletion = reply.record({
  /** Null until the person has requested deletion. */
  state: reply.oneOf(['requested', 'processing', 'done']).nullable(),
  /** Their own account's balance plus unpaid rewards. It must be zero before closing. */
  leftCents: reply.integer(),
  /** True if `leftCents` is too small for the partner to pay out, so closing may go ahead. */
  mayLeaveRemainder: reply.flag(),
  /** What has to finish before the account can close. */
  waitingFor: reply.list(reply.oneOf(['transfer', 'hold', 'deposit', 'dispute'] as const)),
  /** The id of the transfer that empties the account, while that transfer is open. */
  payoutId: reply.id().nullable(),
  /** The day until which the law requires us to keep identity and money records. */
  keptUntil: reply.text(),
});

const request = group({
  quoteId: id().optional(),
  /** The closing payout's id, made by the caller so that it can be looked up after a lost reply. */
  transferId: id().optional(),
  leaveRemainder: flag(),
});

/** The identity details that the law makes us keep after erasure. No route returns them. */
export interface RetainedIdentity {
  legalName: string | null;
  dob: string | null;
  country: Country | null;
  address: Address | null;
  documentNumberHash?: string;
  /** Where to write, and in which language, if money arrives after their account has closed. */
  email?: string;
  language?: Language;
}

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

  withdrawRequest: route(
    'DELETE',
    '/v1/me/deletion',
    'session',
    'Keep the account after all, and cancel a closing payout that is pending',
  ).output(nothing),

  exportData: fileRoute(
    'POST',
    '/v1/me/export',
    'pin_if_set',
    "The person's own data, as JSON",
  ).input(checked(group({ confirmation }))),
};
