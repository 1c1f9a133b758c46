import { describe, expect, test } from 'vitest';
import * as en from './en';
import * as es from './es';
import * as fil from './fil';
import { loadLanguage } from './translator';

const PLACEHOLDER = /{{.*?}}/g;

const phrasesOf = (words: object, path = ''): [key: string, phrase: string][] =>
  Object.entries(words).flatMap(([key, value]: [string, string | object]) =>
    typeof value === 'string' ? [[path + key, value]] : phrasesOf(value, `${path}${key}.`),
  );

const placeholdersOf = (words: object) =>
  new Map(phrasesOf(words).map(([key, phrase]) => [key, new Set(phrase.match(PLACEHOLDER))]));

const isLong = (phrase: string) =>
  /(\p{L}{2,}\P{L}+){2}\p{L}{2,}/u.test(phrase.replace(PLACEHOLDER, ''));

const english = new Map(phrasesOf(en));

describe.each([
  ['Spanish', es],
  ['Filipino', fil],
])('%s', (_name, words) => {
  test('each phrase has the placeholders of its English', () => {
    expect(placeholdersOf(words)).toEqual(placeholdersOf(en));
  });

  test('no phrase is empty, and none of three words or more was left in English', () => {
    const untranslated = phrasesOf(words).filter(
      ([key, phrase]) =>
        !phrase || (phrase === english.get(key) && isLong(phrase) && !key.startsWith('countries.')),
    );
    expect(untranslated).toEqual([]);
  });
});

test.each([
  ['es', ['Andorra', 'México', 'Filipinas', 'Estados Unidos', 'Zimbabue']],
  ['fil', ['Andorra', 'Mexico', 'Pilipinas', 'Estados Unidos', 'Zimbabwe']],
] as const)('countries keep their own names in %s, from first to last', async (language, names) => {
  const { t } = (await loadLanguage(language))({ locale: 'en-US' });
  const codes = ['AD', 'MX', 'PH', 'US', 'ZW'] as const;
  expect(codes.map((code) => t(`countries.${code}`))).toEqual(names);
});
