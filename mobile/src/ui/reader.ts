import type { Language, Reader } from '@family/core';
import { createContext, use } from 'react';

interface CurrentReader extends Reader {
  /** Absent while the language follows the device. */
  chosen?: Language;
  choose: (language?: Language) => void;
}

export const ReaderContext = createContext<CurrentReader | null>(null);

export function useReader(): CurrentReader {
  const reader = use(ReaderContext);
  if (!reader) throw new Error('No language was handed in');
  return reader;
}
