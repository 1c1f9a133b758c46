import type { Language, Reader } from '@family/core';
import { createContext, use } from 'react';

interface CurrentReader extends Reader {
  /** The language that the person picked. Absent while the app follows the device's language. */
  chosen?: Language;
  choose: (language?: Language) => void;
}

export const ReaderContext = createContext<CurrentReader | null>(null);

export function useReader(): CurrentReader {
  const reader = use(ReaderContext);
  if (!reader) throw new Error('No language was handed in');
  return reader;
}
