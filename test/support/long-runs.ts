import { parseArgs } from 'node:util';

/** Reads `--name N` for each name in `defaults`. */
export function wholeNumberOptions(defaults) {
  const options = Object.fromEntries(
    Object.keys(defaults).map((name) => [name, { type: 'string' }]),
  );
  const given = Object.entries(parseArgs({ options }).values).map(([name, text]) => {
    if (!/^\d{1,9}$/.test(text)) throw new Error(`--${name} takes a whole number`);
    return [name, Number(text)];
  });
  return { ...defaults, ...Object.fromEntries(given) };
}

/** Aborts on Ctrl-C, so that a run can stop its servers and drop its database. */
export function untilInterrupted() {
  const interruption = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => interruption.abort());
  return interruption.signal;
}

export function createTally() {
  const counts = {};
  return {
    counts,
    count: (what) => void (counts[what] = (counts[what] ?? 0) + 1),
    table: () =>
      Object.keys(counts)
        .toSorted()
        .map((what) => `${String(counts[what]).padStart(9)}  ${what}`)
        .join('\n'),
  };
}

/** Throws with the first few of `faults`, if there are any. */
export function requireNone(faults) {
  if (faults.length > 0)
    throw new Error([`${faults.length} found:`, ...faults.slice(0, 10)].join('\n'));
}
