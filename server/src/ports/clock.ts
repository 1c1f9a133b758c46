/** All business time comes from here, never from `Date.now()` or SQL's `now()`. */
export interface Clock {
  now(): Date;
}
