import {
  isDomestic,
  MAX_SEND_CENTS,
  rateBetween,
  targetMinorFor,
  type PayoutCurrency,
  type Refusal,
} from '@family/core';
import { array, number, object, string } from 'yup';
import { PartnerError } from '../../ports/partner-error';
import { cached } from './cached';
import type { GridClient } from './client';
import { minorUnits } from './parse';

const PLACES = 12;
/** Grid states its fees for one amount. This one is large enough to show the percentage exactly. */
const SAMPLE_CENTS = 5_000_00;

const exchangeRates = object({
  data: array(
    object({
      destinationCurrency: object({ code: string() }).required(),
      exchangeRate: number().required().positive(),
      minSendingAmount: minorUnits(),
      maxSendingAmount: minorUnits(),
      corridorStatus: string().required(),
      destinationPaymentRail: string().required(),
      sendingAmount: minorUnits().positive(),
      fees: object({ fixed: minorUnits().optional(), total: minorUnits().optional() }).required(),
    }),
  ).required(),
}).required();

/** Inverts Grid's rate, which is dollars per unit. Decimal text avoids floating-point error. */
const rateOf = (dollarsPerUnit: number) =>
  rateBetween(Number(dollarsPerUnit.toFixed(PLACES).replace('.', '')), 10 ** PLACES);

/** Grid's price on each rail to a currency, apart from SWIFT and wires, which we never use. */
export async function readRails(grid: GridClient, currency: string, signal: AbortSignal) {
  const query = {
    sourceCurrency: 'USD',
    destinationCurrency: currency,
    sendingAmount: String(SAMPLE_CENTS),
  };
  const { data } = await grid.call('GET /exchange-rates', exchangeRates, { signal, query });
  return data
    .filter(
      (rail) =>
        rail.destinationCurrency.code === currency &&
        !['SWIFT', 'WIRE'].includes(rail.destinationPaymentRail),
    )
    .map(({ fees: { fixed = 0, total = fixed }, ...rail }) => ({
      ...rail,
      fixedCents: fixed,
      shareMillionths: Math.ceil(((total - fixed) * 1_000_000) / (rail.sendingAmount - fixed)),
    }));
}

export function gridCorridors(grid: GridClient, cacheSeconds: number) {
  const corridorTo = cached(cacheSeconds, async (currency, signal) => {
    const all = await readRails(grid, currency, signal);
    // Dollars need no exchange, so Grid may list no rate for them.
    if (all.length === 0 && isDomestic(currency))
      return {
        isOpen: true,
        fixedCents: 0,
        shareMillionths: 0,
        rate: rateOf(1),
        minCents: 0,
        maxCents: Infinity,
      };
    if (all.length === 0)
      throw new PartnerError(`Grid has no rate to ${currency}`, {
        kind: 'final',
        refusal: { code: 'corridor_off' },
      });
    const open = all.filter(({ corridorStatus }) => corridorStatus === 'OPEN');
    const rails = open.length > 0 ? open : all;
    return {
      isOpen: open.length > 0,
      // The rail depends on the recipient's bank, so we quote the most expensive one.
      fixedCents: Math.max(...rails.map((rail) => rail.fixedCents)),
      shareMillionths: Math.max(...rails.map((rail) => rail.shareMillionths)),
      rate: rateOf(Math.max(...rails.map((rail) => rail.exchangeRate))),
      minCents: Math.min(...rails.map((rail) => rail.minSendingAmount)),
      maxCents: Math.max(...rails.map((rail) => rail.maxSendingAmount)),
    };
  });

  return {
    getRate: async (_from: 'USD', to: PayoutCurrency, signal: AbortSignal) =>
      (await corridorTo(to, signal)).rate,

    getCorridor: async (currency: PayoutCurrency, signal: AbortSignal) => {
      const { minCents, rate, fixedCents, shareMillionths } = await corridorTo(currency, signal);
      return {
        minMinor: targetMinorFor(minCents, { currency, rate }),
        fixedCents,
        shareMillionths,
      };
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
