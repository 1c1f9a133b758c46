import type { WalletChallenge, WalletPass } from '@family/core';
import { createContext, use } from 'react';

export interface Storage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Keeps one secret that only the owner's face or finger releases. */
interface Biometrics {
  isAvailable(): Promise<boolean>;
  keep(secret: string, prompt: string): Promise<void>;
  /** Null when the secret is gone, as after a new finger is enrolled. Rejects when turned down. */
  release(prompt: string): Promise<string | null>;
  forget(): Promise<void>;
}

interface Wallet {
  isAvailable(): Promise<boolean>;
  /** Shows the wallet's own sheet, which has the issuer `answer` a challenge. False if it was closed. */
  add(
    card: { last4: string; holderName: string },
    answer: (challenge: WalletChallenge) => Promise<WalletPass>,
  ): Promise<boolean>;
}

interface Push {
  /** Null without the person's permission, which it asks for only if told to. */
  getToken(options: { ask: boolean }): Promise<string | null>;
  /** Hears of each tapped notification's data, and of the one that started the app. */
  onTap(listener: (data: unknown) => void): () => void;
}

/** The phone's own biometrics or passcode. */
interface ScreenLock {
  isSet(): Promise<boolean>;
  unlock(prompt: string): Promise<boolean>;
}

export interface SavedFile {
  name: string;
  type: string;
  bytes: ArrayBuffer;
}

/** What the app needs of the thing that it runs on. What a device lacks, it leaves out. */
export interface Device {
  /** How its owner would know it in a list. */
  name: string;
  /** For what is not secret. Uninstalling the app wipes it. */
  storage: Storage;
  secrets: Storage;
  biometrics?: Biometrics;
  wallet?: Wallet;
  push?: Push;
  screenLock?: ScreenLock;
  loadFonts: (assets: Record<string, number>) => Promise<unknown>;
  /** At sign-out: deletes the files that were handed over, and stops the pushes. */
  forgetUser?: () => Promise<void>;
  /** Hands a file to the person: by the share sheet, or as a download. */
  saveFile: (file: SavedFile) => Promise<void>;
  /** Keeps what is on screen out of screenshots and the app switcher. */
  shieldScreen?: (on: boolean) => Promise<void>;
  share?: (text: string) => Promise<unknown>;
  openSettings?: () => Promise<void>;
  signalSuccess?: () => void;
  /** Until its result is called, the browser's own Back is stopped whenever `stops` says so. */
  watchBack?: (stops: (path: string) => boolean) => () => void;
  /** Until its result is called, hears when another browser tab erases something from storage. */
  watchErasures?: (listener: () => void) => () => void;
  /** Tells screen readers which language to speak. */
  declareLanguage?: (language: string) => void;
}

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  const device = use(DeviceContext);
  if (!device) throw new Error('No device was handed in');
  return device;
}
