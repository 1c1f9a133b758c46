import { realDevice, type Device } from '@family/mobile/src';
import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';
import { wallet } from './wallet';

const frame = Platform.OS === 'web' ? window.name : '';

/** The sandbox's two phones share an origin, so each keeps its things under its frame's name. */
function ownCornerOf(shared: Device['storage']): Device['storage'] {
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

/** The sandbox draws each push over the phone that it is for, and passes on a tap. */
const push: Device['push'] = {
  getToken: () => Promise.resolve(frame || 'A phone outside the sandbox'),
  onTap(listener) {
    if (Platform.OS !== 'web') return () => {};
    const hear = ({ source, data }: MessageEvent) =>
      source === parent && data?.tapped && listener(data.tapped);
    addEventListener('message', hear);
    return () => removeEventListener('message', hear);
  },
};

/** The real device, but for what cannot work in development. */
export const device: Device = {
  ...realDevice,
  storage: ownCornerOf(realDevice.storage),
  secrets,
  wallet,
  push,
  ...(isRunningInExpoGo() && { biometrics }),
};
