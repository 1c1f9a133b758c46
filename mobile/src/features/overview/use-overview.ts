import type { TransactionQuery } from '@family/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useApi } from '../../api/client';
import { notPersisted } from '../../api/persisted-cache';
import { useAccountId } from '../membership/use-account';

export const useOverview = (month?: string) =>
  useQuery(
    useApi().accounts.overview.queryOptions({
      input: { accountId: useAccountId(), month },
      placeholderData: keepPreviousData,
      ...(month && notPersisted),
    }),
  );

export type Figure = Pick<TransactionQuery, 'flow' | 'relative' | 'category'>;

export const openRows = (month: string, figure: Figure) =>
  router.push({ pathname: '/overview/rows', params: { month, ...figure } });
