import { cleanText } from '@family/core';

const LONGEST_TEXT = 200;
/** A reviewer's comment tells a person what to do, so more of it is kept. */
const LONGEST_COMMENT = 2_000;

/** Cleans text and truncates it by code point, as PostgreSQL rejects half a surrogate pair. */
export const cleanPartnerText = (text: string, longest = LONGEST_TEXT) =>
  Array.from(cleanText(text)).slice(0, longest).join('');

/** Cleans an event's text instead of rejecting it, as the money moved whatever the payer typed. */
export const cleanPartnerEvent = <Event extends object>(event: Event): Event =>
  JSON.parse(
    JSON.stringify(event, (key, value: unknown) =>
      typeof value === 'string'
        ? cleanPartnerText(value, key === 'comment' ? LONGEST_COMMENT : undefined)
        : value,
    ),
  );
