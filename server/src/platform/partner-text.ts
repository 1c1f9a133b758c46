import { cleanText } from '@family/core';

const LONGEST_TEXT = 200;

/** Cleans text and truncates it by code point, as PostgreSQL rejects half a surrogate pair. */
export const cleanPartnerText = (text: string) =>
  Array.from(cleanText(text)).slice(0, LONGEST_TEXT).join('');

/** Cleans an event's text instead of rejecting it, as the money moved whatever the payer typed. */
export const cleanPartnerEvent = <Event extends object>(event: Event): Event =>
  JSON.parse(
    JSON.stringify(event, (_key, value: unknown) =>
      typeof value === 'string' ? cleanPartnerText(value) : value,
    ),
  );
