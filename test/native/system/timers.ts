import { act } from 'react';

const started = [];
const start = globalThis.setTimeout;

globalThis.setTimeout = (...details) => {
  const timer = start(...details);
  started.push(timer);
  return timer;
};

// The app's countdowns tick in real time. A tick can fall just after an `act` has ended, so it gets its own.
const repeat = globalThis.setInterval;
globalThis.setInterval = (tick, ...details) =>
  repeat(() => (globalThis.IS_REACT_ACT_ENVIRONMENT ? act(() => void tick()) : tick()), ...details);

/** A closed app's timers die with it. Here the cache's throttled save would reach the next test. */
export function endTimers() {
  for (const timer of started.splice(0)) clearTimeout(timer);
}
