import { once } from 'node:events';
import { connect, type Socket } from 'node:net';
import { createServer } from 'node:tls';
import { generate } from 'selfsigned';

let made: ReturnType<typeof generate> | undefined;

/** A certificate for this machine, signed by itself. */
export async function certificate() {
  made ??= generate([{ name: 'commonName', value: 'localhost' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [
      {
        name: 'subjectAltName',
        altNames: [
          { type: 7, ip: '127.0.0.1' },
          { type: 2, value: 'localhost' },
        ],
      },
    ],
  });
  const { cert, private: key } = await made;
  return { cert, key };
}

/** Puts TLS in front of a plain server on loopback, since the production app and server speak nothing else. */
export async function behindTls(url: string) {
  const sockets = new Set<Socket>();
  const front = createServer(await certificate(), (outer) => {
    const inner = connect({ port: Number(new URL(url).port), host: '127.0.0.1', noDelay: true });
    sockets.add(outer.setNoDelay());
    outer
      .on('error', () => {})
      .on('close', () => {
        sockets.delete(outer);
        inner.destroy();
      })
      .pipe(inner);
    inner.on('error', () => outer.destroy()).pipe(outer);
  });
  await once(front.listen(0, '127.0.0.1'), 'listening');
  const address = front.address();
  if (!address || typeof address === 'string') throw new Error('No port was given');
  return {
    url: `https://127.0.0.1:${address.port}`,
    close() {
      front.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}
