import type { Transaction, TransactionQuery } from '@family/core';
import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryFunctionContext,
  type QueryKey,
} from '@tanstack/react-query';
import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useApi, useClient } from '../../api/client';
import { useMe } from '../../api/me';
import { notPersisted } from '../../api/persisted-cache';
import { useAccountId, useMembership } from '../membership/use-account';
import { cachedPage, pageAfter, type NextPage, type Page } from './activity-pages';

export interface Filter {
  type?: Transaction['type'];
  /** The month's first instant, in the device's time zone. */
  month?: string;
  userId?: string;
  search?: string;
  /** A figure of the overview, and its month. */
  behind?: Pick<TransactionQuery, 'flow' | 'relative' | 'category' | 'from' | 'before'>;
}

/** The first rows of Activity. It shares Activity's query, so Home caches that for offline. */
export function useLatestActivity() {
  const all = useActivity({});
  return { ...all, data: all.data && { items: all.data.pages[0]?.items.slice(0, 10) ?? [] } };
}

export function useActivity({ type, month, userId, search, behind }: Filter) {
  const id = useAccountId();
  const during = month && { from: month, before: startOfMonth(addMonths(month, 1)).toISOString() };
  // The simple view is about the member's own spending, whatever else they may see.
  const ownId = useMe().id;
  const input = {
    id,
    type,
    userId: useMembership()?.simpleView ? ownId : userId,
    search,
    ...during,
    ...behind,
  };
  const { transactions } = useApi().accounts;
  return useInfiniteQuery({
    queryKey: transactions.key({ type: 'infinite', input }),
    async queryFn({ client, queryKey, pageParam: next }: QueryFunctionContext<QueryKey, NextPage>) {
      const held = client.getQueryData<InfiniteData<Page>>(queryKey)?.pages ?? [];
      const page =
        (next && cachedPage(held, next)) ??
        (await transactions.call({ ...input, cursor: next?.cursor }));
      return { ...page, historyVersion: next?.historyVersion ?? page.historyVersion };
    },
    initialPageParam: null,
    getNextPageParam: pageAfter,
    ...((type ?? month ?? userId ?? search ?? behind) && notPersisted),
  });
}

export type Activity = ReturnType<typeof useActivity>;

/** A transaction as a list last showed it, for when its detail cannot be fetched. */
export function useListedTransaction(id: string): Transaction | undefined {
  const { api, queryClient } = useClient();
  return queryClient
    .getQueriesData<InfiniteData<Page>>({
      queryKey: api.accounts.transactions.key({ type: 'infinite' }),
    })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap(({ items }) => items)
    .find((transaction) => transaction.id === id);
}
