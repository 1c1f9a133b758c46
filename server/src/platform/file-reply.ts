import { Readable } from 'node:stream';

interface Download {
  name: string;
  type: string;
  content: AsyncIterable<string | Buffer>;
}

/** The reply of a file route. It is sent as it is made, so its size costs no memory. */
export const fileReply = ({ name, type, content }: Download) => ({
  headers: { 'content-type': type, 'content-disposition': `attachment; filename="${name}"` },
  body: Readable.toWeb(Readable.from(content, { objectMode: false })),
});
