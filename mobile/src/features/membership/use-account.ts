import { may, remainingLimitCents, type Permission } from '@family/core';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import { createContext, use, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { balancesAtom } from '../../api/balances';
import { useApi } from '../../api/client';
import { useMe } from '../../api/me';

// The chosen account is kept in the query cache, which is saved per user and wiped at sign-out.
const chosenKey = ['chosen-account'];

/** Provided by `AccountScreen`: the id of the screen's account, and a function to change it. */
export const PinnedAccount = createContext<{ id?: string; pin: (id: string) => void } | null>(null);

export function useSwitchAccount() {
  const queryClient = useQueryClient();
  const pin = use(PinnedAccount)?.pin;
  return useCallback(
    (id: string) => {
      queryClient.setQueryData(chosenKey, id);
      pin?.(id);
    },
    [queryClient, pin],
  );
}

export const useChosenAccountId = () =>
  useQuery<string>({ queryKey: chosenKey, queryFn: skipToken }).data;

/** The membership of the account on screen. If it ends, only tabs switch to another account. */
export function useMembership() {
  const { accounts } = useMe();
  const chosen = useChosenAccountId();
  const pinned = use(PinnedAccount);
  if (pinned) return accounts.find(({ id }) => id === pinned.id);
  return accounts.find(({ id }) => id === chosen) ?? accounts[0];
}

/** Names an account for someone who is on several, such as "My account". With only one, it gives nothing. */
export function useAccountName() {
  const { t } = useTranslation();
  const { accounts } = useMe();
  return (accountId: string | undefined) => {
    const account = accounts.length > 1 ? accounts.find(({ id }) => id === accountId) : undefined;
    if (!account) return undefined;
    return account.role === 'owner'
      ? t('home.ownAccount')
      : t('home.accountOf', { name: account.ownerName });
  };
}

export function useMay(permission: Permission): boolean {
  const { kycState } = useMe();
  const membership = useMembership();
  return membership !== undefined && may({ ...membership, kycState }, permission);
}

export function useAccountId(): string {
  const membership = useMembership();
  if (!membership) throw new Error('This screen is for someone who has an account');
  return membership.id;
}

const HIDDEN_BALANCE_POLL_MS = 10_000;

export function useAccount() {
  const id = useAccountId();
  const query = useQuery(
    useApi().accounts.get.queryOptions({
      input: { id },
      // A member who cannot see the balance is not told of changes, so poll to see if it is low.
      refetchInterval: ({ state }) => state.data?.balanceCents === null && HIDDEN_BALANCE_POLL_MS,
    }),
  );
  const balanceCents = useAtomValue(balancesAtom)[id] ?? undefined;
  const spending = query.data?.spending;
  // If a hidden balance is lower than the allowance, we do not know how much the member can spend.
  const isHiddenBalanceLow = balanceCents === undefined && Boolean(spending?.balanceIsLow);
  const isKnown = spending && !isHiddenBalanceLow;
  const mostCents = isKnown
    ? Math.min(balanceCents ?? Infinity, remainingLimitCents(spending))
    : Infinity;
  return {
    query,
    balanceCents,
    isHiddenBalanceLow,
    /** The lesser of the balance and what is left of the limit, as far as this person knows them. */
    spendableCents: mostCents === Infinity ? undefined : Math.max(mostCents, 0),
  };
}

export function useMayAskForMore(): boolean {
  const hasLimit = Boolean(useAccount().query.data?.spending.monthlyLimit);
  return useMembership()?.role === 'member' && hasLimit;
}
