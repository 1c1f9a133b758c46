import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { caller } from './callers';
import { patiently } from './live-socket';

export const newEmail = () => `new-${randomUUID().slice(0, 13)}@example.com`;

/** Newest first. */
export const inbox = (url, email) => caller(url).get(`/dev/mail?to=${encodeURIComponent(email)}`);

const subjects = async (url, email) => (await inbox(url, email)).map(({ subject }) => subject);

export const latestCode = async (url, email) =>
  /code is (\d{6})/.exec((await subjects(url, email)).join('\n'))[1];

/** Asks for a code, and reads it from the mail. */
export async function mailedCode(url, email) {
  await caller(url).post('/v1/sign-in/codes', { email });
  return latestCode(url, email);
}

/** A new session, as on another device. */
export async function signIn(url, email = newEmail(), deviceName?) {
  const session = await caller(url).post('/v1/sessions', {
    email,
    deviceName,
    code: await mailedCode(url, email),
  });
  return { ...session, email, ...caller(url, session.token) };
}

/** Waits for a mail that goes through the job queue. */
export const expectMail = (url, { email }, subject) =>
  expect.poll(() => subjects(url, email), patiently).toContain(subject);
