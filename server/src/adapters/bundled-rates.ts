import type { PayoutCurrency, Rate } from '@family/core';
import type { Rates } from '../ports/rates';

export const bundledRateTable: Record<PayoutCurrency, Rate> = {
  PHP: '56.400000',
  MXN: '17.250000',
  EUR: '0.925926',
  USD: '1.000000',
  USDC: '1.000000',
  INR: '83.500000',
  GTQ: '7.750000',
  COP: '4100.000000',
  GBP: '0.790000',
  VND: '25400.000000',
};

export const bundledRates: Rates = {
  getRate: (_from, to) => Promise.resolve(bundledRateTable[to]),
};
