import { cleanText } from '@family/core';

const LONGEST_TEXT = 200;

/** Cleans and truncates a partner's text, between characters: PostgreSQL rejects half of one. */
export const cleanPartnerText = (text: string) =>
  Array.from(cleanText(text)).slice(0, LONGEST_TEXT).join('');
