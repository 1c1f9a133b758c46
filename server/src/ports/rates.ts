import type { PayoutCurrency, Rate } from '@family/core';

export interface Rates {
  getRate(from: 'USD', to: PayoutCurrency, signal: AbortSignal): Promise<Rate>;
}
