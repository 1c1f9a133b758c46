import { createTranslator } from '@family/core';

/** The server's own voice, for mail and for the messages beside refusal codes. */
export const { t } = createTranslator({ locale: 'en-US', timeZone: 'UTC' });
