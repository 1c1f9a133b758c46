import { useQuery } from '@tanstack/react-query';
import { useApi } from '../../api/client';

export const useTerms = () => useQuery(useApi().identity.terms.queryOptions());
