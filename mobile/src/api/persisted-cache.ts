import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import type { Storage } from '../device/device';
import { upgradeSavedCache } from './upgrade-saved-cache';

/** Raise this when a saved reply changes shape, and have `upgradeSavedCache` convert the old shape. */
const VERSION = 3;
const KEY = 'cache';

/** Spread into a query's options to keep its data off the disk. */
export const notPersisted = { meta: { notPersisted: true }, gcTime: 0 };

/** Loads a user's cache and keeps saving it. Resolves to a function that stops and wipes it. */
export async function persistCache(queryClient: QueryClient, storage: Storage, userId: string) {
  let wiped = false;
  const [stop, restored] = persistQueryClient({
    queryClient,
    buster: `${VERSION}:${userId}`,
    maxAge: Infinity,
    persister: createAsyncStoragePersister({
      key: KEY,
      // Drafts are saved here too, and should be on the disk soon after the last key press.
      throttleTime: 300,
      deserialize: upgradeSavedCache,
      storage: {
        getItem: (key) => storage.getItem(key),
        removeItem: (key) => storage.removeItem(key),
        // Saves are throttled, so the last one can come after the wipe.
        setItem: (key, value) => (wiped ? undefined : storage.setItem(key, value)),
      },
    }),
    dehydrateOptions: {
      // Data is saved even after a failed refresh, because that is when it is needed most.
      shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.notPersisted,
      serializeData: firstPageOnly,
    },
  });
  await restored.catch(() => {});
  await queryClient.invalidateQueries({ refetchType: 'none' });

  return async () => {
    wiped = true;
    stop();
    queryClient.clear();
    await storage.removeItem(KEY).catch(() => {});
  };
}

/** Only a list's first page is saved, so that the next start refetches only one page. */
function firstPageOnly(data: { pages?: unknown[]; pageParams?: unknown[] } | null) {
  return data?.pages
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams?.slice(0, 1) }
    : data;
}
