import { MAX_MINOR, type PayoutCurrency } from '../money/currency';
import { numberMarksOf } from '../money/number-marks';
import { reject } from './parsed';
import { cleanNumber } from './text';

type TypedCurrency = 'USD' | PayoutCurrency;

export type AmountProblem =
  | 'empty'
  | 'not_a_number'
  | 'negative'
  | 'exponent'
  | 'other_currency'
  | 'too_many_decimals'
  | 'ambiguous_separator'
  | 'too_large';

type ParsedAmount = { ok: true; minor: number } | { ok: false; reason: AmountProblem };

const onEitherSide = (sign: string) => ({
  leading: new RegExp(`^((${sign}) ?)+`),
  // A sign after a letter is part of another currency's sign, like the $ of MX$ or the P of GBP.
  trailing: new RegExp(`([^A-Z ])( ?(${sign}))+$`),
});

const signs = {
  USD: onEitherSide('US\\$|USD|DOLLARS?|\\$'),
  PHP: onEitherSide('PHP|PESOS?|₱|P'),
  // Mexicans write their peso with a bare dollar sign.
  MXN: onEitherSide('ME?X\\$|MXN|PESOS?|\\$'),
  EUR: onEitherSide('EUROS?|EUR|€'),
};

const anyCurrency = /\p{Sc}|USD|PHP|MXN|EUR|GBP|CAD|DOLLAR|PESO|^P ?\d/u;
const LONGEST_AMOUNT = 40;

/** Parses an amount as people type or paste it. Ambiguous input is rejected, never guessed at. */
export function parseAmount(
  text: string,
  { locale, currency }: { locale: string; currency: TypedCurrency },
): ParsedAmount {
  const typed = cleanNumber(text).toUpperCase();
  if (typed.length > LONGEST_AMOUNT) return reject('too_large');

  const { leading, trailing } = signs[currency];
  const figure = typed.replace(leading, '').replace(trailing, '$1');
  if (figure === '') return reject('empty');
  if (/^[\p{Pd}−(]|[\p{Pd}−]$/u.test(figure)) return reject('negative');
  if (anyCurrency.test(figure)) return reject('other_currency');
  if (/\dE[+-]?\d/.test(figure)) return reject('exponent');
  // An Arabic keypad has a decimal mark (٫), a thousands mark (٬), and an ambiguous comma (،).
  if (/٫\d{3}/.test(figure)) return reject('too_many_decimals');
  return readFigure(figure.replace(/['’٬]/g, ' ').replace(/٫/g, '.').replace(/،/g, ','), locale);
}

function readFigure(figure: string, locale: string): ParsedAmount {
  const loneMark = /^[1-9]\d{0,2}([.,])\d{3}$/.exec(figure)?.[1];
  if (loneMark && loneMark !== numberMarksOf(locale).group) return reject('ambiguous_separator');

  // The whole part is grouped in threes by one mark, or not at all. Any other mark is the decimal.
  const parts = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*|\d*)(?:([.,])(\d*))?$/.exec(figure);
  const [, whole = '', groupMark, decimalMark, fraction = ''] = parts ?? [];
  if (whole + fraction === '') return reject('not_a_number');
  if (groupMark && groupMark === decimalMark) return reject('not_a_number');
  if (fraction.length > 2) return reject('too_many_decimals');

  const minor = BigInt(whole.replace(/\D/g, '') + fraction.padEnd(2, '0'));
  return minor > MAX_MINOR ? reject('too_large') : { ok: true, minor: Number(minor) };
}
