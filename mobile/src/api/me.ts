import type { Me } from '@family/core';
import { createContext, use } from 'react';

export const MeContext = createContext<Me | null>(null);

export function useMe(): Me {
  const me = use(MeContext);
  if (!me) throw new Error('This screen is for someone who is signed in');
  return me;
}
