import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import type { Storage } from '../device/device';
import { upgradeSavedCache } from './upgrade-saved-cache';

/** Raise this when a saved reply changes shape, and have `upgradeSavedCache` convert the old shape. */
const VERSION = 2;
const KEY = 'cache';

/** For a query's options: its data never reaches the disk. */
export const unsaved = { meta: { unsaved: true }, gcTime: 0 };

/** Loads one user's cache and keeps it saved. Resolves to the function that stops and wipes it. */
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
      // Also after a failed refresh, which is just when the old data is wanted.
      shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.unsaved,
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

/** However far someone has scrolled, the next start reads one page. */
function firstPageOnly(data: { pages?: unknown[]; pageParams?: unknown[] } | null) {
  return data?.pages
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams?.slice(0, 1) }
    : data;
}
