import { countrySpecs, isValidIBAN } from 'ibantools';
import { sepaCountries } from '../institutions/sepa-countries';
import { accept, reject, type Parsed } from './parsed';
import { parsePasted } from './pasted';
import { compact } from './text';

export const parseIban = (text: string) =>
  parsePasted(text, { parse: parseLoneIban, candidatesIn: possibleIbansIn });

/** Finds possible IBANs in a line. Each runs from a country code to that country's length. */
function possibleIbansIn(line: string): string[] {
  return Array.from(line.matchAll(/\b([A-Z]{2}) ?\d\d/g), ({ 1: country = '', index }) => {
    const length = countrySpecs[country]?.chars ?? 0;
    const groups = line.slice(index).split(/[^A-Z\d]+/);
    return groups.reduce((iban, group) => (iban.length < length ? iban + group : iban));
  });
}

function parseLoneIban(text: string): Parsed<'iban_invalid' | 'iban_outside_sepa'> {
  const iban = compact(text).replace(/^IBAN:?/, '');
  // The shape is checked first because ibantools can hang on other characters.
  if (!/^[A-Z]{2}\d{2}[A-Z\d]{11,30}$/.test(iban) || !isValidIBAN(iban)) {
    return reject('iban_invalid');
  }
  return sepaCountries.has(iban.slice(0, 2)) ? accept(iban) : reject('iban_outside_sepa');
}

/** `DE89 3704 0044 …`, as banks print it. */
export const formatIban = (iban: string) => iban.replace(/.{4}(?=.)/g, '$& ');
