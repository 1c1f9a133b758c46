import type { Account } from '@family/core';
import {
  notifyManager,
  replaceEqualDeep,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { atom } from 'jotai';
import type { Store } from './session';

/** Each account's balance in cents, by id. Only the query cache writes it. */
export const balancesAtom = atom<Partial<Record<string, number | null>>>({});

export function feedBalances(store: Store, queryClient: QueryClient, queryKey: QueryKey): void {
  function copy() {
    const accounts = queryClient
      .getQueriesData<Account>({ queryKey })
      .flatMap(([, account]) => account ?? []);
    const balances = Object.fromEntries(accounts.map(({ id, balanceCents }) => [id, balanceCents]));
    store.set(balancesAtom, (before) => replaceEqualDeep(before, balances));
  }
  queryClient.getQueryCache().subscribe(notifyManager.batchCalls(copy));
}
