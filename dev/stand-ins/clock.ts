import type { Store } from './store';

/** `time` plus an offset that is remembered. */
export async function movableClock(store: Store, time: () => number) {
  let { clockOffsetMs } = await store
    .selectFrom('outside.world')
    .selectAll()
    .executeTakeFirstOrThrow();
  return {
    now: () => new Date(time() + clockOffsetMs),
    async moveBy(ms: number) {
      clockOffsetMs += ms;
      await store.updateTable('outside.world').set({ clockOffsetMs }).execute();
    },
  };
}
