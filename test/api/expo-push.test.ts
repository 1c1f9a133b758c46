import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { createGunzip } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';

// The SDK reads EXPO_BASE_URL once, on import, and test files share their imports. So each call is
// made in a process of its own, where the only address that the SDK has ever seen is the fake's.
const adapter = new URL('../../server/src/adapters/expo-push.ts', import.meta.url);
const script = `
  import { expoPush } from ${JSON.stringify(adapter)};
  const [method, given] = JSON.parse(process.argv[1]);
  console.log(JSON.stringify(await expoPush('an-access-token')[method](given)));`;

/** A fake of Expo's push service on loopback, and the adapter pointed at it. */
async function pushService(answer, status = 200) {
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
  onTestFinished(() => new Promise((resolve) => server.close(resolve)));

  async function call(method, given) {
    const { stdout } = await promisify(execFile)(
      process.execPath,
      ['--import=tsx', '--input-type=module', '--eval', script, JSON.stringify([method, given])],
      { env: { ...process.env, EXPO_BASE_URL: `http://127.0.0.1:${server.address().port}` } },
    );
    return JSON.parse(stdout);
  }
  return { received, call };
}

const shown = {
  title: 'Niño has your money',
  body: 'Your transfer to Niño was delivered.',
  data: { path: '/transfers/1', accountId: null },
};
const message = (device) => ({ token: `ExponentPushToken[${device}]`, ...shown });
const failure = (error) => ({ status: 'error', message: error, details: { error } });

test('each message goes with the access token, and comes back as a ticket, gone or refused', async () => {
  const { received, call } = await pushService(() => ({
    data: [
      { status: 'ok', id: 'ticket-a' },
      failure('DeviceNotRegistered'),
      failure('MessageTooBig'),
    ],
  }));

  expect(await call('send', ['a', 'b', 'c'].map(message))).toEqual([
    { ticket: 'ticket-a' },
    'gone',
    'refused',
  ]);
  expect(received).toMatchObject([
    { path: '/--/api/v2/push/send', authorization: 'Bearer an-access-token' },
  ]);
  expect(received[0].body[0]).toEqual({
    to: 'ExponentPushToken[a]',
    sound: 'default',
    priority: 'high',
    ...shown,
  });
});

test('150 messages go as 100 and 50, and their tickets keep their order', async () => {
  const { received, call } = await pushService((chunk) => ({
    data: chunk.map(({ to }) => ({ status: 'ok', id: to })),
  }));
  const messages = Array.from({ length: 150 }, (_, index) => message(index));

  expect(await call('send', messages)).toEqual(messages.map(({ token }) => ({ ticket: token })));
  expect(received.map(({ body }) => body.length).toSorted((a, b) => b - a)).toEqual([100, 50]);
});

test('of the receipts, only those of unregistered devices count as gone', async () => {
  const { received, call } = await pushService(() => ({
    data: {
      fine: { status: 'ok' },
      gone: failure('DeviceNotRegistered'),
      busy: failure('MessageRateExceeded'),
    },
  }));
  const ids = ['fine', 'gone', 'busy', 'not-ready'];

  expect(await call('findGone', ids)).toEqual(['gone']);
  expect(received).toMatchObject([{ path: '/--/api/v2/push/getReceipts', body: { ids } }]);
});

test('sending fails when the service does, so that the job is tried again', async () => {
  const { call } = await pushService(
    () => ({ errors: [{ code: 'UNAVAILABLE', message: 'Down for repairs' }] }),
    503,
  );
  await expect(call('send', [message('a')])).rejects.toThrow('Down for repairs');
});
