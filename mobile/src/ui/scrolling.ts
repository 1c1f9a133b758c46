import { Platform } from 'react-native';

/** Props for whatever scrolls. A browser has no drag to tell apart, and would leave a field on any scroll. */
export const aboveKeyboard = {
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: Platform.OS === 'web' ? 'none' : 'on-drag',
} as const;
