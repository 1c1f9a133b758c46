export const PIN_TRIES = 5;

const DAY_IN_MINUTES = 24 * 60;

/** How long PIN entry is locked after so many misses in a row: 1, 5, 25 minutes, up to a day. */
export function pinLockMinutes(misses: number): number {
  return misses < PIN_TRIES ? 0 : Math.min(5 ** (misses - PIN_TRIES), DAY_IN_MINUTES);
}
