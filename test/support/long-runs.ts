import { InvalidArgumentError } from 'commander';

/** Reads an option such as `20000` or `20,000`. */
export function countingNumber(text) {
  if (!/^[1-9]\d{0,2}([,_]?\d{3}){0,3}$/.test(text))
    throw new InvalidArgumentError('Give a whole number, from 1.');
  return Number(text.replace(/\D/g, ''));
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
