import { cleanText } from '@family/core';

const LONGEST_TEXT = 200;

/** A partner's text, cleaned, and cut between characters since PostgreSQL refuses half of one. */
export const storable = (text: string) =>
  Array.from(cleanText(text)).slice(0, LONGEST_TEXT).join('');
