// The parts of an address that the card issuer requires, besides the street and the city.

const withoutPostalCodes = new Set(
  `AE AG AO AW BF BI BJ BO BS BW BZ CD CF CG CI CK CM DJ DM ER FJ GD GH GM GQ GY HK JM KI KM ML MO MR
  QA RW SB SC SL SR SS ST TD TG TL TO TV UG VU YE ZW`.split(/\s+/),
);

export const needsPostalCode = (country: string) => !withoutPostalCodes.has(country);

/** Each U.S. territory has a country code, which is also its state code in a U.S. address. */
export const isUsTerritory = (country: string) => ['PR', 'GU', 'VI', 'AS', 'MP'].includes(country);

export const isInUs = (country: string) => country === 'US' || isUsTerritory(country);

const euCountries = new Set(
  'AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IT LT LU LV MT NL PL PT RO SE SI SK'.split(' '),
);

/** EU law asks the bank partner to confirm each payment there with a texted code. */
export const isInEu = (country: string | null) => euCountries.has(country ?? '');
