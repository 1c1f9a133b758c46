import type { InferType } from 'yup';
import { payoutCurrencies } from '../corridors/corridors';
import { parseEmail } from '../input/credentials';
import { kycStates, visibilities } from '../rules/access';
import { blockableCategories } from '../rules/categories';
import { countryCodes } from '../translations/countries';
import { card, plasticCard } from './cards';
import {
  choice,
  confirmation,
  country,
  flag,
  group,
  id,
  line,
  minorUnits,
  timeZone,
  typed,
  version,
  list,
} from './fields';
import { route } from './route';
import { byAccount, byId, byIdConfirmed, checked, nothing, stripped } from './schema';
import { statedAmount, statedLimit } from './stated-amounts';
import * as reply from './reply-fields';

const terms = group({
  nickname: line(40),
  /** Null means no limit. The field is required, so that a limit is never removed by omission. */
  monthlyLimit: statedAmount
    .shape({ minor: minorUnits().min(0, 'negative').required() })
    .default(undefined)
    .nullable()
    .defined(),
  canSend: flag().required(),
  visibility: choice(visibilities).required(),
  /** The kinds of spending that their cards decline. If left out, they stay as they were. */
  blockedCategories: list(choice(blockableCategories).required(), blockableCategories.length)
    .min(0)
    .optional(),
  simpleView: flag(),
});

export const invitee = group({
  email: typed(parseEmail).required(),
  country: country().required(),
  nickname: line(40),
});

const termsChange = terms.shape({
  id: id(),
  version: version(),
  /** A deputy must see everything. If left out, it stays as it was for as long as they do. */
  isDeputy: flag(),
});

const invitation = invitee.concat(terms).shape({ accountId: id() });

/** One member's monthly limit, spending, permissions and card. */
export const spending = reply.record({
  monthlyLimit: statedLimit,
  monthlyLimitCents: reply.integer().nullable(),
  /** This month's limit, including any extra that the owner added for this month only. */
  limitCents: reply.integer().nullable(),
  spentCents: reply.integer(),
  /** The day that the limit resets, in the member's time zone. */
  resetsOn: reply.text(),
  /** The extra that the owner added for this month only. */
  extraCents: reply.integer(),
  /** The same figures in the member's own currency, with the recent exchange rate that they use. */
  local: reply
    .record({
      currency: reply.oneOf(payoutCurrencies),
      rate: reply.text(),
      limitMinor: reply.integer().nullable(),
      spentMinor: reply.integer(),
      extraMinor: reply.integer(),
    })
    .nullable(),
  /** True if the account's balance is less than what is left of the member's limit. */
  balanceIsLow: reply.flag(),
  /** The version of the member's limit and permissions. An edit sends it, to detect conflicts. */
  version: reply.text(),
  canSend: reply.flag(),
  visibility: reply.oneOf(visibilities),
  blockedCategories: reply.list(reply.oneOf(blockableCategories)),
  simpleView: reply.flag(),
  isDeputy: reply.flag(),
  /** The member's own recipient that they may send to, even without `canSend`. */
  ownRecipientId: reply.id().nullable(),
  /** The virtual card. */
  card: card.nullable(),
  plastic: plasticCard.nullable(),
});

const member = reply.record({
  id: reply.id(),
  userId: reply.id().nullable(),
  /** The member's nickname, or else their legal name, or else the invited email address. */
  name: reply.text(),
  nickname: reply.text().nullable(),
  role: reply.oneOf(['owner', 'member']),
  state: reply.oneOf(['invited', 'active', 'removed']),
  verified: reply.flag(),
  /** The state of the member's identity check. Null unless the caller is the owner. */
  kycState: reply.oneOf(kycStates).nullable(),
  country: reply.oneOf(countryCodes),
  timeZone: reply.text(),
  invitedEmail: reply.text().nullable(),
  invitationExpired: reply.flag(),
  /** The link in the invitation's email. It works only for someone who signs in with that address. */
  invitationUrl: reply.text().nullable(),
  isDeputy: reply.flag(),
  /** Given only for the owner and deputies, whom a member may need to call. */
  phone: reply.text().nullable(),
  /** The owner's recipient who is this same person. Null unless the caller is the owner. */
  linkedRecipientId: reply.id().nullable(),
  /** Null to anyone who may not see this member's activity. */
  spending: spending.nullable(),
});

export type TermsChange = InferType<typeof termsChange>;
export type Invitation = InferType<typeof invitation>;
export type Spending = InferType<typeof spending>;
export type Member = InferType<typeof member>;

const answer = checked(group({ id: id(), timeZone: timeZone() }));

export const family = {
  list: route(
    'GET',
    '/v1/accounts/{accountId}/members',
    'session',
    'The members, and for the owner the invitations',
  )
    .input(byAccount)
    .output(
      stripped(
        reply.record({
          items: reply.list(member),
          /** People whose history the caller can see, and who have since left or been removed. */
          former: reply.list(reply.record({ userId: reply.id(), name: reply.text() })),
        }),
      ),
    ),

  invite: route('POST', '/v1/accounts/{accountId}/members', 'pin', 'Invite someone by email')
    .input(checked(invitation.shape({ confirmation })))
    .output(stripped(member)),

  resend: route(
    'POST',
    '/v1/invitations/{id}/resend',
    'pin',
    'Mail it again, good for seven more days',
  )
    .input(byIdConfirmed)
    .output(nothing),

  revoke: route('DELETE', '/v1/invitations/{id}', 'session', 'Take an invitation back')
    .input(byId)
    .output(nothing),

  accept: route('POST', '/v1/invitations/{id}/accept', 'session', 'Join the account')
    .input(answer)
    .output(nothing),

  decline: route('POST', '/v1/invitations/{id}/decline', 'session', 'Turn an invitation down')
    .input(answer)
    .output(nothing),

  narrowTerms: route(
    'PATCH',
    '/v1/members/{id}',
    'session',
    "Change a member's terms, giving them no more",
  )
    .input(checked(termsChange))
    .output(stripped(member)),

  setTerms: route('PUT', '/v1/members/{id}', 'pin', "Change a member's terms in any way")
    .input(checked(termsChange.shape({ confirmation })))
    .output(stripped(member)),

  link: route(
    'PUT',
    '/v1/members/{id}/recipient',
    'pin',
    'Say which of your recipients a member is, and whether they may send there themselves',
  )
    .input(
      checked(group({ id: id(), recipientId: id(), maySend: flag().required(), confirmation })),
    )
    .output(nothing),

  unlink: route('DELETE', '/v1/members/{id}/recipient', 'session', 'Undo that')
    .input(byId)
    .output(nothing),

  remove: route('POST', '/v1/members/{id}/remove', 'pin', 'Remove a member, and cancel their card')
    .input(byIdConfirmed)
    .output(nothing),

  leave: route('POST', '/v1/accounts/{accountId}/leave', 'session', 'Stop being a member')
    .input(byAccount)
    .output(nothing),

  setSimpleView: route(
    'PUT',
    '/v1/accounts/{accountId}/simple-view',
    'session',
    'Turn your simple view on or off',
  )
    .input(checked(group({ accountId: id(), on: flag().required() })))
    .output(nothing),
};
