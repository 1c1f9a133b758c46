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

/**
 * For a change that the app itself causes, which already happens during a test's step. A second `act`
 * would end that step's `act` early, and React would then warn about any update.
 */
export function changeAppState(state) {
  AppState.currentState = state;
  for (const listener of listeners) listener(state);
}

export function appBecomes(state) {
  act(() => changeAppState(state));
}
