import { expect, onTestFinished, test } from 'vitest';
import { expoPushAt, startFakeExpo } from '../support/fake-expo';

async function pushService(answer, status?) {
  const { url, received, close } = await startFakeExpo(answer, status);
  onTestFinished(close);
  return { received, ...expoPushAt(url) };
}

const shown = {
  title: 'Niño has your money',
  body: 'Your transfer to Niño was delivered.',
  data: { path: '/transfers/1', accountId: null },
};
const message = (device) => ({ token: `ExponentPushToken[${device}]`, ...shown });
const failure = (error) => ({
  status: 'error',
  message: `${error} for ExponentPushToken[c]`,
  details: { error },
});
const warning = (code) => ({ level: 40, code, msg: 'Expo did not deliver a push' });

test('each message goes with the access token, and comes back as a ticket, gone or refused', async () => {
  const { received, push, logged } = await pushService(() => ({
    data: [
      { status: 'ok', id: 'ticket-a' },
      failure('DeviceNotRegistered'),
      failure('MessageTooBig'),
    ],
  }));

  expect(await push.send(['a', 'b', 'c'].map(message))).toEqual([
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
  expect(logged).toEqual([warning('MessageTooBig')]);
});

test('150 messages go as 100 and 50, and their tickets keep their order', async () => {
  const { received, push } = await pushService((chunk) => ({
    data: chunk.map(({ to }) => ({ status: 'ok', id: to })),
  }));
  const messages = Array.from({ length: 150 }, (_, index) => message(index));

  expect(await push.send(messages)).toEqual(messages.map(({ token }) => ({ ticket: token })));
  expect(received.map(({ body }) => body.length).toSorted((a, b) => b - a)).toEqual([100, 50]);
});

test('of the receipts, only those of unregistered devices count as gone', async () => {
  const { received, push, logged } = await pushService(() => ({
    data: {
      fine: { status: 'ok' },
      gone: failure('DeviceNotRegistered'),
      busy: failure('MessageRateExceeded'),
    },
  }));
  const ids = ['fine', 'gone', 'busy', 'not-ready'];

  expect(await push.findGone(ids)).toEqual(['gone']);
  expect(received).toMatchObject([{ path: '/--/api/v2/push/getReceipts', body: { ids } }]);
  expect(logged).toEqual([warning('MessageRateExceeded')]);
});

test('sending fails when the service does, so that the job is tried again', async () => {
  const { push } = await pushService(
    () => ({ errors: [{ code: 'UNAVAILABLE', message: 'Down for repairs' }] }),
    503,
  );
  await expect(push.send([message('a')])).rejects.toThrow('Down for repairs');
});
