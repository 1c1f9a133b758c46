import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import PQueue from 'p-queue';

interface Download {
  name: string;
  type: string;
  content: AsyncIterable<string | Buffer>;
}

const FILES_AT_ONCE_PER_USER = 2;
/** After this long a file stops counting, so that a stalled download does not hold up the next. */
const TURN_MS = 60_000;

const filesByUser = new Map<string, PQueue>();
const parts = new PQueue({ concurrency: 2 });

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
  const endTurn = await turnOf(userId);
  const file = content[Symbol.asyncIterator]();
  const nextPart = () => parts.add(() => nextTurn().then(() => file.next()));
  try {
    for (let part = await nextPart(); !part.done; part = await nextPart()) yield part.value;
  } finally {
    endTurn();
    await file.return?.();
  }
}

/** Resolves, once the person may have another file written, to the function that ends that turn. */
function turnOf(userId: string) {
  const files =
    filesByUser.get(userId) ??
    new PQueue({ concurrency: FILES_AT_ONCE_PER_USER }).on('idle', () =>
      filesByUser.delete(userId),
    );
  filesByUser.set(userId, files);
  return new Promise<() => void>((begin) => {
    files.add(() => new Promise<void>(begin), { timeout: TURN_MS }).catch(() => {});
  });
}
