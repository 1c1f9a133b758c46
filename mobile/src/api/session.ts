import type { QueryClient } from '@tanstack/react-query';
import { atom, type createStore } from 'jotai';
import type { Device } from '../device/device';
import { encryptedStorage } from './encrypted-storage';
import { persistCache } from './persisted-cache';
import {
  forgetSession,
  loadEndedToken,
  loadSession,
  saveEndedToken,
  saveSession,
  type Session,
} from './saved-session';

export type Store = ReturnType<typeof createStore>;

export const sessionAtom = atom<Session | null>(null);

/** Whether the server ended the last session. The sign-in screen then says so. */
export const sessionExpiredAtom = atom(false);

/** The token of a session that has ended, which the PIN may be able to renew. */
export const endedTokenAtom = atom<string | null>(null);

/** Survives sign-out, so that the sign-in screen can explain that the person's data was deleted. */
export const isLeavingAtom = atom(false);

export function sessionControls(store: Store, queryClient: QueryClient, device: Device) {
  let wipeCache: (() => Promise<void>) | undefined;

  async function enter(session: Session) {
    wipeCache = await persistCache(queryClient, encryptedStorage(device), session.userId);
    store.set(sessionAtom, session);
  }

  function keepEndedToken(token: string | null) {
    store.set(endedTokenAtom, token);
    return saveEndedToken(device, token);
  }

  async function end(why: 'signed_out' | 'expired') {
    const ended = store.get(sessionAtom);
    if (why === 'expired' && !ended) return;
    if (why === 'expired' && ended) void keepEndedToken(ended.token);
    store.set(sessionExpiredAtom, why === 'expired');
    store.set(sessionAtom, null);
    await Promise.all([forgetSession(device), wipeCache?.()]);
  }

  async function endIfErased() {
    if (store.get(sessionAtom) && !(await loadSession(device))) await end('signed_out');
  }

  return {
    end,
    forgetEndedToken: () => keepEndedToken(null),
    async resume() {
      const saved = await loadSession(device);
      if (saved) await enter(saved);
      else store.set(endedTokenAtom, await loadEndedToken(device));
    },
    async begin(session: Session) {
      await saveSession(device, session);
      await enter(session);
      await keepEndedToken(null);
    },
    /** Signs this browser tab out when another tab does. Returns a function to unsubscribe. */
    followOtherTabs: () => device.watchErasures?.(() => void endIfErased()),
  };
}
