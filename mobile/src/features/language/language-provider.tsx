import { inEnglish, languageAmong, languages, loadLanguage, type Language } from '@family/core';
import { isToday } from 'date-fns/isToday';
import { useLocales } from 'expo-localization';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useClient } from '../../api/client';
import { describeFailure, Offline } from '../../api/failures';
import { useDevice } from '../../device/device';
import { ReaderContext } from '../../ui/reader';
import { toast } from '../../ui/toasts';

const KEY = 'language';
/** While a language's download takes longer than this, the app opens in English. */
const LONGEST_WAIT_MS = 5_000;
const english: { language: Language; translatorFor: typeof inEnglish } = {
  language: 'en',
  translatorFor: inEnglish,
};

/** The language is saved per device, not per user, so it also applies while signed out. */
export function LanguageProvider({ children }: { children: ReactNode }) {
  const { storage, declareLanguage, updateApp } = useDevice();
  const { probe } = useClient();
  const locales = useLocales();
  const [saved, setSaved] = useState<string | null>();
  const chosen = languages.find((each) => each === saved);
  const ofDevice = languageAmong(locales.map(({ languageTag }) => languageTag));
  const preferred = chosen ?? ofDevice;
  const [loaded, setLoaded] = useState<typeof english>();
  const { language, translatorFor } = loaded ?? english;
  const locale = locales[0].languageTag;
  const translator = useMemo(() => translatorFor({ locale, isToday }), [translatorFor, locale]);
  const isKnown = saved !== undefined;

  useEffect(() => {
    if (!isKnown) return undefined;
    let isWanted = true;
    const goOnWithout = () => setLoaded((last) => last ?? english);
    const timer = setTimeout(goOnWithout, LONGEST_WAIT_MS);
    loadLanguage(preferred).then(
      (made) => isWanted && setLoaded({ language: preferred, translatorFor: made }),
      goOnWithout,
    );
    return () => {
      isWanted = false;
      clearTimeout(timer);
    };
  }, [preferred, isKnown]);

  useEffect(() => void storage.getItem(KEY).then(setSaved, () => setSaved(null)), [storage]);
  useEffect(() => declareLanguage?.(language), [declareLanguage, language]);

  // If the choice cannot be saved, it still lasts until the app closes.
  const store = (choice: string) => storage.setItem(KEY, choice).catch(() => {});

  async function switchTo(wanted?: Language) {
    try {
      await loadLanguage(wanted ?? ofDevice);
      setSaved(wanted ?? '');
      await store(wanted ?? '');
    } catch {
      // If the server answers, it has probably been updated and no longer has this page's file. A reload gets the new one.
      if (await probe()) await store(wanted ?? '').then(updateApp);
      else toast(describeFailure(translator.t, new Offline()), 'info');
    }
  }
  const choose = (wanted?: Language) => void switchTo(wanted);

  return (
    <ReaderContext value={{ language, locale, chosen, choose }}>
      <I18nextProvider i18n={translator}>{loaded && children}</I18nextProvider>
    </ReaderContext>
  );
}
