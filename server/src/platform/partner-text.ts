import { cleanText } from '@family/core';

const LONGEST_TEXT = 200;

/** Cleans text and truncates it by code point, as PostgreSQL rejects half a surrogate pair. */
export const cleanPartnerText = (text: string) =>
  Array.from(cleanText(text)).slice(0, LONGEST_TEXT).join('');
