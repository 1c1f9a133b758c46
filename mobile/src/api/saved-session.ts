import type { Device } from '../device/device';

export interface Session {
  token: string;
  userId: string;
}

// A session is kept in two halves. An iPhone's keychain outlives a reinstall and plain storage does
// not, so the phone's next owner finds a token with no user, and is asked to sign in.
// When storage fails, the session lasts until the app closes.

export async function loadSession({ secrets, storage }: Device): Promise<Session | null> {
  const [token, userId] = await Promise.all([
    secrets.getItem('token'),
    storage.getItem('user'),
  ]).catch(() => []);
  return token && userId ? { token, userId } : null;
}

export async function saveSession({ secrets, storage }: Device, { token, userId }: Session) {
  // The user comes second, so that it is never paired with a token left from before.
  await secrets
    .setItem('token', token)
    .then(() => storage.setItem('user', userId))
    .catch(() => {});
}

export async function forgetSession({ secrets, storage, biometrics, forgetUser }: Device) {
  await Promise.allSettled([
    secrets.removeItem('token'),
    storage.removeItem('user'),
    biometrics?.forget(),
    forgetUser?.(),
  ]);
}
