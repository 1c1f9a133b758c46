import { philippineBank, walletNames, type Destination } from '@family/core';
import { array, object, string } from 'yup';
import { cached } from './cached';
import type { GridClient } from './client';

const discoveries = object({
  data: array(object({ bankName: string().required(), displayName: string().required() })),
}).required();

export type FindBankName = (to: Destination, signal: AbortSignal) => Promise<string | undefined>;

/**
 * Finds Grid's name for a Philippine bank or wallet, which is how Grid identifies them. A near
 * match could pay a stranger at another bank, so the name must match exactly one, ignoring case and
 * punctuation.
 */
export function gridInstitutions(
  grid: GridClient,
  { bankNames, cacheSeconds }: { bankNames: Record<string, string>; cacheSeconds: number },
): FindBankName {
  const listedIn = cached(cacheSeconds, async (currency, signal) => {
    const query = { country: 'PH', currency };
    const { data = [] } = await grid.call('GET /discoveries', discoveries, { signal, query });
    return data.map(({ bankName, displayName }) => ({
      bankName,
      readings: [bankName, displayName].flatMap(readingsOf),
    }));
  });

  return async (to, signal) => {
    const listed = await listedIn('PHP', signal);
    const stated = bankNames[to.walletProvider ?? to.bankCode ?? ''];
    if (stated) return listed.find(({ bankName }) => bankName === stated)?.bankName;

    const matches = ourNamesFor(to)
      .map(bare)
      .map((ours) => listed.filter(({ readings }) => readings.includes(ours)));
    return matches.find(({ length }) => length === 1)?.[0]?.bankName;
  };
}

function ourNamesFor({ walletProvider, bankCode }: Destination): string[] {
  if (walletProvider) return [walletNames[walletProvider]];
  const bank = philippineBank(bankCode);
  return [bank?.name, bank?.shortName].filter((name) => name !== undefined);
}

/** The names that match a bank such as `Name (ABC)`: the whole, `Name` alone and `ABC` alone. */
const readingsOf = (name: string) => [name, ...name.split(/[()]/)].map(bare);

const bare = (name: string) =>
  name
    .normalize('NFD')
    .toLowerCase()
    .replace(/\b(inc|corp|corporation)\b/g, '')
    .replace(/[^a-z\d]/g, '');
