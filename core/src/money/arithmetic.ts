import { decimalsOf, type Currency } from './currency';

/** Units of another currency per dollar, as an exact decimal with six places: `56.400000`. */
export type Rate = string;

export interface ExchangeRate {
  currency: Currency;
  rate: Rate;
}

const MILLION = 1_000_000n;
const MICROS_PER_CENT = 10_000n;

/** Millionths of the currency's minor unit that one dollar buys. */
const minorMillionthsOf = ({ currency, rate }: ExchangeRate) =>
  millionthsOf(rate) * 10n ** BigInt(decimalsOf(currency));

/** Subtracts `lessMicros` millionths of a dollar, then converts to the target's minor units. */
export function targetMinorFor(sourceCents: number, to: ExchangeRate, lessMicros = 0): number {
  const micros = BigInt(sourceCents) * MICROS_PER_CENT - BigInt(lessMicros);
  return toSafeInteger(divideHalfEven(micros * minorMillionthsOf(to), MILLION * MILLION));
}

/** By how many millionths of a dollar `sourceCents` exceed the exact cost of `targetMinor`. */
export function microsAbove(sourceCents: number, targetMinor: number, to: ExchangeRate): number {
  const exact = divideHalfEven(BigInt(targetMinor) * MILLION * MILLION, minorMillionthsOf(to));
  return toSafeInteger(BigInt(sourceCents) * MICROS_PER_CENT - exact);
}

export function sourceCentsFor(targetMinor: number, to: ExchangeRate): number {
  return toSafeInteger(divideHalfEven(BigInt(targetMinor) * 100n * MILLION, minorMillionthsOf(to)));
}

/** The rate at which `sourceCents` buy `targetMinor`. */
export function rateBetween(sourceCents: number, targetMinor: number, targetDecimals = 2): Rate {
  const millionths = divideHalfEven(
    BigInt(targetMinor) * 100n * MILLION,
    BigInt(sourceCents) * 10n ** BigInt(targetDecimals),
  );
  return rateOf(millionths);
}

/** A rate multiplied by `part / whole`, rounded down. */
export const shareOfRate = (rate: Rate, part: number, whole: number): Rate =>
  rateOf((millionthsOf(rate) * BigInt(part)) / BigInt(whole));

export const compareRates = (one: Rate, other: Rate) =>
  Number(millionthsOf(one) - millionthsOf(other));

export const rateOf = (millionths: bigint): Rate =>
  `${millionths / MILLION}.${String(millionths % MILLION).padStart(6, '0')}`;

/** Rounds millionths of a dollar, the unit of reward accruals and USDC, down to cents. */
export function centsForMicros(micros: number): number {
  return toSafeInteger(BigInt(micros) / MICROS_PER_CENT);
}

/** `minor` multiplied by `part / whole`. */
export const proportionOf = (minor: number, part: number, whole: number) =>
  toSafeInteger(divideHalfEven(BigInt(minor) * BigInt(part), BigInt(whole)));

/** One of `parts` equal shares, rounded up so that together they reach `cents`. */
export const shareRoundedUp = (cents: number, parts: number) =>
  toSafeInteger(BigInt(cents + parts - 1) / BigInt(parts));

/** Multiplies cents by a rate, giving millionths of a dollar, rounded down. */
export const microsAtRate = (cents: number, rate: Rate): bigint =>
  (BigInt(cents) * MICROS_PER_CENT * millionthsOf(rate)) / MILLION;

/** The rate as people see it, to four places. */
export function tenThousandthsOf(rate: Rate): number {
  return toSafeInteger(divideHalfEven(millionthsOf(rate), 100n));
}

function millionthsOf(rate: Rate): bigint {
  const millionths = /^\d+\.\d{6}$/.test(rate) ? BigInt(rate.replace('.', '')) : 0n;
  if (millionths === 0n) throw new RangeError(`Not a positive rate with six places: ${rate}`);
  return millionths;
}

function divideHalfEven(dividend: bigint, divisor: bigint): bigint {
  if (dividend < 0n) return -divideHalfEven(-dividend, divisor);
  const quotient = dividend / divisor;
  const twiceTheRest = (dividend % divisor) * 2n;
  if (twiceTheRest === divisor) return quotient + (quotient % 2n);
  return twiceTheRest > divisor ? quotient + 1n : quotient;
}

function toSafeInteger(value: bigint): number {
  const integer = Number(value);
  if (!Number.isSafeInteger(integer)) throw new RangeError(`Amount too large: ${value}`);
  return integer;
}
