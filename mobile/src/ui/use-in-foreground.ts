import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function onChange(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Whether the app is in the foreground. `inactive` counts, as a biometric prompt causes it. */
export const useInForeground = () =>
  useSyncExternalStore(onChange, () => AppState.currentState !== 'background');
