import { createTranslator, languageAmong, languages } from '@family/core';
import { isToday } from 'date-fns/isToday';
import { useLocales } from 'expo-localization';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useDevice } from '../../device/device';
import { ReaderContext } from '../../ui/reader';

const KEY = 'language';

/** The language is saved per device, not per user, so it also applies while signed out. */
export function LanguageProvider({ children }: { children: ReactNode }) {
  const { storage, declareLanguage } = useDevice();
  const locales = useLocales();
  const [saved, setSaved] = useState<string | null>();
  const chosen = languages.find((each) => each === saved);
  const language = chosen ?? languageAmong(locales.map(({ languageTag }) => languageTag));
  const locale = locales[0].languageTag;
  const translator = useMemo(
    () => createTranslator({ language, locale, isToday }),
    [language, locale],
  );

  useEffect(() => void storage.getItem(KEY).then(setSaved, () => setSaved(null)), [storage]);
  useEffect(() => declareLanguage?.(language), [declareLanguage, language]);

  function choose(wanted = '') {
    setSaved(wanted);
    // If the choice cannot be saved, it still lasts until the app closes.
    storage.setItem(KEY, wanted).catch(() => {});
  }

  return (
    <ReaderContext value={{ language, locale, chosen, choose }}>
      <I18nextProvider i18n={translator}>{saved !== undefined && children}</I18nextProvider>
    </ReaderContext>
  );
}
