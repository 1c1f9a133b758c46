import { useQuery } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import { balancesAtom } from '../../api/balances';
import { useApi } from '../../api/client';
import { useMe } from './me';

export function useAccountId(): string {
  const [account] = useMe().accounts;
  if (!account) throw new Error('This screen is for someone who has an account');
  return account.id;
}

export function useAccount() {
  const id = useAccountId();
  const query = useQuery(useApi().accounts.get.queryOptions({ input: { id } }));
  return {
    balanceCents: useAtomValue(balancesAtom)[id],
    frozen: query.data?.status === 'frozen',
    openedAt: query.data?.createdAt,
    updatedAt: query.dataUpdatedAt,
  };
}
