import { waitFor } from '@testing-library/react-native';
import { startCrashReports } from '../../mobile/src/device/crash-reports';

test('a crash report says where it happened, and nothing about the person', async () => {
  const send = jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response('{}'));
  startCrashReports(
    'https://key@crashes.example/1',
    '1.0.0',
  )(new TypeError('Maria Reyes, 0917 555 4567'));

  await waitFor(() => expect(send).toHaveBeenCalledTimes(1));
  const { body } = send.mock.lastCall[1];
  expect(JSON.parse(body.split('\n').at(-1))).toMatchObject({
    release: '1.0.0',
    exception: { values: [{ type: 'TypeError', stacktrace: { frames: expect.any(Array) } }] },
  });
  expect(body).not.toMatch(/Maria|0917 555/);
});
