import type { PayoutCurrency, Rate } from '@family/core';
import type { Rates } from '../ports/rates';

export const bundledRateTable: Record<PayoutCurrency, Rate> = {
  PHP: '56.400000',
  MXN: '17.250000',
  EUR: '0.925926',
};

export const bundledRates: Rates = {
  getRate: (_from, to) => Promise.resolve(bundledRateTable[to]),
};
