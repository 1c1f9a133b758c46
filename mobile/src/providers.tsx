import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { Provider as StoreProvider } from 'jotai';
import { useEffect, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { ClientContext, createClient } from './api/client';
import { DeviceContext, type Device } from './device/device';
import { LanguageProvider } from './features/language/language-provider';
import { resumeSignIn } from './features/sign-in/progress';
import { fonts } from './ui/text';
import { IsDark } from './ui/theme';

export interface AppEnvironment {
  apiUrl: string;
  device: Device;
}

void SplashScreen.preventAutoHideAsync();

/** Shows the splash screen until the fonts, session and cache load. It needs no network. */
export function Providers({ apiUrl, device, children }: AppEnvironment & { children: ReactNode }) {
  const [client] = useState(() => createClient(apiUrl, device));
  const [ready, setReady] = useState(false);
  const isDark = useColorScheme() === 'dark';

  useEffect(() => {
    void Promise.allSettled([
      client.session.resume(),
      resumeSignIn(client.store, device.storage),
      device.loadFonts(fonts),
    ]).then(() => setReady(true));
  }, [client, device]);
  useEffect(() => client.session.followOtherTabs(), [client]);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  return (
    <DeviceContext value={device}>
      <ClientContext value={client}>
        <StoreProvider store={client.store}>
          <QueryClientProvider client={client.queryClient}>
            <IsDark value={isDark}>
              <LanguageProvider>{ready && children}</LanguageProvider>
            </IsDark>
          </QueryClientProvider>
        </StoreProvider>
      </ClientContext>
    </DeviceContext>
  );
}
