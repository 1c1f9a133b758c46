import type { Device } from '../device/device';
import { forgetStorageKey } from './encrypted-storage';

export interface Session {
  token: string;
  userId: string;
}

// The token is kept in the keychain and the user's id in plain storage, and a session needs both.
// An iPhone's keychain survives a reinstall, so the token alone would sign in the phone's next
// owner. If storage fails, the session lasts until the app closes.

export async function loadSession({ secrets, storage }: Device): Promise<Session | null> {
  const [token, userId] = await Promise.all([
    secrets.getItem('token'),
    storage.getItem('user'),
  ]).catch(() => []);
  return token && userId ? { token, userId } : null;
}

export async function saveSession({ secrets, storage }: Device, { token, userId }: Session) {
  // The user's id is saved second, so that it is never paired with an older token.
  await secrets
    .setItem('token', token)
    .then(() => storage.setItem('user', userId))
    .catch(() => {});
}

export async function forgetSession({ secrets, storage, biometrics, forgetUser }: Device) {
  await Promise.allSettled([
    secrets.removeItem('token'),
    storage.removeItem('user'),
    forgetStorageKey(secrets),
    biometrics?.forget(),
    forgetUser?.(),
  ]);
}

const ENDED_TOKEN = 'ended-token';

export const loadEndedToken = ({ secrets }: Device) =>
  secrets.getItem(ENDED_TOKEN).catch(() => null);

export const saveEndedToken = ({ secrets }: Device, token: string | null) =>
  (token ? secrets.setItem(ENDED_TOKEN, token) : secrets.removeItem(ENDED_TOKEN)).catch(() => {});
