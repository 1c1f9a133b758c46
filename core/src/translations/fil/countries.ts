import { countries as english } from '../en/countries';

/** From Unicode CLDR 48.0. Filipino uses the English name for every other country. */
export const countries = {
  ...english,
  BA: 'Bosnia and Herzegovina',
  EH: 'Kanlurang Sahara',
  KP: 'Hilagang Korea',
  KR: 'Timog Korea',
  LC: 'Saint Lucia',
  MF: 'Saint Martin',
  MO: 'Macau SAR China',
  PH: 'Pilipinas',
  SS: 'Timog Sudan',
  SZ: 'Swaziland',
  US: 'Estados Unidos',
};
