import type { Recipient } from '@family/core';
import { useQuery } from '@tanstack/react-query';
import { useApi, useClient } from '../../api/client';

export const useRecipients = () => useQuery(useApi().recipients.list.queryOptions());

/** Its data is null when the person has no such recipient. */
export function useRecipient(id: string) {
  const { list } = useApi().recipients;
  return useQuery(
    list.queryOptions({ select: ({ items }) => items.find((saved) => saved.id === id) ?? null }),
  );
}

/** Adds a just-saved recipient to the cached list, so the next screen needs no refetch. */
export function useCacheRecipient() {
  const { api, queryClient } = useClient();
  return (recipient: Recipient) =>
    queryClient.setQueryData(api.recipients.list.queryKey(), (list) => ({
      items: [...(list?.items.filter(({ id }) => id !== recipient.id) ?? []), recipient],
    }));
}
