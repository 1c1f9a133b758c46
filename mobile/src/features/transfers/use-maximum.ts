import { useQuery } from '@tanstack/react-query';
import { useApi } from '../../api/client';
import { notPersisted } from '../../api/persisted-cache';
import { useAccountId } from '../membership/use-account';

/** The most that can go to a recipient now. Null if nothing can. */
export function useMaximumCents(recipientId: string) {
  const input = { accountId: useAccountId(), recipientId };
  return useQuery(useApi().transfers.maximum.queryOptions({ input, ...notPersisted })).data
    ?.sourceCents;
}
