import type { Country, PersonalDetails } from '@family/core';
import type { Lithic } from 'lithic';
import { stateCodes, threeLetterCodes } from './iso-3166';

export function addressOf({ country, address }: PersonalDetails): Lithic.Address {
  const { line1, line2, city, region, postalCode } = address;
  return {
    address1: line1,
    address2: line2,
    city,
    // @ts-expect-error The API needs a state in eight countries, and the SDK's type in all.
    state: region ? stateCodeOf(country, region) : undefined,
    // @ts-expect-error Likewise, some countries have no postal codes.
    postal_code: country === 'US' ? postalCode?.replace(/^(\d{5}) ?(\d{4})$/, '$1-$2') : postalCode,
    country: threeLetterCodes[country],
  };
}

const loosely = new Intl.Collator('en', { sensitivity: 'base', ignorePunctuation: true });

/** People type a state's name, and Lithic takes only its code. Where it can, it goes without. */
function stateCodeOf(country: Country, typed: string) {
  const states = stateCodes[country];
  if (!states) return undefined;
  const match = Object.entries(states).find((spellings) =>
    spellings.some((spelling) => loosely.compare(spelling, typed) === 0),
  );
  return match?.[1] ?? typed.toUpperCase();
}
