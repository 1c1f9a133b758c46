import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function onChange(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** A biometric prompt makes the app `inactive`, which is not leaving it. */
export const useInForeground = () =>
  useSyncExternalStore(onChange, () => AppState.currentState !== 'background');
