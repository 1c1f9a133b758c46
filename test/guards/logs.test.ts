import { sampleIdentity } from '@family/dev';
import { createLog } from '@family/server';
import { expect, onTestFinished, test } from 'vitest';
import { caller, gcash } from '../support/callers';
import { openSocket } from '../support/live-socket';
import { jobsTried } from '../support/notices';
import { NEW_PIN } from '../support/security';
import { latestCode } from '../support/signing-in';
import { testWorld, throwawayDatabase } from '../support/test-world';
import { indiscreet } from './support/indiscreet-port';

const email = 'zenaida@example.com';
const identity = {
  ...sampleIdentity,
  givenName: 'Zenaida',
  familyName: 'Quisumbing',
  address: { line1: '77 Jacaranda Terrace', city: 'Pocatello', region: 'ID', postalCode: '83201' },
  taxId: '529713846',
};
const { pin, dob, documentNumber, phone, taxId } = identity;
const confirmation = { pin };

/** A server that logs as production does. It is the only one, so every job fails on it. */
async function loggingServer(lines) {
  const database = await throwawayDatabase();
  const world = await testWorld({
    databaseUrl: database.url,
    stoppedAt: new Date('2027-03-10T12:00:00Z'),
    settings: {},
    log: createLog('info', { write: (line) => lines.push(line) }),
    ports: ({ mail, payments, push, verification }) => ({
      mail: indiscreet(mail),
      payments: indiscreet(payments),
      push: indiscreet(push),
      verification: indiscreet(verification),
    }),
  });
  onTestFinished(() => world.close().then(database.drop));
  async function timePasses() {
    for (let turn = 0; turn < 4; turn += 1) {
      await world.outside.clock.moveBy(61_000);
      await world.runDue();
    }
    await jobsTried(world);
  }
  return { url: await world.listen(), timePasses };
}

/** Tries again while a partner is unavailable, as a person would. */
const insisting = (who) =>
  async function call(method, path, body?) {
    const reply = await who.try(method, path, body);
    if (reply.status === 424) return call(method, path, body);
    expect({ path, ...reply }).toMatchObject({ path, status: 200 });
    return reply.body;
  };

test('no log line holds a secret or a personal detail, from signing up to leaving', async () => {
  const lines = [];
  const { url, timePasses } = await loggingServer(lines);
  await insisting(caller(url))('POST', '/v1/sign-in/codes', { email });
  const code = await latestCode(url, email);
  const { token, userId } = await caller(url).post('/v1/sessions', { email, code });
  const call = insisting(caller(url, token));

  await call('PUT', '/v1/sessions/current/push-token', { pushToken: 'ExponentPushToken[zq]' });
  await call('POST', '/v1/consents', await call('GET', '/v1/agreements'));
  const [{ id: accountId }] = (await call('POST', '/v1/identity', identity)).accounts;
  await caller(url).post('/dev/identity', { userId });
  await caller(url).post('/dev/deposits', { accountId, rail: 'ach', amountMinor: 90_00 });
  const card = await call('POST', `/v1/accounts/${accountId}/cards`, { confirmation });
  await call('POST', `/v1/accounts/${accountId}/receiving-details`, { rail: 'sepa' });
  const { id: recipientId } = await call('POST', '/v1/recipients', gcash);
  const quote = await call('POST', '/v1/quotes', { accountId, recipientId, sourceCents: 5_00 });
  await call('POST', '/v1/transfers', { id: crypto.randomUUID(), quoteId: quote.id, confirmation });
  await timePasses();

  const { path } = await call('POST', `/v1/cards/${card.id}/page`, {
    purpose: 'details',
    confirmation,
  });
  const [, cardSession] = path.split('#');
  await call('POST', `/v1/accounts/${accountId}/plastic-cards`, { ...identity, confirmation });
  await timePasses();
  await call('GET', `/v1/accounts/${accountId}/transactions?search=Luzviminda`);
  await caller(url).try('GET', `/v1/${token}`);
  await (
    await openSocket(url, `{"token":${token}`)
  ).closeCode;
  await call('POST', '/v1/me/export', { confirmation });
  const closing = await call('POST', '/v1/me/deletion/quotes', { recipientId });
  await call('POST', '/v1/me/deletion', { quoteId: closing.id, confirmation });
  await call('POST', '/v1/me/pin-reset/codes');
  const resetCode = await latestCode(url, email);
  await call('POST', '/v1/me/pin-reset', { code: resetCode, dob, documentNumber, newPin: NEW_PIN });
  await timePasses();

  // Ids and times are left out, since their digits could spell a PIN by chance.
  const logged = lines.join('').replace(/[\da-f-]{36}|"(time|pid|hostname)":[^,]+/g, '');
  const secrets = [code, resetCode, token, pin, NEW_PIN, cardSession, taxId, 'ExponentPushToken'];
  const details = [
    email,
    dob,
    documentNumber,
    phone,
    'Zenaida',
    'Quisumbing',
    'Jacaranda',
    'Pocatello',
    'Luzviminda',
  ];
  for (const sign of [
    'POST /v1/identity',
    'mail_unavailable',
    'verification_unavailable',
    'A job failed',
  ])
    expect(logged).toContain(sign);
  expect([...secrets, ...details].filter((each) => logged.includes(each))).toEqual([]);
});
