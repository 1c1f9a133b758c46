import { dateLocaleOf, formatMoney, inEnglish, loadLanguage, type Reader } from '@family/core';
import { LRUCache } from 'lru-cache';
import type { Database } from './database';

const translatorIn = {
  en: inEnglish,
  es: await loadLanguage('es'),
  fil: await loadLanguage('fil'),
};

export const { t } = inEnglish({ locale: 'en-US', timeZone: 'UTC' });

const known = new Map<string, Words>();

/** The translator and formatters for one person's emails, pushes and documents. */
export function wordsFor(reader: Reader): Words {
  const key = `${reader.language} ${reader.locale}`;
  const words = known.get(key) ?? newWords(reader);
  known.set(key, words);
  return words;
}

/** Making a formatter takes far longer than using one. */
const dateFormats = new LRUCache<string, Intl.DateTimeFormat>({
  max: 500,
  memoMethod: (key) => new Intl.DateTimeFormat(...JSON.parse(key)),
});

const formatDate = (date: string, reader: Reader, style: Intl.DateTimeFormatOptions) =>
  dateFormats.memo(JSON.stringify([dateLocaleOf(reader), style])).format(new Date(date));

const newWords = ({ language, locale }: Reader) => ({
  language,
  locale,
  t: translatorIn[language]({ locale, timeZone: 'UTC' }).t,
  money: (minor: number, currency = 'USD') => formatMoney(minor, { currency, locale }),
  day: (day: string, style: Intl.DateTimeFormatOptions = { dateStyle: 'long' }) =>
    formatDate(day, { language, locale }, { timeZone: 'UTC', ...style }),
  moment: (at: string, timeZone: string) =>
    formatDate(
      at,
      { language, locale },
      {
        timeZone,
        dateStyle: 'long',
        timeStyle: 'long',
      },
    ),
});

export type Words = ReturnType<typeof newWords>;

/** `wordsFor` the language of the given session, or else of the person's last used device. */
export const wordsForDevice = (
  db: Database,
  { userId, sessionId }: { userId: string; sessionId?: string },
) =>
  db
    .selectFrom('users')
    .leftJoin('sessions', (join) => join.on('sessions.id', '=', sessionId ?? null))
    .select(({ fn }) => [
      fn.coalesce('sessions.language', 'users.language').as('language'),
      fn.coalesce('sessions.locale', 'users.locale').as('locale'),
    ])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow()
    .then(wordsFor);
