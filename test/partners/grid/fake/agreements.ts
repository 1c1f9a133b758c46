import { refusal } from './http';

const types = [
  'LIGHTSPARK_END_USER_TERMS',
  'LIGHTSPARK_E_SIGN_CONSENT',
  'LIGHTSPARK_PRIVACY_POLICY',
  'LEAD_E_SIGN_CONSENT',
  'LEAD_ACCOUNTHOLDER_CONSUMER_AGREEMENT',
  'LEAD_ACCOUNTHOLDER_COMMERCIAL_AGREEMENT',
  'LEAD_PRIVACY_POLICY',
  'LEAD_CARDHOLDER_CONSUMER_AGREEMENT',
  'LEAD_CARDHOLDER_COMMERCIAL_AGREEMENT',
];

export const agreementsAt = ({ agreementVersion: version }) =>
  types.map((type) => ({ type, version, url: `https://grid.example/${type}/${version}` }));

const hasAccepted = (consents, type, { agreementVersion }) =>
  consents.some((each) => each.type === type && each.termsVersion === agreementVersion);

/** Grid's refusal of a customer who lacks a required agreement, if any. */
export function missingAgreement({ agreementConsents: consents = [] }, conditions) {
  if (!hasAccepted(consents, 'LIGHTSPARK_END_USER_TERMS', conditions))
    return refusal(403, 'END_USER_TERMS_NOT_ACCEPTED');
  if (!hasAccepted(consents, 'LEAD_ACCOUNTHOLDER_CONSUMER_AGREEMENT', conditions))
    return refusal(400, 'ACCOUNTHOLDER_AGREEMENT_NOT_ACCEPTED');
}

export const unknownVersion = ({ agreementConsents = [] }, { agreementVersion }) =>
  agreementConsents.some(({ termsVersion }) => termsVersion !== agreementVersion)
    ? refusal(400, 'END_USER_TERMS_VERSION_NOT_FOUND')
    : undefined;
