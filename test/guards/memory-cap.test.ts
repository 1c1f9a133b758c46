import { sampleIdentity } from '@family/dev';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { afterAll, afterEach, expect, onTestFinished, test } from 'vitest';
import { caller, person } from '../support/callers';
import { openSocket, patiently } from '../support/live-socket';
import { atOnce, inTurn, outcome, tally } from '../support/outcomes';
import { signIn } from '../support/signing-in';
import { throwawayDatabase } from '../support/test-world';

const database = await throwawayDatabase();
const server = fork(new URL('support/server-process.ts', import.meta.url), [database.url], {
  execArgv: ['--import=tsx', '--max-old-space-size=320'],
});
const [url] = await Promise.race([once(server, 'message'), once(server, 'exit')]);

afterEach(async () => expect(await caller(url).get('/health')).toEqual({ ready: true }));
afterAll(async () => {
  server.kill();
  await database.drop();
});

const photo = '/9j/'.padEnd(2_000_000, 'A');
const largest = {
  ...sampleIdentity,
  documentType: 'national_id',
  frontPhoto: photo,
  backPhoto: photo,
  selfie: photo,
};
const largestBody = Buffer.from(JSON.stringify(largest));

/** Has each of these people send all of the largest submission but its last byte. */
function stallUploads(people) {
  const replies = [];
  const uploads = people.map(({ token }) => {
    const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
    const upload = request(`${url}/v1/identity`, { method: 'POST', headers }, (response) => {
      void json(response).then((body) => replies.push({ status: response.statusCode, body }));
    });
    upload.on('error', () => {}).write(largestBody.subarray(0, -1));
    onTestFinished(() => void upload.destroy());
    return upload;
  });
  return {
    outcomes: () => tally(replies),
    finish: () => uploads.forEach((upload) => upload.end(largestBody.subarray(-1))),
    abandon: () => uploads.forEach((upload) => upload.destroy()),
  };
}

test('photos from callers without a session are refused before they are read', async () => {
  const uploads = stallUploads(Array.from({ length: 80 }, () => ({ token: 'a guess' })));
  await expect.poll(uploads.outcomes, patiently).toEqual({ session_expired: 80 });
});

test('a server takes sixteen of the largest submissions at once, and turns the rest away', async () => {
  const uploads = stallUploads(await atOnce(40, () => signIn(url)));
  await expect.poll(uploads.outcomes, patiently).toEqual({ too_many_requests: 24 });
  uploads.finish();
  await expect.poll(uploads.outcomes, patiently).toEqual({ too_many_requests: 24, ok: 16 });
});

test('stalled uploads that fill the server do not keep an applicant out', async () => {
  const uploads = stallUploads(await atOnce(17, () => signIn(url)));
  await expect.poll(uploads.outcomes, patiently).toEqual({ too_many_requests: 1 });

  const applicant = await signIn(url);
  expect(
    outcome(await applicant.try('POST', '/v1/identity', { ...sampleIdentity, selfie: photo })),
  ).toBe('ok');
  await expect.poll(uploads.outcomes, patiently).toEqual({ too_many_requests: 2 });
});

test('one person gets two of those places, and hanging up frees them', async () => {
  const applicant = await signIn(url);
  const uploads = stallUploads(Array(5).fill(applicant));
  await expect.poll(uploads.outcomes, patiently).toEqual({ too_many_requests: 3 });
  uploads.abandon();
  await expect
    .poll(async () => outcome(await applicant.try('POST', '/v1/identity', largest)), patiently)
    .toBe('ok');
});

test('sockets that send megabytes are dropped', async () => {
  const message = Buffer.alloc(8_000_000);
  const closeCodes = await atOnce(50, async () => (await openSocket(url, message)).closeCode);
  expect(closeCodes.filter((code) => code !== 1006 && code !== 1009)).toEqual([]);
});

const flood = async (who, path, each) =>
  tally((await atOnce(10, () => inTurn(each, () => who.try('GET', path)))).flat());

test('a flood gets 1,200 answers for a person, and 600 for an address', async () => {
  const maria = await person(url);
  await maria.post('/dev/clock', { advanceSeconds: 60 });
  expect(await flood(maria, '/v1/cases', 125)).toEqual({ ok: 1_200, too_many_requests: 50 });
  expect(await flood(caller(url), '/v1/terms', 65)).toEqual({ ok: 600, too_many_requests: 50 });
});
