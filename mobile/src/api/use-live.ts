import { addNetworkStateListener } from 'expo-network';
import { useAtomValue } from 'jotai';
import { useEffect, useEffectEvent } from 'react';
import { useInForeground } from '../ui/use-in-foreground';
import { useClient } from './client';
import { useOnline } from './connection';
import { keepSocketOpen } from './live-socket';
import { sessionAtom } from './session';

const PROBE_EVERY_MS = 3_000;

/** Keeps the screens current. Every return and reconnection refetches, so a lost message is harmless. */
export function useLive(onNews: (about: string) => void): void {
  const { apiUrl, probe, refresh, catchUp, session } = useClient();
  const token = useAtomValue(sessionAtom)?.token;
  const online = useOnline();
  const foreground = useInForeground();
  const announce = useEffectEvent(onNews);

  // The radio is only a hint that it is time to ask the server.
  useEffect(() => {
    const watch = addNetworkStateListener(() => void probe());
    return () => watch.remove();
  }, [probe]);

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
        void (about === 'ready' ? catchUp() : refresh());
        announce(about);
      },
      // Which finds out if we are offline, and if only sockets are blocked, serves as a poll.
      onLost: () => void refresh({ cancelRefetch: false }),
      onSessionExpired: () => void session.end('expired'),
    });
  }, [foreground, online, token, apiUrl, refresh, catchUp, session]);
}
