import type { QueryClient } from '@tanstack/react-query';
import { atom, type createStore } from 'jotai';
import type { Device } from '../device/device';
import { persistCache } from './persisted-cache';
import { forgetSession, loadSession, saveSession, type Session } from './saved-session';

export type Store = ReturnType<typeof createStore>;

export const sessionAtom = atom<Session | null>(null);

/** Whether the last session was ended by the server, which Sign in then explains. */
export const sessionExpiredAtom = atom(false);

export function sessionControls(store: Store, queryClient: QueryClient, device: Device) {
  let wipeCache: (() => Promise<void>) | undefined;

  async function enter(session: Session) {
    wipeCache = await persistCache(queryClient, device.storage, session.userId);
    store.set(sessionAtom, session);
  }

  async function end(why: 'signed_out' | 'expired') {
    if (why === 'expired' && !store.get(sessionAtom)) return;
    store.set(sessionExpiredAtom, why === 'expired');
    store.set(sessionAtom, null);
    await Promise.all([forgetSession(device), wipeCache?.()]);
  }

  async function endIfErased() {
    if (store.get(sessionAtom) && !(await loadSession(device))) await end('signed_out');
  }

  return {
    end,
    async resume() {
      const saved = await loadSession(device);
      if (saved) await enter(saved);
    },
    async begin(session: Session) {
      await saveSession(device, session);
      await enter(session);
    },
    /** Until its result is called, signing out in another browser tab signs this one out too. */
    followOtherTabs: () => device.watchErasures?.(() => void endIfErased()),
  };
}
