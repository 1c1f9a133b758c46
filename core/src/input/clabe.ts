import { mexicanBanks } from '../institutions/mexican-banks';
import { accept, reject, type Parsed } from './parsed';
import { digitGroupsIn, parsePasted } from './pasted';
import { compact } from './text';

export const parseClabe = (text: string) =>
  parsePasted(text, { parse: parseLoneClabe, candidatesIn: digitGroupsIn });

const digitsOf = (text: string) => compact(text).replace(/^(CUENTA)?CLABE(INTERBANCARIA)?:?/, '');

function parseLoneClabe(text: string): Parsed<'clabe_length' | 'clabe_invalid'> {
  const clabe = digitsOf(text);
  if (!/^\d{18}$/.test(clabe)) return reject('clabe_length');
  return withClabeCheckDigit(clabe.slice(0, 17)) === clabe
    ? accept(clabe)
    : reject('clabe_invalid');
}

/** Appends a CLABE's check digit, which makes the 3-7-1 weighted sum a multiple of ten. */
export function withClabeCheckDigit(digits: string): string {
  const sum = digits
    .split('')
    .reduce((total, digit, index) => total + Number(digit) * Number('371'[index % 3]), 0);
  return `${digits}${(10 - (sum % 10)) % 10}`;
}

/** The bank that a CLABE's first three digits name, so that it can show while the rest is typed. */
export function bankOfClabe(text: string): string | undefined {
  const clabe = parseClabe(text);
  return mexicanBanks.get((clabe.ok ? clabe.value : digitsOf(text)).slice(0, 3));
}

/** Groups a CLABE into bank, city, account and check digit: `646 180 00000000001 2`. */
export const formatClabe = (clabe: string) => clabe.replace(/^(.{3})(.{3})(.{11})/, '$1 $2 $3 ');
