export const languages = ['en', 'es', 'fil'] as const;
export type Language = (typeof languages)[number];

/** Each language's name in that language, so that anyone can find theirs. */
export const languageNames: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  fil: 'Filipino',
};

/** How to write for one person: `language` sets the words, and `locale` the number format. */
export interface Reader {
  language: Language;
  locale: string;
}

/** The first of a device's languages that we support. Some devices report Filipino as Tagalog. */
export function languageAmong(tags: string[]): Language {
  const spoken = tags.map((tag) => tag.replace(/-.*/, '').replace(/^tl$/, 'fil'));
  return spoken.find((code): code is Language => Object.hasOwn(languageNames, code)) ?? 'en';
}

/** The locale for dates: month names in the reader's language, in their region's order. */
export const dateLocaleOf = ({ language, locale }: Reader) =>
  language + (/-([A-Z]{2}|\d{3})\b/.exec(locale)?.[0] ?? '');

type Words<English> = {
  [Key in keyof English]: English[Key] extends string ? string : Words<English[Key]>;
};

/** The shape of the English translation. A language that lacks a phrase fails to compile. */
export type Translation = Words<typeof import('./en')>;
