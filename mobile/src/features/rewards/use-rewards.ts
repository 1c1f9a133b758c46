import { useQuery } from '@tanstack/react-query';
import { useApi } from '../../api/client';
import { useAccountId } from '../membership/use-account';

export const useRewards = () =>
  useQuery(useApi().rewards.get.queryOptions({ input: { accountId: useAccountId() } }));
