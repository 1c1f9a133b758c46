import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

// What has been typed and not yet sent is kept in the query cache. That is saved for each user, so a
// draft outlives a restart, and it is wiped at sign-out.

/** Drafts under this key stay in memory, and never reach the disk. */
export const secretDraftsKey = ['draft', 'secret'];

const keyOf = (name: string, secret: boolean) =>
  secret ? [...secretDraftsKey, name] : ['draft', name];

/** Reads and writes one draft. Writing redraws nothing but those that use `useWatchedDraft`. */
export function useDraft<Value>(name: string, { secret = false } = {}) {
  const queryClient = useQueryClient();
  return useMemo(() => {
    const write = (value: Value | null) =>
      void queryClient.setQueryData(keyOf(name, secret), value);
    const read = () => queryClient.getQueryData<Value | null>(keyOf(name, secret)) ?? undefined;
    return { read, write, clear: () => write(null) };
  }, [queryClient, name, secret]);
}

/** Redraws its component whenever the draft is written. */
export function useWatchedDraft(name: string, { secret = false } = {}): void {
  useQuery({ queryKey: keyOf(name, secret), queryFn: skipToken, notifyOnChangeProps: ['data'] });
}

/** Tells whether signing out now would lose something that was typed. */
export function useHasDrafts() {
  const queryClient = useQueryClient();
  return () =>
    queryClient
      .getQueryCache()
      .findAll({ queryKey: ['draft'] })
      .some(({ state, meta }) => state.data && !meta?.unsaved);
}
