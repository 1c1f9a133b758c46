import { parse, useLinkingURL } from 'expo-linking';
import { router } from 'expo-router';
import { atom, useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';
import { useClient } from '../../api/client';
import { sessionAtom, type Store } from '../../api/session';
import { useDevice, type Storage } from '../../device/device';

// Sign-in progress is saved, because a phone that is low on memory may restart the app while the
// person fetches their code.

const KEY = 'signing-in';
/** The lifetime of a code. After that, a shared computer no longer remembers the email address. */
const KEPT_MS = 10 * 60_000;

interface Progress {
  email?: string;
  link?: string;
  /** The token of the session that already opened `link`, if there was one. */
  openedAs?: string;
}

export const signInProgressAtom = atom<Progress>({});

export async function resumeSignIn(store: Store, storage: Storage): Promise<void> {
  const saved = await storage.getItem(KEY);
  if (!saved) return;
  const { savedAt, ...progress }: Progress & { savedAt: number } = JSON.parse(saved);
  if (Date.now() - savedAt < KEPT_MS) store.set(signInProgressAtom, progress);
  else await storage.removeItem(KEY);
}

/** Returns a function that saves the address that a code was sent to, or clears it. */
export function useAwaitCode() {
  const { storage } = useDevice();
  const { store } = useClient();
  return (email?: string) => {
    store.set(signInProgressAtom, (progress) => ({ ...progress, email }));
    const { link } = store.get(signInProgressAtom);
    const saving = email
      ? storage.setItem(KEY, JSON.stringify({ email, link, savedAt: Date.now() }))
      : storage.removeItem(KEY);
    // If the address cannot be saved, it still lasts until the app closes.
    saving.catch(() => {});
  };
}

export function useReturnAfterSignIn() {
  const setProgress = useSetAtom(signInProgressAtom);
  return (link: string) => setProgress({ link });
}

/** Remembers the link that opened the app, in case nobody is signed in or the session has ended. */
export function useRememberLink(): void {
  const url = useLinkingURL();
  const { store } = useClient();
  useEffect(() => {
    const { path, queryParams } = url ? parse(url) : {};
    if (!path || path.startsWith('sign-in')) return;
    const account = queryParams?.account;
    const link = `/${path}${typeof account === 'string' ? `?account=${encodeURIComponent(account)}` : ''}`;
    store.set(signInProgressAtom, (progress) => ({
      ...progress,
      link,
      openedAs: store.get(sessionAtom)?.token,
    }));
  }, [url, store]);
}

/** After sign-in, opens the link that the person arrived by. It does so once per session. */
export function useFollowLink(sessionIsLive: boolean): void {
  const { store } = useClient();
  const { link, openedAs } = useAtomValue(signInProgressAtom);
  useEffect(() => {
    if (!link || !sessionIsLive) return;
    if (openedAs !== store.get(sessionAtom)?.token) router.push(link);
    store.set(signInProgressAtom, {});
  }, [link, openedAs, sessionIsLive, store]);
}
