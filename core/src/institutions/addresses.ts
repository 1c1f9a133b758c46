// What the card issuer insists on in an address, besides its street and city.

const withoutPostalCodes = new Set(
  `AE AG AO AW BF BI BJ BO BS BW BZ CD CF CG CI CK CM DJ DM ER FJ GD GH GM GQ GY HK JM KI KM ML MO MR
  QA RW SB SC SL SR SS ST TD TG TL TO TV UG VU YE ZW`.split(/\s+/),
);

export const needsPostalCode = (country: string) => !withoutPostalCodes.has(country);

export const needsState = (country: string) =>
  ['US', 'MX', 'CA', 'AU', 'CN', 'KR', 'MY', 'NZ'].includes(country);
