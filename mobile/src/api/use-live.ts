import { addNetworkStateListener } from 'expo-network';
import { useAtomValue } from 'jotai';
import { useEffect, useEffectEvent } from 'react';
import { useInForeground } from '../ui/use-in-foreground';
import { useClient } from './client';
import { useOnline } from './connection';
import { keepSocketOpen } from './live-socket';
import { sessionAtom } from './session';

const PROBE_EVERY_MS = 3_000;

/** Keeps screens current. It refetches on reconnecting, so a lost message is harmless. */
export function useLive(onNews: (about: string) => void): void {
  const { apiUrl, probe, refresh, catchUp, session } = useClient();
  const token = useAtomValue(sessionAtom)?.token;
  const online = useOnline();
  const foreground = useInForeground();
  const announce = useEffectEvent(onNews);

  // A change in the device's network status only prompts us to check whether the server answers.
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
    // Refresh without waiting for the socket's `ready`, because some networks block sockets.
    void refresh({ cancelRefetch: false });
    return keepSocketOpen(apiUrl, token, {
      onNews(about) {
        void (about === 'ready' ? catchUp() : refresh({ about }));
        announce(about);
      },
      // A refresh detects being offline. If only sockets are blocked, it also acts as polling.
      onLost: () => void refresh({ cancelRefetch: false }),
      onSessionExpired: () => void session.end('expired'),
    });
  }, [foreground, online, token, apiUrl, refresh, catchUp, session]);
}
