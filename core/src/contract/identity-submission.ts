import type { InferType } from 'yup';
import { parseNewPin } from '../input/credentials';
import { isSsnOrItin, parseDay, parseName, parseOfficialNumber } from '../input/identity';
import { accept, reject, type Parsed } from '../input/parsed';
import { parsePhone } from '../input/phone';
import { withLatinDigits } from '../input/text';
import { isInUs, isUsTerritory, needsPostalCode } from '../institutions/addresses';
import { needsState, stateCodeOf } from '../institutions/states';
import { choice, country, flag, group, line, text, timeZone, typed } from './fields';

export const documentTypes = ['passport', 'drivers_license', 'national_id'] as const;

/** The length in base64 of a 1.5 MB JPEG. */
export const MAX_PHOTO_LENGTH = 2_000_000;

export const hasBackSide = (documentType: unknown) => documentType !== 'passport';

const photo = () =>
  text()
    .max(MAX_PHOTO_LENGTH, 'photo_too_large')
    .matches(/^\/9j\/[A-Za-z\d+/]+={0,2}$/, 'photo_not_jpeg');

const postalCode = () =>
  line(12).transform((code: unknown) => (typeof code === 'string' ? withLatinDigits(code) : code));

function parseUsState(state: string): Parsed<'state_invalid'> {
  const code = stateCodeOf('US', state);
  return code ? accept(code) : reject('state_invalid');
}

/** An SSN or ITIN is required in the U.S. Elsewhere a tax ID is optional. */
export function taxIdIn(where: string) {
  const taxId = typed(parseOfficialNumber);
  return isInUs(where)
    ? taxId.required().test('ssn', 'ssn_invalid', (value) => !value || isSsnOrItin(value))
    : taxId;
}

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
    postalCode: postalCode(),
  }).when('country', ([where]: unknown[], address) =>
    typeof where === 'string' ? address.shape(addressRulesIn(where)) : address,
  ),
  phone: text()
    .required()
    .when('country', ([where]: unknown[]) =>
      typed((phone) => parsePhone(phone, typeof where === 'string' ? where : undefined)).required(),
    ),
  taxId: typed(parseOfficialNumber).when('country', ([where]) => taxIdIn(where)),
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
  /** Consent to the fee table, and to receiving documents electronically. */
  consent: flag().required().isTrue('consent_required'),
  timeZone: timeZone(),
  /** Required on the first submission. A later submission keeps the PIN that was already chosen. */
  pin: typed(parseNewPin),
});

export type PersonalDetails = InferType<typeof personalDetails>;
export type IdentityDocument = InferType<typeof identityDocument>;
export type IdentitySubmission = InferType<typeof identitySubmission>;
export type Address = PersonalDetails['address'];

/** The answers that we keep to prefill another try, besides the date of birth and the address. */
export type Application = Pick<
  IdentitySubmission,
  'givenName' | 'familyName' | 'nationality' | 'documentType' | 'issuingCountry'
> & {
  /** Erased once the person is approved. */
  phone?: string;
  gaveTaxId: boolean;
};

export const legalNameOf = ({
  givenName,
  familyName,
}: Pick<PersonalDetails, 'givenName' | 'familyName'>) =>
  familyName ? `${givenName} ${familyName}` : givenName;

/** Our partners know Puerto Rico and the other territories only as states of the U.S. */
export const withTerritoryAsState = (details: PersonalDetails): PersonalDetails =>
  isUsTerritory(details.country)
    ? { ...details, country: 'US', address: { ...details.address, region: details.country } }
    : details;
