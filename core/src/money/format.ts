import { corridors, isPayoutCurrency } from '../corridors/corridors';
import { tenThousandthsOf, type ExchangeRate, type Rate } from './arithmetic';
import { decimalsOf, type Currency } from './currency';
import { numberMarksOf } from './number-marks';

interface Format {
  currency: Currency;
  locale: string;
}

/** Regions whose own currency is written with a dollar sign. 419 is Latin America as a whole. */
const otherDollarRegion =
  /-(419|AG|AR|AU|BB|BM|BN|BS|BZ|CA|CL|CO|CU|DM|DO|FJ|GD|GY|HK|JM|KN|KY|LC|LR|MO|MX|NA|NI|NZ|SB|SG|SR|TT|TW|UY|VC)\b/;

/** In Mexico a bare `$` means pesos, so there U.S. dollars are `US$`. */
export function currencySignOf({ currency, locale }: Format): string | undefined {
  if (currency === 'USD' && otherDollarRegion.test(locale)) return 'US$';
  return isPayoutCurrency(currency) ? corridors[currency].sign : undefined;
}

/** `$1,200.75`, `−₱50.00`, `12.345678 USDC`. With `signed`, money coming in gets a plus. */
export function formatMoney(minor: number, format: Format & { signed?: boolean }): string {
  const plus = format.signed && minor > 0 ? '+' : '';
  const sign = minor < 0 ? '−' : plus;
  const figure = formatGrouped(Math.abs(minor), format);
  const symbol = currencySignOf(format);
  if (symbol) return `${sign}${symbol}${figure}`;
  return `${sign}${figure} ${format.currency}`;
}

/** An amount without its currency: `1,200.75`. USDC shows more than two decimals only if it has them. */
export function formatGrouped(minor: number, { currency, locale }: Format): string {
  const figure = formatFixed(minor, decimalsOf(currency), locale);
  return currency === 'USDC' ? figure.replace(/0{1,4}$/, '') : figure;
}

/** Formats an approximate amount without decimals, rounded down: `₱2,820`. */
export function formatWholeMoney(minor: number, format: Format): string {
  return formatMoney(minor, format).replace(/(\d)\D\d\d$/, '$1');
}

/**
 * Formats an amount for editing, without thousands marks: `1200.75`. Otherwise deleting a digit
 * from `1,200` would leave `1,20`, which reads as a decimal.
 */
export function formatFigure(minor: number, { currency, locale }: Format): string {
  return formatGrouped(minor, { currency, locale }).replaceAll(numberMarksOf(locale).group, '');
}

export function formatRate(rate: Rate, locale: string): string {
  return formatFixed(tenThousandthsOf(rate), 4, locale);
}

/** What a dollar buys: `₱58.00`, `€0.9259`, `₫25,400`. */
export function formatRateAsMoney({ rate, currency }: ExchangeRate, locale: string): string {
  const spareZeros = decimalsOf(currency) === 0 ? /\D0{4}$/ : /00$/;
  return `${currencySignOf({ currency, locale }) ?? ''}${formatRate(rate, locale).replace(spareZeros, '')}`;
}

/** All six places, for a receipt whose amounts a reader may check against it. */
export const formatExactRate = (rate: Rate, locale: string) =>
  formatFixed(Number(rate.replace('.', '')), 6, locale);

/** `3%` for `0.030000`. */
export function formatPercent(rate: Rate, locale: string): string {
  return `${formatFixed(tenThousandthsOf(rate), 2, locale).replace(/\D00$/, '')}%`;
}

function formatFixed(units: number, places: number, locale: string): string {
  const { group, decimal } = numberMarksOf(locale);
  const digits = String(units).padStart(places + 1, '0');
  const whole = digits.slice(0, digits.length - places).replace(/\B(?=(\d{3})+$)/g, group);
  return places === 0 ? whole : `${whole}${decimal}${digits.slice(-places)}`;
}
