import type { IdentityDocument, PersonalDetails } from '@family/core';
import { createContext, use, useReducer, type ReactNode } from 'react';

export const photoNames = ['frontPhoto', 'backPhoto', 'selfie'] as const;
export type PhotoName = (typeof photoNames)[number];

interface Draft {
  details?: PersonalDetails;
  consent?: boolean;
  photos?: Partial<Record<PhotoName, string>>;
  documentAsTyped?: Partial<IdentityDocument>;
  document?: IdentityDocument;
  pin?: string;
}

const amend = (draft: Draft, change: Draft | 'forget'): Draft =>
  change === 'forget' ? {} : { ...draft, ...change };

const DraftContext = createContext<[Draft, (change: Draft | 'forget') => void]>([{}, () => {}]);

/** What the steps have gathered. It holds a tax ID, photos and a PIN, so it stays in memory. */
export function DraftProvider({ children }: { children: ReactNode }) {
  return <DraftContext value={useReducer(amend, {})}>{children}</DraftContext>;
}

export const useDraft = () => use(DraftContext);
