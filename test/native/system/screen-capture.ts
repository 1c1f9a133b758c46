import { Platform } from 'react-native';

// The native half of expo-screen-capture.

/** Where what is on screen can be seen. */
export const showsIn = {};

export const resetScreenCapture = () =>
  Object.assign(showsIn, { screenshots: true, appSwitcher: true });

const setting = (change) => async () => void Object.assign(showsIn, change);

globalThis.expo.modules.ExpoScreenCapture = Platform.select({
  ios: {
    preventScreenCapture: setting({ screenshots: false }),
    allowScreenCapture: setting({ screenshots: true }),
    enableAppSwitcherProtection: setting({ appSwitcher: false }),
    disableAppSwitcherProtection: setting({ appSwitcher: true }),
  },
  android: {
    preventScreenCapture: setting({ screenshots: false, appSwitcher: false }),
    allowScreenCapture: setting({ screenshots: true, appSwitcher: true }),
  },
});
