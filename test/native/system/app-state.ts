import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

const listeners = new Set();

/** React Native's own mock of AppState has no state, and tells no listener. */
export function resetAppState() {
  AppState.currentState = 'active';
  AppState.addEventListener = (event, listener) => {
    if (event === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
}

export function appBecomes(state) {
  act(() => {
    AppState.currentState = state;
    for (const listener of listeners) listener(state);
  });
}
