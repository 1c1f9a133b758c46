const started = [];
const start = globalThis.setTimeout;

globalThis.setTimeout = (...details) => {
  const timer = start(...details);
  started.push(timer);
  return timer;
};

/** A closed app's timers die with it. Here the cache's throttled save would reach the next test. */
export function endTimers() {
  for (const timer of started.splice(0)) clearTimeout(timer);
}
