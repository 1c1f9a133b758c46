/** Any ISO 4217 code, because a card can be charged in any currency, or `USDC`. */
export type Currency = string;

/** The largest amount accepted as input. Converted at any real rate, it stays a safe integer. */
export const MAX_MINOR = 999_999_999_99;

const unusualDecimals: [number, string][] = [
  [0, 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'],
  [3, 'BHD IQD JOD KWD LYD OMR TND'],
  [6, 'USDC'],
];

const decimals = new Map(
  unusualDecimals.flatMap(([places, codes]) => codes.split(' ').map((code) => [code, places])),
);

export const decimalsOf = (currency: Currency) => decimals.get(currency) ?? 2;
