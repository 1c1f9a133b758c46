import { useQuery } from '@tanstack/react-query';
import { useApi } from '../../api/client';
import { useAccountId } from '../membership/use-account';

export function useStatements() {
  return useQuery(
    useApi().documents.statements.queryOptions({ input: { accountId: useAccountId() } }),
  );
}
