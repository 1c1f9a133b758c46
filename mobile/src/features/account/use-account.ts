import { may, roomCents, type Permission } from '@family/core';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import { balancesAtom } from '../../api/balances';
import { useApi } from '../../api/client';
import { useMe } from './me';

// Kept in the cache, which is already saved for each user and wiped at sign-out.
const chosenKey = ['chosen-account'];

export function useSwitchAccount() {
  const queryClient = useQueryClient();
  return (id: string) => void queryClient.setQueryData(chosenKey, id);
}

/** The account on screen and the person's place in it, if they are on any. */
export function useMembership() {
  const { accounts } = useMe();
  const { data: chosen } = useQuery<string>({ queryKey: chosenKey, queryFn: skipToken });
  return accounts.find(({ id }) => id === chosen) ?? accounts[0];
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

export function useAccount() {
  const id = useAccountId();
  const query = useQuery(useApi().accounts.get.queryOptions({ input: { id } }));
  const balanceCents = useAtomValue(balancesAtom)[id] ?? undefined;
  const mostCents = query.data
    ? Math.min(balanceCents ?? Infinity, roomCents(query.data.spending))
    : Infinity;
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
