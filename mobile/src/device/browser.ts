import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Device } from './device';

/** A browser has no keystore, so no biometrics, and the token lives in the site's own storage. */
export const browser = (): Device => ({
  storage: AsyncStorage,
  secrets: AsyncStorage,
  // Closing the share sheet rejects, and is no failure.
  share: 'share' in navigator ? (text) => navigator.share({ text }).catch(() => {}) : undefined,
});
