import { mexicanBanks } from '../institutions/mexican-banks';
import { withCheckDigit } from './account-numbers';
import { accept, reject, type Parsed } from './parsed';
import { digitGroupsIn, parsePasted } from './pasted';
import { compact } from './text';

export const parseClabe = (text: string) =>
  parsePasted(text, { parse: parseLoneClabe, candidatesIn: digitGroupsIn });

const digitsOf = (text: string) => compact(text).replace(/^(CUENTA)?CLABE(INTERBANCARIA)?:?/, '');

function parseLoneClabe(text: string): Parsed<'clabe_length' | 'clabe_invalid'> {
  const clabe = digitsOf(text);
  if (!/^\d{18}$/.test(clabe)) return reject('clabe_length');
  return withCheckDigit(clabe.slice(0, 17)) === clabe ? accept(clabe) : reject('clabe_invalid');
}

/** The bank that a CLABE's first three digits name, so that it can show while the rest is typed. */
export function bankOfClabe(text: string): string | undefined {
  const clabe = parseClabe(text);
  return mexicanBanks.get((clabe.ok ? clabe.value : digitsOf(text)).slice(0, 3));
}

/** Groups a CLABE into bank, city, account and check digit: `646 180 00000000001 2`. */
export const formatClabe = (clabe: string) => clabe.replace(/^(.{3})(.{3})(.{11})/, '$1 $2 $3 ');
