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

const decodeQuotedPrintable = (encoded) =>
  decodeURIComponent(
    encoded
      .replaceAll('=\r\n', '')
      .replaceAll('%', '%25')
      .replace(/=([\dA-F]{2})/g, '%$1'),
  );

/** The subject and body of a received message. A subject outside ASCII stays encoded. */
export function readMail({ raw }) {
  const [folded, ...paragraphs] = raw.split('\r\n\r\n');
  const headers = folded.replace(/\r\n(?=[ \t])/g, '');
  const body = paragraphs.join('\r\n\r\n');
  return {
    subject: /^Subject: (.*)/m.exec(headers)[1],
    text: headers.includes('quoted-printable') ? decodeQuotedPrintable(body) : body,
  };
}
