import { may, roomCents, type Permission } from '@family/core';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import { createContext, use, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { balancesAtom } from '../../api/balances';
import { useApi } from '../../api/client';
import { useMe } from './me';

// Kept in the cache, which is already saved for each user and wiped at sign-out.
const chosenKey = ['chosen-account'];

/** Inside a screen that keeps to one account: that account's id, and the way to move it to another. */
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

/** The account that the person last had on screen. They may have lost it since. */
export const useChosenAccountId = () =>
  useQuery<string>({ queryKey: chosenKey, queryFn: skipToken }).data;

/** The account on screen and the person's place in it. Only the tabs fall back to another account. */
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
      // The socket never tells of the balance to a member who may not see it, yet they must learn that it is low.
      refetchInterval: ({ state }) => state.data?.balanceCents === null && HIDDEN_BALANCE_POLL_MS,
    }),
  );
  const balanceCents = useAtomValue(balancesAtom)[id] ?? undefined;
  const spending = query.data?.spending;
  // A member who may not see the balance cannot be given a figure while the balance is what limits them.
  const isKnown = spending && (balanceCents !== undefined || !spending.balanceIsLow);
  const mostCents = isKnown ? Math.min(balanceCents ?? Infinity, roomCents(spending)) : Infinity;
  return {
    query,
    balanceCents,
    /** The lesser of the balance and what is left of the limit, as far as this person knows them. */
    spendableCents: mostCents === Infinity ? undefined : Math.max(mostCents, 0),
  };
}

export function useMayAsk(): boolean {
  const hasLimit = Boolean(useAccount().query.data?.spending.monthlyLimit);
  return useMembership()?.role === 'member' && hasLimit;
}
