import { performance } from 'node:perf_hooks';
import { Readable } from 'node:stream';
import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import PQueue from 'p-queue';

interface Download {
  name: string;
  type: string;
  content: AsyncIterable<string | Buffer>;
}

const FILES_AT_ONCE_PER_USER = 2;
const REST_MS = 5;
/** Enough for a send and a card decision that is waiting for its lock. On a busy server, files still advance. */
const MOST_RESTS = 10;
/** The event loop counts as busy if it works for more than this share of a rest. */
const BUSY_SHARE = 0.15;

// A turn ends by itself after its `timeout`, so that a stalled download or query does not hold up the next.
const newFileQueue = () => new PQueue({ concurrency: FILES_AT_ONCE_PER_USER, timeout: 60_000 });
const parts = new PQueue({ concurrency: 1, timeout: 500 });
const filesByUser = new Map<string, PQueue>();

/** The reply of a route that returns a file. It is streamed, so it uses little memory. */
export const fileReply = ({ userId }: { userId: string }, { name, type, content }: Download) => ({
  headers: { 'content-type': type, 'content-disposition': `attachment; filename="${name}"` },
  body: Readable.toWeb(Readable.from(inTurn(userId, content), { objectMode: false })),
});

/**
 * Writing a file blocks the event loop. So all files take turns, a part at a time, and a person's further files
 * wait for their earlier ones.
 */
async function* inTurn(userId: string, content: Download['content']) {
  const files =
    filesByUser.get(userId) ?? newFileQueue().on('idle', () => filesByUser.delete(userId));
  filesByUser.set(userId, files);
  const endFile = await turnIn(files);
  let endPart = await turnIn(parts);
  try {
    for await (const part of content) {
      void restWhileBusy().then(endPart);
      yield part;
      endPart = await turnIn(parts);
    }
  } finally {
    endPart();
    endFile();
  }
}

/** A request makes many trips to the database, and would wait for a part at each. So it gets time to finish. */
async function restWhileBusy(): Promise<void> {
  await nextTurn();
  for (let rests = 0; rests < MOST_RESTS; rests += 1) {
    const before = performance.eventLoopUtilization();
    await sleep(REST_MS);
    if (performance.eventLoopUtilization(before).utilization < BUSY_SHARE) return;
  }
}

/** Waits for a turn, and resolves to the function that ends it. */
const turnIn = (queue: PQueue) =>
  new Promise<() => void>((begin) => {
    queue.add(() => new Promise<void>(begin)).catch(() => {});
  });
