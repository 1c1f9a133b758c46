import {
  formatMoney,
  inEnglish,
  languageAmong,
  languageNames,
  languages,
  trackingInVietnamese,
} from '@family/core';
import { wordsFor } from '../../platform/words';

export const pageLanguageNames = { ...languageNames, vi: 'Tiếng Việt' };

type PageLanguage = keyof typeof pageLanguageNames;

export const pageLanguages: PageLanguage[] = [...languages, 'vi'];

const languageOfCountry: Partial<Record<string, PageLanguage>> = {
  PH: 'fil',
  MX: 'es',
  GT: 'es',
  CO: 'es',
  ES: 'es',
  VN: 'vi',
};

/** Many phones are left in English, so in that case the recipient's country decides. */
export function likelyLanguage(acceptLanguage = '', country = ''): PageLanguage {
  if (/^vi\b/.test(acceptLanguage)) return 'vi';
  const ofBrowser = languageAmong(acceptLanguage.split(/[,; ]+/));
  return ofBrowser === 'en' ? (languageOfCountry[country] ?? 'en') : ofBrowser;
}

const vietnamese = inEnglish({ locale: 'vi-VN' }).addResourceBundle('en', 'translation', {
  tracking: trackingInVietnamese,
});

/** The page's words, with amounts written as in the recipient's country. */
export function pageWordsFor(language: PageLanguage, country = 'US') {
  const locale = `${language}-${country}`;
  if (language !== 'vi') return wordsFor({ language, locale });
  return {
    language,
    t: vietnamese.t,
    money: (minor: number, currency: string) => formatMoney(minor, { currency, locale }),
    day: (day: string) =>
      new Date(day).toLocaleDateString(locale, { timeZone: 'UTC', dateStyle: 'long' }),
  };
}

export type PageWords = ReturnType<typeof pageWordsFor>;
