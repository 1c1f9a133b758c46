import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Haptics from 'expo-haptics';
import { getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { Linking, Share } from 'react-native';
import type { Device } from './device';

const thisPhoneOnly = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

// Guarded items need a keychain service of their own, or they break the unguarded ones.
const guarded = { ...thisPhoneOnly, keychainService: 'biometrics', requireAuthentication: true };
const DEVICE_SECRET = 'device-secret';

export const phone: Device = {
  storage: AsyncStorage,
  secrets: {
    getItem: (key) => SecureStore.getItemAsync(key, thisPhoneOnly),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, thisPhoneOnly),
    removeItem: (key) => SecureStore.deleteItemAsync(key, thisPhoneOnly),
  },
  biometrics: {
    // Android's keystore takes no weaker kind, such as face unlock by a plain camera.
    isAvailable: async () => (await getEnrolledLevelAsync()) === SecurityLevel.BIOMETRIC_STRONG,
    keep: (secret, authenticationPrompt) =>
      SecureStore.setItemAsync(DEVICE_SECRET, secret, { ...guarded, authenticationPrompt }),
    release: (authenticationPrompt) =>
      SecureStore.getItemAsync(DEVICE_SECRET, { ...guarded, authenticationPrompt }),
    forget: () => SecureStore.deleteItemAsync(DEVICE_SECRET, guarded),
  },
  share: (message) => Share.share({ message }),
  openSettings: () => Linking.openSettings(),
  signalSuccess: () => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
};
