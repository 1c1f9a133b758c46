import { Readable } from 'node:stream';
import PQueue from 'p-queue';

interface Download {
  name: string;
  type: string;
  content: AsyncIterable<string | Buffer>;
}

const FILES_AT_ONCE_PER_USER = 2;
/** The pause after each part, in which a card decision can run from start to end. */
const REST_MS = 5;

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
      setTimeout(endPart, REST_MS);
      yield part;
      endPart = await turnIn(parts);
    }
  } finally {
    endPart();
    endFile();
  }
}

/** Waits for a turn, and resolves to the function that ends it. */
const turnIn = (queue: PQueue) =>
  new Promise<() => void>((begin) => {
    queue.add(() => new Promise<void>(begin)).catch(() => {});
  });
