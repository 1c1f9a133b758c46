import {
  isInUs,
  legalNameOf,
  withTerritoryAsState,
  type ContactDetails,
  type IdentityAdditions,
  type IdentityQuestion,
  type PersonalDetails,
} from '@family/core';

// A person's details, under Grid's names and in its formats.

export const customerType = 'INDIVIDUAL';

export function addressOf({ country, address }: Omit<ContactDetails, 'phone'>) {
  const { line1, line2, city, region, postalCode } = address;
  // Grid rejects an address without a postal code. If omitted, Grid asks for it later.
  return postalCode ? { line1, line2, city, state: region, postalCode, country } : undefined;
}

export function taxIdOf({
  taxId,
  hasUsTaxId,
  country,
}: Pick<PersonalDetails, 'taxId' | 'hasUsTaxId' | 'country'>) {
  if (!taxId) return {};
  if (!isInUs(country) && !hasUsTaxId)
    return { idType: 'NON_US_TAX_ID', identifier: taxId, countryOfIssuance: country };
  return {
    idType: taxId.startsWith('9') ? 'ITIN' : 'SSN',
    identifier: taxId.replace(/^(\d{3})(\d\d)/, '$1-$2-'),
  };
}

// prettier-ignore
const answers: { [Question in IdentityQuestion]: Record<NonNullable<IdentityAdditions[Question]>, string> } = {
  sourceOfFunds: {
    salary: 'SALARY', business: 'SELF_EMPLOYMENT_INCOME', investments: 'INVESTMENT_INCOME', pension: 'PENSION', gift: 'GIFT',
    inheritance: 'INHERITANCE', savings: 'SAVINGS', sale: 'SALE_OF_ASSETS', rent: 'RENTAL_INCOME', loan: 'LOAN',
  },
  sourceOfWealth: {
    salary: 'SALARY', business: 'BUSINESS_INCOME', investments: 'INVESTMENTS', pension: 'RETIREMENT', gift: 'GIFT',
    inheritance: 'INHERITANCE', savings: 'SAVINGS', sale: 'PROPERTY_SALE',
  },
  paymentsPerMonth: {
    under_10: 'COUNT_UNDER_10', to_100: 'COUNT_10_TO_100', to_500: 'COUNT_100_TO_500',
    to_1000: 'COUNT_500_TO_1000', over_1000: 'COUNT_OVER_1000',
  },
  dollarsPerMonth: {
    under_10k: 'VOLUME_UNDER_10K', '10k_100k': 'VOLUME_10K_TO_100K', '100k_1m': 'VOLUME_100K_TO_1M',
    '1m_10m': 'VOLUME_1M_TO_10M', over_10m: 'VOLUME_OVER_10M',
  },
  yearlyIncome: {
    under_50k: 'UNDER_50K', '50k_100k': 'RANGE_50K_100K', '100k_250k': 'RANGE_100K_250K',
    '250k_1m': 'RANGE_250K_1M', over_1m: 'OVER_1M',
  },
  netWorth: {
    under_100k: 'UNDER_100K', '100k_500k': 'RANGE_100K_500K', '500k_1m': 'RANGE_500K_1M',
    '1m_5m': 'RANGE_1M_5M', '5m_25m': 'RANGE_5M_25M', over_25m: 'OVER_25M',
  },
  publicOffice: { no: 'NONE', at_home: 'DOMESTIC', abroad: 'FOREIGN', international: 'HIO', relative: 'FAMILY_OR_ASSOCIATE' },
};

/** The customer fields for what a person has added to their application, apart from the phone number. */
export function addedFieldsOf(added: IdentityAdditions) {
  const { name, contactDetails, tax, accountPurpose, sourceOfFunds, sourceOfWealth } = added;
  const { paymentsPerMonth, dollarsPerMonth, yearlyIncome, netWorth, publicOffice } = added;
  return {
    fullName: name && legalNameOf(name),
    birthDate: added.dob,
    nationality: added.nationality,
    address: contactDetails && addressOf(withTerritoryAsState(contactDetails)),
    ...(tax && taxIdOf(tax)),
    // Grid's own list of purposes is for businesses.
    ...(accountPurpose && {
      purposeOfAccount: 'OTHER',
      purposeOfAccountOtherDescription: accountPurpose,
    }),
    sourceOfFundsCategories: sourceOfFunds && [answers.sourceOfFunds[sourceOfFunds]],
    sourceOfWealthCategories: sourceOfWealth && [answers.sourceOfWealth[sourceOfWealth]],
    expectedMonthlyTransactionCount: paymentsPerMonth && answers.paymentsPerMonth[paymentsPerMonth],
    expectedMonthlyTransactionVolume: dollarsPerMonth && answers.dollarsPerMonth[dollarsPerMonth],
    annualIncomeRange: yearlyIncome && answers.yearlyIncome[yearlyIncome],
    netWorthRange: netWorth && answers.netWorth[netWorth],
    pepStatus: publicOffice && answers.publicOffice[publicOffice],
  };
}
