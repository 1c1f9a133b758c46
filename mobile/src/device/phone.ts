import AsyncStorage from '@react-native-async-storage/async-storage';
import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { modelName } from 'expo-device';
import { Directory, File, Paths } from 'expo-file-system';
import { loadAsync } from 'expo-font';
import * as Haptics from 'expo-haptics';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { createElement } from 'react';
import { Linking, Platform, Share } from 'react-native';
import { WebView } from 'react-native-webview';
import type { Device } from './device';
import { passkeys } from './passkeys';
import { push, stopPushes } from './phone-push';
import { updateApp } from './phone-updates';
import { phoneWallet } from './phone-wallet';

const thisPhoneOnly = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

// Items protected by biometrics need a separate keychain service, or they break the other items.
const guarded = { ...thisPhoneOnly, keychainService: 'biometrics', requireAuthentication: true };
const DEVICE_SECRET = 'device-secret';

const handedOver = () => new Directory(Paths.cache, 'handed-over');

function deletePhotoFiles() {
  // The folders of expo-camera, expo-image-picker and expo-image-manipulator.
  for (const name of ['Camera', 'ImagePicker', 'ImageManipulator']) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}

export const phone: Device = {
  // iOS gives every iPhone's name as "iPhone".
  name: (Platform.OS === 'ios' ? modelName : Constants.deviceName)?.slice(0, 100) ?? Platform.OS,
  appVersion: Constants.expoConfig?.version,
  updateApp,
  passkeys: isRunningInExpoGo() ? undefined : passkeys,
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
    deletePhotoFiles();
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
  hideFromRecents: Platform.select({
    android: (on: boolean) =>
      on
        ? ScreenCapture.preventScreenCaptureAsync('app-lock')
        : ScreenCapture.allowScreenCaptureAsync('app-lock'),
  }),
  deletePhotoFiles,
  share: (message) => Share.share({ message }),
  openSettings: () => Linking.openSettings(),
  signalSuccess: () => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
};
