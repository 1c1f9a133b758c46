import {
  destinationKey,
  displayName,
  QUOTE_LIFE_SECONDS,
  sameFigures,
  sumOfTotals,
  type Confirmation,
  type Figures,
  type PayoutCurrency,
  type Quote,
  type TypedAmount,
} from '@family/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { addSeconds } from 'date-fns/addSeconds';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/client';
import { useOnline } from '../../api/connection';
import { wasRefused } from '../../api/failures';
import { useFormat } from '../../ui/format';
import { useConfirm, useRepeatConfirmation } from '../confirmation/confirmation';
import { useAccount, useAccountId, useAccountName } from '../membership/use-account';
import { useOwnMoney } from '../membership/use-own-currency';
import { useRecipient } from '../recipients/use-recipients';

const NAME_CHECK_POLL_MS = 3_000;

/** Quotes that are replaced as they expire. Screens that give the same `key` share them. */
export function useLiveQuotes(key: object, fetchQuotes: () => Promise<Quote[]>, ready = true) {
  const online = useOnline();
  const enabled = useIsFocused() && online && ready;

  const { data, error, refetch, isFetching, isPlaceholderData } = useQuery({
    queryKey: ['quotes', key],
    async queryFn() {
      // Time the expiry with a monotonic clock, so that a wrong device clock does not matter.
      const expiry = addSeconds(performance.now(), QUOTE_LIFE_SECONDS).getTime();
      return { quotes: await fetchQuotes(), expiry };
    },
    enabled,
    refetchInterval: ({ state }) =>
      state.data?.quotes.some(({ nameCheck }) => nameCheck === 'pending') && NAME_CHECK_POLL_MS,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
    meta: { notPersisted: true, selfTimed: true },
  });
  // If renewal fails, the last quotes stay on screen but cannot be paid.
  const quotes = data?.quotes ?? [];
  const expiry = error ? undefined : data?.expiry;
  const refusal = quotes.find((quote) => quote.refusal)?.refusal;

  useEffect(() => {
    if (!enabled || expiry === undefined) return;
    const timer = setTimeout(
      () => void refetch({ cancelRefetch: false }),
      expiry - performance.now(),
    );
    return () => clearTimeout(timer);
  }, [enabled, expiry, refetch]);

  // Requote when the spendable amount changes, because a deposit may have removed a refusal.
  const { spendableCents } = useAccount();
  const reconsider = useEffectEvent(() => enabled && refusal && refetch({ cancelRefetch: false }));
  useEffect(() => {
    if (spendableCents !== undefined) void reconsider();
  }, [spendableCents]);

  return {
    /** While quotes for a new key are loading, these are the previous ones. */
    quotes,
    isCurrent: !isPlaceholderData,
    payable: online && quotes.length > 0 && !isPlaceholderData && !refusal && !error,
    expiry: online ? expiry : undefined,
    refusal,
    error,
    renewing: isFetching,
    renew: refetch,
  };
}

export type LiveQuotes = ReturnType<typeof useLiveQuotes>;

/** The quote for an amount that was typed while the recipient took `currency`. */
export function useQuote(
  { recipientId, currency }: { recipientId: string; currency?: PayoutCurrency },
  amount: TypedAmount,
): LiveQuotes {
  const api = useApi();
  const request = { accountId: useAccountId(), recipientId, targetCurrency: currency, ...amount };
  // The recipient's version is in the query key, so an edit on another device fetches a new quote.
  const { data, isLoading } = useRecipient(recipientId);
  const fetchQuotes = async () => [await api.transfers.quote.call(request)];
  return useLiveQuotes({ ...request, version: data?.version }, fetchQuotes, !isLoading);
}

type Deal = Figures & Pick<Quote, 'recipient'>;

const pairwise = (isSame: (one: Deal, other: Deal) => boolean) => (these: Deal[], those: Deal[]) =>
  these.length === those.length &&
  these.every((one, index) => {
    const other = those[index];
    return other && isSame(one, other);
  });

export const samePrices = pairwise(sameFigures);

export const sameRecipients = pairwise(
  ({ recipient: one }, { recipient: other }) =>
    one.name === other.name && destinationKey(one) === destinationKey(other),
);

export const samePricesAndRecipients = (these: Deal[], those: Deal[]) =>
  samePrices(these, those) && sameRecipients(these, those);

export interface ConfirmationWords {
  /** Takes the place of the usual line of amounts and names. */
  summary?: string;
  /** What else the same confirmation does. */
  alongside?: string;
}

/**
 * Asks the person to confirm the quotes on screen, and sends them. Expired quotes are renewed, and
 * sent only if nothing changed. Otherwise it resolves to undefined, and Review asks again.
 */
export function useConfirmQuotes(
  { quotes: agreed, renew }: LiveQuotes,
  { summary, alongside }: ConfirmationWords,
) {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const repeat = useRepeatConfirmation();
  const money = useOwnMoney();
  const sends = agreed.map((quote) =>
    t('send.amountTo', {
      amount: format.money(quote.targetMinor, quote.targetCurrency),
      name: displayName(quote.recipient),
    }),
  );

  const account = useAccountName()(agreed[0]?.accountId);
  const purpose = [
    summary ??
      t('send.confirmPurpose', { sends: sends.join(', '), total: money(sumOfTotals(agreed)) }),
    alongside,
    account && `${t('account.paysFrom')}: ${account}`,
    agreed[0]?.closing && t('leaving.thenDelete'),
  ];

  return <Result>(send: (quotes: Quote[], confirmation: Confirmation) => Promise<Result>) =>
    confirm(purpose.filter(Boolean).join('\n'), async (confirmation) => {
      try {
        return await send(agreed, confirmation);
      } catch (error) {
        if (!wasRefused(error, 'quote_expired', 'recipient_changed')) throw error;
        const fresh = (await renew({ throwOnError: true })).data?.quotes ?? [];
        const again = samePricesAndRecipients(fresh, agreed) && (await repeat(confirmation));
        return again ? send(fresh, again) : undefined;
      }
    });
}
