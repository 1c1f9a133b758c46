import type { InferType } from 'yup';
import { kycStates, visibilities } from '../rules/access';
import { contacts } from '../rules/eligibility';
import { countryCodes } from '../translations/countries';
import { identityNeeds } from './identity-additions';
import { documentTypes } from './identity-submission';
import { challenge } from './partner-codes';
import * as reply from './reply-fields';
import { statedLimit } from './stated-amounts';

export const rejectionReasons = [
  'document_unreadable',
  'document_expired',
  'selfie_mismatch',
  'details_mismatch',
  'details_missing',
  // The partner's final answer. The person cannot try again.
  'refused',
  'other',
] as const;

export type RejectionReason = (typeof rejectionReasons)[number];

export const me = reply.record({
  id: reply.id(),
  email: reply.text(),
  kycState: reply.oneOf(kycStates),
  kycRejection: reply.oneOf(rejectionReasons).nullable(),
  /** What the check needs before it can go on. If there is nothing, a rejection takes a whole new submission. */
  kycNeeds: reply.list(reply.oneOf(identityNeeds)),
  /** A reviewer's comment on the rejection, in the reviewer's own language. */
  kycComment: reply.text().nullable(),
  legalName: reply.text().nullable(),
  phone: reply.text().nullable(),
  /**
   * Given only after a rejection. It is null, as are `address`, `phone`, `application` and
   * `kycComment`, until the session has given the PIN.
   */
  dob: reply.text().nullable(),
  country: reply.oneOf(countryCodes).nullable(),
  address: reply.address().nullable(),
  /** After a rejection, the answers that were kept from the last try. */
  application: reply
    .record({
      givenName: reply.text(),
      familyName: reply.text().optional(),
      nationality: reply.oneOf(countryCodes),

      documentType: reply.oneOf(documentTypes),
      issuingCountry: reply.oneOf(countryCodes),
      gaveTaxId: reply.flag(),
    })
    .nullable(),
  /** Their own account's balance, if it is not zero and their identity is not approved. */
  frozenCents: reply.integer().nullable(),
  /** Ends this session at `POST /v1/sign-outs`, and can do nothing else. */
  signOutKey: reply.text(),
  hasPin: reply.flag(),
  /** Whether this session has a device secret. */
  hasBiometrics: reply.flag(),
  hasPasskeys: reply.flag(),
  /** Set for 24 hours after a PIN reset, while sensitive actions are blocked. */
  pinReset: reply.record({ until: reply.instant(), canUndo: reply.flag() }).nullable(),
  hasUnread: reply.flag(),
  isLeaving: reply.flag(),
  /** True if an agreement that applies to this person has changed since they accepted it. */
  hasNewAgreements: reply.flag(),
  /** A changed email address or phone number that the partner wants confirmed with a code. */
  unconfirmedContact: reply.oneOf(contacts).nullable(),
  /** True if the partner wants a texted code before it goes on taking euros or USDC for this person. */
  needsPartnerLogin: reply.flag(),
  /** True if ordering a card takes an SSN or ITIN, because the issuer has not yet accepted this person. */
  cardNeedsTaxId: reply.flag(),
  challenges: reply.list(challenge),
  accounts: reply.list(
    reply.record({
      id: reply.id(),
      ownerName: reply.text(),
      membershipId: reply.id(),
      role: reply.oneOf(['owner', 'member']),
      canSend: reply.flag(),
      visibility: reply.oneOf(visibilities),
      simpleView: reply.flag(),
      isDeputy: reply.flag(),
    }),
  ),
  invitations: reply.list(
    reply.record({
      id: reply.id(),
      accountId: reply.id(),
      ownerName: reply.text(),
      monthlyLimit: statedLimit,
      canSend: reply.flag(),
    }),
  ),
});

export type Me = InferType<typeof me>;
