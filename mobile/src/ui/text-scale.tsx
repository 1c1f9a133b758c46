import { createContext, use, useSyncExternalStore, type ReactNode } from 'react';
import { Dimensions, PixelRatio, Platform } from 'react-native';

const USUAL_BROWSER_FONT_SIZE = 16;
const ENLARGED_FROM = 1.4;

const TextScale = createContext(1);

// React Native Web always reports a font scale of 1, so in a browser we read the root font size.
const readScale = () =>
  Platform.OS === 'web'
    ? parseInt(getComputedStyle(document.documentElement).fontSize, 10) / USUAL_BROWSER_FONT_SIZE
    : PixelRatio.getFontScale();

function watchScale(onChange: () => void) {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

export const TextScaleProvider = ({ children }: { children: ReactNode }) => (
  <TextScale value={useSyncExternalStore(watchScale, readScale)}>{children}</TextScale>
);

/** The least that ordinary text is enlarged, whatever the device's setting. */
export const LeastTextScale = createContext(1);

/** The reader's text size, as a multiple of the default. */
export const useTextScale = () => use(TextScale);

/** Whether text is so large that layouts should drop decoration and stack their columns. */
export const useEnlarged = () => useTextScale() >= ENLARGED_FROM;
