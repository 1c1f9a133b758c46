import { randomUUID } from 'node:crypto';
import { sampleIdentity, sign } from '@family/dev';
import { expect, test } from 'vitest';
import { startApi } from '../support/api-test';
import { atOnce, movements, outcome, tally } from '../support/outcomes';
import {
  authorizationRequest,
  depositEvent,
  keptEvent,
  postEvent,
  postWebhook,
} from '../support/partners';
import { signIn } from '../support/signing-in';

const { world, url, person } = await startApi();

test.each([
  ['one event id', () => 'repeated'],
  ['ten event ids', () => randomUUID()],
])('a deposit reported ten times at once under %s is credited once', async (_how, eventId) => {
  const maria = await person();
  const event = depositEvent(maria);
  expect(tally(await atOnce(10, () => postEvent(url, event, eventId())))).toEqual({ ok: 10 });
  expect(await movements(maria)).toEqual([['receive', 100_00]]);
});

test.each(['123', '132', '213', '231', '312', '321'])(
  'in the order %s, the last revision decides',
  async (order) => {
    const maria = await person();
    const stories = [
      { event: depositEvent(maria), states: ['pending', 'completed', 'reversed'] },
      {
        event: depositEvent(maria, { originalMinor: 7_00 }),
        states: ['completed', 'reversed', 'completed'],
      },
    ];
    for (const { event, states } of stories) {
      for (const revision of order.split('').map(Number)) {
        await postEvent(url, { ...event, revision, state: states[revision - 1] });
      }
    }
    expect(await maria.balance()).toBe(7_00);
  },
);

test('a corrected amount posts only the difference', async () => {
  const maria = await person();
  const event = depositEvent(maria);
  await postEvent(url, event);
  await postEvent(url, { ...event, revision: 2, originalMinor: 97_50 });
  expect(await movements(maria)).toEqual([
    ['reversal', -2_50],
    ['receive', 100_00],
  ]);
});

test.each(['payments', 'verification'])(
  'the %s webhook refuses what is unsigned, altered or empty',
  async (source) => {
    const maria = await person();
    const { headers, body } = sign({ id: randomUUID(), event: depositEvent(maria) });
    const forgeries = [
      { headers: { 'content-type': 'application/json' }, body },
      { headers, body: body.toString().replaceAll(':10000', ':90000') },
      { headers },
    ];
    const replies = await Promise.all(forgeries.map((forged) => postWebhook(url, forged, source)));
    expect(tally(replies)).toEqual({ bad_signature: 3 });
    expect(await maria.activity()).toEqual([]);
  },
);

test.each([
  ['payments', 150_00, (who) => ({ id: randomUUID(), event: depositEvent(who) })],
  ['verification', 150_00, (who) => ({ id: randomUUID(), event: depositEvent(who) })],
  ['authorizations', 45_00, (who) => authorizationRequest(who, 5_00)],
])(
  'the %s webhook takes 256 KiB, and not a byte more',
  async (source, balanceCents, messageFor) => {
    const maria = await person({ balanceCents: 50_00 });
    // Injected, because over a socket the server's hanging up can overtake its refusal.
    function post(bytes) {
      const message = { ...messageFor(maria), padding: '' };
      message.padding = 'x'.repeat(bytes - JSON.stringify(message).length);
      return world.http.inject({ method: 'POST', url: `/webhooks/${source}`, ...sign(message) });
    }
    expect((await post(256 * 1024 + 1)).json().code).toBe('too_large');
    expect((await post(256 * 1024)).statusCode).toBe(200);
    expect(await maria.balance()).toBe(balanceCents);
  },
);

test('whatever text a signed event carries is cleaned, and the money arrives', async () => {
  const maria = await person();
  const event = depositEvent(maria, {
    sender: '\u202EPanaderi\u0301a\u0000\r\nMuñoz\uD83D',
    memo: 'x'.repeat(20_000),
  });
  expect(outcome(await postEvent(url, event, 'dirty\u0000id'))).toBe('ok');

  const [{ id }] = await maria.activity();
  expect(await maria.get(`/v1/transactions/${id}`)).toMatchObject({
    amountCents: 100_00,
    counterparty: 'Panadería Muñoz',
    deposit: { memo: 'x'.repeat(200) },
  });
});

test('a name padded to a fixed width is not cut away with its padding', async () => {
  const maria = await person();
  await postEvent(url, depositEvent(maria, { sender: 'Harbor Clinic'.padStart(250) }));
  expect(await maria.activity()).toMatchObject([{ counterparty: 'Harbor Clinic' }]);
});

test('a deposit that outruns its account is kept, and credited once the account exists', async () => {
  const lola = await signIn(url);
  expect(outcome(await postEvent(url, depositEvent(lola)))).toBe('ok');
  const { accounts } = await lola.post('/v1/identity', sampleIdentity);
  await world.advance(60);
  expect((await lola.get(`/v1/accounts/${accounts[0].id}`)).balanceCents).toBe(100_00);
});

test('a failure reported after delivery is kept for an operator, and only a return refunds', async () => {
  const maria = await person({ balanceCents: 50_00 });
  const { id } = await maria.send({ sourceCents: 10_00 });
  await world.advance(15);
  await postEvent(url, { type: 'payout.failed', transferId: id }, 'late-failure');
  expect(await maria.balance()).toBe(38_01);
  expect(await keptEvent(world, 'late-failure')).toMatchObject({ appliedAt: null });

  await postEvent(url, { type: 'payout.returned', transferId: id });
  expect(await maria.balance()).toBe(50_00);
});

test('an event that never matches is tried 32 times, and then logged for an operator', async () => {
  await postEvent(url, { type: 'payout.completed', transferId: 'not-one-of-ours' }, 'stray');
  for (let hour = 0; hour < 33; hour += 1) {
    await world.outside.clock.moveBy(3_600_000);
    await world.runDue();
  }
  expect(await keptEvent(world, 'stray')).toMatchObject({
    attempts: 32,
    appliedAt: null,
    dueAt: null,
  });
  const logged = world.errors.splice(0).map((line) => JSON.parse(line));
  expect(logged.filter(({ eventId }) => eventId === 'payments:stray')).toHaveLength(1);
  expect(new Set(logged.map(({ msg }) => msg))).toEqual(
    new Set(['An event matches nothing, and needs an operator']),
  );
});
