import {
  countryOfDestination,
  normalizeForSearch,
  pickedInstitutionOf,
  type Destination,
  type PayoutCurrency,
} from '@family/core';
import { array, object, string } from 'yup';
import { cached } from './cached';
import type { GridClient } from './client';

const discoveries = object({
  data: array(object({ bankName: string().required(), displayName: string().required() })),
}).required();

export type FindBankName = (to: Destination, signal: AbortSignal) => Promise<string | undefined>;

/**
 * Finds Grid's name for a bank or wallet, which is how Grid identifies them. A near
 * match could pay a stranger at another bank, so the name must match exactly one, ignoring case and
 * punctuation.
 */
export function gridInstitutions(
  grid: GridClient,
  { bankNames, cacheSeconds }: { bankNames: Record<string, string>; cacheSeconds: number },
): FindBankName {
  const listedIn = cached(cacheSeconds, async (currency: PayoutCurrency, signal) => {
    const query = { country: countryOfDestination({ currency }) ?? '', currency };
    const { data = [] } = await grid.call('GET /discoveries', discoveries, { signal, query });
    return data.map(({ bankName, displayName }) => ({
      bankName,
      readings: [bankName, displayName].flatMap(readingsOf),
    }));
  });

  return async (to, signal) => {
    const listed = await listedIn(to.currency, signal);
    const institution = pickedInstitutionOf(to);
    if (!institution) return undefined;
    const stated = bankNames[institution.code];
    if (stated) return listed.find(({ bankName }) => bankName === stated)?.bankName;

    const matches = [institution.name, institution.shortName ?? institution.name]
      .map(bare)
      .map((ours) => listed.filter(({ readings }) => readings.includes(ours)));
    return matches.find(({ length }) => length === 1)?.[0]?.bankName;
  };
}

/** The names that match a bank such as `Name (ABC)`: the whole, `Name` alone and `ABC` alone. */
const readingsOf = (name: string) => [name, ...name.split(/[()]/)].map(bare);

const bare = (name: string) =>
  normalizeForSearch(name.replace(/\b(inc|corp|corporation|s\.? ?a)\b/gi, ''));
