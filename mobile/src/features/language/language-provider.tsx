import { inEnglish, languageAmong, languages, loadLanguage, type Language } from '@family/core';
import { isToday } from 'date-fns/isToday';
import { useLocales } from 'expo-localization';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useOnline } from '../../api/connection';
import { useDevice } from '../../device/device';
import { ReaderContext } from '../../ui/reader';

const KEY = 'language';
const english: { language: Language; translatorFor: typeof inEnglish } = {
  language: 'en',
  translatorFor: inEnglish,
};

/** The language is saved per device, not per user, so it also applies while signed out. */
export function LanguageProvider({ children }: { children: ReactNode }) {
  const { storage, declareLanguage } = useDevice();
  const locales = useLocales();
  const [saved, setSaved] = useState<string | null>();
  const chosen = languages.find((each) => each === saved);
  const preferred = chosen ?? languageAmong(locales.map(({ languageTag }) => languageTag));
  const [loaded, setLoaded] = useState<typeof english>();
  const { language, translatorFor } = loaded ?? english;
  const locale = locales[0].languageTag;
  const translator = useMemo(() => translatorFor({ locale, isToday }), [translatorFor, locale]);
  const online = useOnline();
  const isKnown = saved !== undefined;

  // If a language cannot be downloaded, the last one stays until the connection is back.
  useEffect(() => {
    if (!isKnown) return undefined;
    let isWanted = true;
    loadLanguage(preferred).then(
      (made) =>
        isWanted &&
        setLoaded((last) =>
          last?.language === preferred ? last : { language: preferred, translatorFor: made },
        ),
      () => setLoaded((last) => last ?? english),
    );
    return () => void (isWanted = false);
  }, [preferred, isKnown, online]);

  useEffect(() => void storage.getItem(KEY).then(setSaved, () => setSaved(null)), [storage]);
  useEffect(() => declareLanguage?.(language), [declareLanguage, language]);

  function choose(wanted = '') {
    setSaved(wanted);
    // If the choice cannot be saved, it still lasts until the app closes.
    storage.setItem(KEY, wanted).catch(() => {});
  }

  return (
    <ReaderContext value={{ language, locale, chosen, choose }}>
      <I18nextProvider i18n={translator}>{loaded && children}</I18nextProvider>
    </ReaderContext>
  );
}
