import { QUOTE_LIFE_SECONDS, type TypedAmount } from '@family/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { addSeconds } from 'date-fns/addSeconds';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useApi } from '../../api/client';
import { useOnline } from '../../api/connection';
import { useAccount, useAccountId } from '../account/use-account';

/** A live quote, replaced as it expires. The amount screen and Review share it. */
export function useQuote(recipientId: string, amount: TypedAmount) {
  const api = useApi();
  const request = { accountId: useAccountId(), recipientId, ...amount };
  const online = useOnline();
  const enabled = useIsFocused() && online;

  const { data, error, refetch, isFetching, isPlaceholderData } = useQuery({
    queryKey: ['quote', request],
    async queryFn() {
      // On a stopwatch started before the request, so the phone's clock plays no part.
      const expiresOnStopwatch = addSeconds(performance.now(), QUOTE_LIFE_SECONDS).getTime();
      return { ...(await api.transfers.quote.call(request)), expiresOnStopwatch };
    },
    enabled,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
    meta: { unsaved: true, selfTimed: true },
  });

  const expiry = data?.expiresOnStopwatch;
  useEffect(() => {
    if (!enabled || expiry === undefined) return;
    const timer = setTimeout(
      () => void refetch({ cancelRefetch: false }),
      expiry - performance.now(),
    );
    return () => clearTimeout(timer);
  }, [enabled, expiry, refetch]);

  // Money that arrives may lift a refusal.
  const { spendableCents } = useAccount();
  const reconsider = useEffectEvent(
    () => enabled && data?.refusal && refetch({ cancelRefetch: false }),
  );
  useEffect(() => {
    if (spendableCents !== undefined) void reconsider();
  }, [spendableCents]);

  return {
    /** While the quote for a new amount is on its way, this is the one before. */
    quote: error ? undefined : data,
    isCurrent: !isPlaceholderData,
    error,
    renewing: isFetching,
    renew: refetch,
  };
}

export type LiveQuote = ReturnType<typeof useQuote>;
