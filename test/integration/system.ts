import { randomUUID } from 'node:crypto';
import { createLog, gridPartner, readEnvironment } from '@family/server';
import { serverOptionsFrom } from '../../server/src/production/server-options';
import { confirmation, peopleOnGrid } from '../partners/grid/people';
import { serveOnGrid } from '../partners/grid/server-on-grid';
import { checkLithicAfterEach } from '../partners/lithic/lithic-test';
import { startDeployment } from '../production/start-deployment';
import { caller } from '../support/callers';
import { expoPushAt } from '../support/fake-expo';
import { readMail } from '../support/mail-server';
import { jobsTried } from '../support/notices';

/**
 * The server with production's settings and adapters, among fakes of its partners and a real mail
 * server. It runs in the test's process, so that `advance` can move its clock and run due work.
 */
export async function startSystem() {
  const { settings, ca, grid, lithic, expo, mail, run } = await startDeployment({ migrated: true });
  const SMTP_URL = `${settings.SMTP_URL}?tls.ca=${encodeURIComponent(ca)}`;
  const surroundings = serverOptionsFrom(
    readEnvironment({ ...settings, SMTP_URL }),
    createLog('error'),
  );
  // Production caches Grid's prices for half a minute, and tests change them sooner.
  const { bankRails, rates } = gridPartner({ ...grid.settings, cacheSeconds: 0 });
  Object.assign(surroundings.ports, { rates });
  for (const call of ['getCorridor', 'findObstacle', 'checkBank'])
    surroundings.ports.payments[call] = bankRails[call];
  surroundings.ports.push = expoPushAt(expo.url).push;
  const { url, webhookUrl, services, now, advance, reconcile } = await serveOnGrid(
    grid,
    surroundings,
    Date.now,
  );
  lithic.webhooks.sendTo(url);
  lithic.useClock(now);
  checkLithicAfterEach(lithic);

  const receivedBy = (email) => mail.filter(({ to }) => to.includes(email)).map(readMail);

  /** Oldest first, once all queued mail has been sent. */
  async function mailTo({ email }) {
    await jobsTried({ services });
    return receivedBy(email);
  }

  async function signIn(email) {
    await caller(url).post('/v1/sign-in/codes', { email });
    const code = receivedBy(email)
      .findLast(({ subject }) => subject.startsWith('Your sign-in code'))
      .subject.slice(-6);
    const session = await caller(url).post('/v1/sessions', { email, code });
    return { ...session, ...caller(url, session.token) };
  }

  /** Registers a push token. Its result reads what Expo has received for it, once the queue is empty. */
  async function enablePush(device) {
    const pushToken = `ExponentPushToken[${randomUUID()}]`;
    await jobsTried({ services });
    await device.put('/v1/sessions/current/push-token', { pushToken });
    return async () => {
      await jobsTried({ services });
      return expo.messagesTo(pushToken);
    };
  }

  async function orderCard(who) {
    const { id } = await who.post(`/v1/accounts/${who.accountId}/cards`, { confirmation });
    await advance();
    const atLithic = lithic.cardFor(id);
    return {
      id,
      atLithic,
      swipe: (amountCents, more?) => lithic.swipe({ card: atLithic.token, amountCents, ...more }),
    };
  }

  const people = peopleOnGrid(grid, url, signIn);

  /** An approved owner, whose balance came by ACH. */
  async function personWith(balanceCents) {
    const who = await people.person();
    await who.receive({ amountMinor: balanceCents });
    await advance();
    return who;
  }

  return {
    ...people,
    grid,
    lithic,
    anyone: caller(url),
    advance,
    reconcile,
    services,
    webhookUrl,
    signIn,
    personWith,
    orderCard,
    mailTo,
    subjectsTo: async (who) => (await mailTo(who)).map(({ subject }) => subject),
    enablePush,
    /** Runs the operator's tool as a process, and gives `{ code, output }`. */
    ops: (...args) => run('ops', args, settings).ended,
  };
}
