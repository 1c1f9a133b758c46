import type { AnySchema, AnyObject, InferType, ObjectSchema } from 'yup';
import { parseDay, parseOfficialNumber } from '../input/identity';
import { choice, country, flag, group, line, typed } from './fields';
import {
  contactDetails,
  identityDocument,
  personalDetails,
  photo,
  taxIdIn,
} from './identity-submission';

export const proofsOfAddress = ['utility_bill', 'bank_statement', 'lease', 'tax_return'] as const;

const sourcesOfWealth = [
  'salary',
  'business',
  'investments',
  'pension',
  'gift',
  'inheritance',
  'savings',
  'sale',
] as const;

/** The further questions that an identity check can ask, each with its possible answers. */
export const identityQuestions = {
  sourceOfFunds: [...sourcesOfWealth, 'rent', 'loan'],
  sourceOfWealth: sourcesOfWealth,
  paymentsPerMonth: ['under_10', 'to_100', 'to_500', 'to_1000', 'over_1000'],
  dollarsPerMonth: ['under_10k', '10k_100k', '100k_1m', '1m_10m', 'over_10m'],
  yearlyIncome: ['under_50k', '50k_100k', '100k_250k', '250k_1m', 'over_1m'],
  netWorth: ['under_100k', '100k_500k', '500k_1m', '1m_5m', '5m_25m', 'over_25m'],
  publicOffice: ['no', 'at_home', 'abroad', 'international', 'relative'],
} as const;
export type IdentityQuestion = keyof typeof identityQuestions;

const optional = <Value extends AnyObject, Default>(
  shape: ObjectSchema<Value, AnyObject, Default>,
) => shape.default(undefined).optional();

const additions = {
  name: optional(personalDetails.pick(['givenName', 'familyName'])),
  dob: typed(parseDay),
  nationality: country(),
  contactDetails: optional(contactDetails),
  tax: optional(
    group({
      country: country().required(),
      hasUsTaxId: flag(),
      taxId: typed(parseOfficialNumber).when(['country', 'hasUsTaxId'], ([where, hasUsTaxId]) =>
        taxIdIn(where, { hasUsTaxId }).required(),
      ),
    }),
  ),
  document: optional(identityDocument.omit(['selfie'])),
  selfie: photo(),
  proofOfAddress: optional(
    group({ kind: choice(proofsOfAddress).required(), photo: photo().required('photo_required') }),
  ),
  accountPurpose: line(200),
  sourceOfFunds: choice(identityQuestions.sourceOfFunds),
  sourceOfWealth: choice(identityQuestions.sourceOfWealth),
  paymentsPerMonth: choice(identityQuestions.paymentsPerMonth),
  dollarsPerMonth: choice(identityQuestions.dollarsPerMonth),
  yearlyIncome: choice(identityQuestions.yearlyIncome),
  netWorth: choice(identityQuestions.netWorth),
  publicOffice: choice(identityQuestions.publicOffice),
};

/** All that an identity check can ask for after the first submission. Each is given only if asked for. */
export const identityAdditions = group(additions);

export type IdentityAdditions = InferType<typeof identityAdditions>;
export type IdentityNeed = keyof typeof additions;

export const identityNeeds = Object.keys(additions).filter(
  (name): name is IdentityNeed => name in additions,
);

/** The additions, with what was asked for required, and everything else dropped. */
export function additionsFor(needs: IdentityNeed[]) {
  const rules = identityNeeds.map((name): [string, AnySchema] => {
    const field: AnySchema = additions[name];
    return [
      name,
      needs.includes(name)
        ? field.required(name === 'selfie' ? 'photo_required' : 'required')
        : field.strip(),
    ];
  });
  return group({ ...additions, ...Object.fromEntries(rules) });
}
