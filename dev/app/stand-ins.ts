import { realDevice, type Device } from '@family/mobile/src';
import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';
import { wallet } from './wallet';

/** The sandbox's two phones share an origin, so each keeps its things under its frame's name. */
function ownCornerOf(shared: Device['storage']): Device['storage'] {
  const frame = Platform.OS === 'web' ? window.name : '';
  return {
    getItem: (key) => shared.getItem(frame + key),
    setItem: (key, value) => shared.setItem(frame + key, value),
    removeItem: (key) => shared.removeItem(frame + key),
  };
}

const secrets = ownCornerOf(realDevice.secrets);
const KEY = 'stand-in-device-secret';

/** Expo Go cannot put a secret behind biometrics, so there it is released without a prompt. */
const biometrics: Device['biometrics'] = {
  isAvailable: () => Promise.resolve(true),
  keep: (secret) => secrets.setItem(KEY, secret),
  release: () => secrets.getItem(KEY),
  forget: () => secrets.removeItem(KEY),
};

/** The real device, but for what cannot work in development. */
export const device: Device = {
  ...realDevice,
  storage: ownCornerOf(realDevice.storage),
  secrets,
  wallet,
  ...(isRunningInExpoGo() && { biometrics }),
};
