export const payoutCurrencies = ['PHP', 'MXN', 'EUR'] as const;
export const currencies = ['USD', ...payoutCurrencies, 'USDC'] as const;

export type PayoutCurrency = (typeof payoutCurrencies)[number];
export type Currency = (typeof currencies)[number];

/** The largest amount anyone can state. Converted at any real rate, it is still a safe integer. */
export const MAX_MINOR = 999_999_999_99;

export const decimalsOf = (currency: Currency) => (currency === 'USDC' ? 6 : 2);
