import type {
  NewCredential,
  PasskeyChallenge,
  PasskeyProof,
  WalletChallenge,
  WalletPass,
} from '@family/core';
import { createContext, use, type ComponentType } from 'react';

export interface Storage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Stores one secret that only the phone owner's face or fingerprint unlocks. */
interface Biometrics {
  isAvailable(): Promise<boolean>;
  keep(secret: string, prompt: string): Promise<void>;
  /** Null if the secret is gone, as after adding a fingerprint. Rejects if unlocking fails. */
  release(prompt: string): Promise<string | null>;
  forget(): Promise<void>;
}

interface Wallet {
  isAvailable(): Promise<boolean>;
  /** Shows the wallet sheet, passing its data to `answer`. False if the person closes it. */
  add(
    card: { last4: string; holderName: string },
    answer: (challenge: WalletChallenge) => Promise<WalletPass>,
  ): Promise<boolean>;
}

interface Push {
  /** The push token, or null without permission. It asks for permission only if `ask` is true. */
  getToken(options: { ask: boolean }): Promise<string | null>;
  /** Creates Android's notification channels, from their ids and names. */
  nameChannels?(names: Record<string, string>): Promise<void>;
  /** Calls `listener` for each notification that is tapped, including one that launched the app. */
  onTap(listener: (data: unknown) => void): () => void;
}

/** Each call resolves to null if the person closes the system's prompt. */
export interface Passkeys {
  create(
    asked: PasskeyChallenge,
    user: { id: string; email: string },
  ): Promise<NewCredential | 'exists' | null>;
  prove(asked: PasskeyChallenge): Promise<PasskeyProof | null>;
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

/** What the app needs from the phone or browser. A device omits optional parts that it lacks. */
export interface Device {
  name: string;
  appVersion?: string;
  /** Gets the newest app, or opens its page in the store. */
  updateApp: () => Promise<void>;
  reportCrash?: (error: Error) => void;
  passkeys?: Passkeys;
  /** Storage for data that is not secret. Uninstalling the app wipes it. */
  storage: Storage;
  secrets: Storage;
  biometrics?: Biometrics;
  wallet?: Wallet;
  push?: Push;
  screenLock?: ScreenLock;
  /** Whether the camera can read QR codes. */
  scansCodes?: boolean;
  loadFonts: (assets: Record<string, number>) => Promise<unknown>;
  /** Shows a web page inside a screen, filling its parent. */
  WebPage: ComponentType<{ url: string; title: string }>;
  /** Called at sign-out. Deletes downloaded files, and unregisters from push notifications. */
  forgetUser?: () => Promise<void>;
  /** Hands a file to the person: by the share sheet, or as a download. */
  saveFile: (file: SavedFile) => Promise<void>;
  /** Keeps what is on screen out of screenshots and the app switcher. */
  shieldScreen?: (on: boolean) => Promise<void>;
  /** For Android, which takes its picture for Recents before the app can cover itself. It also blocks screenshots. */
  hideFromRecents?: (on: boolean) => Promise<void>;
  /** Deletes the files that taking or picking a photo leaves behind. */
  deletePhotoFiles?: () => void;
  share?: (text: string) => Promise<unknown>;
  openSettings?: () => Promise<void>;
  signalSuccess?: () => void;
  /** Blocks the browser's Back if `stops(path)` is true. Returns a function to unsubscribe. */
  watchBack?: (stops: (path: string) => boolean) => () => void;
  /** Calls `listener` when another tab erases stored data. Returns a function to unsubscribe. */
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
