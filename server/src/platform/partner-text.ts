import { cleanText } from '@family/core';

const LONGEST_TEXT = 200;

/**
 * Cleans a partner's text and truncates it. It cuts between characters, because PostgreSQL rejects
 * half a surrogate pair.
 */
export const cleanPartnerText = (text: string) =>
  Array.from(cleanText(text)).slice(0, LONGEST_TEXT).join('');
