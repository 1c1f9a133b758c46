import {
  MAX_SEND_CENTS,
  rateBetween,
  targetMinorFor,
  type PayoutCurrency,
  type Refusal,
} from '@family/core';
import { array, number, object, string } from 'yup';
import { cached } from './cached';
import type { GridClient } from './client';
import { minorUnits } from './parse';

const PLACES = 12;

const exchangeRates = object({
  data: array(
    object({
      destinationCurrency: object({ code: string() }).required(),
      exchangeRate: number().required().positive(),
      minSendingAmount: minorUnits(),
      maxSendingAmount: minorUnits(),
      corridorStatus: string().required(),
    }),
  ).required(),
}).required();

/** Inverts Grid's rate, which is dollars per unit. Decimal text avoids floating-point error. */
const rateOf = (dollarsPerUnit: number) =>
  rateBetween(Number(dollarsPerUnit.toFixed(PLACES).replace('.', '')), 10 ** PLACES);

export function gridCorridors(grid: GridClient, cacheSeconds: number) {
  const corridorTo = cached(cacheSeconds, async (currency, signal) => {
    const query = { sourceCurrency: 'USD', destinationCurrency: currency };
    const { data } = await grid.call('GET /exchange-rates', exchangeRates, { signal, query });
    const all = data.filter(({ destinationCurrency }) => destinationCurrency.code === currency);
    if (all.length === 0) throw new Error(`Grid has no rate to ${currency}`);

    const open = all.filter(({ corridorStatus }) => corridorStatus === 'OPEN');
    const rails = open.length > 0 ? open : all;
    return {
      isOpen: open.length > 0,
      // Grid chooses the rail, so we quote the most expensive one.
      rate: rateOf(Math.max(...rails.map((rail) => rail.exchangeRate))),
      minCents: Math.min(...rails.map((rail) => rail.minSendingAmount)),
      maxCents: Math.max(...rails.map((rail) => rail.maxSendingAmount)),
    };
  });

  return {
    getRate: async (_from: 'USD', to: PayoutCurrency, signal: AbortSignal) =>
      (await corridorTo(to, signal)).rate,

    getPayoutLimits: async (currency: PayoutCurrency, signal: AbortSignal) => {
      const { minCents, rate } = await corridorTo(currency, signal);
      return { minMinor: targetMinorFor(minCents, rate) };
    },

    findCorridorObstacle: async (
      currency: PayoutCurrency,
      sourceCents: number,
      signal: AbortSignal,
    ): Promise<Refusal | null> => {
      const { isOpen, maxCents } = await corridorTo(currency, signal);
      if (!isOpen) return { code: 'corridor_paused' };
      if (sourceCents <= maxCents) return null;
      return { code: 'amount_too_large', maxCents: Math.min(maxCents, MAX_SEND_CENTS) };
    },
  };
}
