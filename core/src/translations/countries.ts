import { countries } from './en/countries';

export type Country = keyof typeof countries;

export const isCountry = (code: string): code is Country => Object.hasOwn(countries, code);

export const countryCodes = Object.keys(countries).filter(isCountry);

/** Builds a table from `|`-separated names in `countryCodes` order, to keep the bundle small. */
export function countriesNamed(names: string): Record<Country, string> {
  const named: Record<Country, string> = { ...countries };
  const inOrder = names.split('|');
  for (const [index, code] of countryCodes.entries()) named[code] = inOrder[index] ?? '';
  return named;
}
