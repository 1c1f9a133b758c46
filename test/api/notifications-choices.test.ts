import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { startApi } from '../support/api-test';
import { jobsTried, pushesTo, watchNotices } from '../support/notices';
import { signIn } from '../support/signing-in';

const api = await startApi();
const { world, url, person } = api;

const CHOICES = '/v1/me/notification-choices';
const PUSH_TOKEN = '/v1/sessions/current/push-token';

const counts = ({ inApp, pushes, mails }) => ({
  inApp: inApp.length,
  push: pushes.length,
  email: mails.length,
});
const pay = (who, amountMinor = 5_00) => who.receive({ rail: 'ach', amountMinor });

test('everything is on at first, except a mail for each purchase', async () => {
  expect((await (await person()).get(CHOICES)).items).toEqual([
    { topic: 'money', push: true, email: true },
    { topic: 'transfers', push: true, email: true },
    { topic: 'purchases', push: true, email: false },
    { topic: 'family', push: true, email: true },
    { topic: 'identity', push: true, email: true },
  ]);
});

// A deposit's email is its receipt, which is always sent. A held deposit has no receipt.
test.each([
  ['money', ['push'], 'held', { inApp: 1, push: 0, email: 1 }],
  ['money', ['email'], 'held', { inApp: 1, push: 1, email: 0 }],
  ['money', ['push', 'email'], 'held', { inApp: 1, push: 0, email: 0 }],
  ['money', ['push', 'email'], 'completed', { inApp: 1, push: 0, email: 1 }],
  ['transfers', ['push', 'email'], 'completed', { inApp: 1, push: 1, email: 1 }],
])(
  'with %s turned off for %j, a %s deposit is told by %j',
  async (topic, channels, state, expected) => {
    const maria = await person();
    const hers = await watchNotices(api, maria);
    await Promise.all(
      channels.map((channel) => maria.patch(CHOICES, { topic, channel, on: false })),
    );
    await maria.receive({ rail: 'ach', amountMinor: 5_00, state });
    expect(counts(await hers())).toEqual(expected);
  },
);

test('a mail for each purchase can be turned on', async () => {
  const maria = await person({ balanceCents: 50_00 });
  const hers = await watchNotices(api, maria);
  await maria.patch(CHOICES, { topic: 'purchases', channel: 'email', on: true });
  await maria.buy(5_00);

  expect((await hers()).mails).toMatchObject([{ subject: '$5.00 at Corner Market' }]);
  expect((await maria.get(CHOICES)).items).toContainEqual({
    topic: 'purchases',
    push: true,
    email: true,
  });
});

test('security is not a topic that can be turned off', async () => {
  const maria = await person();
  const { body } = await maria.try('PATCH', CHOICES, {
    topic: 'security',
    channel: 'email',
    on: false,
  });
  expect(body.data).toEqual({ code: 'invalid_input', fields: { topic: 'not_a_choice' } });
});

test('a push reaches each signed-in device, and none that has signed out', async () => {
  const maria = await person();
  const tablet = await signIn(url, maria.email);
  const phones = await watchNotices(api, maria);
  await tablet.put(PUSH_TOKEN, { pushToken: 'tablet' });
  await pay(maria, 1_00);
  await jobsTried(world);
  await tablet.delete('/v1/sessions/current');
  await pay(maria, 2_00);

  expect((await phones()).pushes).toMatchObject([
    { title: 'You received $1.00' },
    { title: 'You received $2.00' },
  ]);
  expect(await pushesTo(world, 'tablet')).toMatchObject([{ title: 'You received $1.00' }]);
});

test('a phone that changes hands gets the pushes of its new holder only', async () => {
  const [maria, jose] = [await person(), await person()];
  await jobsTried(world);
  for (const who of [maria, jose]) await who.put(PUSH_TOKEN, { pushToken: 'handed-down' });
  await pay(maria, 1_00);
  await pay(jose, 2_00);
  await jobsTried(world);
  expect(await pushesTo(world, 'handed-down')).toMatchObject([{ title: 'You received $2.00' }]);
});

test('a device that the push service calls gone gets no more pushes', async () => {
  const maria = await person();
  const hers = await watchNotices(api, maria);
  vi.spyOn(world.services.push, 'send').mockResolvedValueOnce(['gone']);
  await pay(maria);
  await jobsTried(world);
  await pay(maria);
  expect(counts(await hers())).toEqual({ inApp: 2, push: 0, email: 2 });
});

test('a device that a later receipt calls gone gets no more pushes', async () => {
  const maria = await person();
  const hers = await watchNotices(api, maria);
  await pay(maria);
  await jobsTried(world);
  vi.spyOn(world.services.push, 'findGone').mockImplementation(async (tickets) => tickets);
  await sql`select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())`.execute(
    world.services.db,
  );
  await jobsTried(world);
  await pay(maria);
  expect(counts(await hers())).toEqual({ inApp: 2, push: 1, email: 2 });
});

test('a notice whose topic is switched off is kept, and does not light the bell', async () => {
  const maria = await person();
  const [{ id }] = (await maria.get('/v1/notifications')).items;
  await maria.post('/v1/notifications/read', { through: String(id) });
  for (const channel of ['push', 'email'])
    await maria.patch(CHOICES, { topic: 'money', channel, on: false });

  await pay(maria);
  expect((await maria.noticeKinds())[0]).toBe('money_arrived');
  expect((await maria.get('/v1/me')).hasUnread).toBe(false);
});
