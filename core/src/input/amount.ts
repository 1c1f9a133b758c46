import { corridorOf, payoutCurrencies, type PayoutCurrency } from '../corridors/corridors';
import { rateOf } from '../money/arithmetic';
import { decimalsOf, MAX_MINOR } from '../money/currency';
import { numberMarksOf } from '../money/number-marks';
import { accept, reject, type Parsed } from './parsed';
import { cleanNumber } from './text';

export type AmountProblem =
  | 'empty'
  | 'not_a_number'
  | 'negative'
  | 'exponent'
  | 'other_currency'
  | 'too_many_decimals'
  | 'no_decimals'
  | 'six_decimals'
  | 'ambiguous_separator'
  | 'too_large';

type ParsedAmount = { ok: true; minor: number } | { ok: false; reason: AmountProblem };

interface Typing {
  locale: string;
  currency: PayoutCurrency;
  decimals: number;
}

function withoutSigns(typed: string, currency: PayoutCurrency): string {
  const sign = [`${currency}(?![A-Z])`, corridorOf(currency).writtenAs].join('|');
  return (
    typed
      .replace(new RegExp(`^((${sign}) ?)+`), '')
      // A sign after a letter is part of another currency's sign, like the $ of MX$ or the P of GBP.
      .replace(new RegExp(`([^A-Z ])( ?(${sign}))+$`), '$1')
  );
}

const anyCurrency = new RegExp(
  `\\p{Sc}|${payoutCurrencies.join('|')}|CAD|DOLLAR|PESO|^(P|Q|RS)\\.? ?\\d`,
  'u',
);
const LONGEST_AMOUNT = 40;

/** Parses an amount as people type or paste it. Ambiguous input is rejected, never guessed at. */
export const parseAmount = (text: string, typing: Omit<Typing, 'decimals'>) =>
  parseFigure(text, { ...typing, decimals: decimalsOf(typing.currency) });

/** Parses what one dollar buys, such as `₱58` or `0,9259`. */
export function parseRate(text: string, typing: Omit<Typing, 'decimals'>): Parsed<AmountProblem> {
  // Where a dollar buys thousands, the three digits of `25,400` are never decimals.
  const isInThousands = corridorOf(typing.currency).grouping === 'dots';
  const decimals = isInThousands ? decimalsOf(typing.currency) : 6;
  const parsed = parseFigure(text, { ...typing, decimals });
  if (!parsed.ok) return parsed;
  if (parsed.minor === 0) return reject('empty');
  return accept(rateOf(BigInt(parsed.minor) * 10n ** BigInt(6 - decimals)));
}

function parseFigure(text: string, typing: Typing): ParsedAmount {
  const typed = cleanNumber(text).toUpperCase();
  if (typed.length > LONGEST_AMOUNT) return reject('too_large');

  const figure = withoutSigns(typed, typing.currency);
  if (figure === '') return reject('empty');
  if (/^[\p{Pd}−(]|[\p{Pd}−]$/u.test(figure)) return reject('negative');
  if (anyCurrency.test(figure)) return reject('other_currency');
  if (/\dE[+-]?\d/.test(figure)) return reject('exponent');
  // An Arabic keypad has a decimal mark (٫), a thousands mark (٬), and an ambiguous comma (،).
  const { decimals } = typing;
  if ((/٫(\d*)/.exec(figure)?.[1]?.length ?? 0) > decimals) return tooPrecise(decimals);

  // Colombians mark millions with an apostrophe, and thousands with a dot: 2'500.000.
  const apostrophe = corridorOf(typing.currency).grouping === 'dots' ? '.' : ' ';
  if (apostrophe === '.' && /['’](?!\d{3}\D?\d{3})/.test(figure))
    return reject('ambiguous_separator');
  return readFigure(
    figure.replace(/['’٬]/g, apostrophe).replace(/٫/g, '.').replace(/،/g, ','),
    typing,
  );
}

function tooPrecise(decimals: number): ParsedAmount {
  if (decimals === 2) return reject('too_many_decimals');
  return reject(decimals === 0 ? 'no_decimals' : 'six_decimals');
}

/** Whether the mark in a figure like `1.200` separates thousands or decimals. Null if that is unclear. */
function meaningOfLoneMark(mark: string, { locale, currency, decimals }: Typing) {
  const { group, decimal } = numberMarksOf(locale);
  const { grouping } = corridorOf(currency);
  const localMark = grouping && { dots: '.', lakhs: ',' }[grouping];
  if (mark === group || mark === localMark || decimals === 0) return 'thousands';
  return mark === decimal && decimals > 2 ? 'decimals' : null;
}

function readFigure(typed: string, typing: Typing): ParsedAmount {
  const loneMark = /^[1-9]\d{0,2}([.,])\d{3}$/.exec(typed)?.[1];
  const meaning = loneMark && meaningOfLoneMark(loneMark, typing);
  if (meaning === null) return reject('ambiguous_separator');

  const isInLakhs =
    corridorOf(typing.currency).grouping === 'lakhs' &&
    /^[1-9]\d?(,\d\d)+,\d{3}(\.\d*)?$/.test(typed);
  // A fourth digit shows that the three before it are decimals.
  const figure =
    (isInLakhs ? typed.replaceAll(',', '') : typed) + (meaning === 'decimals' ? '0' : '');

  // The whole part is grouped in threes by one mark, or not at all. Any other mark is the decimal.
  const parts = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*|\d*)(?:([.,])(\d*))?$/.exec(figure);
  const [, whole = '', groupMark, decimalMark, typedFraction = ''] = parts ?? [];
  if (whole + typedFraction === '') return reject('not_a_number');
  if (groupMark && groupMark === decimalMark) return reject('not_a_number');

  const { decimals } = typing;
  // Banks print `,00` even after a currency that has no decimals.
  const fraction =
    decimals === 0 && typedFraction === '00' && whole.length > 3 ? '' : typedFraction;
  if (fraction.length > decimals) return tooPrecise(decimals);

  const minor = BigInt(whole.replace(/\D/g, '') + fraction.padEnd(decimals, '0'));
  return minor > MAX_MINOR ? reject('too_large') : { ok: true, minor: Number(minor) };
}
