import type { Me } from '@family/core';
import { createContext, use } from 'react';

export const MeContext = createContext<Me | null>(null);

export function useMe(): Me {
  const me = use(MeContext);
  if (!me) throw new Error('This screen is for someone who is signed in');
  return me;
}

/** Where the tabs send someone who has not applied yet. It is null for everyone else. */
export function entryFor({ kycState, accounts, invitations }: Me) {
  if (kycState !== 'none') return null;
  return accounts.length === 0 && invitations.length > 0 ? '/invitation' : '/onboarding';
}
