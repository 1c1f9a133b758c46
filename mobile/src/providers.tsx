import { createTranslator } from '@family/core';
import { QueryClientProvider } from '@tanstack/react-query';
import { isToday } from 'date-fns/isToday';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { Provider as StoreProvider } from 'jotai';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { ClientContext, createClient } from './api/client';
import { DeviceContext, type Device } from './device/device';
import { useFormat } from './ui/format';
import { fonts } from './ui/text';

export interface Surroundings {
  apiUrl: string;
  device: Device;
}

void SplashScreen.preventAutoHideAsync();

/** Holds the splash screen until the fonts, the session and its cache are in. No network is needed. */
export function Providers({ apiUrl, device, children }: Surroundings & { children: ReactNode }) {
  const { locale } = useFormat();
  const translator = useMemo(() => createTranslator({ locale, isToday }), [locale]);
  const [client] = useState(() => createClient(apiUrl, device));
  const [fontsLoaded, fontsFailed] = useFonts(fonts);
  const [resumed, setResumed] = useState(false);
  const ready = resumed && (fontsLoaded || fontsFailed !== null);

  useEffect(() => {
    void client.session.resume().finally(() => setResumed(true));
  }, [client]);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  return (
    <DeviceContext value={device}>
      <ClientContext value={client}>
        <StoreProvider store={client.store}>
          <QueryClientProvider client={client.queryClient}>
            <I18nextProvider i18n={translator}>{ready && children}</I18nextProvider>
          </QueryClientProvider>
        </StoreProvider>
      </ClientContext>
    </DeviceContext>
  );
}
