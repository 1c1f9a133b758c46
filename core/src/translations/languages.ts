export const languages = ['en', 'es', 'fil'] as const;
export type Language = (typeof languages)[number];

/** Each in its own words, so that anyone can find theirs. */
export const languageNames: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  fil: 'Filipino',
};

/** Words follow the language, and numbers follow the device's `locale`. */
export interface Reader {
  language: Language;
  locale: string;
}

/** The first of a device's languages that we speak. Some devices call Filipino Tagalog. */
export function languageAmong(tags: string[]): Language {
  const spoken = tags.map((tag) => tag.replace(/-.*/, '').replace(/^tl$/, 'fil'));
  return spoken.find((code): code is Language => Object.hasOwn(languageNames, code)) ?? 'en';
}

/** Dates have the reader's words, in their region's order. */
export const dateLocaleOf = ({ language, locale }: Reader) =>
  language + (/-([A-Z]{2}|\d{3})\b/.exec(locale)?.[0] ?? '');

type Words<English> = {
  [Key in keyof English]: English[Key] extends string ? string : Words<English[Key]>;
};

/** Every phrase that English has, so that a missing one does not compile. */
export type Translation = Words<typeof import('./en')>;
