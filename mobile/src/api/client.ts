import { createTanstackQueryUtils } from '@orpc/tanstack-query';
import { QueryCache, QueryClient, type QueryFilters } from '@tanstack/react-query';
import { createStore } from 'jotai';
import { createContext, use } from 'react';
import type { Device } from '../device/device';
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
      // Data goes stale when the socket says so, and failed reads are repeated on reconnecting.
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
  const { calls, probe } = connect(apiUrl, store, () => void session.end('expired'));
  const api = createTanstackQueryUtils(calls);
  feedBalances(store, queryClient, api.accounts.get.key());
  dropDataOnAccessChange(queryClient, api.identity.me.queryKey());
  queryClient.setQueryDefaults(secretDraftsKey, { meta: { unsaved: true } });

  /** Fetches again whatever is on screen. A quote keeps its own time. */
  async function refresh({ cancelRefetch = true } = {}) {
    const shown: QueryFilters = { predicate: ({ meta }) => !meta?.selfTimed };
    // A read that is under way may predate the change, and invalidating would let a first one stand.
    if (cancelRefetch) await queryClient.cancelQueries(shown);
    await queryClient.invalidateQueries(shown, { cancelRefetch });
  }

  /** The same, when nothing is known to have changed: replies that are on their way are drawn first. */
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
