import { audit } from '@family/server';
import { afterAll, afterEach, expect, test } from 'vitest';
import { actingAs } from '../support/callers';
import { detailsInDump } from '../support/database-rows';
import { rowsOf, statementOf } from '../support/documents';
import { stateOf } from '../support/leaving';
import { byId, outcome } from '../support/outcomes';
import { partnerFaults } from '../support/partner-faults';
import { cashOf } from '../support/partners';
import { plansOf, sendPlan } from '../support/plans';
import { tryPin } from '../support/security';
import { testWorld } from '../support/test-world';
import { recordingOf, releasedDatabase } from './released-database';

// Today's server opens a database that the first release made. The tests run in order: the last
// ones move the clock on.

const recording = recordingOf('format-1');
const database = await releasedDatabase('format-1');
const world = await testWorld({
  databaseUrl: database.url,
  stoppedAt: new Date(recording.stoppedAt),
});
const url = await world.listen();

const people = Object.fromEntries(
  Object.entries(recording.people).map(([name, who]) => [name, actingAs(url, who)]),
);
const { maria, nanay, kuya, rosa, abuela, lito } = people;

afterEach(async () => expect([...world.errors, ...(await audit(world.services.db))]).toEqual([]));
afterAll(async () => {
  await world.close();
  await database.drop();
});

const cents = (list) => list.map(({ amountCents }) => amountCents);
const accountOf = ({ accountId }) => `/v1/accounts/${accountId}`;
const activityOf = async (who, query = '') =>
  (await who.get(`${accountOf(who)}/transactions?${query}`)).items;

/** The order of members and of limit requests is not promised. */
const comparable = (path, reply) =>
  /(members|limit-requests)$/.test(path) ? byId(reply.items) : reply;

test.for(['maria', 'nanay', 'kuya', 'lito'])(
  "%s's session is told everything that the release told it",
  async (name) => {
    const who = people[name];
    for (const [path, before] of Object.entries(who.replies))
      expect
        .soft(comparable(path, await who.get(path)), path)
        .toMatchObject(comparable(path, before));
  },
);

test.for(['maria', 'lito'])("%s's statements are the same, with two more columns", async (name) => {
  const who = people[name];
  expect(Object.keys(who.statements)).toEqual(['2027-02', '2027-01']);
  for (const [month, before] of Object.entries(who.statements))
    expect(rowsOf(await statementOf(url, who, month, 'csv'))).toEqual(
      rowsOf({ bytes: before }).map((row) => ({
        ...row,
        'Your name for the payer': '',
        "Sender's reference": row.Type.startsWith('Received') ? row.Note : '',
      })),
    );
});

test('what the release stored in the clear is now encrypted', async () => {
  const { items: details } = await maria.get(`${accountOf(maria)}/receiving-details`);
  expect(
    await detailsInDump(world, [...details, ...(await maria.get('/v1/recipients')).items]),
  ).toEqual([]);
});

test('purchases that changed keep their balances, and Activity now agrees with each statement', async () => {
  expect(await rosa.get(accountOf(rosa))).toMatchObject(rosa.replies[accountOf(rosa)]);
  const midnight = '2027-02-01T08:00:00Z';
  for (const [month, query, purchases] of [
    ['2027-01', `before=${midnight}`, [-12_00, -50_00, -300_00]],
    ['2027-02', `from=${midnight}`, [-10_00, 80_00, -117_20]],
  ]) {
    const lines = rowsOf(await statementOf(url, rosa, month, 'csv')).slice(1, -1);
    const rows = (await activityOf(rosa, query)).toReversed();

    expect(cents(rows.filter(({ type }) => type === 'card'))).toEqual(purchases);
    expect(lines.map((line) => Number(line.Amount.replace('.', '')))).toEqual(cents(rows));
    expect(lines.at(-1).Balance).toBe(rowsOf({ bytes: rosa.statements[month] }).at(-1).Balance);
  }
});

test('a credit that the release gave is linked to its purchase, and frees the limit', async () => {
  expect(await activityOf(abuela)).toMatchObject([
    { amountCents: 117_20, original: { counterparty: 'Stranger' } },
    { amountCents: -117_20, undone: { how: 'refunded' } },
  ]);
  expect((await abuela.get(accountOf(abuela))).spending.spentCents).toBe(0);
  expect(await abuela.get('/v1/cases')).toMatchObject(abuela.replies['/v1/cases']);
});

test('old rows are found by name, note, wallet and reference', async () => {
  const [{ id, reference }] = await activityOf(maria, 'search=matricula&type=send');
  for (const words of ['luzviminda', 'gcash', reference])
    expect((await activityOf(maria, `search=${words}`)).map((row) => row.id)).toContain(id);
});

test('the same PINs and device secret are accepted, and no others', async () => {
  for (const who of [maria, nanay, rosa]) expect(await tryPin(who, who.pin)).toBe('ok');
  expect(await tryPin(maria, '999111')).toBe('pin_wrong');
  const confirmation = { deviceSecret: recording.deviceSecret };
  const unfrozen = await kuya.post(`/v1/cards/${kuya.cardId}/unfreeze`, { confirmation });
  expect(unfrozen.state).toBe('active');
});

test('a month that the release sent or skipped does not come back when the day is changed', async () => {
  const monthly = (await plansOf(maria)).filter(({ repeat }) => repeat === 'monthly');
  expect(monthly).toHaveLength(2);
  for (const plan of monthly) {
    const moved = await maria.put(`/v1/plans/${plan.id}`, {
      ...plan,
      aboveCents: undefined,
      startsOn: '2027-02-20',
      timeZone: 'America/Los_Angeles',
      confirmation: { pin: maria.pin },
    });
    expect(moved.dueOn).toBe('2027-03-20');
  }
});

test('a held deposit is credited when the partner releases it, even without a webhook', async () => {
  const { id } = (await activityOf(maria, 'type=receive')).find(({ state }) => state === 'held');
  const { deposits } = await maria.get(`/dev/state?userId=${maria.userId}`);
  const { depositId } = deposits.find(({ event }) => event.state === 'held').event;
  await world.behave({ events: 'lose' });
  await maria.post('/dev/deposits/change', { depositId, state: 'completed' });
  await world.behave({ events: 'deliver' });
  await world.runDue();
  expect(await maria.get(`/v1/transactions/${id}`)).toMatchObject({
    state: 'posted',
    amountCents: 5_00,
  });
});

test('the work that the release left open is finished', async () => {
  const due = (await plansOf(maria)).filter(({ state }) => state === 'due');
  const sent = [];
  for (const plan of due) sent.push(outcome(await sendPlan(maria, plan)));
  expect(sent).toEqual(['ok', 'ok']);

  const [open] = (await kuya.get('/v1/cases')).items;
  await kuya.post('/dev/cases/answer', { caseId: open.id, answer: 'It was refunded.' });
  expect((await kuya.get(`/v1/cases/${open.id}`)).messages).toMatchObject([
    { text: 'Please look.' },
    { text: 'It was refunded.' },
  ]);

  await world.behave({ payouts: 'deliver' });
  await world.advance(2 * 24 * 60 * 60);
  const rows = await activityOf(maria, 'limit=100');
  const rowOf = (amountCents) => rows.find((row) => row.amountCents === amountCents);
  expect([rowOf(-40_00), rowOf(-75_00), rowOf(-18_00)]).toMatchObject([
    { transfer: { state: 'completed' } },
    { transfer: { state: 'completed' } },
    { counterparty: 'Town Pharmacy', state: 'posted' },
  ]);
  expect(await stateOf(lito)).toBe('session_expired');
  expect(await partnerFaults(world.services.db)).toEqual([]);
});

test("the pooled cash has moved to each family's own account, and all of history reconciles", async () => {
  await world.advance(24 * 60 * 60);
  for (const who of [maria, rosa]) expect(await cashOf(world, who)).toBe(await who.balance());
  expect(await maria.post('/dev/reconcile')).toEqual({ differences: [] });
});
