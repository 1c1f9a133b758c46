import { useEffect, useSyncExternalStore } from 'react';

/** Code that is fetched when it is first needed. Every component that uses it hears when it arrives. */
export function codeOnDemand<Code>(fetchCode: () => Promise<Code>) {
  let state: { code?: Code; isLoading?: boolean; hasFailed?: boolean } = {};
  const listeners = new Set<() => void>();

  function update(next: typeof state) {
    state = next;
    for (const listener of listeners) listener();
  }

  function subscribe(listener: () => void) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function load() {
    if (state.code || state.isLoading) return;
    update({ isLoading: true });
    fetchCode().then(
      (code) => update({ code }),
      () => update({ hasFailed: true }),
    );
  }

  function useCode() {
    useEffect(() => load(), []);
    return useSyncExternalStore(subscribe, () => state);
  }

  return { useCode, load };
}
