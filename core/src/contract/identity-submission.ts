import type { InferType } from 'yup';
import { parseNewPin } from '../input/credentials';
import { isSsnOrItin, parseDay, parseName, parseOfficialNumber } from '../input/identity';
import { accept, reject, type Parsed } from '../input/parsed';
import { parsePhone } from '../input/phone';
import { withLatinDigits } from '../input/text';
import { isInUs, isUsTerritory, needsPostalCode } from '../institutions/addresses';
import { needsState, stateCodeOf } from '../institutions/states';
import { choice, country, flag, group, line, text, timeZone, typed } from './fields';

export const documentTypes = [
  'passport',
  'drivers_license',
  'national_id',
  'residence_permit',
] as const;

/** The length in base64 of a 1.5 MB JPEG. */
export const MAX_PHOTO_LENGTH = 2_000_000;

export const hasBackSide = (documentType: unknown) => documentType !== 'passport';

export const photo = () =>
  text()
    .max(MAX_PHOTO_LENGTH, 'photo_too_large')
    .matches(/^\/9j\/[A-Za-z\d+/]+={0,2}$/, 'photo_not_jpeg');

const postalCode = () =>
  line(12).transform((code: unknown) => (typeof code === 'string' ? withLatinDigits(code) : code));

function parseUsState(state: string): Parsed<'state_invalid'> {
  const code = stateCodeOf('US', state);
  return code ? accept(code) : reject('state_invalid');
}

/** The U.S. requires an SSN or ITIN. Elsewhere it can be left out, and the check then asks for it. */
export function taxIdIn(where: string, { hasUsTaxId = false } = {}) {
  const taxId = typed(parseOfficialNumber);
  return isInUs(where) || hasUsTaxId
    ? taxId.required().test('ssn', 'ssn_invalid', (value) => !value || isSsnOrItin(value))
    : taxId;
}

const POST_OFFICE_BOX = /\b(p\.? ?o\.? ?box|post office box|apartado (postal|de correos))/i;
const streetLine = () =>
  line(100).test('home', 'post_office_box', (street = '') => !POST_OFFICE_BOX.test(street));

const address = group({
  line1: streetLine().required(),
  line2: streetLine(),
  city: line(60).required(),
  region: line(60),
  postalCode: postalCode(),
});

const addressRulesIn = (where: string) => ({
  ...(needsState(where) && { region: line(60).required() }),
  ...(needsPostalCode(where) && { postalCode: postalCode().required() }),
  ...(where === 'US' && { region: typed(parseUsState).required() }),
  ...(isInUs(where) && {
    postalCode: postalCode()
      .required()
      .matches(/^\d{5}([ -]?\d{4})?$/, 'zip_invalid'),
  }),
});

/** An address and a phone number are read by the rules of `country`. */
export const contactDetails = group({
  country: country().required(),
  address: address.when('country', ([where]: unknown[]) =>
    typeof where === 'string' ? address.shape(addressRulesIn(where)) : address,
  ),
  phone: text()
    .required()
    .when('country', ([where]: unknown[]) =>
      typed((phone) => parsePhone(phone, typeof where === 'string' ? where : undefined)).required(),
    ),
});

/** Where to mail a card. The lengths are those that fit the issuer's address label. */
export const shippingAddress = group({
  country: country().required(),
  address: address.when('country', ([where]: unknown[]) =>
    address.shape({
      line1: line(40).required(),
      line2: line(40),
      city: line(30).required(),
      region: typeof where === 'string' && needsState(where) ? line(24).required() : line(24),
      postalCode: postalCode().required(),
      ...(typeof where === 'string' && isInUs(where) && addressRulesIn(where)),
    }),
  ),
});

export const personalDetails = contactDetails.shape({
  givenName: typed(parseName).required(),
  /** Absent for someone who has one name. */
  familyName: typed(parseName),
  dob: typed(parseDay).required(),
  nationality: country().required(),
  /** For someone abroad: whether `taxId` is an SSN or ITIN, instead of their own country's tax ID. */
  hasUsTaxId: flag(),
  taxId: typed(parseOfficialNumber).when(['country', 'hasUsTaxId'], ([where, hasUsTaxId]) =>
    taxIdIn(where, { hasUsTaxId }),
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

export const identitySubmission = personalDetails.concat(identityDocument).shape({
  /** Consent to the fee table. The agreements are accepted beforehand, at `POST /v1/consents`. */
  consent: flag().required().isTrue('consent_required'),
  timeZone: timeZone(),
  /** Required on the first submission. A later submission keeps the PIN that was already chosen. */
  pin: typed(parseNewPin),
});

export type ContactDetails = InferType<typeof contactDetails>;
export type ShippingAddress = InferType<typeof shippingAddress>;
export type PersonalDetails = InferType<typeof personalDetails>;
export type IdentityDocument = InferType<typeof identityDocument>;
export type IdentitySubmission = InferType<typeof identitySubmission>;
export type Address = PersonalDetails['address'];

/** The parts of an address, in the order in which they are written. A missing part is empty. */
export const addressLines = (of: Address) =>
  [of.line1, of.line2, of.city, of.region, of.postalCode].map((part) => part ?? '');

/** The answers that we keep to prefill another try, besides the date of birth and the address. */
export type Application = Pick<
  IdentitySubmission,
  'givenName' | 'familyName' | 'nationality' | 'documentType' | 'issuingCountry'
> & { gaveTaxId: boolean };

export const legalNameOf = ({
  givenName,
  familyName,
}: Pick<PersonalDetails, 'givenName' | 'familyName'>) =>
  familyName ? `${givenName} ${familyName}` : givenName;

/** Our partners know Puerto Rico and the other territories only as states of the U.S. */
export const withTerritoryAsState = <Details extends Omit<ContactDetails, 'phone'>>(
  details: Details,
): Details =>
  isUsTerritory(details.country)
    ? { ...details, country: 'US', address: { ...details.address, region: details.country } }
    : details;
