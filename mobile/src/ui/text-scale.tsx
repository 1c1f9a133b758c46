import { createContext, use, useSyncExternalStore, type ReactNode } from 'react';
import { Dimensions, PixelRatio, Platform } from 'react-native';

const USUAL_BROWSER_FONT_SIZE = 16;
const ENLARGED_FROM = 1.4;

const TextScale = createContext(1);

// React Native Web always says 1, whatever font size the reader has chosen in their browser.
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

/** How many times its usual size the reader wants text to be. */
export const useTextScale = () => use(TextScale);

/** Words are so large that ornaments give up their room, and what stood side by side is stacked. */
export const useEnlarged = () => useTextScale() >= ENLARGED_FROM;
