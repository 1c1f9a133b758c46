import { tenThousandthsOf, type Rate } from './arithmetic';
import { decimalsOf, type Currency } from './currency';
import { numberMarksOf } from './number-marks';

export const currencySigns = { USD: '$', PHP: '₱', MXN: 'MX$', EUR: '€' } as const;

interface Format {
  currency: Currency;
  locale: string;
}

/** `$1,200.75`, `−₱50.00`, `12.345678 USDC`. With `signed`, money coming in gets a plus. */
export function formatMoney(minor: number, format: Format & { signed?: boolean }): string {
  const plus = format.signed && minor > 0 ? '+' : '';
  const sign = minor < 0 ? '−' : plus;
  const figure = formatFigure(Math.abs(minor), format);
  return format.currency === 'USDC'
    ? `${sign}${figure.replace(/0{1,4}$/, '')} USDC`
    : `${sign}${currencySigns[format.currency]}${figure}`;
}

/** `1,200.75`: an amount without its sign, as it stands in a field. */
export function formatFigure(minor: number, { currency, locale }: Format): string {
  return formatFixed(minor, decimalsOf(currency), locale);
}

export function formatRate(rate: Rate, locale: string): string {
  return formatFixed(tenThousandthsOf(rate), 4, locale);
}

function formatFixed(units: number, places: number, locale: string): string {
  const { group, decimal } = numberMarksOf(locale);
  const digits = String(units).padStart(places + 1, '0');
  const whole = digits.slice(0, -places).replace(/\B(?=(\d{3})+$)/g, group);
  return `${whole}${decimal}${digits.slice(-places)}`;
}
