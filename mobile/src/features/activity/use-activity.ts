import type { Transaction } from '@family/core';
import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryFunctionContext,
  type QueryKey,
} from '@tanstack/react-query';
import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useApi } from '../../api/client';
import { unsaved } from '../../api/persisted-cache';
import { useAccountId } from '../account/use-account';
import { heldPage, pageAfter, type NextPage, type Page } from './activity-pages';

export interface Filter {
  type?: Transaction['type'];
  /** The month's first instant, in the device's time zone. */
  month?: string;
  userId?: string;
  search?: string;
}

/** The head of Activity's own list, so that whoever has seen Home has that too when offline. */
export function useLatestActivity() {
  const all = useActivity({});
  return { ...all, data: all.data && { items: all.data.pages[0]?.items.slice(0, 10) ?? [] } };
}

export function useActivity({ type, month, userId, search }: Filter) {
  const id = useAccountId();
  const during = month && { from: month, before: startOfMonth(addMonths(month, 1)).toISOString() };
  const input = { id, type, userId, search, ...during };
  const { transactions } = useApi().accounts;
  return useInfiniteQuery({
    queryKey: transactions.key({ type: 'infinite', input }),
    queryFn({ client, queryKey, pageParam: next }: QueryFunctionContext<QueryKey, NextPage>) {
      const held = client.getQueryData<InfiniteData<Page>>(queryKey)?.pages ?? [];
      return (
        (next && heldPage(held, next)) ?? transactions.call({ ...input, cursor: next?.cursor })
      );
    },
    initialPageParam: null,
    getNextPageParam: pageAfter,
    ...((type ?? month ?? userId ?? search) && unsaved),
  });
}

export type Activity = ReturnType<typeof useActivity>;
