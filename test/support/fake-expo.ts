import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { createGunzip } from 'node:zlib';

/** Gives every message a ticket, and has no receipts yet. */
const acceptAll = (body) => ({
  data: Array.isArray(body) ? body.map(() => ({ status: 'ok', id: randomUUID() })) : {},
});

/** Expo's push service on loopback. `answer` makes the reply from the request's body. */
export async function startFakeExpo(answer = acceptAll, status = 200) {
  const received = [];
  const server = createServer((request, response) => {
    const { url: path, headers } = request;
    const plain = headers['content-encoding'] === 'gzip' ? request.pipe(createGunzip()) : request;
    void json(plain).then((body) => {
      received.push({ path, authorization: headers.authorization, body });
      response.writeHead(status, { connection: 'close' }).end(JSON.stringify(answer(body)));
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    received,
    messagesTo: (token) => received.flatMap(({ body }) => body).filter(({ to }) => to === token),
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}

// The SDK reads EXPO_BASE_URL once, on import, and test files share their imports. So each call is
// made in a process of its own, where the only address that the SDK has ever seen is the fake's.
const adapter = new URL('../../server/src/adapters/expo-push.ts', import.meta.url);
const script = `
  import { pino } from 'pino';
  import { expoPush } from ${JSON.stringify(adapter)};
  const [method, given] = JSON.parse(process.argv[1]);
  const lines = [];
  const log = pino({ base: null, timestamp: false }, { write: (line) => lines.push(JSON.parse(line)) });
  const result = await expoPush(log, 'an-access-token')[method](given);
  console.log(JSON.stringify({ result, lines }));`;

/** The real adapter, pointed at the fake, and the lines that it has logged. */
export function expoPushAt(url) {
  const logged = [];
  const call = (method) => async (given) => {
    const { stdout } = await promisify(execFile)(
      process.execPath,
      ['--import=tsx', '--input-type=module', '--eval', script, JSON.stringify([method, given])],
      { env: { ...process.env, EXPO_BASE_URL: new URL(url).origin } },
    );
    const { result, lines } = JSON.parse(stdout);
    logged.push(...lines);
    return result;
  };
  return { push: { send: call('send'), findGone: call('findGone') }, logged };
}
