import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

// Drafts hold input that has not been submitted yet. They live in the query cache, which is saved
// for each user, so they survive a restart and are wiped at sign-out.

/** Drafts under this key stay in memory, and never reach the disk. */
export const secretDraftsKey = ['draft', 'secret'];

const keyOf = (name: string, secret: boolean) =>
  secret ? [...secretDraftsKey, name] : ['draft', name];

/** Reads and writes one draft. A write rerenders only the components that use `useWatchedDraft`. */
export function useDraft<Value>(name: string, { secret = false } = {}) {
  const queryClient = useQueryClient();
  return useMemo(() => {
    const write = (value: Value | null) =>
      void queryClient.setQueryData(keyOf(name, secret), value);
    const read = () => queryClient.getQueryData<Value | null>(keyOf(name, secret)) ?? undefined;
    return { read, write, clear: () => write(null) };
  }, [queryClient, name, secret]);
}

/** Rerenders its component whenever the draft is written. */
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
      .some(({ state, meta }) => state.data && !meta?.notPersisted);
}
