import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useApi } from '../../api/client';
import { useAccountId } from '../membership/use-account';

export const useJars = () =>
  useQuery(useApi().jars.list.queryOptions({ input: { accountId: useAccountId() } }));

/** The jar in the screen's address. Its data is null when the account has no such jar. */
export function useLinkedJar(parameter = 'id') {
  const id = useLocalSearchParams()[parameter];
  const input = { accountId: useAccountId() };
  return useQuery(
    useApi().jars.list.queryOptions({
      input,
      select: ({ items }) => items.find((jar) => jar.id === id) ?? null,
    }),
  );
}
