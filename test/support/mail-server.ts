import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A real mail server on loopback. Nobody trusts its certificate, unless `options` give another. */
export async function startMailServer(options = {}) {
  const received = [];
  const server = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    logger: false,
    onData(stream, { envelope, secure, user }, done) {
      const to = envelope.rcptTo.map(({ address }) => address);
      void text(stream).then((raw) => {
        received.push({ from: envelope.mailFrom.address, to, secure, user, raw });
        setImmediate(done);
      });
    },
    ...options,
  });
  // A client that rejects the certificate hangs up, which the server reports as its own error.
  server.on('error', () => {});
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    received,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
