import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { Directory, File, Paths } from 'expo-file-system';
import { loadAsync } from 'expo-font';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { shareAsync } from 'expo-sharing';
import { createElement } from 'react';
import { Linking, Platform, Share } from 'react-native';
import { WebView } from 'react-native-webview';
import type { Device } from './device';
import { push, stopPushes } from './phone-push';
import { phoneWallet } from './phone-wallet';
import * as Haptics from 'expo-haptics';
import * as ScreenCapture from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';

const thisPhoneOnly = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

// Items protected by biometrics need a separate keychain service, or they break the other items.
const guarded = { ...thisPhoneOnly, keychainService: 'biometrics', requireAuthentication: true };
const DEVICE_SECRET = 'device-secret';

const handedOver = () => new Directory(Paths.cache, 'handed-over');

export const phone: Device = {
  name: Constants.deviceName ?? Platform.OS,
  storage: AsyncStorage,
  secrets: {
    getItem: (key) => SecureStore.getItemAsync(key, thisPhoneOnly),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, thisPhoneOnly),
    removeItem: (key) => SecureStore.deleteItemAsync(key, thisPhoneOnly),
  },
  biometrics: {
    // Android's keystore accepts only strong biometrics, not face unlock by an ordinary camera.
    isAvailable: async () => (await getEnrolledLevelAsync()) === SecurityLevel.BIOMETRIC_STRONG,
    async keep(secret, authenticationPrompt) {
      // Delete first: overwriting a secret left by an earlier install would need unlocking.
      await SecureStore.deleteItemAsync(DEVICE_SECRET, guarded);
      await SecureStore.setItemAsync(DEVICE_SECRET, secret, { ...guarded, authenticationPrompt });
    },
    release: (authenticationPrompt) =>
      SecureStore.getItemAsync(DEVICE_SECRET, { ...guarded, authenticationPrompt }),
    forget: () => SecureStore.deleteItemAsync(DEVICE_SECRET, guarded),
  },
  push,
  wallet: phoneWallet(Constants.expoConfig?.extra?.wallets),
  screenLock: {
    isSet: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
    unlock: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,
  },
  scansCodes: true,
  loadFonts: (assets) => loadAsync(assets),
  WebPage: ({ url: uri, title }) =>
    createElement(WebView, { source: { uri }, accessibilityLabel: title, incognito: true }),

  async forgetUser() {
    if (handedOver().exists) handedOver().delete();
    await stopPushes();
  },
  async saveFile({ name, type, bytes }) {
    const file = new File(handedOver(), name);
    file.create({ overwrite: true, intermediates: true });
    file.write(new Uint8Array(bytes));
    await shareAsync(file.uri, { mimeType: type });
  },
  async shieldScreen(on) {
    await (on
      ? ScreenCapture.preventScreenCaptureAsync()
      : ScreenCapture.allowScreenCaptureAsync());
    // On Android, blocking screenshots also hides the app in the app switcher.
    if (Platform.OS !== 'ios') return;
    await (on
      ? ScreenCapture.enableAppSwitcherProtectionAsync(1)
      : ScreenCapture.disableAppSwitcherProtectionAsync());
  },
  share: (message) => Share.share({ message }),
  openSettings: () => Linking.openSettings(),
  signalSuccess: () => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
};
