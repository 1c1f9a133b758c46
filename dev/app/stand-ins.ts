import type { Device } from '@family/mobile/src';
import { isRunningInExpoGo } from 'expo';

const KEY = 'stand-in-device-secret';

/** Replaces only what cannot work in development. */
export function standInsFor({ secrets }: Device): Partial<Device> {
  if (!isRunningInExpoGo()) return {};
  // Expo Go cannot put a secret behind biometrics, so here it is released without a prompt.
  return {
    biometrics: {
      isAvailable: () => Promise.resolve(true),
      keep: (secret) => secrets.setItem(KEY, secret),
      release: () => secrets.getItem(KEY),
      forget: () => secrets.removeItem(KEY),
    },
  };
}
