import type { Store } from './store';

/** Real time plus an offset that is remembered. Given `stoppedAt`, it moves only when told to. */
export async function movableClock(store: Store, stoppedAt?: Date) {
  let { clockOffsetMs } = await store
    .selectFrom('outside.world')
    .selectAll()
    .executeTakeFirstOrThrow();
  return {
    now: () => new Date((stoppedAt?.getTime() ?? Date.now()) + clockOffsetMs),
    async moveBy(ms: number) {
      clockOffsetMs += ms;
      await store.updateTable('outside.world').set({ clockOffsetMs }).execute();
    },
  };
}
