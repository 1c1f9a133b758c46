// The parts of an address that the card issuer requires, besides the street and the city.

const withoutPostalCodes = new Set(
  `AE AG AO AW BF BI BJ BO BS BW BZ CD CF CG CI CK CM DJ DM ER FJ GD GH GM GQ GY HK JM KI KM ML MO MR
  QA RW SB SC SL SR SS ST TD TG TL TO TV UG VU YE ZW`.split(/\s+/),
);

export const needsPostalCode = (country: string) => !withoutPostalCodes.has(country);

/** Each U.S. territory has a country code, which is also its state code in a U.S. address. */
export const isUsTerritory = (country: string) => ['PR', 'GU', 'VI', 'AS', 'MP'].includes(country);

export const isInUs = (country: string) => country === 'US' || isUsTerritory(country);
