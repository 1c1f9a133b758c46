import { createTanstackQueryUtils } from '@orpc/tanstack-query';
import { QueryCache, QueryClient, type QueryFilters } from '@tanstack/react-query';
import { createStore } from 'jotai';
import { createContext, use } from 'react';
import type { Device } from '../device/device';
import { isAffected } from './affected-reads';
import { feedBalances } from './balances';
import { connect } from './connection';
import { secretDraftsKey } from './drafts';
import { dropDataOnAccessChange, meansLostAccess } from './lost-access';
import { sessionControls } from './session';

export function createClient(apiUrl: string, device: Device) {
  const store = createStore();
  const queryClient = new QueryClient({
    queryCache: new QueryCache({
      onError(error, query) {
        if (meansLostAccess(error)) query.setState({ data: undefined });
      },
    }),
    defaultOptions: {
      // The socket tells us when to refetch, and failed reads are repeated on reconnecting.
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: 30_000,
        gcTime: Infinity,
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  const session = sessionControls(store, queryClient, device);
  const { calls, probe } = connect(
    { apiUrl, appVersion: device.appVersion },
    store,
    () => void session.end('expired'),
  );
  const api = createTanstackQueryUtils(calls);
  feedBalances(store, queryClient, api.accounts.get.key());
  dropDataOnAccessChange(queryClient, api.identity.me.queryKey());
  queryClient.setQueryDefaults(secretDraftsKey, { meta: { notPersisted: true } });

  /** Refetches the data on screen, or the part of it that a live message is `about`. Quotes renew on their own timer. */
  async function refresh({ cancelRefetch = true, about = '' } = {}) {
    const shown: QueryFilters = {
      predicate: ({ meta, queryKey }) => !meta?.selfTimed && isAffected(queryKey, about),
    };
    // Cancel reads in flight, whose replies may predate the change. Invalidating alone does not
    // restart a query's first fetch.
    if (cancelRefetch) await queryClient.cancelQueries(shown);
    await queryClient.invalidateQueries(shown, { cancelRefetch });
  }

  /** Like `refresh`, but lets reads in flight finish. Use it when no change is known. */
  async function catchUp() {
    await queryClient.refetchQueries({ fetchStatus: 'fetching' }, { cancelRefetch: false });
    await refresh();
  }

  return { apiUrl, store, queryClient, session, api, probe, refresh, catchUp };
}

export const ClientContext = createContext<ReturnType<typeof createClient> | null>(null);

export function useClient() {
  const client = use(ClientContext);
  if (!client) throw new Error('No client was handed in');
  return client;
}

export const useApi = () => useClient().api;
