import { normalizeForSearch } from '../input/search';

/**
 * The countries where the card issuer requires a state. Where no state names are listed, the person
 * must type the code.
 */
// prettier-ignore
const stateCodes: Partial<Record<string, Record<string, string>>> = {
  AU: {
    'Australian Capital Territory': 'ACT', 'New South Wales': 'NSW', 'Northern Territory': 'NT',
    Queensland: 'QLD', 'South Australia': 'SA', Tasmania: 'TAS', Victoria: 'VIC',
    'Western Australia': 'WA',
  },
  CA: {
    Alberta: 'AB', 'British Columbia': 'BC', Manitoba: 'MB', 'New Brunswick': 'NB',
    'Newfoundland and Labrador': 'NL', 'Northwest Territories': 'NT', 'Nova Scotia': 'NS',
    Nunavut: 'NU', Ontario: 'ON', 'Prince Edward Island': 'PE', Quebec: 'QC', Saskatchewan: 'SK',
    Yukon: 'YT',
  },
  MX: {
    Aguascalientes: 'AGU', 'Baja California': 'BCN', 'Baja California Sur': 'BCS', CDMX: 'CMX',
    Campeche: 'CAM', Chiapas: 'CHP', Chihuahua: 'CHH', 'Ciudad de México': 'CMX', Coahuila: 'COA',
    Colima: 'COL', Durango: 'DUR', 'Estado de México': 'MEX', Guanajuato: 'GUA', Guerrero: 'GRO',
    Hidalgo: 'HID', Jalisco: 'JAL', 'Mexico City': 'CMX', Michoacán: 'MIC', Morelos: 'MOR',
    México: 'MEX', Nayarit: 'NAY', 'Nuevo León': 'NLE', Oaxaca: 'OAX', Puebla: 'PUE',
    Querétaro: 'QUE', 'Quintana Roo': 'ROO', 'San Luis Potosí': 'SLP', Sinaloa: 'SIN',
    Sonora: 'SON', Tabasco: 'TAB', Tamaulipas: 'TAM', Tlaxcala: 'TLA', Veracruz: 'VER',
    Yucatán: 'YUC', Zacatecas: 'ZAC',
  },
  US: {
    Alabama: 'AL', Alaska: 'AK', 'American Samoa': 'AS', Arizona: 'AZ', Arkansas: 'AR',
    California: 'CA', Colorado: 'CO', Connecticut: 'CT', Delaware: 'DE',
    'District of Columbia': 'DC', Florida: 'FL', Georgia: 'GA', Guam: 'GU', Hawaii: 'HI',
    Idaho: 'ID', Illinois: 'IL', Indiana: 'IN', Iowa: 'IA', Kansas: 'KS', Kentucky: 'KY',
    Louisiana: 'LA', Maine: 'ME', Maryland: 'MD', Massachusetts: 'MA', Michigan: 'MI',
    Minnesota: 'MN', Mississippi: 'MS', Missouri: 'MO', Montana: 'MT', Nebraska: 'NE', Nevada: 'NV',
    'New Hampshire': 'NH', 'New Jersey': 'NJ', 'New Mexico': 'NM', 'New York': 'NY',
    'North Carolina': 'NC', 'North Dakota': 'ND', 'Northern Mariana Islands': 'MP', Ohio: 'OH',
    Oklahoma: 'OK', Oregon: 'OR', Pennsylvania: 'PA', 'Puerto Rico': 'PR', 'Rhode Island': 'RI',
    'South Carolina': 'SC', 'South Dakota': 'SD', Tennessee: 'TN', Texas: 'TX', Utah: 'UT',
    Vermont: 'VT', 'Virgin Islands': 'VI', Virginia: 'VA', Washington: 'WA', 'West Virginia': 'WV',
    Wisconsin: 'WI', Wyoming: 'WY', 'Washington DC': 'DC', 'US Virgin Islands': 'VI',
    'Armed Forces Americas': 'AA', 'Armed Forces Europe': 'AE', 'Armed Forces Pacific': 'AP',
    'Carolina del Norte': 'NC', 'Carolina del Sur': 'SC', 'Dakota del Norte': 'ND',
    'Dakota del Sur': 'SD', Luisiana: 'LA', Misisipi: 'MS', Misuri: 'MO', 'Nueva Jersey': 'NJ',
    'Nueva York': 'NY', 'Nuevo Hampshire': 'NH', 'Nuevo México': 'NM', Pensilvania: 'PA',
    Hawái: 'HI', 'Virginia Occidental': 'WV',
  },
  CN: {}, KR: {}, MY: {}, NZ: {},
};

export const needsState = (country: string) => Object.hasOwn(stateCodes, country);

/** The code of a state that was typed as its name or as its code, if it is listed. */
export function stateCodeOf(country: string, typed: string): string | undefined {
  return Object.entries(stateCodes[country] ?? {}).find((spellings) =>
    spellings.map(normalizeForSearch).includes(normalizeForSearch(typed)),
  )?.[1];
}
