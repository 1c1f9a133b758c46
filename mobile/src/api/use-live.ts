import { useAtomValue } from 'jotai';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useClient } from './client';
import { useOnline } from './connection';
import { keepSocketOpen } from './live-socket';
import { sessionAtom } from './session';

const PROBE_EVERY_MS = 3_000;

function onAppStateChange(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

// A biometric prompt makes the app `inactive`, which is not leaving it.
const inForeground = () => AppState.currentState !== 'background';

/** Keeps the screens current. Every return and reconnection refetches, so a lost message is harmless. */
export function useLive(onNews: (about: string) => void): void {
  const { apiUrl, probe, refresh, session } = useClient();
  const token = useAtomValue(sessionAtom)?.token;
  const online = useOnline();
  const foreground = useSyncExternalStore(onAppStateChange, inForeground);
  const announce = useEffectEvent(onNews);

  useEffect(() => {
    if (!foreground || online) return;
    const timer = setInterval(() => void probe(), PROBE_EVERY_MS);
    return () => clearInterval(timer);
  }, [foreground, online, probe]);

  useEffect(() => {
    if (!foreground || !online || !token) return;
    // Not left to the socket's `ready`, since some networks let no socket through.
    void refresh({ cancelRefetch: false });
    return keepSocketOpen(apiUrl, token, {
      onNews(about) {
        void refresh();
        announce(about);
      },
      // Which finds out if we are offline, and if only sockets are blocked, serves as a poll.
      onLost: () => void refresh({ cancelRefetch: false }),
      onSessionExpired: () => void session.end('expired'),
    });
  }, [foreground, online, token, apiUrl, probe, refresh, session]);
}
