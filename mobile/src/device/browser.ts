import AsyncStorage from '@react-native-async-storage/async-storage';
import { Asset } from 'expo-asset';
import Constants from 'expo-constants';
import { createElement } from 'react';
import type { Device } from './device';
import { passkeys } from './passkeys';

/** A browser has no keystore, so it offers no biometrics and keeps the token in local storage. */
export const browser = (): Device => ({
  name: `Web · ${navigator.platform}`,
  appVersion: Constants.expoConfig?.version,
  updateApp: () => Promise.resolve(location.reload()),
  passkeys: 'PublicKeyCredential' in globalThis ? passkeys : undefined,
  storage: AsyncStorage,
  secrets: AsyncStorage,

  // Without the browser's own reader, expo-camera would download one from another site.
  scansCodes: 'BarcodeDetector' in globalThis,
  // expo-font would write a <style>, which the content security policy forbids.
  loadFonts(assets) {
    const faces = Object.entries(assets).map(
      ([family, asset]) =>
        new FontFace(family, `url("${Asset.fromModule(asset).uri}")`, { display: 'swap' }),
    );
    for (const face of faces) document.fonts.add(face);
    // Saved fonts load within this time. On a slow first visit, the app opens without waiting for them.
    return Promise.race([
      Promise.all(faces.map((face) => face.load())),
      new Promise((resolve) => setTimeout(resolve, 300)),
    ]);
  },
  WebPage: ({ url: src, title }) =>
    createElement('iframe', {
      src,
      title,
      allow: 'clipboard-write',
      style: { flex: 1, border: 0 },
    }),

  saveFile({ name, type, bytes }) {
    const href = URL.createObjectURL(new Blob([bytes], { type }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), 60_000);
    return Promise.resolve();
  },
  declareLanguage(language) {
    document.documentElement.lang = language;
  },
  watchBack: 'navigation' in globalThis ? watchBack : undefined,
  watchErasures,
  share:
    'share' in navigator ? (text) => navigator.share({ text }).catch(ignoreClosing) : undefined,
});

function watchBack(stops: (path: string) => boolean) {
  function onNavigate(event: NavigateEvent) {
    const { pathname } = new URL(event.destination.url);
    if (event.navigationType === 'traverse' && event.cancelable && stops(pathname))
      event.preventDefault();
  }
  navigation.addEventListener('navigate', onNavigate);
  return () => navigation.removeEventListener('navigate', onNavigate);
}

/** The browser rejects when the person closes the share sheet, which is not a failure. */
function ignoreClosing(error: unknown): void {
  if (!(error instanceof DOMException && error.name === 'AbortError')) throw error;
}

function watchErasures(listener: () => void) {
  const onStorage = ({ newValue }: StorageEvent) => newValue === null && listener();
  addEventListener('storage', onStorage);
  return () => removeEventListener('storage', onStorage);
}
