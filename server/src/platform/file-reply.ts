import { Readable } from 'node:stream';

interface Download {
  name: string;
  type: string;
  content: AsyncIterable<string | Buffer>;
}

/** The reply of a route that returns a file. It is streamed, so it uses little memory. */
export const fileReply = ({ name, type, content }: Download) => ({
  headers: { 'content-type': type, 'content-disposition': `attachment; filename="${name}"` },
  body: Readable.toWeb(Readable.from(content, { objectMode: false })),
});
