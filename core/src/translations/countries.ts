import { countries } from './en/countries';

export type Country = keyof typeof countries;

export const isCountry = (code: string): code is Country => Object.hasOwn(countries, code);

export const countryCodes = Object.keys(countries).filter(isCountry);
