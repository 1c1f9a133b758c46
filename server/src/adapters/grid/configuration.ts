import { array, object, string } from 'yup';
import type { GridClient } from './client';

const configuration = object({
  webhookEndpoint: string(),
  supportedCurrencies: array(object({ currencyCode: string().required() })),
}).required();

/** The currencies in which we can credit a deposit. */
export const depositCurrencies = ['USD', 'EUR', 'MXN', 'USDC'];

export async function readConfiguration(grid: GridClient, signal: AbortSignal) {
  const { webhookEndpoint, supportedCurrencies = [] } = await grid.call(
    'GET /config',
    configuration,
    { signal },
  );
  return {
    webhookEndpoint,
    currencies: supportedCurrencies.map(({ currencyCode }) => currencyCode),
  };
}

/** Gives the currencies that Grid has enabled for our platform, out of those that we want to offer. */
export const gridCurrencies =
  (grid: GridClient, wanted: readonly string[]) => async (signal: AbortSignal) => {
    const { currencies } = await readConfiguration(grid, signal);
    return wanted.filter((currency) => currencies.includes(currency));
  };
export type OfferedCurrencies = ReturnType<typeof gridCurrencies>;
