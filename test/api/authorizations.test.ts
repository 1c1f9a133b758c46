import { sign } from '@family/dev';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { startApi } from '../support/api-test';
import { patiently } from '../support/live-socket';
import { watchNotices } from '../support/notices';
import { atOnce, story, tally, verdict } from '../support/outcomes';
import {
  authorizationRequest,
  postAuthorization,
  postEvent,
  postWebhook,
  purchaseEvent,
} from '../support/partners';
import { testWorld } from '../support/test-world';

const { world, url, databaseUrl, person, family } = await startApi();

const ask = async (request) => verdict((await postAuthorization(url, request)).body);
const accountLock = ({ accountId }) =>
  sql`select from accounts where id = ${accountId} for no key update`;
const holding = (lock, act) =>
  world.services.db.transaction().execute(async (tx) => {
    await lock.execute(tx);
    return act();
  });

async function impatientServer() {
  const second = await testWorld({
    databaseUrl,
    stoppedAt: new Date('2027-03-10T12:00:00Z'),
    settings: { authorizationDeadlineMs: 100 },
  });
  onTestFinished(() => second.close());
  return second.listen();
}
const undecided = { status: 503, body: { code: 'undecided' } };
const timedOut = { declined: { reason: 'network', amountCents: 40_00 } };

test('a decline gives its first reason of frozen, limit and balance, and its row says which', async () => {
  const { nanay } = await family({ monthlyLimitCents: 600_00 });
  expect(verdict(await nanay.buy(500_01))).toBe('balance');
  expect(verdict(await nanay.buy(600_01))).toBe('limit');
  await nanay.post(`/v1/cards/${nanay.cardId}/freeze`);
  expect(verdict(await nanay.buy(600_02))).toBe('frozen');

  expect(await nanay.activity()).toMatchObject([
    { amountCents: -600_02, state: 'declined', declineReason: 'frozen' },
    { amountCents: -600_01, state: 'declined', declineReason: 'limit' },
    { amountCents: -500_01, state: 'declined', declineReason: 'balance' },
  ]);
  expect(await nanay.balance()).toBe(500_00);
  expect((await nanay.spending()).spentCents).toBe(0);
});

test('an approved request, repeated at once or after a freeze, is approved and held once', async () => {
  const { nanay } = await family();
  const request = authorizationRequest(nanay, 150_00);
  expect(new Set(await atOnce(6, () => ask(request)))).toEqual(new Set(['approved']));
  await nanay.post(`/v1/cards/${nanay.cardId}/freeze`);
  expect(await ask(request)).toBe('approved');
  expect(await story(nanay)).toEqual([['card', -150_00, 'pending']]);
});

test('a declined request stays declined after money arrives', async () => {
  const maria = await person();
  const request = authorizationRequest(maria, 5_00);
  expect(await ask(request)).toBe('balance');
  await maria.receive({ rail: 'ach', amountMinor: 50_00 });
  expect(await ask(request)).toBe('balance');
  expect(await maria.activity('?type=card')).toHaveLength(1);
});

test('increments that arrive together grow one row, as far as the limit', async () => {
  const { nanay } = await family();
  await atOnce(6, () => ask(authorizationRequest(nanay, 40_00, { purchaseId: 'hotel' })));
  expect(await story(nanay)).toEqual([
    ['card', -200_00, 'pending'],
    ['card', -40_00, 'declined'],
  ]);
});

test('a request that is unsigned, altered or empty is refused', async () => {
  const { nanay } = await family();
  const { headers, body } = sign(authorizationRequest(nanay, 40_00));
  const forgeries = [
    { headers: { 'content-type': 'application/json' }, body },
    { headers, body: body.toString().replaceAll(':4000', ':9000') },
    { headers },
  ];
  const replies = await Promise.all(
    forgeries.map((forged) => postWebhook(url, forged, 'authorizations')),
  );
  expect(tally(replies)).toEqual({ bad_signature: 3 });
  expect(await nanay.activity()).toEqual([]);
});

test("an unknown card is declined, and so is adding to another card's purchase", async () => {
  const { maria, nanay } = await family();
  const { purchaseId } = await maria.buy(40_00);
  expect(await ask(authorizationRequest({ cardId: 'unknown' }, 5_00))).toBe('frozen');
  expect(await ask(authorizationRequest(nanay, 5_00, { purchaseId }))).toBe('network');
  expect(await maria.balance()).toBe(460_00);
});

test('a check of the card for no amount is approved, and leaves no row', async () => {
  const { nanay } = await family();
  expect(verdict(await nanay.buy(0))).toBe('approved');
  expect(await nanay.activity()).toEqual([]);
});

test('a request for less than nothing is declined, and adds no money', async () => {
  const { nanay } = await family();
  expect(await ask(authorizationRequest(nanay, -40_00))).toBe('network');
  expect(await nanay.balance()).toBe(500_00);
});

test("whatever a merchant's name carries is cleaned", async () => {
  const { nanay } = await family();
  const merchant = '\u202EPanaderi\u0301a\u0000\r\nMuñoz\uD83D';
  expect(verdict(await nanay.buy(5_00, { merchant }))).toBe('approved');
  expect(await nanay.activity()).toMatchObject([{ counterparty: 'Panadería Muñoz' }]);
});

test('a request fails while its account stays locked, and costs nothing once the issuer declines it', async () => {
  const [{ nanay }, server] = [await family(), await impatientServer()];
  const request = authorizationRequest(nanay, 40_00);
  expect(await holding(accountLock(nanay), () => postAuthorization(server, request))).toEqual(
    undecided,
  );

  await postEvent(url, purchaseEvent(request, timedOut));
  expect(await nanay.balance()).toBe(500_00);
  expect((await nanay.spending()).spentCents).toBe(0);
});

test("a hold that commits after its deadline is released by the issuer's event", async () => {
  const [{ nanay }, server] = [await family(), await impatientServer()];
  const request = authorizationRequest(nanay, 40_00);
  const noWrites = sql`lock table purchases in share mode`;
  expect(await holding(noWrites, () => postAuthorization(server, request))).toEqual(undecided);
  await expect.poll(nanay.balance, patiently).toBe(460_00);

  await postEvent(url, purchaseEvent(request, timedOut));
  expect(await nanay.balance()).toBe(500_00);
});

test('a request that arrives after the issuer gave up on it holds nothing', async () => {
  const { nanay } = await family();
  const request = authorizationRequest(nanay, 40_00);
  await postEvent(url, purchaseEvent(request, timedOut));
  await ask(request);
  expect(await nanay.activity()).toMatchObject([{ state: 'declined', declineReason: 'network' }]);
  expect(await nanay.balance()).toBe(500_00);
});

test('a locked account holds up no other, and is decided once it is free', async () => {
  const [maria, jose] = [
    await person({ balanceCents: 50_00 }),
    await person({ balanceCents: 50_00 }),
  ];
  const { hers } = await holding(accountLock(maria), async () => {
    const waiting = ask(authorizationRequest(maria, 5_00));
    expect(await ask(authorizationRequest(jose, 5_00))).toBe('approved');
    expect(await maria.balance()).toBe(50_00);
    return { hers: waiting };
  });
  expect(await hers).toBe('approved');
});

test('a request that cannot be stored fails alone', async () => {
  const maria = await person({ balanceCents: 50_00 });
  const replies = await atOnce(12, (index) =>
    postAuthorization(
      url,
      authorizationRequest(maria, 1_00, index === 6 ? { requestId: 'a\u0000b' } : {}),
    ),
  );
  expect(tally(replies)).toEqual({ ok: 11, undecided: 1 });
  expect(await maria.balance()).toBe(39_00);
  expect(world.errors.splice(0)).toEqual([expect.stringContaining('Could not decide a purchase')]);
});

test('purchases that are decided together are each pushed once', async () => {
  const maria = await person({ balanceCents: 500_00 });
  const told = await watchNotices({ world, url }, maria);

  await atOnce(120, (index) =>
    ask(authorizationRequest(maria, 1_00, { merchant: `Stall ${index}` })),
  );
  await world.runDue();
  await world.runDue();

  const { pushes } = await told();
  expect(pushes).toHaveLength(120);
  expect(new Set(pushes.map((push) => JSON.stringify(push).match(/Stall \d+/)[0])).size).toBe(120);
});
