import { useQuery } from '@tanstack/react-query';
import { useApi } from '../../api/client';
import { useAccountId } from '../membership/use-account';

export const useBanks = () =>
  useQuery(useApi().banks.list.queryOptions({ input: { accountId: useAccountId() } }));
