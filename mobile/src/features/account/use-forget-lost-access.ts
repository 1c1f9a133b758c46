import type { Me } from '@family/core';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

/** When someone is removed, or shown less, what they could see before leaves their cache. */
export function useForgetLostAccess(me: Me | undefined): void {
  const queryClient = useQueryClient();
  const access = me?.accounts.map(({ id, visibility }) => `${id} ${visibility}`).join();
  const before = useRef(access);
  useEffect(() => {
    if (before.current && before.current !== access)
      queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
    before.current = access;
  }, [access, queryClient]);
}
