import type { Me } from '@family/core';
import { hashKey, type Query, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { wasRefused } from './failures';

// When a person's access changes, data fetched under the old access is dropped from the cache.

/** Route groups that are about the person alone, whatever accounts they are on. */
const personal = new Set<unknown>([
  'agreements',
  'identity',
  'recipients',
  'cases',
  'security',
  'leaving',
]);

const isAboutAnAccount = ({ queryKey: [route] }: Query) =>
  Array.isArray(route) && !personal.has(route[0]);

const accessOf = ({ kycState, accounts }: Me) =>
  hashKey([kycState, accounts.map(({ id, canSend, visibility }) => [id, canSend, visibility])]);

/** Drops all that is known about the person's accounts whenever their access to any of them changes. */
export function dropDataOnAccessChange(queryClient: QueryClient, meKey: QueryKey): void {
  let known: string | undefined;
  const meHash = hashKey(meKey);
  queryClient.getQueryCache().subscribe(({ query }) => {
    if (query.queryHash !== meHash) return;
    const me = queryClient.getQueryData<Me>(meKey);
    const before = known;
    known = me && accessOf(me);
    if (before && known && before !== known)
      void queryClient.resetQueries({ predicate: isAboutAnAccount });
  });
}

/** Whether a failed read means that access was lost. Other failures keep the cached data. */
export const meansLostAccess = (error: unknown) =>
  wasRefused(
    error,
    'not_found',
    'not_allowed',
    'membership_ended',
    'verification_pending',
    'verification_required',
  );
