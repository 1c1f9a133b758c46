import type { InferType } from 'yup';
import { parseNewPin, parseSixDigits } from '../input/credentials';
import {
  isSsnOrItin,
  parseDay,
  parseLocale,
  parseName,
  parseOfficialNumber,
} from '../input/identity';
import { parsePhone } from '../input/phone';
import { needsPostalCode, needsState } from '../institutions/addresses';
import { kycStates, visibilities } from '../rules/access';
import { countryCodes } from '../translations/countries';
import { languages } from '../translations/languages';
import { challenge } from './challenges';
import { statedLimit } from './family';
import { choice, confirmation, country, flag, group, line, text, timeZone, typed } from './fields';
import * as reply from './reply-fields';
import { route } from './route';
import { checked, nothing, stripped } from './schema';

export const documentTypes = ['passport', 'drivers_license', 'national_id'] as const;

export const rejectionReasons = [
  'document_unreadable',
  'document_expired',
  'selfie_mismatch',
  'details_mismatch',
  'details_missing',
  'other',
] as const;

export type RejectionReason = (typeof rejectionReasons)[number];

const contacts = ['email', 'phone'] as const;

export type Contact = (typeof contacts)[number];

/** The base64 of a JPEG of 1.5 MB. */
export const LONGEST_PHOTO = 2_000_000;

export const hasBackSide = (documentType: unknown) => documentType !== 'passport';

const photo = () =>
  text()
    .max(LONGEST_PHOTO, 'photo_too_large')
    .matches(/^\/9j\/[A-Za-z\d+/]+={0,2}$/, 'photo_not_jpeg');

export const personalDetails = group({
  givenName: typed(parseName).required(),
  /** Absent for someone who has one name. */
  familyName: typed(parseName),
  dob: typed(parseDay).required(),
  nationality: country().required(),
  country: country().required(),
  address: group({
    line1: line(100).required(),
    line2: line(100),
    city: line(60).required(),
    region: line(60),
    postalCode: line(12),
  }).when('country', ([where], address) =>
    address.shape({
      ...(needsState(where) && { region: line(60).required() }),
      ...(needsPostalCode(where) && { postalCode: line(12).required() }),
      ...(where === 'US' && {
        postalCode: line(12)
          .required()
          .matches(/^\d{5}([ -]?\d{4})?$/, 'zip_invalid'),
      }),
    }),
  ),
  phone: text()
    .required()
    .when('country', ([where]: unknown[]) =>
      typed((phone) => parsePhone(phone, typeof where === 'string' ? where : undefined)).required(),
    ),
  taxId: typed(parseOfficialNumber).when('country', ([where], taxId) =>
    where === 'US'
      ? taxId.required().test('ssn', 'ssn_invalid', (value) => !value || isSsnOrItin(value))
      : taxId,
  ),
});

export const identityDocument = group({
  documentType: choice(documentTypes).required(),
  documentNumber: typed(parseOfficialNumber).required(),
  issuingCountry: country().required(),
  frontPhoto: photo().required('photo_required'),
  backPhoto: photo().when('documentType', ([type], back) =>
    hasBackSide(type) ? back.required('photo_required') : back.strip(),
  ),
  selfie: photo().required('photo_required'),
});

const identitySubmission = personalDetails.concat(identityDocument).shape({
  /** To the fee table, and to getting documents electronically. */
  consent: flag().required().isTrue('consent_required'),
  timeZone: timeZone(),
  /** Needed the first time. A retry keeps the PIN already chosen. */
  pin: typed(parseNewPin),
});

export type PersonalDetails = InferType<typeof personalDetails>;
export type IdentityDocument = InferType<typeof identityDocument>;
export type IdentitySubmission = InferType<typeof identitySubmission>;
export type Address = PersonalDetails['address'];

export const legalNameOf = ({
  givenName,
  familyName,
}: Pick<PersonalDetails, 'givenName' | 'familyName'>) =>
  familyName ? `${givenName} ${familyName}` : givenName;

const me = reply.record({
  id: reply.id(),
  email: reply.text(),
  kycState: reply.oneOf(kycStates),
  kycRejection: reply.oneOf(rejectionReasons).nullable(),
  legalName: reply.text().nullable(),
  dob: reply.text().nullable(),
  country: reply.oneOf(countryCodes).nullable(),
  address: reply
    .record({
      line1: reply.text(),
      line2: reply.text().optional(),
      city: reply.text(),
      region: reply.text().optional(),
      postalCode: reply.text().optional(),
    })
    .nullable(),
  hasPin: reply.flag(),
  /** Whether this session has a device secret. */
  hasBiometrics: reply.flag(),
  /** The hold that follows a PIN reset, and whether this session can undo the reset. */
  pinReset: reply.record({ until: reply.instant(), canUndo: reply.flag() }).nullable(),
  hasUnread: reply.flag(),
  isLeaving: reply.flag(),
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

/** In cents. Null is for what the account does not offer. */
const feeSchedule = reply.record({
  monthly: reply.integer(),
  perPurchase: reply.integer(),
  atmWithdrawal: reply.integer().nullable(),
  cashReload: reply.integer().nullable(),
  balanceInquiry: reply.integer(),
  customerService: reply.integer(),
  inactivity: reply.integer(),
  send: reply.integer(),
});

const terms = reply.record({
  providerName: reply.text(),
  partnerBank: reply.text(),
  partnerTermsUrl: reply.text().nullable(),
  supportEmail: reply.text(),
  supportPhone: reply.text(),
  feesCents: feeSchedule,
  unsupportedCountries: reply.list(reply.text()),
});

export type Terms = InferType<typeof terms>;

/** Where a code has just gone. Null once the partner needs no more, and will take the submission. */
const awaitedContact = stripped(reply.record({ contact: reply.oneOf(contacts).nullable() }));

export const identity = {
  me: route('GET', '/v1/me', 'session', 'The signed-in person').output(stripped(me)),

  setLanguage: route(
    'PUT',
    '/v1/me/language',
    'session',
    'Choose how mail, pushes and documents are written',
  )
    .input(
      checked(
        group({ language: choice(languages).required(), locale: typed(parseLocale).required() }),
      ),
    )
    .output(nothing),
  terms: route('GET', '/v1/terms', 'public', 'The provider and its fees').output(stripped(terms)),

  submit: route(
    'POST',
    '/v1/identity',
    'pin_if_set',
    'Start the identity check and open the account',
  )
    .input(
      checked(
        identitySubmission.shape({ confirmation: confirmation.default(undefined).optional() }),
      ),
    )
    .output(stripped(me)),

  sendContactCode: route(
    'POST',
    '/v1/identity/contact-codes',
    'session',
    'Have the partner send its code again',
  ).output(awaitedContact),

  confirmContact: route(
    'POST',
    '/v1/identity/contacts',
    'session',
    "Give the partner's code, after a submission was refused for want of it",
  )
    .input(
      checked(
        group({ contact: choice(contacts).required(), code: typed(parseSixDigits).required() }),
      ),
    )
    .output(awaitedContact),
};
