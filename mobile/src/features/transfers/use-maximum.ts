import { useQuery } from '@tanstack/react-query';
import { useApi } from '../../api/client';
import { notPersisted } from '../../api/persisted-cache';
import { useAccountId } from '../membership/use-account';

/** The most that can go to a recipient now. */
export function useMaximum(recipientId: string) {
  const input = { accountId: useAccountId(), recipientId };
  return useQuery(useApi().transfers.maximum.queryOptions({ input, ...notPersisted })).data;
}
