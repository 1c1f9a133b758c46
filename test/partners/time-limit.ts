/** For a partner's call that should not run out of time, even on a busy machine. */
export const patiently = () => AbortSignal.timeout(30_000);
