import { act, waitFor } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { appBecomes, changeAppState } from './app-state';

// The native halves of expo-secure-store and expo-local-authentication.

const securityLevels = { none: 0, passcode: 1, weak: 2, strong: 3 };
const ios = Platform.OS === 'ios';
const items = new Map();
let openPrompt;

export const keystore = {};

export function resetKeystore() {
  Object.assign(keystore, { broken: false, enrolled: 'strong', prompts: [] });
  items.clear();
  openPrompt = undefined;
}

/** Changing the enrolled faces or fingers makes every guarded item unreadable for good. */
export function changeEnrolment(level) {
  keystore.enrolled = level;
  for (const [name, { guarded }] of items) if (guarded) items.delete(name);
}

/** The system's own prompt, which stays until it is answered. */
export const biometricPrompt = {
  appears: () => waitFor(() => expect(openPrompt).toBeDefined()),
  accept: () => answer(true),
  turnDown: () => answer(false),
};

async function answer(accepted) {
  await biometricPrompt.appears();
  const close = openPrompt;
  openPrompt = undefined;
  await act(async () => close(accepted));
  if (AppState.currentState !== 'active') appBecomes('active');
}

async function authenticate({ authenticationPrompt }) {
  if (openPrompt) throw new Error('Authentication is already in progress');
  keystore.prompts.push(authenticationPrompt);
  // Android has no `inactive`: its prompt leaves the app active, and its passcode takes the screen.
  if (ios) changeAppState('inactive');
  else if (keystore.enrolled === 'passcode') changeAppState('background');
  const accepted = await new Promise((resolve) => (openPrompt = resolve));
  if (!accepted) throw new Error('User canceled the operation.');
}

function locate(key, { keychainService = 'app' }) {
  if (keystore.broken) throw new Error('No keychain is available.');
  return `${keychainService}:${key}`;
}

globalThis.expo.modules.ExpoSecureStore = {
  async getValueWithKeyAsync(key, options) {
    const item = items.get(locate(key, options));
    if (item?.guarded) await authenticate(options);
    return item?.value ?? null;
  },
  async setValueWithKeyAsync(value, key, options) {
    const name = locate(key, options);
    const guarded = options.requireAuthentication;
    if (guarded && keystore.enrolled !== 'strong') throw new Error('No biometrics are enrolled');
    // iOS asks only before replacing an item. Android asks before every write.
    if (guarded && (!ios || items.has(name))) await authenticate(options);
    items.set(name, { value, guarded });
  },
  async deleteValueWithKeyAsync(key, options) {
    items.delete(locate(key, options));
  },
};

globalThis.expo.modules.ExpoLocalAuthentication = {
  getEnrolledLevelAsync: async () => securityLevels[keystore.enrolled],
  async authenticateAsync({ promptMessage }) {
    // A native call starts only once the JavaScript that made it has run.
    await Promise.resolve();
    return authenticate({ authenticationPrompt: promptMessage }).then(
      () => ({ success: true }),
      () => ({ success: false, error: 'user_cancel' }),
    );
  },
};
