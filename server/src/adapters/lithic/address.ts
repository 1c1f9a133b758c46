import { needsState, stateCodeOf, type PersonalDetails } from '@family/core';
import type { Lithic } from 'lithic';
import { threeLetterCodes } from './iso-3166';

export function addressOf({ country, address }: PersonalDetails): Lithic.Address {
  const { line1, line2, city, region, postalCode } = address;
  return {
    address1: line1,
    address2: line2,
    city,
    // @ts-expect-error The API requires a state in only eight countries, but the SDK's type always does.
    state:
      region && needsState(country)
        ? (stateCodeOf(country, region) ?? region.toUpperCase())
        : undefined,
    // @ts-expect-error Likewise, some countries have no postal codes.
    postal_code: country === 'US' ? postalCode?.replace(/^(\d{5}) ?(\d{4})$/, '$1-$2') : postalCode,
    country: threeLetterCodes[country],
  };
}
